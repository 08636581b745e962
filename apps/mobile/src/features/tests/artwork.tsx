import type { TestArt } from '@ruya/core';
import { memo, type ReactNode } from 'react';
import { Circle, ClipPath, Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { arch, Canvas, colors, rays, skies, sparkle, starField } from '@/ui';
import { ART_BOX, BACKDROPS } from './backdrops';

const FRAME = arch(1, 1, 158, 188);
const INNER_FRAME = arch(5, 7, 150, 178);
const CENTRE = { x: 80, y: 96 };
const EMBLEM_SIZE = 69;
const RAYS = rays(CENTRE.x, CENTRE.y, 53, [13, 4, 8, 4], 64);
const STARS = starField('test', 46, 0.55, ART_BOX) + sparkle(80, 21, 5);

/** A gold emblem in a ring of rays, seen through an arch. It is drawn from the reply, so it shows offline too. */
export const Artwork = memo(function Artwork({ art, width }: { art: TestArt; width: number }): ReactNode {
  const { far, near, gold } = BACKDROPS[art.backdrop];
  const corner = `${CENTRE.x - EMBLEM_SIZE / 2} ${CENTRE.y - EMBLEM_SIZE / 2}`;
  return (
    <Canvas box={ART_BOX} width={width}>
      {({ foil, id }) => (
        <>
          <Defs>
            <ClipPath id={`${id}arch`}>
              <Path d={FRAME} />
            </ClipPath>
            <RadialGradient id={`${id}sky`} cx="50%" cy="66%" r="70%" fx="50%" fy="66%">
              <Stop offset="0" stopColor={skies[art.backdrop]} />
              <Stop offset="1" stopColor={colors.dusk} />
            </RadialGradient>
          </Defs>
          <G clipPath={`url(#${id}arch)`}>
            <Rect width={ART_BOX[0]} height={ART_BOX[1]} fill={`url(#${id}sky)`} />
            <Path d={STARS} fill={colors.goldLight} opacity={0.75} />
            <Path d={RAYS} stroke={colors.gold} strokeWidth={0.5} opacity={0.6} />
            <Circle
              cx={CENTRE.x}
              cy={CENTRE.y}
              r={50}
              fill={colors.well}
              fillOpacity={0.55}
              stroke={foil}
              strokeWidth={0.6}
            />
            <Path d={far} fill={colors.dusk} stroke={colors.goldDeep} strokeWidth={0.4} />
            <Path d={near} fill={colors.well} stroke={colors.goldDeep} strokeWidth={0.4} />
            <Path d={gold} fill={colors.gold} />
          </G>
          <Path
            d={art.path}
            fill={foil}
            transform={`translate(${corner}) scale(${EMBLEM_SIZE / art.size})`}
          />
          <Path d={INNER_FRAME} fill="none" stroke={colors.line} strokeWidth={0.7} />
          <Path d={FRAME} fill="none" stroke={foil} strokeWidth={1.1} />
        </>
      )}
    </Canvas>
  );
});
