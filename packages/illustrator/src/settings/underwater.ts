import { HEIGHT, WIDTH } from '../scene/scene';
import { form, light } from '../shapes/art';
import { series, within, type Point } from '../shapes/geometry';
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
