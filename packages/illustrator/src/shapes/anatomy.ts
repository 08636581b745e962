import { mix } from '../paint/color';
import { flat, form, type Art, type Color } from './art';
import { curveThrough, lerp, points, series, toward, type Point } from './geometry';
import { INK } from './inks';
import { ellipse, limb, ribbon, type Shape } from './paths';

/** Beasts face +x and stand on y = 0. Each piece is a `limb`: "x,y,radius …". */
export interface Anatomy {
  farLegs: string[];
  body: string[];
  /** Ears, tufts and whatever else has the coat's colour. */
  extras?: Shape[];
  eye: Point;
}

export const darker = (coat: Color): Color => mix(coat, INK.black, 0.35);

export function beast({ farLegs, body, extras = [], eye }: Anatomy, coat: Color): Art {
  return [
    form(farLegs.map(limb), darker(coat)),
    form([...body.map(limb), ...extras], coat),
    flat(ellipse(eye, 4, 2.6, 20), INK.black),
  ];
}

/** Wavy locks that root along a line. */
export function locks(
  roots: string,
  count: number,
  angle: [number, number],
  length: number,
  girth: number,
): Shape[] {
  const root = curveThrough(points(roots));
  return series(count, (t, index) => {
    const heading = lerp(angle[0], angle[1], t);
    const reach = length * (0.8 + (index % 3) * 0.12);
    return ribbon(
      (s) =>
        toward(
          toward(root(t), heading + s * 22, reach * s),
          heading + 90,
          Math.sin(s * 7 + t * 3) * length * 0.05 * s,
        ),
      [girth * 0.7, girth, girth * 0.7, 0],
      16,
    );
  });
}
