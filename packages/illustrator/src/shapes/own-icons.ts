import { holeOf, moved } from './art';
import { series, toward } from './geometry';
import { circle, ellipse, join, leaf, limb, rect, svg, type Shape } from './paths';

const hole = (...shapes: Shape[]): Shape => holeOf(join(shapes), 0);

const BOW = [0, 90, 180, 270].map((angle) => toward([0, -110], angle, 40));

/** Emblems that no icon set has, or none does well. */
export const OWN_ICONS: Record<string, (() => Shape) | undefined> = {
  key: () =>
    moved(
      join(
        BOW.map((centre) => circle(centre, 28)),
        hole(...BOW.map((centre) => circle(centre, 15))),
        [circle([0, -110], 22), limb('0,-44,9 0,170,9'), ellipse([0, -30], 22, 7), ellipse([0, -12], 16, 6)],
        [rect(0, 104, 56, 16), rect(0, 120, 34, 18), rect(0, 138, 56, 16)],
      ),
      { turn: 32 },
    ),
  pomegranate: () =>
    join(
      ellipse([0, 0], 104, 96),
      svg('M-22-90L-42-136L-15-120L0-146L15-120L42-136L22-90Z'),
      hole(
        ...[3, 4, 4, 3, 1].flatMap((seeds, row) =>
          series(seeds, (_, index) => ellipse([(index - (seeds - 1) / 2) * 29, row * 30 - 52], 9, 12)),
        ),
      ),
    ),
  fig: () =>
    join(
      svg('M-10-130H12C12-60 96-44 96 30C96 84 50 108 0 108S-96 84-96 30C-96-44-10-60-10-130Z'),
      hole(...series(9, (_, index) => leaf(toward([0, 28], index * 40, 14), index * 40, 48, 12))),
    ),
  'tea-glass': () =>
    join(
      svg(
        'M-54-80H54C50-30 30-14 32 14C34 40 54 56 50 84C48 104 30 110 0 110S-48 104-50 84C-54 56-34 40-32 14C-30-14-50-30-54-80Z',
      ),
      hole(svg('M-45-72H45L40-48H-40Z')),
      svg('M-108 116H108C80 146-80 146-108 116Z'),
      [-18, 18].map((x) => limb(`${x},-94,1 ${x + 9},-114,5 ${x - 7},-138,4 ${x + 2},-160,0.5`)),
    ),
};
