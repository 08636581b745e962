import type { Random } from '@ruya/core';
import { mix } from '../paint/color';
import { flat, form, moved, type Art, type Color } from '../shapes/art';
import { angleOf, curveThrough, lerp, plus, series, toward, turned, within } from '../shapes/geometry';
import type { Curve, Point } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle, ellipse, join, limb, ribbon, svg, type Shape } from '../shapes/paths';
import type { Skeleton } from './skeleton';

export type Hairstyle = 'long' | 'bob' | 'short' | 'bun';

const SWEPT_CAP =
  'M-4-62C18-63 36-52 38.500-35C30-35 22-29 15-19C8-8 2 6-4 18C-10 30-26 36-40 26C-52 12-53-8-50-22C-45-47-27-61-4-62Z';
const SHORT_CAP =
  'M-6-63C10-69 34-66 42-52C45-44 39-37 33-37C26-38 20-33 17-25C13-19 9-14 8 0L2 1C1-10-9-12-13-2C-15 8-19 20-27 27C-42 18-50 0-49-20C-47-44-30-60-6-63Z';

const sheen = (color: Color): Color => mix(color, INK.sand, 0.38);

/** Lock 0 leaves the crown, lock 1 the nape. All wave in step, as hair does in one wind. */
function lock({ head, pose }: Skeleton, rank: number, length: number, phase: number): Curve {
  const onHead = (angle: number, radius: number): Point =>
    plus(head, turned(toward([-4, -12], angle, radius), pose.lean[2]));
  const heading = angleOf([0, 0], pose.breeze);
  const reach = Math.hypot(...pose.breeze) * length;
  const leaving = onHead(lerp(-105, -25, rank), lerp(42, 34, rank));
  const middle = toward(leaving, heading * 0.72 + lerp(-4, 6, rank), reach * 0.45);
  const tip = toward(middle, heading + lerp(-26, 10, rank), reach * 0.55);
  const flow = curveThrough([onHead(lerp(-165, -90, rank), lerp(36, 8, rank)), leaving, middle, tip]);
  return (t) => toward(flow(t), heading + 90, Math.sin(t * 11 + phase + rank * 1.6) * 17 * length * t * t);
}

/** The hair that streams behind the body. */
export function flowingHair(skeleton: Skeleton, style: Hairstyle, color: Color, random: Random): Art {
  if (style === 'short' || style === 'bun') return [];
  const length = style === 'long' ? 1.08 : 0.3;
  const phase = within(random, 0, 6);
  const strands = (count: number, radii: number[], shortest: number): Shape[] =>
    series(count, (rank) =>
      ribbon(
        lock(skeleton, rank, length * within(random, shortest, 1.08), phase + random() * 0.7),
        radii,
        40,
      ),
    );
  const mass = join(strands(13, [10, 13, 13, 11, 6.5, 0], 0.72), strands(12, [1, 1.2, 1.4, 1.2, 0], 0.95));
  return [
    form(mass, color),
    flat(strands(11, [0, 0.6, 1.7, 1.2, 0], 0.7), sheen(color), { alpha: 0.65, inside: mass }),
  ];
}

/** The hair on the head itself. */
export function crownHair(style: Hairstyle, color: Color): Art {
  const tufts = series(8, (t) => ellipse(toward([-3, -17], 146 + t * 150, 42 - t * 6), 17, 10, 24 - t * 150));
  const cap = {
    long: () => svg(SWEPT_CAP),
    bob: () => svg(SWEPT_CAP),
    bun: () => join(svg(SWEPT_CAP), circle([-54, -8], 21)),
    short: () => join(svg(SHORT_CAP), tufts),
  }[style]();
  const combed = series(5, (t) =>
    moved(limb('30,-30,0 4,-36,1.300 -26,-18,1.300 -38,18,0'), {
      at: [2, -20 + t * 20],
      scale: 1.05 - t * 0.4,
    }),
  );
  return [form(cap, color), flat(combed, sheen(color), { alpha: 0.6, inside: cap })];
}
