import type { Random } from '@ruya/core';
import { mix } from '../paint/color';
import { HEIGHT, WIDTH, type Scene } from '../scene/scene';
import { form } from '../shapes/art';
import { series, within, type Point } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { ribbon } from '../shapes/paths';
import { boughs, foliage, pine } from '../shapes/trees';
import type { Layer } from '../styles/style';
import { flowersInCorners, frondsInCorners, shrubs, turf } from './greenery';
import type { Setting } from './setting';
import { boulder, hill, layer, peaks, range, rolling, seasonal, valleyed } from './terrain';

/** A row of pines that stand taller towards the sides, leaving a clearing. */
function pines(level: number, height: number, count: number, depth: number, random: Random): Layer {
  const trees = series(count, (t) =>
    pine(
      [t * WIDTH + within(random, -16, 16), level + 12],
      height * within(random, 0.7, 1) * (0.3 + Math.abs(t - 0.5) * 1.4),
      random,
    ),
  );
  return layer('scenery', depth, form(trees, INK.pine));
}

/** Two great trees at the picture's sides, their crowns meeting overhead. */
function canopy(scene: Scene, random: Random): Layer {
  const trunk = (x: number, inward: number): ReturnType<typeof ribbon>[] => [
    ribbon(
      [
        [x - inward * 10, scene.shore + 130],
        [x + inward * 6, 1100],
        [x - inward * 8, 560],
        [x + inward * 30, -40],
      ],
      [62, 38, 34, 30, 24],
    ),
    boughs([x, 330], 180 - inward * 52, 190, 3, 14, random).wood,
  ];
  const crowns = series(26, (t): Point => [
    t * WIDTH,
    Math.abs(t - 0.5) ** 3 * 2300 + within(random, -20, 110),
  ]);
  const corners = series(12, (t, index): Point => [
    index % 2 ? within(random, 0, 170) : WIDTH - within(random, 0, 170),
    t * 230,
  ]);
  return layer(
    'scenery',
    0.16,
    form([...trunk(6, 1), ...trunk(WIDTH - 6, -1)], INK.bark),
    ...foliage([...crowns, ...corners], 84, seasonal(scene, INK.green), random),
  );
}

export const forest: Setting = {
  middle: 'land',
  stage(scene, random) {
    const { horizon } = scene;
    const green = seasonal(scene, INK.green);
    return {
      distance: [
        pines(horizon - 30, 380, 36, 0.92, random),
        hill(rolling(horizon - 20, 20, random), 0.85, green),
        pines(horizon, 560, 20, 0.68, random),
        hill(rolling(horizon + 16, 24, random), 0.5, green),
        hill(rolling(horizon + 130, 60, random), 0.34, green),
        layer(
          'scenery',
          0.42,
          form(
            [60, 150, WIDTH - 50].map((x) => pine([x, horizon + 60], within(random, 520, 700), random)),
            INK.pine,
          ),
        ),
        shrubs(scene, green, random),
      ],
      near: [turf(scene, mix(INK.green, INK.pine, 0.4), random, 10), canopy(scene, random)],
      foreground: [frondsInCorners(INK.green, 0.22, random)],
    };
  },
};

export const mountains: Setting = {
  middle: 'land',
  wild: true,
  stage(scene, random) {
    const { horizon } = scene;
    return {
      distance: [
        range(valleyed(peaks(horizon, 560, random), scene), horizon + 80, 0.8, horizon - 280),
        range(valleyed(peaks(horizon + 20, 300, random), scene), horizon + 80, 0.6, horizon - 230),
        pines(horizon + 10, 170, 50, 0.5, random),
        hill(rolling(horizon + 24, 30, random), 0.42, seasonal(scene, INK.green)),
      ],
      near: [turf(scene, mix(INK.green, INK.slate, 0.35), random, 8)],
      foreground: [
        layer(
          'rock',
          0,
          form(
            [boulder([90, HEIGHT - 70], 200, random), boulder([WIDTH - 110, HEIGHT - 40], 240, random)],
            INK.slate,
          ),
        ),
        flowersInCorners(scene, INK.lilac, random),
      ],
    };
  },
};
