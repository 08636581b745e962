// The suits' emblems, each centred on the origin: a cup or a talisman is about 200 tall, a wand or a sword 400.
import { flat, form, gold, moved, type Art } from '../shapes/art';
import { series, toward } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle, ellipse, leaf, limb, polygon, polyline, rect, sparkle, svg } from '../shapes/paths';
import { VIOLET } from './stage';

export const cup = (): Art => [
  gold(svg('M-9 0H9C9 50 12 70 46 88V98H-46V88C-12 70-9 50-9 0Z')),
  gold([ellipse([0, 34], 19, 11), ellipse([0, 12], 24, 6)]),
  gold(svg('M-68-96H68C56-80 64-52 54-28C44-4 20 8 0 8C-20 8-44-4-54-28C-64-52-56-80-68-96Z')),
  gold(ellipse([0, -96], 68, 10)),
  flat(ellipse([0, -96], 60, 6), VIOLET.dusk),
  flat(svg('M-58-72Q0-60 58-72M-44 87H44'), VIOLET.deep, { line: 2.2 }),
  flat(
    [leaf([0, -10], 180, 46, 15), leaf([0, -10], 142, 38, 11, -8), leaf([0, -10], 218, 38, 11, 8)],
    VIOLET.dusk,
  ),
  flat([circle([-40, -50], 3.6), circle([40, -50], 3.6)], VIOLET.dusk),
];

export const wand = (): Art => [
  form(
    [leaf([2, -110], 138, 58, 18, 10), leaf([-2, -76], 224, 54, 17, -10), leaf([2, -30], 134, 44, 14, 10)],
    INK.yellow,
  ),
  gold(limb('0,196,6.5 2,70,7 -2,-50,7.5 0,-150,9')),
  gold([leaf([0, -146], 180, 62, 27), leaf([0, -146], 146, 42, 14, -10), leaf([0, -146], 214, 42, 14, 10)]),
  gold([ellipse([0, -144], 14, 5), ellipse([1, 96], 11, 4), ellipse([1, 108], 11, 4), circle([0, 196], 10)]),
];

export const sword = (): Art => [
  form(svg('M0-204L15-164L12 112H-12L-15-164Z'), INK.white),
  flat(svg('M0-204L15-164L12 112H0Z'), INK.sand),
  gold(rect(-7, 116, 14, 66)),
  flat(
    series(5, (t) =>
      polyline([
        [-6, 134 + t * 36],
        [6, 138 + t * 36],
      ]),
    ),
    VIOLET.deep,
    { line: 1.8 },
  ),
  gold([limb('-50,100,6 -32,114,4.5 0,116,8 32,114,4.5 50,100,6'), circle([0, 190], 13)]),
  flat([circle([0, 116], 4.5), circle([0, 190], 5)], VIOLET.royal),
];

/** Two squares make the eight-pointed star of Seljuk tiles. */
export const talisman = (): Art => {
  const square = polygon(series(4, (_, corner) => toward([0, 0], corner * 90, 66)));
  return [
    gold(circle([0, 0], 92)),
    flat(circle([0, 0], 72), VIOLET.deep),
    flat(
      series(24, (_, bead) => circle(toward([0, 0], bead * 15, 82), 3)),
      VIOLET.dusk,
    ),
    gold([square, moved(square, { turn: 45 })], { line: 5 }),
    gold(sparkle([0, 0], 32)),
  ];
};
