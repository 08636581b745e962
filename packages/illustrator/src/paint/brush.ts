import type { CanvasGradient, SKRSContext2D } from '@napi-rs/canvas';
import type { Box, Color, Part } from '../shapes/art';
import { series, type Point } from '../shapes/geometry';
import { faded } from './color';

export type Context = SKRSContext2D;
export type Paint = string | CanvasGradient;
type Mark = Pick<Part, 'shape' | 'line'>;

/** Runs `draw` with some settings changed, and puts them back. */
export function using(context: Context, settings: Partial<Context>, draw: () => void): void {
  context.save();
  Object.assign(context, settings);
  draw();
  context.restore();
}

export function fill(context: Context, { shape, line }: Mark, paint: Paint): void {
  if (line) {
    Object.assign(context, { strokeStyle: paint, lineWidth: line, lineCap: 'round', lineJoin: 'round' });
    context.stroke(shape);
  } else {
    context.fillStyle = paint;
    context.fill(shape);
  }
}

/** Drawn before the fill, it leaves a line around a shape and none where its pieces overlap. */
export const outline = (context: Context, { shape, line = 0 }: Mark, paint: Paint, width: number): void =>
  fill(context, { shape, line: line + width * 2 }, paint);

function withStops(gradient: CanvasGradient, stops: readonly string[]): CanvasGradient {
  stops.forEach((color, index) => gradient.addColorStop(index / (stops.length - 1), color));
  return gradient;
}

export const gradient = (
  context: Context,
  from: Point,
  to: Point,
  stops: readonly string[],
): CanvasGradient => withStops(context.createLinearGradient(...from, ...to), stops);

export const downward = (context: Context, { y, height }: Box, stops: readonly string[]): CanvasGradient =>
  gradient(context, [0, y], [0, y + Math.max(1, height)], stops);

export const radial = (
  context: Context,
  centre: Point,
  radius: number,
  stops: readonly string[],
): CanvasGradient => withStops(context.createRadialGradient(...centre, 0, ...centre, radius), stops);

export function cover(context: Context, { x, y, width, height }: Box, paint: Paint): void {
  context.fillStyle = paint;
  context.fillRect(x, y, width, height);
}

/** A pool of light or shadow that fades to nothing at `radius`, flattened by `squash`. */
export function pool(
  context: Context,
  centre: Point,
  radius: number,
  color: Color,
  strength: number,
  squash = 1,
): void {
  const stops = series(9, (t) => faded(color, strength * (1 - t) ** 2.2));
  using(context, {}, () => {
    context.translate(...centre);
    context.scale(1, squash);
    cover(
      context,
      { x: -radius, y: -radius, width: radius * 2, height: radius * 2 },
      radial(context, [0, 0], radius, stops),
    );
  });
}

/** Fills a shape with a halo of `glow` around it. */
export function glowing(context: Context, mark: Mark, paint: Paint, glow: string, blur: number): void {
  using(context, { shadowColor: glow, shadowBlur: blur }, () => fill(context, mark, paint));
}

/** Fills a shape with `edge`, then lays `body` over it, shifted and blurred: a rim of light, shade or pigment stays. */
export function rimmed(
  context: Context,
  mark: Mark,
  edge: Paint,
  body: Paint,
  shift: Point,
  blur: number,
): void {
  fill(context, mark, mark.line ? body : edge);
  if (mark.line) return;
  using(context, blur > 0 ? { filter: `blur(${blur}px)` } : {}, () => {
    context.clip(mark.shape);
    context.translate(...shift);
    fill(context, mark, body);
  });
}
