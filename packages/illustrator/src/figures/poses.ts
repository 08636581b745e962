import { points, type Point } from '../shapes/geometry';

export const POSE_NAMES = [
  'standing',
  'reaching',
  'walking',
  'running',
  'dancing',
  'sitting',
  'flying',
  'floating',
  'swimming',
] as const;
export type PoseName = (typeof POSE_NAMES)[number];

/** The directions of a limb's three bones, from the body outward. */
export type Bones = readonly [upper: number, lower: number, end: number];

/** A figure faces +x with its hips at the origin, and is about 800 tall. The far hand leads. */
export interface Pose {
  /** Degrees forward from upright: of the hips, the chest and the head. */
  lean: readonly [hips: number, chest: number, head: number];
  farArm: Bones;
  nearArm: Bones;
  frontLeg: Bones;
  backLeg: Bones;
  /** From the head to the tips of long hair. Scarves follow it too. */
  breeze: Point;
  /** The trailing edge of a gown, from below the hip to its tip. */
  train: Point[];
  /** How far the middle of the hem swings out. */
  swing: Point;
  airborne?: boolean;
}

export const POSES: Record<PoseName, Pose> = {
  standing: {
    lean: [3, -7, -6],
    farArm: [22, 100, 96],
    nearArm: [-15, -3, -14],
    frontLeg: [5, 1, 72],
    backLeg: [-4, -12, 50],
    breeze: [-190, 170],
    train: points('-92,130 -165,290 -300,405'),
    swing: [0, 26],
  },
  reaching: {
    lean: [7, -7, -24],
    farArm: [118, 134, 128],
    nearArm: [-34, -22, -46],
    frontLeg: [4, 0, 48],
    backLeg: [-13, -28, 12],
    breeze: [-235, 130],
    train: points('-105,115 -205,240 -335,310'),
    swing: [-20, 58],
  },
  walking: {
    lean: [5, -2, -3],
    farArm: [26, 88, 92],
    nearArm: [-25, -9, -22],
    frontLeg: [17, 9, 74],
    backLeg: [-9, -30, 32],
    breeze: [-225, 115],
    train: points('-100,115 -190,245 -315,330'),
    swing: [0, 42],
  },
  running: {
    lean: [18, 6, -4],
    farArm: [66, 108, 104],
    nearArm: [-62, -42, -64],
    frontLeg: [40, 4, 52],
    backLeg: [-30, -68, -42],
    breeze: [-285, 20],
    train: points('-135,45 -245,85 -365,70'),
    swing: [-10, 50],
  },
  dancing: {
    lean: [6, -19, -24],
    farArm: [128, 162, 140],
    nearArm: [-68, -84, -62],
    frontLeg: [9, -2, 36],
    backLeg: [-22, -58, -34],
    breeze: [-215, 60],
    train: points('-130,85 -240,150 -350,150'),
    swing: [-45, 75],
  },
  sitting: {
    lean: [-14, 5, -14],
    farArm: [52, 112, 102],
    nearArm: [-17, -12, -78],
    frontLeg: [120, 50, 88],
    backLeg: [108, 66, 92],
    breeze: [-170, 150],
    train: points('-25,52 110,60 270,58'),
    swing: [10, 0],
  },
  flying: {
    lean: [46, 22, -4],
    farArm: [108, 122, 116],
    nearArm: [-42, -30, -56],
    frontLeg: [-24, -50, -38],
    backLeg: [-44, -64, -56],
    breeze: [-270, 45],
    train: points('-150,25 -280,85 -420,75'),
    swing: [-40, 25],
    airborne: true,
  },
  floating: {
    lean: [-42, -62, -66],
    farArm: [150, 168, 150],
    nearArm: [-34, -14, -32],
    frontLeg: [92, 36, 50],
    backLeg: [66, 20, 34],
    breeze: [-95, 250],
    train: points('10,140 35,270 -30,400'),
    swing: [10, 45],
    airborne: true,
  },
  swimming: {
    lean: [66, 44, 14],
    farArm: [104, 114, 108],
    nearArm: [-22, -52, -70],
    frontLeg: [-48, -76, -70],
    backLeg: [-72, -98, -96],
    breeze: [-270, -45],
    train: points('-150,-35 -275,-45 -405,-120'),
    swing: [-35, 0],
    airborne: true,
  },
};
