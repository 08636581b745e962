import { SIGNS } from '@ruya/core';
import { gold, moved, type Art } from './art';
import { series, toward } from './geometry';
import { signGlyph } from './icons';
import { circle, polyline, rays } from './paths';

/** A thin ring of the twelve signs around the origin. */
export function zodiacWheel(radius: number): Art {
  const inner = radius - 58;
  const spoke = (angle: number, from: number, to: number): ReturnType<typeof polyline> =>
    polyline([toward([0, 0], angle, from), toward([0, 0], angle, to)]);
  return [
    gold(
      [radius, radius + 7, inner].map((ring) => circle([0, 0], ring)),
      { line: 1.5 },
    ),
    gold(
      series(12, (_, index) => spoke(index * 30 + 15, inner, radius)),
      { line: 1.2 },
    ),
    gold(rays([0, 0], 144, inner, inner - 26), { line: 1, alpha: 0.7 }),
    gold(SIGNS.map((sign, index) => moved(signGlyph(sign, [0, 29 - radius], 27), { turn: -index * 30 }))),
    gold(series(72, (_, index) => circle(toward([0, 0], index * 5, radius + 22), index % 6 ? 1.3 : 3.4))),
  ];
}
