import { type Dream, type DreamImage, IMAGE_LIMITS, STYLE_NAMES } from '@ruya/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Icon, Row, Section, space, Text } from '@/ui';
import { useDreamImages } from './queries';
import { ServerPicture } from './server-picture';
import { StylePicker } from './style-picker';
import { Frame, openPicture, Preview, Tile, Tiles } from './tile';

const UNFINISHED = {
  pending: { icon: 'sparkle', word: 'Çiziliyor' },
  failed: { icon: 'retry', word: 'Çizilemedi' },
} as const;

function Thumbnail({ image }: { image: DreamImage }): ReactNode {
  const unfinished = image.status === 'ready' ? undefined : UNFINISHED[image.status];
  const name = STYLE_NAMES[image.style];
  return (
    <Tile
      name={name}
      aria-label={`${name}: ${unfinished?.word ?? 'görseli aç'}`}
      onPress={() => openPicture(image)}
    >
      {unfinished ? (
        <>
          <Preview of={image.style} veiled />
          <Icon name={unfinished.icon} />
          <Text variant="caption">{unfinished.word}</Text>
        </>
      ) : (
        <ServerPicture image={image} size="thumbnail" style={StyleSheet.absoluteFill} />
      )}
    </Tile>
  );
}

function Invitation(): ReactNode {
  return (
    <>
      <Row center gap="xs" style={styles.fan}>
        <Frame style={styles.left}>
          <Preview of="watercolor" />
        </Frame>
        <Frame style={styles.middle}>
          <Preview of="mystical" />
        </Frame>
        <Frame style={styles.right}>
          <Preview of="soft_pastel" />
        </Frame>
      </Row>
      <Text tone="muted" center>
        Bu rüyayı sembolleriyle ve burcunun izleriyle resmedelim mi?
      </Text>
    </>
  );
}

/** On a dream's page: its pictures, and the way to another. */
export function DreamPictures({ dream }: { dream: Dream }): ReactNode {
  const { data } = useDreamImages(dream.id);
  const [picking, setPicking] = useState(false);
  const items = data?.items ?? [];
  const isFull = data?.left.dream === 0;
  const canDraw = dream.status === 'ready' && !isFull;
  // A failure is offered again only while it is the last thing that she asked for.
  const shown = items.filter((image) => image.status !== 'failed' || (canDraw && image === items.at(-1)));
  if (!canDraw && shown.length === 0) return null;

  return (
    <Section title="Rüyanın görseli" icon="image">
      {shown.length === 0 ? (
        <Invitation />
      ) : (
        <Tiles>
          {shown.map((image) => (
            <Thumbnail key={image.id} image={image} />
          ))}
        </Tiles>
      )}
      {canDraw && (
        <Button
          variant={shown.length === 0 ? 'gold' : 'outline'}
          icon="sparkle"
          label="Görsel oluştur"
          onPress={() => setPicking(true)}
        />
      )}
      {isFull && (
        <Text variant="caption" tone="muted" center>
          {`Bir rüya için en fazla ${IMAGE_LIMITS.perDream} görsel çizilir.`}
        </Text>
      )}
      {picking && <StylePicker dreamId={dream.id} onClose={() => setPicking(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  fan: { paddingVertical: space.sm },
  left: { width: 78, marginRight: -space.md, transform: [{ rotate: '-8deg' }, { translateY: 6 }] },
  middle: { width: 96, zIndex: 1 },
  right: { width: 78, marginLeft: -space.md, transform: [{ rotate: '8deg' }, { translateY: 6 }] },
});
