import type { Random } from '@ruya/core';
import { noise } from '../paint/noise';
import { HEIGHT, WIDTH, type Scene } from '../scene/scene';
import { flat, form } from '../shapes/art';
import { series, smoothstep, within } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { ellipse, ribbon } from '../shapes/paths';
import { stalk } from '../shapes/plants';
import { pine } from '../shapes/trees';
import type { Layer } from '../styles/style';
import { frondsInCorners, turf } from './greenery';
import type { Setting } from './setting';
import { below, boulder, layer, peaks, range, seasonal, valleyed } from './terrain';

/** A beach, with the foam of the last wave along it. */
function beach(scene: Scene, random: Random): Layer[] {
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
