import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { colors } from '../tokens';
import { Canvas } from './canvas';
import { starField } from './night-sky';
import { rays, sparkle } from './shapes';

const STARS: [x: number, y: number, size: number][] = [
  [52, 128, 8],
  [76, 86, 11],
  [108, 108, 17],
  [126, 54, 10],
  [152, 92, 8],
];
const DUST = starField('map', 26, 0.8, [110, 110]);

/** A constellation in a star chart's ring. */
export function StarMapScene({ width }: { width: number }): ReactNode {
  return (
    <Canvas box={[200, 200]} width={width}>
      {({ foil, glow }) => (
        <>
          <Circle cx={100} cy={100} r={100} fill={glow} />
          <Circle cx={100} cy={100} r={78} fill="none" stroke={foil} strokeWidth={1.2} />
          <Path
            d={rays(100, 100, 82, [9, 4, 4, 4, 4], 60)}
            stroke={colors.gold}
            strokeWidth={0.8}
            opacity={0.7}
          />
          <Path d={DUST} transform="translate(45 48)" fill={colors.goldLight} opacity={0.6} />
          <Path
            d={`M${STARS.map(([x, y]) => `${x} ${y}`).join('L')}L108 108`}
            fill="none"
            stroke={colors.gold}
            opacity={0.7}
          />
          <Path d={STARS.map((star) => sparkle(...star)).join('')} fill={colors.goldLight} />
        </>
      )}
    </Canvas>
  );
}
