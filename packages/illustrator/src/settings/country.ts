import type { Random } from '@ruya/core';
import { mix } from '../paint/color';
import { HEIGHT, WIDTH, type Scene } from '../scene/scene';
import { flat, form } from '../shapes/art';
import { lerp, series, within, type Point } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { polygon, ribbon } from '../shapes/paths';
import { stalk, wheatEar } from '../shapes/plants';
import { cypress } from '../shapes/trees';
import type { Layer } from '../styles/style';
import { flowersInCorners, turf } from './greenery';
import type { Setting } from './setting';
import { hill, layer, peaks, range, rolling, seasonal, valleyed } from './terrain';

function farmland(scene: Scene, random: Random): Layer[] {
  const { horizon, shore } = scene;
  const brow = rolling(horizon + 6, 70, random);
  return [
    range(valleyed(peaks(horizon, 240, random), scene), horizon + 40, 0.92),
    layer(
      'scenery',
      0.62,
      form(
        [40, 76, 130, 960, 1010, 1040].map((x) =>
          cypress([x, brow(x) + 10], within(random, 90, 150), random),
        ),
        INK.pine,
      ),
    ),
    hill(brow, 0.66, seasonal(scene, INK.green)),
    hill(rolling(horizon + 36, 40, random), 0.48, seasonal(scene, INK.lime)),
    hill(
      rolling(lerp(horizon, shore, 0.65), 60, random),
      0.32,
      seasonal(scene, mix(INK.lime, INK.yellow, 0.2)),
    ),
  ];
}

export const meadow: Setting = {
  middle: 'land',
  wild: true,
  stage(scene, random) {
    const wheat = series(22, (_, index) =>
      wheatEar(
        stalk(
          [index % 2 ? within(random, 0, 330) : WIDTH - within(random, 0, 330), HEIGHT],
          within(random, 150, 260),
          within(random, -12, 18),
        ),
        19,
      ),
    );
    return {
      distance: farmland(scene, random),
      near: [turf(scene, INK.green, random, 60)],
      foreground: [layer('plant', 0, form(wheat, INK.yellow)), flowersInCorners(scene, INK.red, random)],
    };
  },
};

export const road: Setting = {
  middle: 'land',
  wild: true,
  stage(scene, random) {
    const { horizon } = scene;
    const centre = (t: number): Point => [
      lerp(600, 420, t) + Math.sin(t ** 0.5 * 8) * 130 * (1 - t) * t ** 0.3,
      lerp(horizon + 10, HEIGHT + 30, t),
    ];
    const verge = (t: number, side: number): Point => [centre(t)[0] + side * lerp(4, 520, t), centre(t)[1]];
    const edge = (side: number): Point[] => series(60, (t) => verge(t * t, side));
    const way = polygon([...edge(-1), ...edge(1).reverse()]);
    const ruts = [-0.35, 0.35].map((side) => ribbon((t) => verge(t * t, side), [0, 1, 3, 8], 60));
    return {
      distance: farmland(scene, random),
      near: [
        turf(scene, INK.green, random, 24),
        layer('ground', 0.25, form(way, INK.cream), flat(ruts, INK.brown, { alpha: 0.3 })),
      ],
      foreground: [flowersInCorners(scene, INK.yellow, random)],
    };
  },
};
