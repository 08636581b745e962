import { capitalize, type Patterns } from '@ruya/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Rect } from 'react-native-svg';
import { arch, Canvas, Chip, circle, colors, fonts, rays, Row, sparkle, Text, Touchable } from '@/ui';

const BOX: [number, number] = [340, 400];
/** The stars from the commonest on, each with the one that its line runs to. */
const PLACES = [
  { x: 170, y: 200, joins: 0 },
  { x: 170, y: 78, joins: 0 },
  { x: 66, y: 208, joins: 0 },
  { x: 274, y: 232, joins: 0 },
  { x: 108, y: 314, joins: 2 },
  { x: 228, y: 322, joins: 3 },
  { x: 256, y: 134, joins: 1 },
];
const DUST = [
  [96, 128],
  [128, 104],
  [212, 92],
  [40, 286],
  [306, 306],
  [168, 300],
  [304, 178],
  [34, 366],
  [120, 158],
  [300, 372],
  [170, 378],
]
  .map(([x = 0, y = 0], at) => circle(x, y, at % 3 ? 0.7 : 1.2))
  .join('');
const LABEL_WIDTH = 100;
/** The middle of a star lies this far down its button. */
const STAR_DEPTH = 18;

interface ConstellationProps {
  symbols: Patterns['symbols'];
  onPress: (id: string) => void;
}

/** Her recurring symbols as stars under an arch: the commoner, the brighter. */
export function Constellation({ symbols, onPress }: ConstellationProps): ReactNode {
  const most = symbols[0]?.count ?? 1;
  const stars = PLACES.flatMap((place, at) => {
    const symbol = symbols[at];
    return symbol ? [{ ...place, ...symbol, size: 4 + 15 * (symbol.count / most) }] : [];
  });
  const lines = stars.map(({ x, y, joins }) => `M${x} ${y}L${PLACES[joins]?.x} ${PLACES[joins]?.y}`).join('');
  return (
    <>
      <View style={styles.sky}>
        <Canvas box={BOX}>
          {({ foil, glow }) => (
            <>
              <Path d={arch(1, 1, 338, 398)} fill={colors.well} stroke={foil} />
              <Path d={arch(7, 10, 326, 383)} fill="none" stroke={colors.line} />
              <Path d={DUST} fill={colors.muted} opacity={0.7} />
              <Path
                d={lines}
                stroke={colors.gold}
                strokeWidth={0.7}
                strokeDasharray="1 4"
                strokeLinecap="round"
              />
              {/* No line runs through a name. */}
              {stars.map(({ id, x, y, size }) => (
                <Rect key={id} x={x - 46} y={y + size} width={92} height={48} fill={colors.well} />
              ))}
              <Circle cx={170} cy={215} r={160} fill={glow} opacity={0.6} />
              {stars.map(({ id, x, y, size }) => (
                <Circle key={id} cx={x} cy={y} r={size * 2.2} fill={glow} />
              ))}
              <Path
                d={stars.map(({ x, y, size }) => rays(x, y, size * 0.55, [0, size * 0.45], 8)).join('')}
                stroke={colors.gold}
                strokeWidth={0.6}
              />
              {stars.map(({ id, x, y, size }) => (
                <Path key={id} d={sparkle(x, y, size)} fill={foil} />
              ))}
            </>
          )}
        </Canvas>
        {stars.map(({ id, symbol, count, x, y, size }) => (
          <Touchable
            key={id}
            aria-label={`${capitalize(symbol)}, ${count} rüya`}
            onPress={() => onPress(id)}
            style={[
              styles.star,
              {
                left: `${((x - LABEL_WIDTH / 2) / BOX[0]) * 100}%`,
                top: `${(y / BOX[1]) * 100}%`,
                paddingTop: STAR_DEPTH + size,
              },
            ]}
          >
            <Text tone="goldLight" center numberOfLines={2} maxFontSizeMultiplier={1.15} style={styles.name}>
              {capitalize(symbol)}
            </Text>
            <Text variant="caption" tone="muted" center maxFontSizeMultiplier={1.15}>{`${count} rüya`}</Text>
          </Touchable>
        ))}
      </View>
      {symbols.length > stars.length && (
        <Row wrap center gap="sm">
          {symbols.slice(stars.length).map(({ id, symbol, count }) => (
            <Chip key={id} label={`${capitalize(symbol)} · ${count}`} onPress={() => onPress(id)} />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sky: { width: '100%', maxWidth: 380, aspectRatio: BOX[0] / BOX[1], alignSelf: 'center' },
  star: { position: 'absolute', width: `${(LABEL_WIDTH / BOX[0]) * 100}%`, marginTop: -STAR_DEPTH },
  name: { fontFamily: fonts.heading, fontSize: 19, lineHeight: 20 },
});
