import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, Rise, space, Touchable } from '@/ui';
import { useDreamImages } from './queries';
import { ServerPicture } from './server-picture';
import { openPicture, STORY_RATIO } from './tile';

/** A window on the middle of a dream's newest picture, where its scene is. */
export function Frontispiece({ dreamId }: { dreamId: string }): ReactNode {
  const image = useDreamImages(dreamId)
    .data?.items.filter(({ status }) => status === 'ready')
    .at(-1);
  if (!image) return null;
  return (
    <Rise style={styles.place}>
      <Touchable aria-label="Son görseli büyüt" onPress={() => openPicture(image)} style={styles.window}>
        <ServerPicture image={image} size="full" style={styles.picture} />
      </Touchable>
    </Rise>
  );
}

const styles = StyleSheet.create({
  place: { alignSelf: 'stretch', marginBottom: space.md },
  window: {
    aspectRatio: 0.95,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.goldDeep,
  },
  // Wider than the window, so that the picture's own title and frame stay outside it.
  picture: { position: 'absolute', left: '-6%', top: '-52%', width: '112%', aspectRatio: STORY_RATIO },
});
