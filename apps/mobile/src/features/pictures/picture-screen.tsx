import { type DreamImage, MAKER_LABELS, STYLE_NAMES } from '@ruya/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { match } from 'ts-pattern';
import { unlessGone, useOnline } from '@/api';
import {
  Button,
  Column,
  Disclaimer,
  EmptyState,
  FailureNotice,
  Icon,
  Label,
  Loaded,
  Medallion,
  Screen,
  space,
  Text,
  Turning,
} from '@/ui';
import { PictureActions } from './picture-actions';
import { useImage, useImageRetry } from './queries';
import { ServerPicture } from './server-picture';
import { Frame, Preview, STORY_RATIO } from './tile';

/** The top bar, the two buttons, the maker's label and the disclaimer. */
const AROUND_PICTURE = 310;

/** As large as leaves the whole picture in sight. */
function Easel({ children }: { children: ReactNode }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const height = Math.max(useWindowDimensions().height - top - bottom - AROUND_PICTURE, 300);
  return <Frame style={[styles.easel, { width: height * STORY_RATIO }]}>{children}</Frame>;
}

function Drawing({ image }: { image: DreamImage }): ReactNode {
  return (
    <Column gap="lg" role="status">
      <Easel>
        <Preview of={image.style} veiled />
        <Turning period={14_000}>
          <Medallion size={96}>
            <Icon name="sparkle" size={26} filled />
          </Medallion>
        </Turning>
      </Easel>
      <Text variant="quote" tone="goldLight" center>
        Rüyan çiziliyor
      </Text>
      <Text tone="muted" center>
        {useOnline()
          ? 'Beklemen gerekmez; hazır olunca rüyanın sayfasında bulursun.'
          : 'Bağlantın geri gelince görselin burada görünür.'}
      </Text>
    </Column>
  );
}

function Failed({ image }: { image: DreamImage }): ReactNode {
  const retry = useImageRetry();
  return (
    <EmptyState
      icon="image"
      title="Görsel çizilemedi"
      message="Bu kez olmadı. Günlük hakkın eksilmedi; yeniden deneyebilirsin."
    >
      <FailureNotice error={retry.error} />
      <Button
        icon="retry"
        label="Tekrar dene"
        busy={retry.isPending}
        onPress={() => retry.mutate(image.id)}
      />
    </EmptyState>
  );
}

function Ready({ image }: { image: DreamImage }): ReactNode {
  return (
    <Column>
      <Easel>
        <ServerPicture image={image} size="full" label="Rüyanın görseli" style={StyleSheet.absoluteFill} />
      </Easel>
      {image.maker && <Label center>{MAKER_LABELS[image.maker]}</Label>}
      <Disclaimer subject={{ kind: 'image', id: image.id }} />
    </Column>
  );
}

export function PictureScreen(): ReactNode {
  const { dream, id } = useLocalSearchParams<{ dream: string; id: string }>();
  const query = unlessGone(useImage(dream, id));
  const image = query.data;
  return (
    <Screen
      back
      title={image && STYLE_NAMES[image.style]}
      footer={image?.status === 'ready' && <PictureActions image={image} />}
    >
      <Loaded query={query}>
        {(loaded) =>
          match(loaded.status)
            .with('pending', () => <Drawing image={loaded} />)
            .with('failed', () => <Failed image={loaded} />)
            .with('ready', () => <Ready image={loaded} />)
            .exhaustive()
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ easel: { alignSelf: 'center', maxWidth: '100%', marginTop: -space.sm } });
