import type { Random } from '@ruya/core';
import { flat, form, gold, light, type Art } from '../shapes/art';
import { puff } from '../shapes/clouds';
import { curveThrough, points, series, toward, within, type Point } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle, crescent, leaf, polygon, polyline, rays, rect, sparkle, svg } from '../shapes/paths';
import { sprig, stalk, wheatEar } from '../shapes/plants';
import { VIOLET, WINDOW } from './stage';

const { half, floor } = WINDOW;
const across = (height: (x: number) => number): Point[] =>
  series(60, (t) => [(t * 2 - 1) * (half + 4), height((t * 2 - 1) * half)]);

const land = (ridge: Point[], color: string): Art => [
  flat(polygon([...ridge, [half + 4, floor], [-half - 4, floor]]), color),
  gold(polyline(ridge), { line: 1.8, alpha: 0.85 }),
];

export const hill = (y: number, phase = 0, color: string = VIOLET.night): Art =>
  land(
    across((x) => y + 16 * Math.sin(x / 130 + phase)),
    color,
  );

export const hills = (y: number): Art => [...hill(y - 56, 2.6, VIOLET.deep), ...hill(y)];

/** Land under the ridge "x,y x,y …". */
export const crags = (ridge: string, color: string = VIOLET.night): Art => land(points(ridge), color);

export const mountains = (y: number): Art =>
  crags(
    `-258,${y - 50} -190,${y - 140} -130,${y - 60} -90,${y - 96} -10,${y} 70,${y - 80} 110,${y - 50} 180,${y - 160} 258,${y - 60}`,
    VIOLET.deep,
  );

export const sea = (y: number, swell = 4): Art =>
  series(Math.ceil((floor - y) / 24), (_, row) =>
    land(
      across((x) => y + row * 24 + (swell + row * 0.5) * Math.sin(x / (20 + row * 2) + row * 2)),
      row % 2 ? VIOLET.night : VIOLET.deep,
    ),
  ).flat();

export const tiles = (y: number): Art => [
  flat(rect(-half, y, half * 2, floor - y), VIOLET.night),
  gold(
    [
      ...series(4, (t) => svg(`M${-half} ${y + t ** 1.5 * (floor - y) * 0.8}H${half}`)),
      ...series(9, (t) => svg(`M${(t - 0.5) * 480} ${y}L${(t - 0.5) * 860} ${floor}`)),
    ],
    { line: 1.4, alpha: 0.55 },
  ),
];

export const halo = (centre: Point, radius: number, reach = 90): Art => [
  flat(circle(centre, radius), VIOLET.bright, { alpha: 0.3 }),
  gold([circle(centre, radius), circle(centre, radius + 8)], { line: 1.6 }),
  gold(rays(centre, 48, radius + 18, radius + 18 + reach), { line: 1.8, alpha: 0.65 }),
];

export const sun = (centre: Point, radius: number): Art => [
  gold(
    series(24, (_, ray) =>
      leaf(
        toward(centre, ray * 15, radius * 1.12),
        ray * 15,
        radius * (ray % 2 ? 0.55 : 0.95),
        radius * 0.13,
        ray % 2 ? 14 : 0,
      ),
    ),
  ),
  gold(circle(centre, radius)),
  flat(circle(centre, radius * 0.86), INK.brown, { line: 1.5 }),
];

export const moon = (centre: Point, radius: number): Art => [gold(crescent(centre, radius))];

export const stars = (places: string, radius = 13): Art => [
  light(
    points(places).map((at, index) => sparkle(at, radius * (index % 2 ? 0.7 : 1))),
    INK.lamp,
  ),
];

export const cloud = (base: Point, width: number, random: Random): Art => [
  form(puff(base, width, random), VIOLET.royal),
];

/** A leafy stem through "x,y x,y …". */
export const vine = (knots: string, pairs = 6, leafLength = 44): Art => [
  gold(sprig(curveThrough(points(knots)), pairs, leafLength, 0.34)),
];

export const wheat = (from: number, to: number, random: Random): Art =>
  series(Math.round((to - from) / 24), (t) =>
    gold(
      wheatEar(
        stalk([from + t * (to - from), floor + 6], within(random, 120, 190), within(random, -12, 12)),
        19,
      ),
    ),
  );

export const rain = (places: string): Art => [
  gold(
    points(places).map(([x, y]) => leaf([x, y + 22], 180, 26, 8, 0)),
    { alpha: 0.9 },
  ),
];

export const snow = (random: Random): Art => [
  flat(
    series(70, () =>
      circle([within(random, -half, half), within(random, 120, floor)], within(random, 1.5, 4)),
    ),
    INK.white,
    { alpha: 0.8 },
  ),
];
