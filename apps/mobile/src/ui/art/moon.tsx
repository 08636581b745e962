import type { ReactNode } from 'react';
import { Circle, ClipPath, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '../tokens';
import { Canvas } from './canvas';
import { circle } from './shapes';

const CENTRE = { cx: 50, cy: 50, r: 48 };
const SEAS =
  'M22 33c5-11 16-17 24-13 5 3 1 9 5 11 3-7 13-7 15 0 1 5 7 6 8 12s6 9 3 14-9 1-11-4-9-4-12-9-8 0-10 5 6 8 4 15-9 8-14 4-2-9-8-12-8-14-4-23Z';
const CRATERS = circle(81, 37, 5) + circle(47, 83, 3) + circle(65, 74, 2) + circle(73, 68, 1.3);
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
  const lit = litPath(angle);
  const detailed = size >= DETAIL_FROM;
  return (
    <Canvas box={[100, 100]} width={size}>
      {({ id }) => (
        <>
          <Defs>
            <RadialGradient id={`${id}light`} {...CENTRE} gradientUnits="userSpaceOnUse">
              <Stop offset="0.3" stopColor={colors.text} />
              <Stop offset="0.75" stopColor={colors.goldLight} />
              <Stop offset="1" stopColor={colors.gold} />
            </RadialGradient>
            <ClipPath id={`${id}lit`}>
              <Path d={lit} />
            </ClipPath>
          </Defs>
          <Circle {...CENTRE} fill={colors.raised} />
          {detailed && <Path d={SEAS + CRATERS} fill={colors.night} opacity={0.22} />}
          <Circle {...CENTRE} fill="none" stroke={colors.gold} strokeWidth={80 / size} opacity={0.55} />
          <Path d={lit} fill={`url(#${id}light)`} />
          {detailed && (
            <Path d={SEAS + CRATERS} fill={colors.goldDeep} opacity={0.3} clipPath={`url(#${id}lit)`} />
          )}
        </>
      )}
    </Canvas>
  );
}
