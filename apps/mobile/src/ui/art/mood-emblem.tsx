import type { Mood } from '@ruya/core';
import type { ReactNode } from 'react';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { colors, moodColors } from '../tokens';
import { Canvas } from './canvas';
import { circle, pointOn, rays, sparkle, wave } from './shapes';

const drop = (x: number, y: number): string => `M${x} ${y}q-4 6 0 6.5t0-6.5Z`;

const WHIRL = Array.from({ length: 97 }, (_, i) => pointOn(32, 33, 1 + i / 6, i / 32 + 0.1));

/** In a 64-point square: `body` is tinted and outlined, `lines` only stroked, `gems` filled with gold. */
const DRAWINGS: Record<Mood, { body: string; lines: string; gems: string }> = {
  /** A smiling sun. */
  happy: {
    body: circle(32, 32, 12.5),
    lines: `${rays(32, 32, 16, [7, 3.5], 16)}M25 30.5q2-3 4 0M35 30.5q2-3 4 0M27 35q5 5.5 10 0`,
    gems: '',
  },
  /** A water lily on still water. */
  peaceful: {
    body:
      'M32 41C22 42 14 38 11 31c4-.5 7 0 10 1.5M32 41c10 1 18-3 21-10-4-.5-7 0-10 1.5' +
      'M32 41C23 39 19 31 19.5 22c3 1 5.5 2.5 7.5 4.5M32 41c9-2 13-10 12.5-19-3 1-5.5 2.5-7.5 4.5' +
      'M32 41c-8-7-7-16 0-23 7 7 8 16 0 23Z',
    lines: 'M18 46h28M25 51h14',
    gems: sparkle(32, 11, 3.5),
  },
  /** A thought that goes round and round. */
  anxious: {
    body: circle(32, 33, 2.2) + circle(16, 43, 2.6) + circle(50, 29, 1.8),
    lines: `M${WHIRL.join('L')}q5 4 10 1`,
    gems: sparkle(14, 21, 3.5) + sparkle(49, 46, 3),
  },
  /** A rain cloud. */
  sad: {
    body: `M20 37a7.5 7.5 0 0 1-.5-15 11 11 0 0 1 21-2.5A8.8 8.8 0 0 1 44 37Z${drop(22, 41)}${drop(32, 45)}${drop(42, 41)}`,
    lines: 'M24 28q2.5 3 5 0M34 28q2.5 3 5 0',
    gems: '',
  },
  /** A sleeping moon. */
  tired: {
    body: 'M33 13A19.5 19.5 0 1 0 50 40 16.5 16.5 0 0 1 33 13Z',
    lines: 'M18 33q3 4 7 1.5M19.5 35l-1.5 2M23 35.7l-.3 2.3M38 25h5l-5 6h5M46 18h4l-4 4.5h4',
    gems: '',
  },
  /** A flame. */
  angry: {
    body: 'M33 10c0 9 12 14 12 28a13 13.5 0 0 1-26 0c0-5 2-9 5-12 0 3 1 5 3 6-2-9 0-16 6-22Z',
    lines: 'M32 51.5c-8-2-5-10 1-15 0 5 8 12-1 15',
    gems: sparkle(47, 20, 3.5) + sparkle(18, 19, 2.5),
  },
  /** A shining heart. */
  in_love: {
    body: 'M32 50C20 42 15 36 15 29a9 9 0 0 1 17-4 9 9 0 0 1 17 4c0 7-5 13-17 21Z',
    lines: 'M20 29.5q0-4 4-4.5',
    gems: sparkle(32, 13, 4.5) + sparkle(48, 45, 3) + sparkle(16, 45, 2.5),
  },
  /** A signpost that points both ways. */
  undecided: {
    body: 'M23 18h21l5 4.5-5 4.5H23ZM41 31H20l-5 4.5 5 4.5h21Z',
    lines: `M32 13v5M32 27v4M32 40v11${wave(22, 51, 10, 2, 2)}`,
    gems: sparkle(16, 22, 3) + sparkle(48, 37, 3),
  },
};

export function MoodEmblem({ mood, size }: { mood: Mood; size: number }): ReactNode {
  const { body, lines, gems } = DRAWINGS[mood];
  const hue = moodColors[mood];
  const pen = {
    strokeWidth: size < 48 ? 1.9 : 1.3,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <Canvas box={[64, 64]} width={size}>
      {({ id }) => (
        <>
          <Defs>
            <RadialGradient id={`${id}hue`}>
              <Stop offset="0" stopColor={hue} stopOpacity={0.42} />
              <Stop offset="1" stopColor={hue} stopOpacity={0.08} />
            </RadialGradient>
          </Defs>
          <Circle cx={32} cy={32} r={31} fill={colors.well} />
          <Circle
            cx={32}
            cy={32}
            r={31}
            fill={`url(#${id}hue)`}
            stroke={hue}
            strokeOpacity={0.55}
            strokeWidth={0.8}
          />
          <Path d={body} fill={hue} fillOpacity={0.5} stroke={colors.goldLight} {...pen} />
          <Path d={lines} fill="none" stroke={colors.goldLight} {...pen} />
          <Path d={gems} fill={colors.goldLight} />
        </>
      )}
    </Canvas>
  );
}
