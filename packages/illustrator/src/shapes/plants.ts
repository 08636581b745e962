import type { Random } from '@ruya/core';
import { mix } from '../paint/color';
import { flat, form, type Art, type Color } from './art';
import { curveThrough, headingAt, lerp, series, toward, within, type Curve, type Point } from './geometry';
import { INK } from './inks';
import { circle, ellipse, join, leaf, ribbon, type Shape } from './paths';

/** A stem that rises from `foot` and bows `lean` degrees to one side. */
export function stalk(foot: Point, height: number, lean: number): Curve {
  const middle = toward(foot, 180 - lean * 0.35, height * 0.52);
  return curveThrough([foot, middle, toward(middle, 180 - lean * 1.5, height * 0.5)]);
}

/** A stem with pairs of leaves that shrink towards its tip. */
export function sprig(stem: Curve, pairs: number, leafLength: number, slimness = 0.3): Shape {
  const leaves = series(pairs * 2, (t, index) => {
    const along = lerp(0.18, 0.96, t);
    const length = leafLength * lerp(1, 0.55, t);
    return leaf(
      stem(along),
      headingAt(stem, along) + (index % 2 ? 44 : -44),
      length,
      length * slimness,
      index % 2 ? 8 : -8,
    );
  });
  return join(
    ribbon(stem, [leafLength * 0.05, leafLength * 0.02], 12),
    leaves,
    leaf(stem(0.98), headingAt(stem, 1), leafLength * 0.6, leafLength * slimness * 0.6),
  );
}

export function wheatEar(stem: Curve, grain: number): Shape {
  const grains = series(12, (t, index) => {
    const along = lerp(0.58, 1, t);
    const angle = headingAt(stem, along) + (index % 2 ? 26 : -26);
    return [leaf(stem(along), angle, grain, grain * 0.36), leaf(stem(along), angle, grain * 2, grain * 0.06)];
  });
  return join(ribbon(stem, [grain * 0.08, grain * 0.05], 12), grains.flat());
}

export function blossom(centre: Point, radius: number, color: Color, turn = 0): Art {
  const petals = (size: number, offset: number): Shape[] =>
    series(5, (_, index) => {
      const angle = turn + offset + index * 72;
      return ellipse(toward(centre, angle, size * 0.55), size * 0.4, size * 0.48, -angle);
    });
  return [
    flat(petals(radius, 0), color),
    flat(petals(radius * 0.6, 36), mix(color, INK.white, 0.4)),
    flat(circle(centre, radius * 0.17), INK.yellow),
  ];
}

export function tulip([x, y]: Point, size: number, angle: number, color: Color): Art {
  return [
    flat(leaf([x, y], angle, size * 1.15, size * 0.55), mix(color, INK.wine, 0.35)),
    flat(
      [-1, 1].map((side) => leaf([x, y], angle + side * 15, size, size * 0.52, side * 7)),
      color,
    ),
  ];
}

/** Blades of grass that root along a line. */
export function grass(
  ground: (x: number) => number,
  from: number,
  to: number,
  height: number,
  random: Random,
): Shape {
  return join(
    series(Math.round(((to - from) / height) * 7), () => {
      const x = within(random, from, to);
      return leaf(
        [x, ground(x) + height * 0.25],
        180 + within(random, -16, 24),
        height * within(random, 0.5, 1.3),
        height * 0.07,
        within(random, -8, 16),
      );
    }),
  );
}

/** Leafy stems from one root, some of them in flower. */
export function floweringBush(foot: Point, height: number, petal: Color, random: Random): Art {
  const stems = series(7, (t) =>
    stalk([foot[0] + (t - 0.5) * height * 0.4, foot[1]], height * within(random, 0.55, 1), lerp(-24, 24, t)),
  );
  const leafy = (odd: number): Shape[] =>
    stems.filter((_, index) => index % 2 === odd).map((stem) => sprig(stem, 5, height * 0.19));
  return [
    form(leafy(0), INK.pine),
    form(leafy(1), INK.green),
    ...stems
      .slice(1, 6)
      .flatMap((stem) => blossom(stem(1), height * within(random, 0.06, 0.095), petal, random() * 72)),
  ];
}
