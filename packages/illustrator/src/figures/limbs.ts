import { moved } from '../shapes/art';
import { between, toward, type Point } from '../shapes/geometry';
import { join, limb, ribbon, svg, type Shape } from '../shapes/paths';
import type { Limb } from './skeleton';

/** Radii at the seven stations of a limb: its root, twice along, the joint, twice along, its end. */
export const GIRTH = {
  arm: [15.5, 15.5, 12.5, 10.5, 12, 9, 6.6],
  sleeve: [22, 22, 19, 17, 18, 16, 10.5],
  leg: [36, 33, 25, 18.5, 21, 14, 9],
  trousers: [40, 36, 29, 23.5, 24, 18, 13],
  wideTrousers: [38, 36, 32, 29, 31, 29, 13],
} as const;

export function limbShape({ root, joint, end }: Limb, girth: readonly number[], build = 1): Shape {
  const spine = [root, between(root, joint, 0.3), between(root, joint, 0.7), joint];
  spine.push(between(joint, end, 0.28), between(joint, end, 0.68), end);
  return ribbon(
    spine,
    girth.map((radius) => radius * build),
    44,
  );
}

/** The shaft of a boot, up to the calf. */
export const bootShaft = ({ joint, end }: Limb): Shape =>
  ribbon([between(joint, end, 0.42), between(joint, end, 0.7), end], [23, 18.5, 14.5], 12);

/** Drawn from the wrist along +x, with the palm up. */
const openHand = (): Shape =>
  join(
    limb('-4,0,6.6 12,0.5,8.6 29,1,8.6'),
    limb('28,-3.5,4 45,-6.5,3.3 57,-12,2.7 65,-17,1.9'),
    limb('30,0,4.2 49,0,3.4 62,-3,2.8 72,-7.5,1.9'),
    limb('29,3.5,4 47,5.5,3.2 60,4.5,2.6 69,2,1.8'),
    limb('26,6,3.6 41,10.5,2.8 51,12,2.3 59,11.5,1.6'),
    limb('7,-3,5.6 19,-12,4.4 29,-18,3.2 38,-23,2.2'),
  );

/** Drawn likewise: a dancer's hand, the middle fingers falling towards the thumb. */
const restingHand = (): Shape =>
  join(
    limb('-4,0,6.6 12,0,8.2 29,0,8'),
    limb('29,3.5,4.2 47,4.5,3.3 60,3,2.7 70,0.5,1.8'),
    limb('30,0,4.2 48,-2.5,3.4 59,-8,2.8 67,-14,1.9'),
    limb('28,-2,4 44,-6,3.2 53,-12.5,2.6 58,-19,1.8'),
    limb('7,-3,5.4 19,-10.5,4.2 30,-14.5,3.1 39,-18,2.1'),
  );

/** Turns a shape drawn along +x to point in a bone's direction. */
const along = (shape: Shape, at: Point, angle: number, scale: number): Shape =>
  moved(shape, { at, turn: 90 - angle, scale });

export const handShape = (arm: Limb, gesture: 'open' | 'resting', build = 1): Shape =>
  along(gesture === 'open' ? openHand() : restingHand(), arm.end, arm.bones[2], build);

export function footShape({ end, bones }: Limb, build = 1): Shape {
  const foot = svg(
    'M-8-4C-2-14 8-10 16-6C30 0 44 3 58 5C68 6 72 12 64 14C54 16 46 17 36 15C24 12 14 17 2 19C-14 20-14 6-8-4Z',
  );
  return along(foot, toward(end, bones[1], 2), bones[2], build);
}
