import { seededRandom } from '@ruya/core';
import { memo, type ReactNode } from 'react';
import { Ellipse, Path } from 'react-native-svg';
import { colors } from '../tokens';
import { Canvas, Wash } from './canvas';
import { circle } from './shapes';

/** Stars over a box, as one path. They thin out towards the bottom, where she reads. */
export function starField(
  seed: string,
  count: number,
  radius: number,
  [width, height]: [number, number],
): string {
  const random = seededRandom(seed);
  return Array.from({ length: count }, () => circle(random() * width, random() ** 1.7 * height, radius)).join(
    '',
  );
}

const BOX: [number, number] = [1400, 900];
const FAR_STARS = starField('far', 230, 0.6, BOX);
const NEAR_STARS = starField('near', 46, 1, [1400, 320]);

export const NightSky = memo(function NightSky(): ReactNode {
  return (
    <>
      <Wash from={colors.dusk} to={colors.night} />
      <Canvas box={BOX} anchor="xMidYMin">
        {({ glow }) => (
          <>
            <Ellipse cx={860} cy={-20} rx={380} ry={280} fill={glow} opacity={0.55} />
            <Path d={FAR_STARS} fill={colors.muted} opacity={0.4} />
            <Path d={NEAR_STARS} fill={colors.goldLight} opacity={0.4} />
          </>
        )}
      </Canvas>
    </>
  );
});
