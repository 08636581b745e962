import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { Canvas, colors, pointOn, sparkle, Text } from '@/ui';

const BOX: [number, number] = [240, 208];
const MIDDLE = 120;
const RADIUS = 92;
/** The share of a full turn that the dial takes. It is open at the bottom. */
const SWEEP = 0.7;

const at = (radius: number, points: number): [number, number] =>
  pointOn(MIDDLE, MIDDLE, radius, (points / 100 - 0.5) * SWEEP);

const arcTo = (points: number): string =>
  `M${at(RADIUS, 0)}A${RADIUS} ${RADIUS} 0 ${Number((points / 100) * SWEEP > 0.5)} 1 ${at(RADIUS, points)}`;

/** A ray for every two points, and a long one for every ten. */
const raysTo = (points: number): string =>
  Array.from({ length: Math.floor(points / 2) + 1 }, (_, i) => {
    return `M${at(RADIUS + 11, i * 2)}L${at(RADIUS + (i % 5 === 0 ? 25 : 17), i * 2)}`;
  }).join('');

/** A dial that is gilded up to the score. */
export function Gauge({ score, width }: { score: number; width: number }): ReactNode {
  const unit = width / BOX[0];
  const [x, y] = at(RADIUS, score);
  return (
    <View accessible role="img" aria-label={`Uyum puanı: 100 üzerinden ${score}`} style={styles.gauge}>
      <Canvas box={BOX} width={width}>
        {({ foil, glow }) => (
          <>
            <Circle cx={MIDDLE} cy={MIDDLE} r={86} fill={glow} />
            <Circle cx={MIDDLE} cy={MIDDLE} r={72} fill="none" stroke={colors.line} />
            <Path d={raysTo(100)} stroke={colors.edge} strokeWidth={0.7} opacity={0.6} />
            <Path d={arcTo(100)} fill="none" stroke={colors.violet} strokeWidth={6} strokeLinecap="round" />
            <Path d={raysTo(score)} stroke={colors.gold} strokeWidth={0.9} />
            <Path d={arcTo(score)} fill="none" stroke={foil} strokeWidth={6} strokeLinecap="round" />
            <Circle cx={x} cy={y} r={11} fill={colors.well} stroke={colors.gold} />
            <Path d={sparkle(x, y, 8)} fill={colors.goldLight} />
          </>
        )}
      </Canvas>
      <View aria-hidden style={[styles.middle, { top: 68 * unit }]}>
        <Text
          variant="subheading"
          tone="goldLight"
          allowFontScaling={false}
          style={{ fontSize: 76 * unit, lineHeight: 80 * unit }}
        >
          {score}
        </Text>
        <Text variant="caption" tone="muted" allowFontScaling={false} style={{ fontSize: 13 * unit }}>
          100 üzerinden
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center' },
  middle: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
