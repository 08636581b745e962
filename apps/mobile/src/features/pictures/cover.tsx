import type { ImageLinks } from '@ruya/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius } from '@/ui';
import { ServerPicture } from './server-picture';

/** A dream's newest picture, at the end of its row in a list. */
export function Cover({ image }: { image: ImageLinks }): ReactNode {
  return <ServerPicture image={image} size="thumbnail" style={styles.cover} />;
}

const styles = StyleSheet.create({
  cover: {
    width: 45,
    height: 80,
    marginLeft: -6,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.line,
  },
});
