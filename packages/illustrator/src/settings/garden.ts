import { mix } from '../paint/color';
import { WIDTH } from '../scene/scene';
import { form } from '../shapes/art';
import { series, within } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { arch, rect } from '../shapes/paths';
import { boughs, cypress, foliage, leafyTree } from '../shapes/trees';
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
    const overhead = [
      boughs([-30, 150], 106, 150, 4, 12, random),
      boughs([WIDTH + 30, 130], 254, 140, 4, 12, random),
    ];
    const tips = overhead.flatMap((bough) => bough.tips);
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
          form(
            overhead.map((bough) => bough.wood),
            INK.bark,
          ),
          ...foliage(tips, 42, bloom, random),
        ),
      ],
      foreground: [flowersInCorners(scene, INK.red, random), flowersInCorners(scene, INK.pink, random)],
    };
  },
};
