import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { COLUMN, GUTTER, space } from './tokens';

interface GroupProps extends ViewProps {
  gap?: keyof typeof space;
  center?: boolean;
  /** Takes the room that is left, and lets its text wrap. */
  grow?: boolean;
}

export function Column({ gap = 'md', center, grow, style, ...props }: GroupProps): ReactNode {
  return (
    <View style={[{ gap: space[gap] }, center && styles.centered, grow && styles.grow, style]} {...props} />
  );
}

export function Row({ wrap, center, style, ...props }: GroupProps & { wrap?: boolean }): ReactNode {
  return <Column style={[styles.row, wrap && styles.wrap, center && styles.middle, style]} {...props} />;
}

/** Whether the phone's text is so large that what stood side by side should stack. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.2;
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  middle: { justifyContent: 'center' },
  wrap: { flexWrap: 'wrap' },
  page: { width: '100%', maxWidth: COLUMN, alignSelf: 'center', paddingHorizontal: GUTTER },
});

/** The centred column, with its gutters. */
export const pageStyle = styles.page;
