import type { Random } from '@ruya/core';
import { POSES, type PoseName } from '../figures/poses';
import { skeletonOf } from '../figures/skeleton';
import type { Box } from '../shapes/art';
import { between, nth, plus, series, turned, within, type Point } from '../shapes/geometry';
import { boxAround } from './boxes';
import type { Scene, SceneFigure, Viewpoint } from './scene';

export type Composition = Pick<Scene, 'viewpoint' | 'horizon' | 'shore' | 'orb'> &
  Pick<SceneFigure, 'at' | 'scale'>;

interface View {
  horizon: number;
  shore: number;
  /** The figure's scale, and where it stands or flies. */
  scale: number;
  foot: Point;
  flight: Point;
  orb: Point;
  radius: number;
}

const VIEWS: Record<Viewpoint, View> = {
  wide: {
    horizon: 1190,
    shore: 1520,
    scale: 0.92,
    foot: [300, 1645],
    flight: [440, 960],
    orb: [640, 740],
    radius: 135,
  },
  vista: {
    horizon: 1090,
    shore: 1490,
    scale: 0.74,
    foot: [270, 1630],
    flight: [380, 1010],
    orb: [500, 750],
    radius: 165,
  },
  close: {
    horizon: 1300,
    shore: 1550,
    scale: 1.06,
    foot: [290, 1660],
    flight: [500, 1040],
    orb: [420, 840],
    radius: 215,
  },
  portrait: {
    horizon: 1270,
    shore: 1540,
    scale: 1.5,
    foot: [270, 2070],
    flight: [500, 1040],
    orb: [340, 920],
    radius: 225,
  },
};

const ORDERS: Viewpoint[][] = [
  ['wide', 'portrait', 'vista'],
  ['close', 'vista', 'portrait'],
  ['wide', 'portrait', 'vista'],
];

const UPRIGHT: PoseName[] = ['standing', 'walking', 'reaching'];

/** `order` is fixed for a dream, so that its variants take different viewpoints. */
export function compose(pose: PoseName, variant: number, order: number, random: Random): Composition {
  const chosen = nth(nth(ORDERS, order % ORDERS.length), variant % 3);
  const standIn = order % ORDERS.length === 1 ? 'wide' : 'close';
  const viewpoint = chosen === 'portrait' && !UPRIGHT.includes(pose) ? standIn : chosen;
  const { horizon, shore, foot, flight, orb, radius, ...view } = VIEWS[viewpoint];
  const { airborne } = POSES[pose];
  const scale = airborne ? view.scale * 0.88 : view.scale;
  const x =
    pose === 'sitting' ? foot[0] - 70 : pose === 'running' || pose === 'dancing' ? foot[0] + 50 : foot[0];
  return {
    viewpoint,
    horizon,
    shore,
    scale,
    at: airborne ? flight : [x, foot[1] - skeletonOf(POSES[pose]).floor * scale],
    orb: { at: [orb[0] + within(random, -24, 24), orb[1] + within(random, -10, 30)], radius },
  };
}

/** The room that the figure takes, as small boxes along its body, hair, cloth, wings and motif. */
export function figureBoxes({ pose: name, at, scale, winged }: SceneFigure): Box[] {
  const pose = POSES[name];
  const { head, palm, onTorso, farArm, nearArm, frontLeg, backLeg } = skeletonOf(pose);
  const along = (from: Point, to: Point, radius: number): [Point, number][] =>
    series(5, (t) => [between(from, to, t), radius]);
  const wingTips = [-30, 4].map((turn) =>
    plus(onTorso([-34, -185]), turned([-220, -370], pose.lean[1] + turn)),
  );
  const spots: [Point, number][] = [
    [head, 92],
    [plus(palm, [22, -84]), 104],
    [plus(palm, [22, 70]), 84],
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
