import type { Random } from '@ruya/core';
import { lerp, series, within, type Point } from './geometry';
import { circle, ellipse, join, type Shape } from './paths';

/** A heaped cloud whose flat base is centred on `base`. */
export function puff([x, y]: Point, width: number, random: Random): Shape {
  const heaps = series(9, (t) => {
    const radius = width * (0.045 + Math.sin(t * Math.PI) * 0.115) * within(random, 0.72, 1.2);
    return circle([x + lerp(-0.44, 0.44, t) * width, y - radius * 0.85], radius);
  });
  return join(heaps, ellipse([x, y - width * 0.02], width * 0.52, width * 0.05));
}
