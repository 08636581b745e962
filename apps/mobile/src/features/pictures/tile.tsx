import type { DreamImage, ImageStyle } from '@ruya/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, space, Text, Touchable, type TouchableProps, useLargeText } from '@/ui';
import { PREVIEWS } from './previews';

export const STORY_RATIO = 9 / 16;

export const openPicture = ({ dreamId, id }: DreamImage): void => router.push(`/pictures/${dreamId}/${id}`);

/** A Story's shape in a thin gold line. */
export function Frame({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactNode {
  return <View style={[styles.frame, style]}>{children}</View>;
}

/** Fills a `Frame` with a style's sample; `veiled`, only with a haze of its colours. */
export function Preview({ of, veiled }: { of: ImageStyle; veiled?: boolean }): ReactNode {
  return (
    <Image
      aria-hidden
      source={PREVIEWS[of]}
      blurRadius={veiled ? 28 : undefined}
      style={[styles.fill, veiled && styles.veiled]}
    />
  );
}

/** A third of a row, or half under large text: a `Frame` with its name under it. */
export function Tile({ name, children, ...props }: TouchableProps & { name: string }): ReactNode {
  const largeText = useLargeText();
  return (
    <Touchable style={[styles.tile, largeText && styles.half]} {...props}>
      <Frame>{children}</Frame>
      <Text variant="caption" tone="goldLight" center>
        {name}
      </Text>
    </Touchable>
  );
}

export function Tiles({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.tiles}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: STORY_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.goldDeep,
    backgroundColor: colors.well,
  },
  fill: { position: 'absolute', width: '100%', height: '100%' },
  veiled: { opacity: 0.3 },
  tile: { width: '31%', gap: space.xs },
  half: { width: '48%' },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: '3%',
    rowGap: space.md,
  },
});
