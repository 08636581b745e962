import type { Random } from '@ruya/core';

/** x runs right and y runs down. Angles are degrees from straight down, turning towards +x. */
export type Point = readonly [x: number, y: number];

export const TURN = Math.PI * 2;
export const radians = (degrees: number): number => (degrees * Math.PI) / 180;
export const lerp = (from: number, to: number, t: number): number => from + (to - from) * t;
export const clamp = (value: number, min = 0, max = 1): number => Math.min(max, Math.max(min, value));
export const within = (random: Random, min: number, max: number): number => lerp(min, max, random());

export function smoothstep(from: number, to: number, value: number): number {
  const t = clamp((value - from) / (to - from));
  return t * t * (3 - 2 * t);
}

/** Calls `make` `count` times, with t running from 0 to 1. */
export function series<T>(count: number, make: (t: number, index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => make(count > 1 ? index / (count - 1) : 0.5, index));
}

/** The item at `index`, or the nearest end of the list. */
export function nth<T>(items: readonly T[], index: number): T {
  const item = items[clamp(index, 0, items.length - 1)];
  if (item === undefined) throw new RangeError('The list is empty');
  return item;
}

export const plus = (a: Point, b: Point, times = 1): Point => [a[0] + b[0] * times, a[1] + b[1] * times];
export const between = (a: Point, b: Point, t: number): Point => [lerp(a[0], b[0], t), lerp(a[1], b[1], t)];
export const distance = (a: Point, b: Point): number => Math.hypot(b[0] - a[0], b[1] - a[1]);
export const angleOf = (from: Point, to: Point): number =>
  (Math.atan2(to[0] - from[0], to[1] - from[1]) * 180) / Math.PI;

export function toward([x, y]: Point, angle: number, length: number): Point {
  return [x + Math.sin(radians(angle)) * length, y + Math.cos(radians(angle)) * length];
}

/** Turns a point clockwise about the origin. */
export function turned([x, y]: Point, degrees: number): Point {
  const [sin, cos] = [Math.sin(radians(degrees)), Math.cos(radians(degrees))];
  return [x * cos - y * sin, x * sin + y * cos];
}

/** Reads "x,y x,y …", as SVG writes a polyline. */
export function points(list: string): Point[] {
  return list.split(' ').map((pair) => {
    const [x = 0, y = 0] = pair.split(',').map(Number);
    return [x, y];
  });
}

/** The value at t (0 to 1) on a smooth curve through evenly spaced values (Catmull-Rom). */
export function ease(values: readonly number[], t: number): number {
  const position = t * (values.length - 1);
  const index = Math.floor(position);
  const s = position - index;
  const [a, b, c, d] = [
    nth(values, index - 1),
    nth(values, index),
    nth(values, index + 1),
    nth(values, index + 2),
  ];
  return b + 0.5 * s * (c - a + s * (2 * a - 5 * b + 4 * c - d + s * (3 * (b - c) + d - a)));
}

export type Curve = (t: number) => Point;

export function curveThrough(knots: readonly Point[]): Curve {
  const xs = knots.map(([x]) => x);
  const ys = knots.map(([, y]) => y);
  return (t) => [ease(xs, t), ease(ys, t)];
}

export const headingAt = (curve: Curve, t: number): number =>
  angleOf(curve(Math.max(0, t - 0.005)), curve(Math.min(1, t + 0.005)));
