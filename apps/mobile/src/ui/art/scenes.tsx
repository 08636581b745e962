import type { ReactNode } from 'react';
import { Circle, ClipPath, Defs, Ellipse, G, Path, Rect } from 'react-native-svg';
import { colors } from '../tokens';
import { Canvas } from './canvas';
import { starField } from './night-sky';
import { Cloud, MaidensTower, RadiantMoon, Sea, Skyline } from './scenery';
import { arch, crescent, rays, sparkle } from './shapes';

const sparkles = (...stars: [number, number, number][]): string =>
  stars.map((star) => sparkle(...star)).join('');

const WINDOW = arch(22, 34, 256, 348);
const WINDOW_STARS = starField('window', 70, 0.7, [300, 310]);

/** The Bosphorus by night, through an arch. */
export function ArchScene({ width }: { width: number }): ReactNode {
  return (
    <Canvas box={[300, 394]} width={width}>
      {(paints) => (
        <>
          <Defs>
            <ClipPath id={`${paints.id}window`}>
              <Path d={WINDOW} />
            </ClipPath>
          </Defs>
          <G clipPath={`url(#${paints.id}window)`}>
            <Rect width={300} height={394} fill={colors.dusk} />
            <Ellipse cx={150} cy={316} rx={230} ry={110} fill={paints.glow} />
            <Path d={WINDOW_STARS} fill={colors.goldLight} opacity={0.7} />
            <RadiantMoon x={150} y={158} scale={0.95} paints={paints} />
            <Cloud x={62} y={222} scale={0.9} />
            <Cloud x={250} y={172} scale={0.7} />
            <Path d={sparkles([58, 160, 6], [248, 226, 6], [112, 250, 4])} fill={colors.goldLight} />
            <Skyline x={78} y={316} scale={0.95} />
            <Sea x={140} y={316} width={300} />
            <MaidensTower x={206} y={334} scale={0.86} />
          </G>
          <Path d={WINDOW} fill="none" stroke={paints.foil} strokeWidth={1.6} />
          <Path d={arch(14, 21, 272, 369)} fill="none" stroke={colors.gold} strokeWidth={0.6} opacity={0.7} />
          <Path
            d={sparkles([150, 9, 9], [36, 62, 9], [264, 62, 9], [62, 40, 4], [238, 40, 4])}
            fill={colors.gold}
          />
        </>
      )}
    </Canvas>
  );
}

const HARBOUR_STARS = starField('harbour', 60, 0.6, [360, 140]);

/** The same night, wide. It covers its parent, which should be about twice as wide as it is tall. */
export function HarbourScene(): ReactNode {
  return (
    <Canvas box={[360, 184]}>
      {(paints) => (
        <>
          <Rect width={360} height={184} fill={colors.dusk} />
          <Ellipse cx={150} cy={146} rx={280} ry={90} fill={paints.glow} />
          <Path d={HARBOUR_STARS} fill={colors.goldLight} opacity={0.7} />
          <RadiantMoon x={180} y={70} scale={0.68} paints={paints} />
          <Cloud x={88} y={74} scale={0.75} />
          <Cloud x={312} y={44} scale={0.55} />
          <Path d={sparkles([42, 30, 6], [256, 30, 4], [334, 88, 5])} fill={colors.goldLight} />
          <Skyline x={78} y={142} scale={0.95} />
          <Sea x={180} y={142} width={360} />
          <MaidensTower x={274} y={156} scale={0.72} />
        </>
      )}
    </Canvas>
  );
}

const PAGE = 'M0 0C-18-13-44-16-72-10L-84 36C-54 29-22 32 0 44Z';
const PAGE_EDGES = 'M-79 17l-11 25C-56 35-24 38 0 48';
const PAGE_LINES = 'M-12 5C-26-2-44-4-63-1M-12 15C-27 8-46 6-66 9M-12 25C-24 19-38 17-52 17';

/** An open journal with the Moon rising from its pages. */
export function JournalScene({ width }: { width: number }): ReactNode {
  return (
    <Canvas box={[220, 200]} width={width}>
      {({ foil, glow }) => (
        <>
          <Circle cx={110} cy={98} r={98} fill={glow} />
          <Path
            d={rays(110, 76, 38, [26, 9, 16, 9], 64)}
            stroke={colors.gold}
            strokeWidth={0.55}
            opacity={0.55}
          />
          <Path d={crescent(110, 76, 28)} fill={foil} />
          <Path
            d={sparkles([120, 68, 7], [32, 84, 7], [188, 56, 6], [180, 108, 4], [46, 40, 4])}
            fill={colors.goldLight}
          />
          {[1, -1].map((side) => (
            <G
              key={side}
              transform={`translate(110 142) scale(${side} 1)`}
              stroke={colors.gold}
              strokeLinejoin="round"
              fill="none"
            >
              <Path d={PAGE_EDGES} opacity={0.7} />
              <Path d={PAGE} fill={colors.raised} />
              <Path d={PAGE_LINES} strokeWidth={0.7} strokeLinecap="round" opacity={0.5} />
            </G>
          ))}
        </>
      )}
    </Canvas>
  );
}
