import type { Random } from '@ruya/core';
import { noise } from '../paint/noise';
import { HEIGHT, WIDTH, type Scene } from '../scene/scene';
import { flat, form, light } from '../shapes/art';
import { series, smoothstep, within, type Point } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle, ellipse, leaf, ribbon, type Shape } from '../shapes/paths';
import { stalk } from '../shapes/plants';
import { boughs, pine } from '../shapes/trees';
import type { Layer } from '../styles/style';
import type { Setting } from './setting';
import {
  below,
  boulder,
  frondsInCorners,
  hill,
  layer,
  peaks,
  range,
  rolling,
  seasonal,
  turf,
  valleyed,
} from './terrain';

/** A beach, with the foam of the last wave along it. */
export function beach(scene: Scene, random: Random): Layer[] {
  const place = random() * 50;
  const tide = (x: number): number =>
    scene.shore - 14 + noise(x / 420, place) * 24 + noise(x / 90, place) * 5;
  const foam = [20, 58].map((out) =>
    ribbon(
      (t) => [t * WIDTH, tide(t * WIDTH) - out + noise(t * 7, out) * 9],
      series(24, () => within(random, 0, 300 / out)),
      140,
    ),
  );
  const pebbles = series(22, () =>
    ellipse(
      [random() * WIDTH, within(random, scene.shore + 60, HEIGHT)],
      within(random, 3, 9),
      within(random, 2, 4),
    ),
  );
  return [
    layer('cloud', 0.1, flat([below((x) => tide(x) - 16), ...foam], INK.white, { alpha: 0.75 })),
    layer(
      'ground',
      0.1,
      form(below(tide), seasonal(scene, INK.sand)),
      flat(pebbles, INK.brown, { alpha: 0.45 }),
    ),
  ];
}

export const sea: Setting = {
  middle: 'water',
  wild: true,
  stage(scene, random) {
    const { horizon } = scene;
    const headland = (rise: number, from: number, to: number, depth: number): Layer => {
      const crest = peaks(0, rise, random);
      return layer(
        'rock',
        depth,
        form(
          below((x) => horizon + crest(x) * smoothstep(from, to, x), horizon + 2),
          INK.slate,
        ),
      );
    };
    return {
      distance: [headland(110, 640, 1100, 0.9), headland(170, 520, -60, 0.8), headland(90, 300, -40, 0.55)],
      near: beach(scene, random),
      foreground: [
        layer(
          'rock',
          0,
          form(
            [boulder([60, HEIGHT - 60], 190, random), boulder([WIDTH - 70, HEIGHT - 30], 230, random)],
            INK.slate,
          ),
        ),
        frondsInCorners(INK.teal, 0.14, random),
      ],
    };
  },
};

function reeds(random: Random): Layer {
  const stems = series(30, (_, index) =>
    stalk(
      [index % 2 ? within(random, -10, 190) : WIDTH - within(random, -10, 190), HEIGHT],
      within(random, 170, 340),
      within(random, -12, 14),
    ),
  );
  const heads = stems
    .filter((_, index) => index % 3 === 0)
    .map((stem) => ribbon([stem(0.78), stem(0.94)], [7, 7], 4));
  return layer(
    'plant',
    0,
    form(
      stems.map((stem, index) => ribbon(stem, index % 3 ? [5, 7, 0] : [3, 1.5], 14)),
      INK.green,
    ),
    form(heads, INK.brown),
  );
}

export const lake: Setting = {
  middle: 'water',
  wild: true,
  stage(scene, random) {
    const { horizon } = scene;
    const woods = series(64, (t) =>
      pine([t * WIDTH, horizon + 4], within(random, 0.6, 1) * (30 + Math.abs(t - 0.55) ** 1.5 * 330), random),
    );
    return {
      distance: [
        range(valleyed(peaks(horizon, 330, random), scene), horizon + 2, 0.85, horizon - 210),
        layer('scenery', 0.5, form(woods, INK.pine)),
      ],
      near: [turf(scene, INK.green, random, 14)],
      foreground: [reeds(random)],
    };
  },
};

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
