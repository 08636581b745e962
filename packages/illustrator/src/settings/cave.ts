import { mix } from '../paint/color';
import { fractal } from '../paint/noise';
import { HEIGHT, WIDTH } from '../scene/scene';
import { form, light } from '../shapes/art';
import { lerp, series, within, type Point } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle, leaf, polygon, type Shape } from '../shapes/paths';
import { SILL_DROP, view } from './masonry';
import type { Setting } from './setting';
import { boulder, hill, layer, rolling } from './terrain';

export const cave: Setting = {
  middle: 'land',
  enclosed: true,
  stage(scene, random) {
    const floor = scene.horizon + SILL_DROP;
    const place = random() * 50;
    const rockFace = (grow: number, foot: number): Shape => {
      const mouth = series(150, (t): Point => {
        const rough = 1 + fractal(t * 9 + place, grow, 4) * 0.08;
        return [
          WIDTH / 2 - Math.cos(t * Math.PI) * (440 + grow) * rough,
          foot - Math.sin(t * Math.PI) ** 0.6 * (foot - 540 + grow * 0.6) * rough,
        ];
      });
      return polygon([[-40, -40], [-40, foot], ...mouth, [WIDTH + 40, foot], [WIDTH + 40, -40]]);
    };
    const crystals = (x: number): Shape[] =>
      series(7, (t) =>
        leaf([x + (t - 0.5) * 90, HEIGHT - 90], lerp(222, 138, t), within(random, 110, 220), 30),
      );
    return {
      distance: view(scene, random),
      near: [
        layer('rock', 0.19, form(rockFace(0, floor + 60), INK.slate)),
        hill(rolling(floor + 10, 30, random), 0.2, mix(INK.slate, INK.brown, 0.35)),
        layer(
          'rock',
          0.05,
          form(
            [
              rockFace(80, floor + 260),
              boulder([0, floor + 270], 130, random),
              boulder([WIDTH, floor + 270], 130, random),
            ],
            mix(INK.slate, INK.black, 0.55),
          ),
        ),
      ],
      foreground: [
        layer(
          'plant',
          0,
          light([...crystals(120), ...crystals(WIDTH - 120)], INK.lilac, { alpha: 0.85 }),
          light(
            series(20, () => circle([random() * WIDTH, within(random, 40, 240)], 2.5)),
            INK.ice,
          ),
          form(
            [boulder([110, HEIGHT - 20], 190, random), boulder([WIDTH - 110, HEIGHT - 20], 190, random)],
            INK.black,
          ),
        ),
      ],
    };
  },
};
