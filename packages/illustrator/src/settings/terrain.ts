import type { Random } from '@ruya/core';
import { mix } from '../paint/color';
import { fractal, noise } from '../paint/noise';
import { HEIGHT, WIDTH, type Scene } from '../scene/scene';
import { flat, form, type Color } from '../shapes/art';
import { series, smoothstep, within, type Point } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { blob, polygon, type Shape } from '../shapes/paths';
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

export function boulder([x, y]: Point, size: number, random: Random): Shape {
  const crown = series(6, (t): Point => [
    x - Math.cos(t * Math.PI) * size,
    y - Math.sin(t * Math.PI) * size * within(random, 0.5, 0.85),
  ]);
  return blob([...crown, [x + size * 0.5, y + size * 0.12], [x - size * 0.5, y + size * 0.12]]);
}
