import { Path2D } from '@napi-rs/canvas';
import { radians, type Point } from './geometry';
import { join, type Shape } from './paths';

/** `#rrggbb` */
export type Color = string;

/** One mask of a drawing, in its daylight colour. A style decides how it is finally shaded. */
export interface Part {
  shape: Shape;
  color: Color;
  /** A `form` is shaded as a volume, a `flat` is a mark on one, `gold` is foil, and a `light` glows. */
  finish: 'form' | 'flat' | 'gold' | 'light';
  alpha?: number;
  /** Draws the shape's line at this width instead of filling it. */
  line?: number;
  /** Shows the part only inside this shape. */
  inside?: Shape;
}

/** Parts from back to front. */
export type Art = Part[];

type Options = Pick<Part, 'alpha' | 'line' | 'inside'>;
type Shapes = Shape | Shape[];

const partOf =
  (finish: Part['finish']) =>
  (shapes: Shapes, color: Color, options?: Options): Part => ({
    shape: join(shapes),
    color,
    finish,
    ...options,
  });

export const form = partOf('form');
export const flat = partOf('flat');
export const light = partOf('light');
export const gold = (shapes: Shapes, options?: Options): Part => partOf('gold')(shapes, '#e6bb5c', options);

export interface Placement {
  at?: Point;
  scale?: number;
  /** Degrees clockwise, before any flip. */
  turn?: number;
  /** Mirrors left and right. */
  flip?: boolean;
}

export function moved(shape: Shape, { at = [0, 0], scale = 1, turn = 0, flip = false }: Placement): Shape {
  const [sin, cos] = [Math.sin(radians(turn)) * scale, Math.cos(radians(turn)) * scale];
  const side = flip ? -1 : 1;
  return new Path2D(shape).transform({ a: cos * side, b: sin, c: -sin * side, d: cos, e: at[0], f: at[1] });
}

/** Joined to another shape, this cuts a hole in it: mirrored about `axis`, a shape winds the other way. */
export const holeOf = (shape: Shape, axis: number): Shape => moved(shape, { at: [axis * 2, 0], flip: true });

export function placed(art: Art, placement: Placement): Art {
  return art.map((part) => ({
    ...part,
    shape: moved(part.shape, placement),
    line: part.line && part.line * (placement.scale ?? 1),
    inside: part.inside && moved(part.inside, placement),
  }));
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function boundsOf(shape: Shape): Box {
  const [left, top, right, bottom] = shape.computeTightBounds();
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Scales a drawing into `box`, centred, and standing on its floor if `standing`. */
export function fitted(art: Art, box: Box, { flip = false, standing = false } = {}): Art {
  const own = boundsOf(join(art.filter((part) => !part.inside).map((part) => part.shape)));
  const scale = Math.min(box.width / own.width, box.height / own.height);
  const spare = (box.height - own.height * scale) * (standing ? 1 : 0.5);
  const middle = (own.x + own.width / 2) * scale * (flip ? -1 : 1);
  return placed(art, { at: [box.x + box.width / 2 - middle, box.y + spare - own.y * scale], scale, flip });
}
