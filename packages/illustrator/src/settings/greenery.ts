import type { Random } from '../../../core/src/random';
import { mix } from '../paint/color';
import { HEIGHT, WIDTH, type Scene } from '../scene/scene';
import { flat, form, type Color } from '../shapes/art';
import { series, toward, within, type Point } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle, type Shape } from '../shapes/paths';
import { blossom, floweringBush, grass, sprig, stalk } from '../shapes/plants';
import { foliage } from '../shapes/trees';
import type { Layer } from '../styles/style';
import { below, layer, rolling, seasonal } from './terrain';

/** Settings whose grass and flowers run on to the horizon. */
const SPREADS_BACK: Scene['setting'][] = ['forest', 'garden', 'meadow', 'mountains', 'road'];

/** The grassy ground that the figure stands on. */

export function turf(scene: Scene, color: Color, random: Random, flowers = 0): Layer {
  const edge = rolling(scene.shore + 14, 44, random);
  const green = seasonal(scene, color);
  const from = SPREADS_BACK.includes(scene.setting) ? scene.horizon + 70 : scene.shore + 30;
  const spot = (): Point => [random() * WIDTH, within(random, from, HEIGHT)];
  const nearness = (y: number): number => (y - scene.horizon) / (HEIGHT - scene.horizon);
  const tufts = series(70, () => {
    const [x, y] = spot();
    return grass(() => y, x - 30 * nearness(y), x + 30 * nearness(y), 6 + nearness(y) * 40, random);
  });
  const blooms = series(scene.weather === 'snow' ? 0 : flowers * 2, (_, index) => {
    const at = spot();
    return blossom(
      at,
      2 + nearness(at[1]) * 12,
      [INK.white, INK.red, INK.pink][index % 3] ?? INK.white,
      index * 31,
    );
  });
  return layer(
    'ground',
    0.1,
    form(below(edge), green),
    flat(grass(edge, 0, WIDTH, 18, random), green),
    flat(tufts, mix(green, INK.pine, 0.55)),
    ...blooms.flat(),
  );
}

const CORNERS = [
  [50, 330],
  [210, 220],
  [WIDTH - 200, 210],
  [WIDTH - 50, 320],
] as const;

export function flowersInCorners(scene: Scene, color: Color, random: Random): Layer {
  const petal = seasonal(scene, color);
  return layer(
    'plant',
    0,
    ...CORNERS.flatMap(([x, height]) => floweringBush([x, HEIGHT + 6], height + 20, petal, random)),
  );
}

export function frondsInCorners(color: Color, slimness: number, random: Random): Layer {
  const fronds = (shift: number): Shape[] =>
    CORNERS.flatMap(([x, height]) =>
      series(3, (t) =>
        sprig(
          stalk(
            [x + shift + t * 50, HEIGHT],
            height * within(random, 0.7, 1.05),
            (t - 0.5) * 50 + (x < 500 ? 8 : -8),
          ),
          9,
          58,
          slimness,
        ),
      ),
    );
  return layer('plant', 0, form(fronds(-50), mix(color, INK.navy, 0.4)), form(fronds(-10), color));
}

/** Low shrubs along both sides, with blossom or berries of `petal` if given. */

export function shrubs({ horizon }: Scene, color: Color, random: Random, petal?: Color): Layer {
  const centres = series(16, (t, index): Point => [
    index % 2 ? within(random, 0, 230 - t * 170) : WIDTH - within(random, 0, 230 - t * 170),
    horizon + 10 + t * 130,
  ]);
  const blooms = centres.flatMap((centre) =>
    series(7, () => circle(toward(centre, random() * 360, random() * 38), within(random, 3, 6))),
  );
  return layer(
    'scenery',
    0.34,
    ...foliage(centres, 46, color, random),
    ...(petal ? [flat(blooms, petal)] : []),
  );
}
