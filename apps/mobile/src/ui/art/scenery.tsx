import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../tokens';
import type { Paints } from './canvas';
import { arch, crescent, rays, sparkle, wave } from './shapes';

interface Placed {
  x: number;
  y: number;
  scale?: number;
}

const place = ({ x, y, scale = 1 }: Placed): string => `translate(${x} ${y}) scale(${scale})`;
const ENGRAVED = {
  stroke: colors.gold,
  strokeWidth: 0.8,
  strokeLinejoin: 'round',
  strokeLinecap: 'round',
} as const;

const MOON_RAYS = rays(0, 0, 50, [38, 12, 24, 12], 96);

export function RadiantMoon({ paints, ...at }: Placed & { paints: Paints }): ReactNode {
  return (
    <G transform={place(at)}>
      <Circle r={130} fill={paints.glow} />
      <Path d={MOON_RAYS} stroke={colors.gold} strokeWidth={0.55} opacity={0.6} />
      <Circle r={46} fill={colors.dusk} stroke={paints.foil} />
      <Circle r={42} fill="none" stroke={colors.gold} strokeDasharray="0.1 4" strokeLinecap="round" />
      <Path d={crescent(0, 0, 34)} fill={paints.foil} />
      <Path d={sparkle(12, -9, 8)} fill={colors.goldLight} />
    </G>
  );
}

const CLOUD = 'M-44 0h82a8 8 0 0 0-7-12 13 13 0 0 0-20-8 17 17 0 0 0-32 3 11 11 0 0 0-14 9 6 6 0 0 0-9 8Z';
const CLOUD_CURLS = 'M-21-17c7-1 11 6 7 10-3 3-8 0-6-3M11-20c-5 4-4 12 2 12 4 0 5-5 1-6M-30 5h44M22 5h26';

export function Cloud(at: Placed): ReactNode {
  return (
    <G transform={place(at)}>
      <Path d={CLOUD} fill={colors.raised} {...ENGRAVED} />
      <Path d={CLOUD_CURLS} fill="none" {...ENGRAVED} opacity={0.7} />
    </G>
  );
}

const TOWER = {
  quay: 'M-50 0l6-7h104l7 7Z',
  hall: 'M8-7v-19h45v19Z',
  roof: 'M8-26v-10h36l13 10Z',
  shaft: 'M-16-7v-48h28v48Z',
  gallery: 'M-16-55l-5-5v-6h38v6l-5 5ZM-21-60h38',
  lantern: 'M-12-66v-17h20v17Z',
  dome: 'M-15-83h26l-3-3c0-9-8-9-10-17-2 8-10 8-10 17Z',
  wall: 'M-38-7v-10h22v10Z',
};
const TOWER_WINDOWS = [
  [-9, -80, 5, 11],
  [0, -80, 5, 11],
  [-5, -48, 6, 11],
  [-6, -24, 8, 17],
  [19, -22, 5, 10],
  [30, -22, 5, 10],
  [41, -22, 5, 10],
] as const;

/** Kız Kulesi, standing on the water line. */
export function MaidensTower(at: Placed): ReactNode {
  return (
    <G transform={place(at)}>
      {Object.entries(TOWER).map(([part, path]) => (
        <Path
          key={part}
          d={path}
          fill={part === 'dome' || part === 'roof' ? colors.raised : colors.night}
          {...ENGRAVED}
        />
      ))}
      <Path d="M-2-103v-15" {...ENGRAVED} />
      <Path d={TOWER_WINDOWS.map(([x, y, w, h]) => arch(x, y, w, h)).join('')} fill={colors.goldLight} />
    </G>
  );
}

const minaret = (x: number, height: number): string => `M${x} 0v${-height}l1.4-9 1.4 9V0Z`;
const dome = (x: number, r: number, base: number): string =>
  `M${x - r} 0v${-base}a${r} ${r * 0.9} 0 0 1 ${2 * r} 0V0Z`;
const SKYLINE = [
  'M-90 0C-60-9-30-12 0-12S70-8 100 0Z',
  dome(0, 13, 21),
  dome(-16, 8, 15),
  dome(16, 8, 15),
  dome(58, 7, 10),
  minaret(-32, 38),
  minaret(29, 38),
  minaret(-43, 29),
  minaret(70, 22),
];

/** The far shore, in silhouette. */
export function Skyline(at: Placed): ReactNode {
  return (
    <G transform={place(at)} fill={colors.night} opacity={0.75}>
      {SKYLINE.map((path) => (
        <Path key={path} d={path} />
      ))}
    </G>
  );
}

const SWELLS = [7, 15, 25, 37, 51, 67];

/** Engraved water from `y` down, with the Moon's light on it at `x`. */
export function Sea({ x, y, width }: Placed & { width: number }): ReactNode {
  const swells = SWELLS.map((depth, i) => wave(-14 * i, y + depth, 14 + i * 5, 1.5 + i, 40)).join('');
  const glints = SWELLS.map(
    (depth, i) => `M${x - 7 - i * 4 + (i % 2) * 5} ${y + depth - 4 - i / 2}h${10 + i * 7}`,
  ).join('');
  return (
    <>
      <Rect y={y} width={width} height={120} fill={colors.well} />
      <Path
        d={`M0 ${y}H${width}${swells}`}
        fill="none"
        stroke={colors.gold}
        strokeWidth={0.6}
        opacity={0.5}
      />
      <Path d={glints} stroke={colors.goldLight} strokeWidth={1.3} strokeLinecap="round" opacity={0.85} />
    </>
  );
}
