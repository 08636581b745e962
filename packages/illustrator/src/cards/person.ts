import type { Random } from '@ruya/core';
import { figureArt, type Figure } from '../figures/figure';
import { POSES, type Pose } from '../figures/poses';
import { skeletonOf } from '../figures/skeleton';
import { form, gold, placed, type Art, type Part } from '../shapes/art';
import { points, toward, type Point } from '../shapes/geometry';
import { horse } from '../shapes/hoofed-beasts';
import { INK } from '../shapes/inks';
import { svg } from '../shapes/paths';
import { throne } from './props';
import { put, VIOLET } from './stage';

export const STANDING: Pose = {
  ...POSES.standing,
  breeze: [-130, 190],
  train: points('-80,130 -130,290 -210,410'),
};

const SEATED: Pose = {
  lean: [-3, 0, -2],
  farArm: [36, 112, 104],
  nearArm: [-4, 52, 74],
  frontLeg: [86, 6, 78],
  backLeg: [80, -6, 70],
  breeze: [-70, 190],
  train: points('-52,60 -10,160 -30,240'),
  swing: [0, 14],
};

const RIDING: Pose = {
  ...SEATED,
  nearArm: [8, 66, 80],
  frontLeg: [44, -6, 70],
  backLeg: [42, -8, 70],
  breeze: [-250, 30],
};

interface Person extends Omit<Figure, 'pose' | 'color'> {
  /** Where the hips are. At scale 1 the feet are about 430 below them, and the crown of the head 360 above. */
  at: Point;
  scale: number;
  flip?: boolean;
  /** Changes to the usual standing pose. */
  pose?: Partial<Pose>;
  color?: string;
  /** These three are in the figure's measures: around the head, and around each palm. */
  wears?: Art;
  holds?: Art;
  carries?: Art;
}

/** At a card's size, an outline would turn embroidery into specks. */
const unoutlined = (part: Part): Part =>
  part.finish === 'gold' ? { ...part, finish: 'flat', color: INK.white } : part;

export function person(
  { at, scale, flip, wears = [], holds = [], carries = [], ...who }: Person,
  random: Random,
): Art {
  const pose = { ...STANDING, ...who.pose };
  const { head, palm, nearArm } = skeletonOf(pose);
  const body = [
    ...put(holds, palm),
    ...figureArt({ color: INK.yellow, hair: INK.brown, ...who, pose }, random).map(unoutlined),
    ...put(wears, head, 1, { turn: pose.lean[2] }),
    ...put(carries, toward(nearArm.end, pose.nearArm[2], 30)),
  ];
  return placed(body, { at, scale, flip });
}

export const enthroned = (who: Person, random: Random): Art => [
  ...placed(throne(), who),
  ...person({ ...who, pose: { ...SEATED, ...who.pose } }, random),
];

/** `at` is the ground under the horse, and `rearing` tilts it back by so many degrees. */
export function rider(
  { at, scale, flip, ...who }: Person,
  coat: string,
  rearing: number,
  random: Random,
): Art {
  const mounted = [
    ...horse(coat),
    form(svg('M-58-252H46L40-176L-6-160L-52-176Z'), VIOLET.royal),
    gold(svg('M-58-252L-52-176L-6-160L40-176L46-252M204-302Q140-268 74-322M178-352L206-300'), { line: 2.5 }),
    ...person({ ...who, at: [-20, -270], scale: 0.47, pose: { ...RIDING, ...who.pose } }, random),
  ];
  return placed(mounted, { at, scale, flip, turn: -rearing });
}
