import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/ui';

export function Bar({ percent }: { percent: number }): ReactNode {
  return (
    <View style={styles.bar}>
      <View style={[styles.bar, styles.filled, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radius.round, backgroundColor: colors.line },
  filled: { backgroundColor: colors.gold },
});
