import { pickOne } from '@ruya/core';
import { mix } from '../paint/color';
import { WIDTH } from '../scene/scene';
import { flat, form, holeOf } from '../shapes/art';
import { series, toward } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { arch, ellipse, join, polygon, rect, type Shape } from '../shapes/paths';
import type { Layer } from '../styles/style';
import { paving } from './city';
import { flowersInCorners } from './greenery';
import { lantern, SILL_DROP, SPAN, starTiles, view, wallAround } from './masonry';
import type { Setting } from './setting';
import { below, layer } from './terrain';

/** The wall's tiles, and the dark stones of its arches. */
const DECORS = [
  [mix(INK.teal, INK.navy, 0.35), INK.tile],
  [INK.tile, INK.slate],
  [INK.violet, INK.teal],
  [INK.blue, INK.navy],
] as const;

/** An arcade of striped arches: a school, a hospital, a palace. */

export const hall: Setting = {
  middle: 'land',
  enclosed: true,
  stage(scene, random) {
    const floor = scene.horizon + SILL_DROP;
    const [tiles, stone] = pickOne(DECORS, random);
    const bay = (grow: number, foot: number): Shape =>
      arch([WIDTH / 2, foot], SPAN + grow * 2, foot - 530 + grow * 0.6);
    const wall = (grow: number, foot: number, depth: number): Layer => {
      const inside = wallAround(bay(grow, foot), foot);
      const surround = join(
        arch([WIDTH / 2, foot], SPAN + grow * 2 + 76, foot - 488 + grow * 0.6),
        holeOf(bay(grow, foot), WIDTH / 2),
      );
      const columns = [-1, 1].map((side) => WIDTH / 2 + side * (SPAN / 2 + grow + 30));
      const stripes = series(15, (t) =>
        polygon([
          [WIDTH / 2, 980],
          toward([WIDTH / 2, 980], 92 + t * 170, 900),
          toward([WIDTH / 2, 980], 98 + t * 170, 900),
        ]),
      );

      return layer(
        'scenery',
        depth,
        form(inside, tiles),
        flat(starTiles(), INK.cream, { inside, alpha: 0.3 }),
        flat(surround, INK.cream),
        flat(stripes, stone, { inside: surround }),
        form(
          columns.flatMap((x) => [
            rect(x - 28, 990, 56, foot - 990),
            rect(x - 40, 970, 80, 26),
            rect(x - 40, foot - 30, 80, 34),
          ]),
          INK.cream,
        ),
      );
    };
    const balustrade = [
      rect(0, floor - 96, WIDTH, 12),
      ...series(28, (t) => ellipse([t * WIDTH, floor - 42], 9, 48)),
    ];
    return {
      distance: view(scene, random),
      near: [
        layer('scenery', 0.4, form(balustrade, INK.cream)),
        layer(
          'ground',
          0.2,
          form(
            below(() => floor - 4),
            INK.cream,
          ),
          flat(paving(scene, floor, 210), INK.slate, { line: 2, alpha: 0.4 }),
        ),
        wall(0, floor + 6, 0.36),
        wall(86, floor + 110, 0.14),
        layer('scenery', 0.1, ...lantern([210, 150]), ...lantern([540, 120]), ...lantern([870, 150])),
      ],
      foreground: [flowersInCorners(scene, INK.white, random)],
    };
  },
};
