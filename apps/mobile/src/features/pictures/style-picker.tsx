import { IMAGE_LIMITS, IMAGE_STYLES, type ImageStyle, STYLE_NAMES } from '@ruya/core';
import { type ReactNode, useState } from 'react';
import { newId } from '@/device/new-id';
import { EmptyState, FailureNotice, Icon, Sheet, Text, Turning } from '@/ui';
import { useDreamImages, useNewImage } from './queries';
import { openPicture, Preview, Tile, Tiles } from './tile';

export function StylePicker({ dreamId, onClose }: { dreamId: string; onClose: () => void }): ReactNode {
  const left = useDreamImages(dreamId).data?.left;
  const drawing = useNewImage(dreamId);
  // A tap that is repeated, or sent again after a lost reply, asks for the same picture.
  const [ids] = useState(() => new Map(IMAGE_STYLES.map((style) => [style, newId()])));
  const chosen = drawing.isPending ? drawing.variables.style : undefined;

  const choose = (style: ImageStyle): void =>
    drawing.mutate(
      { id: ids.get(style), style },
      {
        onSuccess(image) {
          onClose();
          openPicture(image);
        },
      },
    );

  return (
    <Sheet title="Bir tarz seç" onClose={onClose}>
      {left?.today === 0 ? (
        <EmptyState
          title="Günlük sınıra ulaştın"
          message={`Günde ${IMAGE_LIMITS.perDay} görsel çizebiliyoruz. Gece yarısından sonra bu rüyaya yeniden uğra.`}
        />
      ) : (
        <>
          <FailureNotice error={drawing.error} />
          <Tiles>
            {IMAGE_STYLES.map((style) => (
              <Tile
                key={style}
                name={STYLE_NAMES[style]}
                disabled={drawing.isPending}
                onPress={() => choose(style)}
              >
                <Preview of={style} veiled={style === chosen} />
                {style === chosen && (
                  <Turning period={3000}>
                    <Icon name="sparkle" filled />
                  </Turning>
                )}
              </Tile>
            ))}
          </Tiles>
          <Text variant="caption" tone="muted" center>
            Bunlar örnek; seninki kendi rüyandan çizilir.
            {left && ` Bugün ${left.today} görsel hakkın var.`}
          </Text>
        </>
      )}
    </Sheet>
  );
}
