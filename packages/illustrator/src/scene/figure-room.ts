import type { Sign } from '../../../core/src/zodiac';
import { POSES } from '../figures/poses';
import { skeletonOf } from '../figures/skeleton';
import type { Box } from '../shapes/art';
import { between, nth, plus, series, turned, type Point } from '../shapes/geometry';
import { boxAround } from './boxes';
import type { SceneFigure } from './scene';

/** Where the sign's motif hovers, from the palm. */
export const MOTIF: Point = [22, -90];
const HANGING_MOTIFS: Sign[] = ['libra', 'sagittarius', 'aquarius'];

/** The room that the figure takes, as small boxes along its body, hair, cloth, wings and motif. */

export function figureBoxes({ pose: name, at, scale, winged, sign }: SceneFigure): Box[] {
  const pose = POSES[name];
  const { head, palm, onTorso, farArm, nearArm, frontLeg, backLeg } = skeletonOf(pose);
  const along = (from: Point, to: Point, radius: number): [Point, number][] =>
    series(5, (t) => [between(from, to, t), radius]);
  const wingTips = [-30, 4].map((turn) =>
    plus(onTorso([-34, -185]), turned([-220, -370], pose.lean[1] + turn)),
  );
  const spots: [Point, number][] = [
    [head, 92],
    [plus(palm, MOTIF), 96],
    ...(HANGING_MOTIFS.includes(sign) ? along(plus(palm, [24, 20]), plus(palm, [24, 100]), 78) : []),
    ...along(head, [0, 0], 62),
    ...along(head, plus(head, pose.breeze, 1.25), 66),
    ...along(onTorso([-30, -150]), plus(onTorso([-60, 60]), pose.breeze, 1.1), 90),
    ...[farArm, nearArm].flatMap(({ root, joint, end }) => [
      ...along(root, joint, 28),
      ...along(joint, between(joint, end, 1.6), 30),
    ]),
    ...[frontLeg, backLeg].flatMap(({ root, joint, end }) => [
      ...along(root, joint, 56),
      ...along(joint, end, 62),
    ]),
    ...pose.train.flatMap((point) => along(point, backLeg.joint, 62)),
    ...along(nth(pose.train, 2), frontLeg.end, 56),
    ...(winged ? wingTips.flatMap((tip) => along(onTorso([-70, -200]), tip, 100)) : []),
  ];
  return spots.map(([point, radius]) => boxAround(plus(at, point, scale), radius * scale));
}
