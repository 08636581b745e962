import { inTurn, type Random } from '@ruya/core';
import { POSES, type PoseName } from '../figures/poses';
import { skeletonOf } from '../figures/skeleton';
import { SETTINGS } from '../settings';
import { distance, nth, plus, points, within, type Point } from '../shapes/geometry';
import { MOTIF } from './figure-room';
import type { Mood } from './mood';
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
  /** Places for the sun or moon: high, and low for dawn and dusk. */
  orbs: { high: Point[]; low: Point[] };
  radius: number;
}

const HALO = points('400,820 330,900 640,700');

const IN_OPENING = points('440,790 620,780 700,860');

const VIEWS: Record<Viewpoint, View> = {
  wide: {
    horizon: 1190,
    shore: 1500,
    scale: 0.92,
    foot: [330, 1645],
    flight: [450, 1000],
    orbs: { high: points('620,700 400,700 800,700'), low: points('780,990 620,760 400,740') },
    radius: 135,
  },
  vista: {
    horizon: 1090,
    shore: 1470,
    scale: 0.76,
    foot: [290, 1630],
    flight: [400, 1060],
    orbs: { high: points('520,720 700,700 800,680'), low: points('640,930 760,900 440,720') },
    radius: 160,
  },
  close: {
    horizon: 1290,
    shore: 1530,
    scale: 1.02,
    foot: [330, 1660],
    flight: [500, 1060],
    orbs: { high: HALO, low: HALO },
    radius: 205,
  },
  portrait: {
    horizon: 1270,
    shore: 1520,
    scale: 1.5,
    foot: [340, 2070],
    flight: [500, 1060],
    orbs: { high: HALO.slice(1), low: HALO.slice(1) },
    radius: 215,
  },
};

/** Wide poses move along, to keep their trailing foot in the picture. */
const STEP_IN: Partial<Record<PoseName, number>> = { sitting: -50, dancing: 60 };

/** A runner is past the middle already, so that whatever follows her is behind her. */
const RUNNER = { x: 690, scale: 0.8 };

const UPRIGHT: PoseName[] = ['standing', 'walking', 'reaching'];

/**
 * The viewpoints to try for a variant, the best first. No two of a dream's first three variants share one.
 * A portrait needs an upright pose, and leaves little room, so it has a stand-in.
 */
export function viewpointsFor(pose: PoseName, variant: number, opensClose: boolean): Viewpoint[] {
  const standIn = opensClose ? 'wide' : 'close';
  const portrait: Viewpoint[] = UPRIGHT.includes(pose) ? ['portrait', standIn] : [standIn];
  const turns: Viewpoint[][] = opensClose
    ? [['close'], ['vista'], portrait]
    : [['wide'], portrait, ['vista']];
  return inTurn(turns, variant);
}

export function compose({ pose, time, setting }: Mood, viewpoint: Viewpoint, random: Random): Composition {
  const { horizon, shore, foot, flight, orbs, ...view } = VIEWS[viewpoint];
  const { airborne } = POSES[pose];
  const running = pose === 'running';
  const scale = view.scale * (airborne ? 0.88 : running ? RUNNER.scale : 1);
  const x = running ? RUNNER.x : foot[0] + (STEP_IN[pose] ?? 0) * scale;
  const { floor, palm } = skeletonOf(POSES[pose]);
  const at: Point = airborne ? flight : [x, foot[1] - floor * scale];
  const motif = plus(at, plus(palm, MOTIF), scale);
  const { enclosed, middle } = SETTINGS[setting];
  // Hills and trees would hide a low sun.
  const low = middle !== 'land' && (time === 'dawn' || time === 'dusk');
  const places = enclosed ? IN_OPENING : low ? orbs.low : orbs.high;
  const radius = enclosed ? 120 : view.radius;
  // A golden motif would vanish against the sun or moon.
  const orb = places.find((place) => distance(place, motif) > radius + 70 * scale) ?? nth(places, 0);
  return {
    viewpoint,
    horizon,
    shore,
    scale,
    at,
    orb: { at: [orb[0] + within(random, -12, 12), orb[1] + within(random, -10, 30)], radius },
  };
}
