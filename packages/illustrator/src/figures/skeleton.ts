import { lerp, plus, smoothstep, toward, turned, type Point } from '../shapes/geometry';
import type { Bones, Pose } from './poses';

export interface Limb {
  root: Point;
  joint: Point;
  end: Point;
  bones: Bones;
}

export interface Skeleton {
  pose: Pose;
  /** Bends a point of the upright torso with the spine. */
  onTorso: (point: Point) => Point;
  head: Point;
  farArm: Limb;
  nearArm: Limb;
  frontLeg: Limb;
  backLeg: Limb;
  /** The middle of the leading hand. */
  palm: Point;
  /** The height at which the ground lies. */
  floor: number;
}

const ARM = [134, 116] as const;
const LEG = [208, 204] as const;
const SPINE_STEPS = 8;

function limbFrom(root: Point, bones: Bones, [upper, lower]: readonly [number, number]): Limb {
  const joint = toward(root, bones[0], upper);
  return { root, joint, end: toward(joint, bones[1], lower), bones };
}

export function skeletonOf(pose: Pose): Skeleton {
  const [hips, chest, nod] = pose.lean;
  const leanAt = (y: number): number => lerp(hips, chest, smoothstep(-30, -190, y));
  const onTorso = ([x, y]: Point): Point => {
    let spine: Point = [0, 0];
    for (let step = 0.5; step < SPINE_STEPS; step++) {
      spine = plus(spine, turned([0, y / SPINE_STEPS], leanAt((y * step) / SPINE_STEPS)));
    }
    return plus(spine, turned([x, 0], leanAt(y)));
  };
  const farArm = limbFrom(onTorso([20, -214]), pose.farArm, ARM);
  const frontLeg = limbFrom(onTorso([8, 0]), pose.frontLeg, LEG);
  return {
    pose,
    onTorso,
    head: plus(onTorso([0, -268]), turned([8, -34], nod)),
    farArm,
    nearArm: limbFrom(onTorso([-30, -212]), pose.nearArm, ARM),
    frontLeg,
    backLeg: limbFrom(onTorso([-12, 0]), pose.backLeg, LEG),
    palm: toward(farArm.end, pose.farArm[2], 34),
    floor: Math.max(toward(frontLeg.end, pose.frontLeg[2], 62)[1] + 14, 52),
  };
}
