import { type Sign, SIGNS } from '@ruya/core';
import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { SIGN_PATHS } from '../sign-paths';
import { colors } from '../tokens';
import { Canvas } from './canvas';
import { pointOn, rays } from './shapes';

const MIDDLE = 120;
const DEGREES = rays(MIDDLE, MIDDLE, 110, [6, 3, 3, 3, 3], 120);
const SPOKES = rays(MIDDLE, MIDDLE, 76, [34], 12);
const HALO = rays(MIDDLE, MIDDLE, 47, [22, 8, 14, 8], 72);
const CENTRE = { cx: MIDDLE, cy: MIDDLE };
const PEN = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

const around = ([x, y]: [number, number], scale: number): string =>
  `translate(${x - 12 * scale} ${y - 12 * scale}) scale(${scale})`;

/** The twelve signs in a ring, turned so that `sign` is at the top, and large in the middle. */
export function ZodiacWheel({ sign, size }: { sign: Sign; size: number }): ReactNode {
  const first = SIGNS.indexOf(sign);
  return (
    <Canvas box={[240, 240]} width={size}>
      {({ foil, glow }) => (
        <>
          <Circle {...CENTRE} r={110} fill={colors.well} stroke={foil} />
          <Circle {...CENTRE} r={100} fill={glow} />
          <Circle {...CENTRE} r={76} fill="none" stroke={foil} strokeWidth={0.8} />
          <Path d={DEGREES + HALO} stroke={colors.gold} strokeWidth={0.55} opacity={0.6} />
          <Path d={SPOKES} stroke={colors.line} transform={`rotate(15 ${MIDDLE} ${MIDDLE})`} />
          <Circle cx={MIDDLE} cy={27} r={14} fill={foil} />
          {SIGNS.map((each, i) => (
            <Path
              key={each}
              d={SIGN_PATHS[each]}
              transform={around(pointOn(MIDDLE, MIDDLE, 93, (first - i) / 12), 0.72)}
              stroke={each === sign ? colors.onGold : colors.gold}
              strokeWidth={each === sign ? 2 : 1.3}
              {...PEN}
            />
          ))}
          <Circle {...CENTRE} r={43} fill={colors.dusk} stroke={foil} />
          <Path
            d={SIGN_PATHS[sign]}
            transform={around([MIDDLE, MIDDLE], 2.1)}
            stroke={foil}
            strokeWidth={1.2}
            {...PEN}
          />
        </>
      )}
    </Canvas>
  );
}
