import type { Random } from '@ruya/core';
import { mix } from '../paint/color';
import { flat, form, moved, type Art, type Color, type Placement } from '../shapes/art';
import type { Curve, Point } from '../shapes/geometry';
import { angleOf, curveThrough, lerp, plus, series, toward, turned, within } from '../shapes/geometry';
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
  return (t) => toward(flow(t), heading + 90, Math.sin(t * 11 + phase + rank * 1.6) * 24 * length * t * t);
}

const CAPS: Record<Hairstyle, () => Shape> = {
  long: () => svg(SWEPT_CAP),
  bob: () => svg(SWEPT_CAP),
  bun: () => join(svg(SWEPT_CAP), circle([-54, -8], 21)),
  short: () =>
    join(
      svg(SHORT_CAP),
      series(8, (t) => ellipse(toward([-3, -17], 146 + t * 150, 42 - t * 6), 17, 10, 24 - t * 150)),
    ),
};

const LENGTHS: Partial<Record<Hairstyle, number>> = { long: 1.05, bob: 0.3 };

/** The hair on the head and the hair that streams from it, as one mass. */
export function hairArt(
  skeleton: Skeleton,
  onHead: Placement,
  style: Hairstyle,
  color: Color,
  random: Random,
): Art {
  const length = LENGTHS[style];
  const phase = within(random, 0, 6);
  const strands = (count: number, radii: number[], shortest: number): Shape[] =>
    length
      ? series(count, (rank) =>
          ribbon(
            lock(skeleton, rank, length * within(random, shortest, 1.08), phase + random() * 0.5),
            radii,
            40,
          ),
        )
      : [];
  const combed = series(5, (t) =>
    moved(limb('30,-30,0 4,-36,1.1 -26,-18,1.1 -42,16,0'), { at: [2, -20 + t * 20], scale: 1.05 - t * 0.4 }),
  );
  const mass = join(
    moved(CAPS[style](), onHead),
    strands(13, [10, 14, 14, 13, 8, 0], 0.72),
    strands(9, [1, 1.2, 1.4, 1.2, 0], 0.95),
  );
  const shine = [moved(join(combed), onHead), ...strands(10, [0, 0.5, 1.6, 1.2, 0], 0.7)];
  return [form(mass, color), flat(shine, sheen(color), { alpha: 0.6, inside: mass })];
}
