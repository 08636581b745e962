import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useProgress } from './motion';
import { colors, radius } from './tokens';

/** A bar that fills from the left. Each `share` is of the whole width; the figure is written beside it. */
export function Meter({ parts }: { parts: { share: number; color?: string }[] }): ReactNode {
  const scaleX = useProgress(900);
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, { transform: [{ scaleX }] }]}>
        {parts.map(({ color = colors.gold, share }) => (
          <View key={color} style={{ width: `${share * 100}%`, backgroundColor: color }} />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radius.round, backgroundColor: colors.raised, overflow: 'hidden' },
  fill: { flex: 1, flexDirection: 'row', transformOrigin: 'left' },
});
