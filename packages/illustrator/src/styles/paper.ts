import { seededRandom } from '@ruya/core';
import { rgbOf } from '../paint/color';
import { fractal, noise } from '../paint/noise';
import { once } from '../paint/once';
import { HEIGHT, WIDTH } from '../scene/scene';
import { clamp, smoothstep } from '../shapes/geometry';
import type { Sheet } from './style';

export const PAPER = '#fdf9f0';

/** A value from -127 to 127 for each pixel of the page, worked out once. */
function pageOf(value: (x: number, y: number) => number): () => Int8Array {
  return once(() => {
    const page = new Int8Array(WIDTH * HEIGHT);
    for (let at = 0; at < page.length; at++)
      page[at] = clamp(value(at % WIDTH, Math.floor(at / WIDTH)), -1, 1) * 127;
    return page;
  });
}

const speck = seededRandom('paper');
const tooth = pageOf((x, y) => noise(x / 5.5, y / 4.5) * 0.65 + (speck() - 0.5) * 0.6);
const wobble = pageOf((x, y) => noise(x / 19, y / 19));
const chalkStrokes = pageOf(
  (x, y) => noise((x + y * 0.75) / 7, (y - x * 0.75) / 130) * 0.7 + noise(x / 2.6, y / 2.6) * 0.45,
);

/** Where pigment gathered as it dried: soft clouds, and blooms with a hard, dark shore. */
function pooling(drift: number): (x: number, y: number) => number {
  const step = 3;
  const columns = WIDTH / step;
  const pools = Float32Array.from({ length: (columns * HEIGHT) / step }, (_, at) => {
    const [x, y] = [(at % columns) * step, Math.floor(at / columns) * step];
    const wet = fractal(x / 430 + drift, y / 380, 5);
    const bloom = smoothstep(0.27, 0.3, wet) * -0.17 + smoothstep(0.05, 0, Math.abs(wet - 0.26)) * 0.1;
    return wet * -0.2 + bloom;
  });
  return (x, y) => pools[Math.floor(y / step) * columns + Math.floor(x / step)] ?? 0;
}

/** How far a pixel lies inside the painted area, whose edge the brush left ragged. */
function inset(x: number, y: number, drift: number): number {
  const [side, end] = [Math.min(x, WIDTH - x) - 34, Math.min(y, HEIGHT - y) - 84];
  const plain = Math.min(side, end, (side + end) * 0.7 - 36);
  return plain > 70 ? plain : plain + fractal(x / 210 + drift, y / 150, 5) * (end < side ? 46 : 24);
}

/** Turns flat colour into pigment on cold-pressed paper: wobbly edges, pools, grain and a bare margin. */
export function dryOnPaper({ context, drift }: Sheet): void {
  const image = context.getImageData(0, 0, WIDTH, HEIGHT);
  const { data } = image;
  const wet = data.slice();
  const [grain, sway, pooled, paper] = [tooth(), wobble(), pooling(drift), rgbOf(PAPER)];
  for (let y = 0, pixel = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++, pixel++) {
      const rough = (grain[pixel] ?? 0) / 127;
      const depth = inset(x, y, drift) + rough * 3;
      const density = 1 + pooled(x, y) + rough * 0.1 + smoothstep(14, 0, depth) * 0.4;
      const painted = smoothstep(0, 2, depth);
      const shift =
        Math.round((sway[pixel] ?? 0) / 120) + Math.round((sway[sway.length - 1 - pixel] ?? 0) / 120) * WIDTH;
      for (let channel = 0; channel < 3; channel++) {
        const color = (wet[(pixel + shift) * 4 + channel] ?? 255) / 255;
        const pigment = color - (color - color * color) * (density - 1) * 1.5;
        data[pixel * 4 + channel] =
          (1 - painted + pigment * painted) * ((paper[channel] ?? 255) + rough * 2.5);
      }
    }
  }
  context.putImageData(image, 0, 0);
}

/** Drags colour along slanting strokes, and lets the paper's tooth show through. */
export function rubChalk({ context }: Sheet): void {
  const image = context.getImageData(0, 0, WIDTH, HEIGHT);
  const { data } = image;
  const clean = data.slice();
  const strokes = chalkStrokes();
  for (let pixel = 0; pixel < strokes.length; pixel++) {
    const stroke = (strokes[pixel] ?? 0) / 127;
    const dragged = pixel + Math.round(stroke * 3) * (WIDTH - 1);
    const bare = stroke > 0 ? stroke * stroke * 0.2 : stroke * 0.07;
    for (let channel = 0; channel < 3; channel++) {
      const own = clean[pixel * 4 + channel] ?? 255;
      const color = own * 0.65 + (clean[dragged * 4 + channel] ?? own) * 0.35;
      data[pixel * 4 + channel] = color + (255 - color) * bare;
    }
  }
  context.putImageData(image, 0, 0);
}
