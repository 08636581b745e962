import { seededRandom } from '@ruya/core';
import { rgbOf } from '../paint/color';
import { fractal, noise } from '../paint/noise';
import { once } from '../paint/once';
import { HEIGHT, WIDTH } from '../scene/scene';
import { clamp, smoothstep } from '../shapes/geometry';
import type { Sheet } from './style';

const PAPER = '#fdf9f0';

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
const wobble = pageOf((x, y) => noise(x / 34, y / 34));
const chalkStrokes = pageOf(
  (x, y) => noise((x + y * 0.75) / 7, (y - x * 0.75) / 130) * 0.7 + noise(x / 2.6, y / 2.6) * 0.45,
);

/** Pigment and margin change slowly, so they are worked out for cells of this many pixels. */
const CELL = 3;
const COLUMNS = WIDTH / CELL;

function cellsOf(value: (x: number, y: number) => number): Float32Array {
  const cells = new Float32Array((COLUMNS * HEIGHT) / CELL);
  for (let at = 0; at < cells.length; at++)
    cells[at] = value((at % COLUMNS) * CELL, Math.floor(at / COLUMNS) * CELL);
  return cells;
}

/** How far a point lies inside the painted area, whose edge the brush left ragged. */
function inset(x: number, y: number, drift: number): number {
  const side = Math.min(x, WIDTH - x) - 30;
  const end = Math.min(y, HEIGHT - y) - 76;
  const plain = Math.min(side, end, (side + end) * 0.7 - 36);
  return plain > 70 ? plain : plain + fractal(x / 260 + drift, y / 240, 4) * (end < side ? 38 : 20);
}

/** Where pigment gathered as it dried: soft clouds, blooms with a dark shore, and the wash's own edge. */
function pooling(x: number, y: number, drift: number): number {
  const wet = fractal(x / 470 + drift, y / 420, 5);
  const bloom = smoothstep(0.32, 0.35, wet) * -0.12 + smoothstep(0.05, 0, Math.abs(wet - 0.31)) * 0.1;
  return wet * -0.22 + bloom + smoothstep(14, 0, inset(x, y, drift)) * 0.55;
}

/** Lets every edge wander a little, as water does on rough paper. */
export function waver({ context }: Sheet): void {
  const image = context.getImageData(0, 0, WIDTH, HEIGHT);
  const pixels = new Uint32Array(image.data.buffer, image.data.byteOffset, WIDTH * HEIGHT);
  const [straight, sway] = [pixels.slice(), wobble()];
  for (let at = 3 * WIDTH; at < pixels.length - 3 * WIDTH; at++) {
    pixels[at] = straight[at + ((sway[at] ?? 0) >> 6) + ((sway[pixels.length - at] ?? 0) >> 6) * WIDTH] ?? 0;
  }
  context.putImageData(image, 0, 0);
}

/** Turns flat colour into pigment on cold-pressed paper: pools, grain and a bare margin. */
export function dryOnPaper({ context, drift }: Sheet): void {
  const image = context.getImageData(0, 0, WIDTH, HEIGHT);
  const { data } = image;
  const [grain, paper] = [tooth(), rgbOf(PAPER)];
  const pools = cellsOf((x, y) => pooling(x, y, drift));
  const margin = cellsOf((x, y) => inset(x, y, drift));
  for (let y = 0, pixel = 0; y < HEIGHT; y++) {
    const row = Math.floor(y / CELL) * COLUMNS;
    for (let x = 0; x < WIDTH; x++, pixel++) {
      const cell = row + Math.floor(x / CELL);
      const rough = (grain[pixel] ?? 0) / 127;
      const thickness = (pools[cell] ?? 0) + rough * 0.17;
      const painted = clamp((margin[cell] ?? 0) / 4 + rough);
      for (let channel = 0; channel < 3; channel++) {
        const color = (data[pixel * 4 + channel] ?? 0) / 255;
        const pigment = color - (color - color * color) * thickness;
        data[pixel * 4 + channel] = (1 - painted + pigment * painted) * ((paper[channel] ?? 0) + rough * 2.5);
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
