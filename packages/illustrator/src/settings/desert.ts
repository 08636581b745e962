import type { Random } from '../../../core/src/random';
import { mix } from '../paint/color';
import { noise } from '../paint/noise';
import { HEIGHT, WIDTH } from '../scene/scene';
import { flat, form } from '../shapes/art';
import { lerp, series, within, type Point } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { polygon, polyline } from '../shapes/paths';
import { palm } from '../shapes/trees';
import type { Layer } from '../styles/style';
import { frondsInCorners } from './greenery';
import type { Setting } from './setting';
import { below, layer, rolling } from './terrain';

function dune(level: number, rise: number, depth: number, random: Random): Layer {
  const summit = within(random, 150, WIDTH - 150);
  const crest = (x: number): number =>
    level - rise * Math.exp(-Math.hypot(x - summit, 30) / 300) + Math.sin(x / 190 + summit) * 10;
  const inside = below(crest);
  const spine = series(24, (t): Point => [
    summit + Math.sin(t * 5) * 90 * t ** 0.6 - t * 120,
    crest(summit) + t * (rise + 130),
  ]);
  const lee = polygon([[summit, 0], ...spine, [-30, level + 150], [-30, 0]]);
  return layer(
    'ground',
    depth,
    form(inside, mix(INK.sand, INK.orange, 0.35)),
    flat(lee, INK.tile, { inside, alpha: 0.4 }),
  );
}

export const desert: Setting = {
  middle: 'land',
  wild: true,
  stage(scene, random) {
    const { horizon, shore } = scene;
    const ripples = series(13, (rank) =>
      polyline(
        series(50, (t) => [t * WIDTH, lerp(shore + 40, HEIGHT, rank ** 1.3) + noise(t * 3, rank * 2) * 26]),
      ),
    );
    return {
      distance: [
        dune(horizon - 10, 170, 0.8, random),
        dune(horizon + 14, 120, 0.55, random),
        layer(
          'scenery',
          0.45,
          ...palm([70, horizon + 60], 250, 0.14),
          ...palm([130, horizon + 64], 180, 0.24),
        ),
        dune(horizon + 110, 80, 0.32, random),
      ],
      near: [
        layer(
          'ground',
          0.1,
          form(below(rolling(shore, 60, random)), INK.sand),
          flat(ripples, INK.tile, { line: 2.4, alpha: 0.3 }),
        ),
      ],
      foreground: [frondsInCorners(INK.brown, 0.1, random)],
    };
  },
};
