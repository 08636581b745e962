import type { Box } from '../shapes/art';
import type { Point } from '../shapes/geometry';
import { WIDTH } from './scene';

export const overlaps = (a: Box, b: Box, gap = 0): boolean =>
  a.x < b.x + b.width + gap &&
  b.x < a.x + a.width + gap &&
  a.y < b.y + b.height + gap &&
  b.y < a.y + a.height + gap;

export const contains = (outer: Box, inner: Box): boolean =>
  inner.x >= outer.x &&
  inner.y >= outer.y &&
  inner.x + inner.width <= outer.x + outer.width &&
  inner.y + inner.height <= outer.y + outer.height;

export const centreOf = ({ x, y, width, height }: Box): Point => [x + width / 2, y + height / 2];
export const footOf = ({ x, y, width, height }: Box): Point => [x + width / 2, y + height];
export const boxAround = ([x, y]: Point, radius: number): Box => ({
  x: x - radius,
  y: y - radius,
  width: radius * 2,
  height: radius * 2,
});
export const mirroredBox = (box: Box): Box => ({ ...box, x: WIDTH - box.x - box.width });
