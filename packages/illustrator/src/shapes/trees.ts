import type { Random } from '@ruya/core';
import { mix } from '../paint/color';
import { flat, form, type Art, type Color } from './art';
import { lerp, series, toward, TURN, within, type Point } from './geometry';
import { INK } from './inks';
import { circle, join, leaf, polygon, ribbon, type Shape } from './paths';

export function pine([x, y]: Point, height: number, random: Random): Shape {
  const tiers = Math.min(16, 5 + Math.round(height / 34));
  const side = (direction: number): Point[] =>
    series(tiers, (t): Point[] => {
      const reach = height * lerp(0.03, 0.2, t) * within(random, 0.78, 1.15) * direction;
      const level = y - height * lerp(0.88, 0.08, t);
      return [
        [x + reach, level],
        [x + reach * 0.42, level - height * 0.012],
      ];
    }).flat();
  return polygon([
    [x, y - height],
    ...side(1),
    [x + height * 0.014, y],
    [x - height * 0.014, y],
    ...side(-1).reverse(),
  ]);
}

export function cypress([x, y]: Point, height: number, random: Random): Shape {
  const sway = within(random, -0.02, 0.04) * height;
  const girth = [0.02, 0.085, 0.09, 0.07, 0.04, 0].map((share) => share * height);
  const tufts = series(26, (t, index) =>
    leaf(
      [
        x + (index % 2 ? 1 : -1) * height * 0.055 * (1 - t * t) + sway * t * t,
        y - height * lerp(0.1, 0.8, t),
      ],
      index % 2 ? 160 : 200,
      height * 0.14,
      height * 0.03,
    ),
  );
  return join(
    ribbon(
      [
        [x, y],
        [x + sway * 0.2, y - height / 2],
        [x + sway, y - height],
      ],
      girth,
    ),
    tufts,
  );
}

export interface Boughs {
  wood: Shape;
  tips: Point[];
}

/** A trunk that forks `forks` times. More `gnarl` makes it crooked. */
export function boughs(
  foot: Point,
  heading: number,
  length: number,
  forks: number,
  gnarl: number,
  random: Random,
): Boughs {
  const limbs: Shape[] = [];
  const tips: Point[] = [];
  const grow = (from: Point, angle: number, reach: number, girth: number, left: number): void => {
    const knee = toward(from, angle + within(random, -gnarl, gnarl), reach / 2);
    const end = toward(knee, angle + within(random, -gnarl, gnarl), reach / 2);
    limbs.push(ribbon([from, knee, end], [girth, girth * 0.76, left ? girth * 0.66 : 0.3], 9));
    if (left < 3) tips.push(end);
    if (left === 0) return;
    for (const side of [-1, 1])
      grow(
        end,
        angle + side * within(random, 14, 38),
        reach * within(random, 0.6, 0.82),
        girth * 0.64,
        left - 1,
      );
  };
  grow(foot, heading, length, length * 0.095, forks);
  return { wood: join(limbs), tips };
}

/** Clusters of leaves in three tones, the lightest on top. */
export function foliage(centres: Point[], spread: number, color: Color, random: Random): Art {
  const scatter = (count: number, lift: number): Shape[] =>
    centres.flatMap(([x, y]) =>
      series(count, () => {
        const [angle, away] = [random() * TURN, Math.sqrt(random()) * spread];
        return leaf(
          [x + Math.cos(angle) * away, y + Math.sin(angle) * away * 0.72 - lift * spread],
          random() * 360,
          spread * 0.44,
          spread * 0.2,
        );
      }),
    );
  return [
    form(
      [...centres.map((centre) => circle(centre, spread * 0.55)), ...scatter(14, 0)],
      mix(color, INK.navy, 0.3),
    ),
    flat(scatter(12, 0.1), color),
    flat(scatter(6, 0.3), mix(color, INK.starlight, 0.35)),
  ];
}

export function leafyTree(foot: Point, height: number, color: Color, random: Random): Art {
  const { wood, tips } = boughs(foot, 180, height * 0.32, 4, 12, random);
  return [form(wood, INK.bark), ...foliage(tips, height * 0.12, color, random)];
}

export function palm([x, y]: Point, height: number, lean: number): Art {
  const top: Point = [x + lean * height, y - height];
  const fronds = series(8, (t) => {
    const angle = lerp(62, 298, t);
    const middle = toward(top, lerp(angle, 180, 0.25), height * 0.22);
    const tip = toward(middle, angle + (angle - 180) * 0.3, height * 0.22);
    return ribbon(
      [top, middle, tip],
      [0.006, 0.03, 0.026, 0].map((share) => share * height),
      14,
    );
  });
  return [
    form(
      ribbon([[x, y], [x + lean * height * 0.3, y - height / 2], top], [height * 0.028, height * 0.014]),
      INK.brown,
    ),
    form(fronds, INK.pine),
  ];
}
