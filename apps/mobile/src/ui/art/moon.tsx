import type { ReactNode } from 'react';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '../tokens';
import { Canvas } from './canvas';
import { circle } from './shapes';

const CENTRE = { cx: 50, cy: 50, r: 48 };
/** The seas, roughly where they lie, as soft round stains. */
const SEAS: [cx: number, cy: number, r: number][] = [
  [36, 27, 17],
  [20, 45, 18],
  [26, 60, 13],
  [40, 67, 13],
  [45, 45, 9],
  [58, 29, 13],
  [68, 44, 14],
  [84, 36, 9],
  [78, 59, 11],
];
const CRATERS = circle(45, 85, 3.2) + circle(64, 74, 2.2) + circle(34, 45, 2.4) + circle(57, 60, 1.5);
/** Below this size the seas would only muddy the shape. */
const DETAIL_FROM = 40;

/** The lit part as seen from the north: it grows from the right edge. */
function litPath(angle: number): string {
  const across = Math.cos((angle * Math.PI) / 180);
  const waxing = angle < 180;
  const crescent = across > 0;
  const width = (48 * Math.abs(across)).toFixed(2);
  return `M50 2A48 48 0 0 ${Number(waxing)} 50 98A${width} 48 0 0 ${Number(waxing !== crescent)} 50 2Z`;
}

/** The Moon in its true phase. `angle` comes from `moonOn(date)`. */
export function Moon({ angle, size }: { angle: number; size: number }): ReactNode {
  const detailed = size >= DETAIL_FROM;
  return (
    <Canvas box={[100, 100]} width={size}>
      {({ id }) => (
        <>
          <Defs>
            <RadialGradient id={`${id}shade`} cx="0.4" cy="0.35" r="0.7">
              <Stop offset="0" stopColor={colors.edge} stopOpacity={detailed ? 0.6 : 0} />
              <Stop offset="1" stopColor={colors.edge} stopOpacity={0} />
            </RadialGradient>
            <RadialGradient id={`${id}light`} {...CENTRE} gradientUnits="userSpaceOnUse">
              <Stop offset="0.3" stopColor={colors.text} />
              <Stop offset="0.75" stopColor={colors.goldLight} />
              <Stop offset="1" stopColor={colors.gold} />
            </RadialGradient>
            <RadialGradient id={`${id}sea`}>
              <Stop offset="0.45" stopColor={colors.dusk} stopOpacity={0.22} />
              <Stop offset="1" stopColor={colors.dusk} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle {...CENTRE} fill={colors.raised} />
          <Circle {...CENTRE} fill={`url(#${id}shade)`} />
          <Circle {...CENTRE} fill="none" stroke={colors.gold} strokeWidth={80 / size} opacity={0.7} />
          <Path d={litPath(angle)} fill={`url(#${id}light)`} />
          {detailed && (
            <>
              {SEAS.map(([cx, cy, r]) => (
                <Circle key={cx} cx={cx} cy={cy} r={r} fill={`url(#${id}sea)`} />
              ))}
              <Path d={CRATERS} fill="none" stroke={colors.goldDeep} strokeWidth={0.7} opacity={0.5} />
            </>
          )}
        </>
      )}
    </Canvas>
  );
}
