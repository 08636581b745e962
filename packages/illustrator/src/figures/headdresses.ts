import { gold, type Art } from '../shapes/art';
import { curveThrough, points, series, toward } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle, leaf, ribbon } from '../shapes/paths';
import { blossom, sprig, stalk, wheatEar } from '../shapes/plants';

const BROW = curveThrough(points('33,-43 8,-44 -22,-34 -48,-14'));

export const circlet = (): Art => [
  gold([ribbon(BROW, [1.6, 2, 1.6]), ...series(8, (t) => circle(BROW(t), 3.2))]),
];

export const mane = (): Art => [
  gold(circle([-4, -12], 72), { line: 2.5 }),
  gold(
    series(21, (t, index) =>
      leaf(toward([-4, -12], 96 + t * 216, 76), 96 + t * 216, index % 2 ? 18 : 34, 6.5, 10),
    ),
  ),
];

export const wheatWreath = (): Art => [
  gold(series(5, (t) => wheatEar(stalk(BROW(0.25 + t * 0.7), 50, 34 - t * 84), 10))),
  ...circlet(),
];

export const flames = (): Art => [
  gold(series(6, (t) => leaf(BROW(0.05 + t * 0.8), 186 + t * 44, 44 - t * 20, 11, -16))),
  ...circlet(),
];

export const blossoms = (): Art =>
  series(6, (t, index) =>
    blossom(BROW(0.08 + t * 0.92), 12, index % 2 ? INK.white : INK.pink, index * 20),
  ).flat();

export const laurel = (): Art => [gold(sprig((t) => BROW(1 - t), 6, 26, 0.36))];
