import { createCanvas } from '@napi-rs/canvas';
import type { Box, Color } from '../shapes/art';
import { series, smoothstep } from '../shapes/geometry';
import { cover, radial, using, type Context } from './brush';
import { faded } from './color';

const wholeOf = ({ canvas }: Context): Box => ({ x: 0, y: 0, width: canvas.width, height: canvas.height });

/** Lets the brightest parts bleed light into their surroundings. */
export function bloom(context: Context, strength: number): void {
  const { width, height } = context.canvas;
  const small = createCanvas(width / 8, height / 8);
  const glare = small.getContext('2d');
  glare.drawImage(context.canvas, 0, 0, small.width, small.height);
  using(glare, { globalCompositeOperation: 'multiply' }, () => series(2, () => glare.drawImage(small, 0, 0)));
  using(glare, { filter: 'blur(4px)' }, () => glare.drawImage(small, 0, 0));
  using(context, { globalCompositeOperation: 'screen', globalAlpha: strength }, () =>
    context.drawImage(small, 0, 0, width, height),
  );
}

export function vignette(context: Context, color: Color, strength: number): void {
  const whole = wholeOf(context);
  const stops = series(8, (t) => faded(color, strength * smoothstep(0.4, 1, t)));
  cover(context, whole, radial(context, [whole.width / 2, whole.height / 2], whole.height * 0.6, stops));
}

/** Film grain. It also hides the bands that JPEG leaves in a smooth sky. */
export function grain(context: Context, amount: number): void {
  const image = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  const { data } = image;
  for (let at = 0, state = 1; at < data.length; at += 4) {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    const speck = (state / 2 ** 31) * amount;
    data[at] = (data[at] ?? 0) + speck;
    data[at + 1] = (data[at + 1] ?? 0) + speck;
    data[at + 2] = (data[at + 2] ?? 0) + speck;
  }
  context.putImageData(image, 0, 0);
}
