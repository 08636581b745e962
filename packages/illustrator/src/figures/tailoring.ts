import type { Random } from '../../../core/src/random';
import { gold, type Art, type Color, type Part } from '../shapes/art';
import { between, curveThrough, points, series, toward, within, type Point } from '../shapes/geometry';
import { blob, circle, ribbon, sparkle, type Shape } from '../shapes/paths';
import { hang, type Cloth } from './cloth';
import type { Limb, Skeleton } from './skeleton';

export interface Outfit {
  /** What flies behind the body. */
  behind: Art;
  clothes: Art;
  sleeve: (arm: Limb) => Art;
}

export type Tailor = (skeleton: Skeleton, color: Color, random: Random) => Outfit;

export const cut = ({ onTorso }: Skeleton, outline: string): Shape => blob(points(outline).map(onTorso));

export const band = ({ onTorso }: Skeleton, line: string, radius: number): Shape =>
  ribbon(points(line).map(onTorso), [radius, radius], 12);

/** Cloth that falls from the waist, over the leading leg and out along the pose's train. */
export function skirtCloth({ onTorso, frontLeg, pose }: Skeleton, waist: number, random: Random): Cloth {
  const { root, joint, end, bones } = frontLeg;
  const front = [
    onTorso([waist + 2, -100]),
    between(onTorso([waist + 16, -25]), toward(between(root, joint, 0.2), bones[0] + 90, 42), 0.5),
    toward(between(root, joint, 0.6), bones[0] + 90, 36),
    toward(joint, (bones[0] + bones[1]) / 2 + 90, 32),
    toward(between(joint, end, 0.5), bones[1] + 90, 32),
    toward(between(joint, end, 0.97), bones[1] + 90, 34),
  ];
  const hip = onTorso([-waist - 28, -12]);
  const train = curveThrough([hip, ...pose.train]);
  const back = [onTorso([-waist - 2, -100]), ...series(5, train)];
  return hang(front, back, pose.swing, random);
}

export const embroidery = (cloth: Cloth, count: number, random: Random): Art => [
  gold(
    series(count, () =>
      sparkle(cloth(within(random, 0.05, 0.95), 0.95 - random() ** 2 * 0.6), within(random, 3, 9)),
    ),
  ),
  gold(
    series(count * 2, () => circle(cloth(random(), 0.96 - random() ** 2 * 0.5), within(random, 0.8, 1.9))),
  ),
];

export const gusts = ({ pose }: Skeleton, length: number, lift: number): Point => [
  pose.breeze[0] * length,
  pose.breeze[1] * length - lift,
];

export const cuff = ({ end, bones }: Limb, radius: number): Part =>
  gold(
    ribbon(
      [90, -90].map((turn) => toward(toward(end, bones[1], 3), bones[1] + turn, radius - 4)),
      [5, 5],
      4,
    ),
  );
