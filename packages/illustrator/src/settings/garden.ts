import { mix } from '../paint/color';
import { WIDTH } from '../scene/scene';
import { form } from '../shapes/art';
import { curveThrough, points, series, toward, within } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { arch, rect, ribbon } from '../shapes/paths';
import { blossom, sprig } from '../shapes/plants';
import { cypress, leafyTree } from '../shapes/trees';
import { flowersInCorners, shrubs, turf } from './greenery';
import type { Setting } from './setting';
import { hill, layer, rolling, seasonal } from './terrain';

export const garden: Setting = {
  middle: 'land',
  stage(scene, random) {
    const { horizon } = scene;
    const bloom = seasonal(scene, INK.pink);
    const railing = [
      rect(0, horizon - 44, WIDTH, 7),
      rect(0, horizon - 6, WIDTH, 12),
      ...series(46, (t) => arch([t * WIDTH, horizon], 9, 62)),
    ];
    const overhead = [0, WIDTH].flatMap((edge) =>
      ['-20,70 130,110 290,96 450,140', '-20,130 90,190 200,214 290,206', '60,-20 170,40 300,30 380,60'].map(
        (knots) =>
          curveThrough(
            points(knots).map(([x, y]) => [
              edge + x * (edge ? -1 : 1) * within(random, 0.85, 1.05),
              y + within(random, -14, 14),
            ]),
          ),
      ),
    );
    const leaves = overhead.map((bough) => sprig(bough, 6, 44));
    const blossoms = overhead.flatMap((bough) =>
      series(13, (t, index) =>
        blossom(
          toward(bough(0.12 + t * 0.88), random() * 360, random() * 26),
          within(random, 11, 19),
          index % 3 ? bloom : INK.white,
          index * 20,
        ),
      ).flat(),
    );
    return {
      distance: [
        hill(rolling(horizon - 40, 110, random), 0.9, seasonal(scene, INK.green)),
        layer(
          'scenery',
          0.66,
          form(
            [250, 310, 800, 870].map((x) => cypress([x, horizon], within(random, 200, 300), random)),
            INK.pine,
          ),
        ),
        layer(
          'scenery',
          0.5,
          ...leafyTree([70, horizon], 440, bloom, random),
          ...leafyTree([WIDTH - 30, horizon], 380, bloom, random),
          form(railing, INK.white),
        ),
        hill(() => horizon + 4, 0.4, seasonal(scene, INK.lime)),
        hill(rolling(horizon + 170, 50, random), 0.28, seasonal(scene, mix(INK.lime, INK.green, 0.5))),
        shrubs(scene, seasonal(scene, INK.green), random, bloom),
      ],
      near: [
        turf(scene, INK.green, random, 50),
        layer(
          'scenery',
          0.1,
          form(leaves, INK.green),
          form(
            overhead.map((bough) => ribbon(bough, [9, 5, 1.5])),
            INK.bark,
          ),
          ...blossoms,
        ),
      ],
      foreground: [flowersInCorners(scene, INK.red, random), flowersInCorners(scene, INK.pink, random)],
    };
  },
};
