import { mix } from '../paint/color';
import { flat, form, type Art, type Color } from './art';
import { headingAt, series, toward, type Curve } from './geometry';
import { INK } from './inks';
import { circle, leaf, ribbon } from './paths';

/** A veil-tailed fish along `spine`, which runs from its nose to the root of its tail. */
export function koi(spine: Curve, girth: number, color: Color): Art {
  const aside = (t: number, turn: number): number => headingAt(spine, t) + turn;
  const tail = series(5, (t) =>
    leaf(spine(0.94), aside(1, -34 + t * 68), girth * (2.2 + Math.abs(t - 0.5) * 2.6), girth * 0.62, 14),
  );
  const fins = [-1, 1].flatMap((side) => [
    leaf(spine(0.22), aside(0.22, side * 56), girth * 2.4, girth * 0.75, -side * 14),
    leaf(spine(0.6), aside(0.6, side * 40), girth * 1.6, girth * 0.45),
  ]);
  const inside = ribbon(
    spine,
    [0.5, 0.98, 0.96, 0.74, 0.45, 0.2].map((share) => share * girth),
  );
  return [
    flat([...tail, ...fins], mix(color, INK.white, 0.4), { alpha: 0.85 }),
    form(inside, color),
    flat(
      [0.24, 0.48, 0.7].map((t, index) =>
        circle(toward(spine(t), aside(t, index % 2 ? 90 : -90), girth * 0.45), girth * (0.75 - t * 0.4)),
      ),
      INK.white,
      { inside, alpha: 0.85 },
    ),
    flat(
      [-90, 90].map((turn) => circle(toward(spine(0.04), aside(0.04, turn), girth * 0.42), girth * 0.11)),
      INK.black,
    ),
  ];
}
