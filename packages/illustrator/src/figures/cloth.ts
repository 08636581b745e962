import type { Random } from '@ruya/core';
import { mix } from '../paint/color';
import { flat, form, type Art, type Color } from '../shapes/art';
import type { Point } from '../shapes/geometry';
import { angleOf, between, curveThrough, lerp, plus, series, toward, TURN, within } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { polygon, type Shape } from '../shapes/paths';

/** A point on a hanging cloth: `across` from its front edge to its back, `down` from its seam to its hem. */
export type Cloth = (across: number, down: number) => Point;

export const shadeOf = (color: Color): Color => mix(color, INK.black, 0.42);
export const tintOf = (color: Color): Color => mix(color, INK.white, 0.45);

const PLEATS = 6;

/** Stretches cloth between two edges. It ripples more towards its hem and its trailing edge. */
export function hang(front: Point[], back: Point[], swing: Point, random: Random): Cloth {
  const [frontEdge, backEdge] = [curveThrough(front), curveThrough(back)];
  const phase = within(random, 0, TURN);
  const crosswise = angleOf(backEdge(0.3), backEdge(1)) + 90;
  return (across, fall) => {
    const down = fall * (1 - 0.016 * (1 - Math.cos(across * PLEATS * TURN + Math.sin(across * 9 + phase))));
    const taut = plus(
      between(frontEdge(down), backEdge(down), across),
      swing,
      Math.sin(across * Math.PI) * down ** 2,
    );
    return toward(taut, crosswise, Math.sin(down * 9 + across * 4 + phase) * 15 * across * down ** 2);
  };
}

/** The band of cloth from `from` down to the hem. */
export function outlineOf(cloth: Cloth, from = 0): Shape {
  return polygon([
    ...series(36, (t) => cloth(0, lerp(from, 1, t))),
    ...series(90, (t) => cloth(t, 1)),
    ...series(36, (t) => cloth(1, lerp(1, from, t))),
    ...series(90, (t) => cloth(1 - t, from)),
  ]);
}

function fold(cloth: Cloth, across: number, width: number, from: number): Shape {
  const edge = (t: number, side: number): Point => cloth(across + side * width * t ** 0.8, lerp(from, 1, t));
  return polygon([
    ...series(22, (t) => edge(t, -1)),
    ...series(6, (t) => edge(1, t * 2 - 1)),
    ...series(22, (t) => edge(1 - t, 1)),
  ]);
}

export function draped(cloth: Cloth, color: Color, random: Random): Art {
  const inside = outlineOf(cloth);
  const folds = (offset: number, width: number): Shape[] =>
    series(PLEATS, (_, index) =>
      fold(cloth, (index + offset) / PLEATS, width * within(random, 0.6, 1.2), within(random, 0.03, 0.4)),
    );
  return [
    form(inside, color),
    flat(folds(0.5, 0.05), shadeOf(color), { alpha: 0.26, inside }),
    flat(folds(0.56, 0.02), shadeOf(color), { alpha: 0.4, inside }),
    flat(folds(0.1, 0.024), tintOf(color), { alpha: 0.42, inside }),
  ];
}

/** A strip of silk that twists in the wind. */
export function streamer(from: Point, wind: Point, width: number, phase: number): Shape {
  const crosswise = angleOf([0, 0], wind) + 90;
  const edge = (t: number, side: number): Point => {
    const wave = Math.sin(t * 7.5 + phase) * 34 * t;
    const twist =
      width * (0.62 + 0.38 * Math.cos(t * 10 + phase)) * Math.sin(Math.PI * (0.12 + t * 0.88)) ** 0.6;
    return toward(plus(from, wind, t), crosswise, wave + side * twist);
  };
  return polygon([...series(44, (t) => edge(t, 1)), ...series(44, (t) => edge(1 - t, -1))]);
}
