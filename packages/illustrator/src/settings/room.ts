import { pickOne } from '@ruya/core';
import { draped, hang } from '../figures/cloth';
import { mix } from '../paint/color';
import { WIDTH } from '../scene/scene';
import { flat, form, gold, placed, type Art, type Color } from '../shapes/art';
import { points, series, type Point } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { arch, join, leaf, polygon, rect, type Shape } from '../shapes/paths';
import { paving } from './city';
import { lantern, SILL_DROP, SPAN, starTiles, view, wallAround } from './masonry';
import { OPENING, type Setting } from './setting';
import { below, layer } from './terrain';

/** Wall, curtain and the carpet's field. */
const DECORS = [
  [mix(INK.coral, INK.violet, 0.42), INK.wine, INK.navy],
  [mix(INK.teal, INK.ice, 0.25), INK.cream, INK.tile],
  [mix(INK.blue, INK.lilac, 0.5), INK.navy, INK.teal],
  [INK.sand, INK.teal, INK.red],
] as const;

function carpet(top: number, field: Color): Art {
  const rug = (inset: number): Shape =>
    polygon([
      [170 + inset, top + inset * 0.5],
      [910 - inset, top + inset * 0.5],
      [1120 - inset * 1.5, 1860 - inset * 0.7],
      [-40 + inset * 1.5, 1860 - inset * 0.7],
    ]);
  const middle: Point = [WIDTH / 2, (top + 1860) / 2];
  const petals = series(16, (_, index) => leaf([0, 0], index * 22.5, 230, 44));
  const medallion = join(petals).transform({
    a: 1,
    b: 0,
    c: 0,
    d: (1860 - top) / 900,
    e: middle[0],
    f: middle[1],
  });
  return [
    form(rug(0), INK.wine),
    gold(rug(22), { line: 4, alpha: 0.7 }),
    flat(rug(62), field),
    flat(rug(62), INK.sand, { line: 2 }),
    flat(medallion, INK.wine),
    gold(medallion, { line: 1.4, alpha: 0.55 }),
  ];
}

export const room: Setting = {
  middle: 'land',
  enclosed: true,
  stage(scene, random) {
    const sill = scene.horizon + SILL_DROP;
    const floor = sill + 50;
    const [paint, cloth, field] = pickOne(DECORS, random);
    const opening = arch([WIDTH / 2, sill], SPAN, sill - 450);
    const wall = wallAround(opening, floor);

    const edges = [`-30,-20 -30,700 -30,${floor + 30}`, `190,-20 130,520 62,1000 110,${floor + 30}`] as const;
    const curtain = draped(hang(points(edges[0]), points(edges[1]), [0, 10], random), cloth, random);
    return {
      distance: view(scene, random),
      near: [
        layer(
          'ground',
          0.22,
          form(
            below(() => floor - 4),
            INK.brown,
          ),
          flat(paving(scene, floor, 150).slice(0, 21), INK.bark, { line: 1.6, alpha: 0.45 }),
        ),
        layer(
          'scenery',
          0.14,
          form(wall, paint),
          flat(starTiles(), INK.sand, { inside: wall, alpha: 0.35 }),
          flat(opening, INK.cream, { line: 18 }),
          gold(opening, { line: 3 }),
          form(rect(OPENING.left - 40, sill - 6, SPAN + 80, 24), INK.cream),
        ),
        layer(
          'scenery',
          0.1,
          ...carpet(floor + 70, field),
          ...curtain,
          ...placed(curtain, { at: [WIDTH, 0], flip: true }),
          ...lantern([330, 150]),
          ...lantern([750, 110]),
        ),
      ],
      foreground: [],
    };
  },
};
