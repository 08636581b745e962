import type { Random } from '@ruya/core';
import { HEIGHT, WIDTH } from '../scene/scene';
import { form, light, type Art } from '../shapes/art';
import { dome } from '../shapes/buildings';
import { lerp, nth, series, within, type Point } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle, leaf, ribbon, type Shape } from '../shapes/paths';
import { boughs } from '../shapes/trees';
import type { Setting } from './setting';
import { below, hill, layer, peaks, rolling } from './terrain';

function kelp(x: number, foot: number, height: number, girth: number, phase: number): Shape {
  return ribbon(
    (t) => [x + Math.sin(t * 9 + phase) * height * 0.045, foot - t * height],
    [0.4, 1, 0.6, 1, 0.5, 0.8, 0].map((share) => share * girth),
    50,
  );
}

function jellyfish([x, y]: Point, size: number): Art {
  const tentacles = series(5, (t) =>
    ribbon(
      (s) => [x + (t - 0.5) * size * 1.3 + Math.sin(s * 8 + t * 5) * size * 0.16, y + s * size * 2.8],
      [1.8, 1.4, 0],
    ),
  );
  return [light([dome([x, y], size), ...tentacles], INK.pink, { alpha: 0.55 })];
}

/** Clumps of sea fans and anemones along the sea bed. */
function reef(level: number, random: Random): Art {
  return series(9, (t, index) => {
    const foot: Point = [t * WIDTH + within(random, -30, 30), level + within(random, -10, 30)];
    const size = within(random, 50, 80) + Math.abs(t - 0.5) * 150;
    return form(
      series(9, (s) => leaf(foot, lerp(124, 236, s), size * within(random, 0.75, 1), size * 0.13, 10)),
      nth([INK.coral, INK.lilac, INK.yellow], index % 3),
    );
  });
}

export const underwater: Setting = {
  middle: 'deep',
  stage(scene, random) {
    const { horizon, shore } = scene;
    const side = (index: number, reach: number): number =>
      index % 2 ? within(random, -10, reach) : WIDTH - within(random, -10, reach);
    const shoal = series(34, (t): Shape[] => {
      const at: Point = [
        t * WIDTH + within(random, -30, 30),
        horizon - 130 + Math.sin(t * 6) * 70 + within(random, -44, 44),
      ];
      return [leaf(at, 95, 30, 10), leaf(at, -55, 11, 4), leaf(at, -115, 11, 4)];
    });
    const coral = (x: number, height: number): Shape => boughs([x, HEIGHT], 180, height, 5, 18, random).wood;
    const bubbles = series(44, (_, index) =>
      circle([side(index, 150), within(random, 100, 1600)], within(random, 3, 13)),
    );
    return {
      distance: [
        layer('rock', 0.92, form(below(peaks(horizon + 120, 260, random)), INK.navy)),
        layer(
          'scenery',
          0.7,
          form(
            [
              ...shoal.flat(),
              ...series(12, (_, index) => kelp(side(index, 260), shore, within(random, 400, 760), 13, index)),
            ],
            INK.pine,
          ),
        ),
        hill(rolling(horizon + 40, 50, random), 0.6, INK.teal),
      ],
      near: [
        layer(
          'scenery',
          0.4,
          ...reef(shore - 24, random),
          ...jellyfish([130, 250], 34),
          ...jellyfish([WIDTH - 90, 150], 26),
        ),
        hill(rolling(shore, 50, random), 0.2, INK.sand),
        layer(
          'scenery',
          0.25,
          form(
            series(8, (_, index) => kelp(side(index, 70), shore + 200, within(random, 600, 1000), 17, index)),
            INK.green,
          ),
        ),
      ],
      foreground: [
        layer(
          'plant',
          0,
          form([coral(70, 110), coral(WIDTH - 230, 76)], INK.coral),
          form([coral(250, 70), coral(WIDTH - 70, 104)], INK.pink),
          light(bubbles, INK.white, { line: 1.6, alpha: 0.6 }),
        ),
      ],
    };
  },
};
