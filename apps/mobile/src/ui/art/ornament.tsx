import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { colors } from '../tokens';
import { Canvas } from './canvas';
import { circle, pointOn, rays, sparkle } from './shapes';

/** A star between two fine rules, to part one passage from the next. */
export function Ornament(): ReactNode {
  return (
    <View style={styles.middle}>
      <Canvas box={[180, 20]} width={180}>
        {({ foil }) => (
          <>
            <Path d="M0 10 62 9.4v1.2ZM180 10 118 9.4v1.2Z" fill={colors.gold} opacity={0.7} />
            <Path d={circle(70, 10, 1.5) + circle(110, 10, 1.5)} fill={colors.gold} />
            <Path d={sparkle(90, 10, 10)} fill={foil} />
          </>
        )}
      </Canvas>
    </View>
  );
}

const RAYS = rays(80, 80, 50, [17, 6, 10, 6], 72);
const COMPASS_STARS = [0, 0.25, 0.5, 0.75].map((turn) => sparkle(...pointOn(80, 80, 74, turn), 5)).join('');

/** A ring of rays around an icon or glyph, which should be about a third of `size`. */
export function Medallion({ size = 148, children }: { size?: number; children?: ReactNode }): ReactNode {
  return (
    <View style={[styles.middle, { width: size, height: size }]}>
      <Canvas box={[160, 160]}>
        {({ foil, glow }) => (
          <>
            <Circle cx={80} cy={80} r={80} fill={glow} />
            <Path d={RAYS} stroke={colors.gold} strokeWidth={0.7} opacity={0.6} />
            <Circle cx={80} cy={80} r={45} fill={colors.well} stroke={foil} strokeWidth={1.2} />
            <Circle cx={80} cy={80} r={41} fill="none" stroke={colors.line} />
            <Path d={COMPASS_STARS} fill={colors.goldLight} />
          </>
        )}
      </Canvas>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
});
