import type { Random } from '@ruya/core';
import { mix } from '../paint/color';
import { fractal, noise } from '../paint/noise';
import { HEIGHT, WIDTH, type Scene } from '../scene/scene';
import { flat, form, type Color } from '../shapes/art';
import { series, smoothstep, toward, within, type Point } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { blob, circle, polygon, type Shape } from '../shapes/paths';
import { blossom, floweringBush, grass, sprig, stalk } from '../shapes/plants';
import { foliage } from '../shapes/trees';
import type { Layer } from '../styles/style';

/** The height of a skyline at each x. */
export type Skyline = (x: number) => number;

export const layer = (role: Layer['role'], depth: number, ...art: Layer['art']): Layer => ({
  role,
  depth,
  art,
});

/** Everything below a skyline, down to `floor`. */
export function below(skyline: Skyline, floor = HEIGHT + 30): Shape {
  const top = series(220, (t): Point => [
    t * (WIDTH + 60) - 30,
    Math.min(floor, skyline(t * (WIDTH + 60) - 30)),
  ]);
  return polygon([...top, [WIDTH + 30, floor], [-30, floor]]);
}

export function rolling(level: number, rise: number, random: Random): Skyline {
  const place = random() * 100;
  return (x) => level - rise * (0.5 + 0.5 * noise(x / 760 + place, place)) + noise(x / 60, place) * 1.5;
}

export function peaks(level: number, rise: number, random: Random): Skyline {
  const place = random() * 100;
  return (x) =>
    level - rise * (0.95 - Math.abs(noise(x / 620 + place, place)) * 0.8 + fractal(x / 130, place, 4) * 0.12);
}

/** Lowers a skyline under the sun or moon, so that it is never hidden. */
export function valleyed(skyline: Skyline, { orb, horizon }: Scene): Skyline {
  return (x) =>
    horizon + (skyline(x) - horizon) * (0.42 + 0.58 * smoothstep(0, 460, Math.abs(x - orb.at[0])));
}

/** Snow lies on whatever is green or sandy. */
export const seasonal = ({ weather }: Scene, color: Color): Color =>
  weather === 'snow' ? mix(color, '#f4f8ff', 0.88) : color;

/** A range whose slopes fall into shadow away from each summit, with snow above `snowline`. */
export function range(skyline: Skyline, floor: number, depth: number, snowline = 0): Layer {
  const inside = below(skyline, floor);
  const summits = series(54, (t) => t * WIDTH).filter((x) =>
    [-60, -40, -20, 20, 40, 60].every((step) => skyline(x) <= skyline(x + step)),
  );
  const shadows = summits.map((x) => {
    const spur = series(16, (t): Point => [
      x + t * 70 + noise(t * 5, x) * 34 * t ** 0.5,
      skyline(x) + t * (floor - skyline(x)),
    ]);
    return polygon([
      [x, skyline(x) - 40],
      ...spur,
      [x - 130, floor],
      [x - 210, skyline(x - 210)],
      [x - 100, skyline(x) - 40],
    ]);
  });
  const snow = polygon([
    ...series(120, (t): Point => [t * WIDTH, snowline + fractal(t * 22, snowline, 3) * 62]),
    [WIDTH, 0],
    [0, 0],
  ]);
  return layer(
    'rock',
    depth,
    form(inside, INK.slate),
    flat(snow, INK.white, { inside, alpha: 0.85 }),
    flat(shadows, INK.navy, { inside, alpha: 0.3 }),
  );
}

export function hill(skyline: Skyline, depth: number, color: Color, floor?: number): Layer {
  return layer('ground', depth, form(below(skyline, floor), color));
}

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

export function boulder([x, y]: Point, size: number, random: Random): Shape {
  const crown = series(6, (t): Point => [
    x - Math.cos(t * Math.PI) * size,
    y - Math.sin(t * Math.PI) * size * within(random, 0.5, 0.85),
  ]);
  return blob([...crown, [x + size * 0.5, y + size * 0.12], [x - size * 0.5, y + size * 0.12]]);
}

const CORNERS = [
  [50, 330],
  [210, 220],
  [WIDTH - 200, 210],
  [WIDTH - 50, 320],
] as const;

export function flowersInCorners(petal: Color, random: Random): Layer {
  return layer(
    'plant',
    0,
    ...CORNERS.flatMap(([x, height]) => floweringBush([x, HEIGHT - 20], height, petal, random)),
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
