import type { CrystalLook } from '@ruya/core';
import { circle } from '@/ui';

/** One face of a crystal. `light` runs from -1, in shadow, to 1, catching the light. */
export interface Facet {
  path: string;
  light: number;
  /** A sheen on a polished stone has no edge. */
  soft?: boolean;
}

/** A six-sided point that stands at (`x`, 168) and leans by `lean` degrees. */
function prism(x: number, half: number, height: number, lean: number): Facet[] {
  const [sin, cos] = [Math.sin((lean * Math.PI) / 180), Math.cos((lean * Math.PI) / 180)];
  const at = (across: number, up: number): string =>
    `${(x + across * half * cos + up * sin).toFixed(1)} ${(168 + across * half * sin - up * cos).toFixed(1)}`;
  const shoulder = height - half * 1.5;
  const edges = [-1, -0.45, 0.5, 1].map((across, i) => ({
    foot: at(across * 0.7, 0),
    top: at(across, shoulder - (i % 3 ? half * 0.25 : 0)),
  }));
  return [0.3, 0, -0.4].flatMap((light, i) => {
    const [left, right] = edges.slice(i) as [(typeof edges)[0], (typeof edges)[0]];
    return [
      { path: `M${left.foot}L${left.top}L${right.top}L${right.foot}Z`, light },
      { path: `M${left.top}L${at(0.05, height)}L${right.top}Z`, light: light + 0.28 },
    ];
  });
}

const BEDROCK: Facet[] = [
  { path: 'M58 176 66 164 88 160 96 176Z', light: -0.45 },
  { path: 'M96 176 88 160 116 162 124 176Z', light: -0.3 },
  { path: 'M124 176 116 162 135 164 143 176Z', light: -0.6 },
];

/** In a 200-point square. */
export const CUTS: Record<CrystalLook['shape'], Facet[]> = {
  cluster: [
    ...prism(88, 13, 96, -17),
    ...prism(112, 13, 88, 20),
    ...prism(100, 18, 126, 2),
    ...prism(82, 11, 54, -38),
    ...prism(118, 10, 50, 42),
    ...prism(104, 10, 46, 9),
    ...BEDROCK,
  ],
  point: [...prism(100, 26, 130, 0), ...prism(78, 9, 42, -24), ...prism(123, 7, 32, 26), ...BEDROCK],
  gem: [
    { path: 'M48 98 72 68 74 98Z', light: 0.3 },
    { path: 'M72 68 100 68 74 98Z', light: 0.55 },
    { path: 'M100 68 126 98 74 98Z', light: 0.22 },
    { path: 'M100 68 128 68 126 98Z', light: 0.4 },
    { path: 'M128 68 152 98 126 98Z', light: -0.15 },
    { path: 'M48 98 74 98 100 166Z', light: 0.08 },
    { path: 'M74 98 100 98 100 166Z', light: -0.12 },
    { path: 'M100 98 126 98 100 166Z', light: -0.3 },
    { path: 'M126 98 152 98 100 166Z', light: -0.5 },
  ],
  drop: [
    { path: 'M100 50c14 28 40 50 40 78a40 40 0 0 1-80 0c0-28 26-50 40-78Z', light: 0 },
    { path: 'M100 50c14 28 40 50 40 78a40 40 0 0 1-68 28c48 10 66-34 28-106Z', light: -0.3, soft: true },
    { path: 'M93 82c-10 15-24 29-23 48 5-17 17-29 23-48Z', light: 0.75, soft: true },
    { path: circle(73, 139, 2.5), light: 0.7, soft: true },
    { path: circle(100, 45, 4.5), light: -0.7 },
  ],
  pebble: [
    { path: 'M52 128c-4-30 24-58 56-58 28 0 44 24 42 50-2 28-26 44-54 44-24 0-41-13-44-36Z', light: 0 },
    { path: 'M53 133c30 4 44-22 92-37l4 13c-44 8-58 40-91 36Z', light: 0.22, soft: true },
    { path: 'M53 116c28 2 42-24 82-35l3 4c-40 12-54 38-86 36Z', light: 0.3, soft: true },
    { path: 'M150 120c-2 28-26 44-54 44-13 0-24-4-32-11 36 8 70-4 86-33Z', light: -0.35, soft: true },
    { path: 'M66 104c7-14 21-24 37-25-14 6-26 13-37 25Z', light: 0.8, soft: true },
  ],
};
