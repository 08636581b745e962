import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { seededRandom } from '@ruya/core';
import { createNoise2D } from 'simplex-noise';
import type { Box, Color } from '../shapes/art';
import { clamp, lerp } from '../shapes/geometry';
import type { Context } from './brush';
import { rgbOf } from './color';

/** Smooth noise from -1 to 1. Pictures differ by reading it at different places. */
export const noise = createNoise2D(seededRandom('noise'));

/** Noise with finer and finer detail, roughly from -1 to 1. */
export function fractal(x: number, y: number, octaves: number): number {
  let sum = 0;
  for (let octave = 0, size = 1; octave < octaves; octave++, size *= 2.03) {
    sum += noise(x * size + octave * 17, y * size) / size ** 0.92;
  }
  return sum * 0.58;
}

/** At a point: how far its colour lies from the first to the second, and how opaque it is. */
export type Field = (x: number, y: number) => readonly [blend: number, alpha: number];

/** Computes a field at every `step` pixels. */
export function fieldImage(box: Box, step: number, colors: readonly [Color, Color], field: Field): Canvas {
  const canvas = createCanvas(Math.ceil(box.width / step), Math.ceil(box.height / step));
  const context = canvas.getContext('2d');
  const image = context.createImageData(canvas.width, canvas.height);
  const { data, width, height } = image;
  const [from, to] = [rgbOf(colors[0]), rgbOf(colors[1])];
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++, at += 4) {
      const value = field(box.x + column * step, box.y + row * step);
      const blend = clamp(value[0]);
      data[at] = lerp(from[0], to[0], blend);
      data[at + 1] = lerp(from[1], to[1], blend);
      data[at + 2] = lerp(from[2], to[2], blend);
      data[at + 3] = value[1] * 255;
    }
  }
  context.putImageData(image, 0, 0);
  return canvas;
}

/** Lays a field over a box: cloud, fog, nebula, a stain. */
export function veil(
  context: Context,
  box: Box,
  step: number,
  colors: readonly [Color, Color],
  field: Field,
): void {
  context.drawImage(fieldImage(box, step, colors, field), box.x, box.y, box.width, box.height);
}
