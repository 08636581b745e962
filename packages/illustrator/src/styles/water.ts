import { cover, downward, using } from '../paint/brush';
import { mix } from '../paint/color';
import { fractal, noise, veil } from '../paint/noise';
import { WIDTH, type Scene } from '../scene/scene';
import type { Box, Color } from '../shapes/art';
import { lerp, series, smoothstep, within } from '../shapes/geometry';
import { join, polyline, ribbon, type Shape } from '../shapes/paths';
import type { Sheet } from './style';

export const waterBox = ({ horizon, shore }: Scene): Box => ({
  x: 0,
  y: horizon,
  width: WIDTH,
  height: shore + 260 - horizon,
});

/** The height of the waves at a pixel, from -1 to 1. They shrink towards the horizon. */
export function swell({ scene, drift }: Sheet, x: number, y: number): number {
  const away = 300 / (y - scene.horizon + 70);
  return fractal(((x - WIDTH / 2) / 150) * away + drift, away * 17, 3);
}

export function waterWash({ context, scene, palette }: Sheet): void {
  const box = waterBox(scene);
  cover(
    context,
    box,
    downward(context, box, [
      mix(palette.haze, palette.water, 0.55),
      palette.water,
      mix(palette.water, palette.shade, 0.45),
    ]),
  );
}

/** Mirrors what stands above the horizon, in strips that the waves push aside. */
export function reflection({ context, scene, drift }: Sheet, strength: number): void {
  const box = waterBox(scene);
  const above = context.getImageData(0, box.y - box.height, WIDTH, box.height).data;
  const image = context.getImageData(0, box.y, WIDTH, box.height);
  const { data } = image;
  for (let row = 0; row < box.height; row++) {
    const nearness = row / box.height;
    const away = 300 / (row + 70);
    const share = strength * lerp(1, 0.45, nearness);
    for (let column = 0; column < WIDTH; column++) {
      const wave = noise(((column - WIDTH / 2) / 110) * away + drift, away * 30) * (4 + nearness * 46);
      const x = Math.min(WIDTH - 1, Math.max(0, Math.round(column + wave * 0.5)));
      const y = Math.min(box.height - 1, Math.max(0, Math.round(box.height - 1 - row + wave)));
      for (
        let channel = 0, from = (y * WIDTH + x) * 4, to = (row * WIDTH + column) * 4;
        channel < 3;
        channel++
      ) {
        data[to + channel] = lerp(data[to + channel] ?? 0, above[from + channel] ?? 0, share);
      }
    }
  }
  context.putImageData(image, 0, box.y);
}

/** Dark troughs everywhere, and a road of glints under the sun or moon. */
export function glitter(sheet: Sheet, trough: Color, glint: Color): void {
  const { context, scene } = sheet;
  veil(context, waterBox(scene), 1.5, [trough, glint], (x, y) => {
    const wave = swell(sheet, x, y);
    const road = smoothstep(150 + (y - scene.horizon) * 0.5, 0, Math.abs(x - scene.orb.at[0]));
    const shine = smoothstep(0.62 - road * 0.62, 0.85 - road * 0.55, wave) * (0.2 + road * 0.75);
    return shine > 0 ? [1, shine] : [0, smoothstep(0, -0.7, wave) * 0.4];
  });
}

/** Long wavy lines, wider apart as they come near. */
export function waveLines({ scene, drift }: Sheet, count: number): Shape {
  const box = waterBox(scene);
  return join(
    series(count, (rank, index) =>
      polyline(
        series(90, (t) => [
          t * WIDTH,
          box.y +
            8 +
            rank ** 1.7 * box.height +
            Math.sin(t * lerp(60, 14, rank) + index * 2.4 + drift) * lerp(1, 11, rank),
        ]),
      ),
    ),
  );
}

/** Short brush strokes, crowding under the sun or moon. */
export function dashes({ scene, random }: Sheet, count: number): Shape {
  const box = waterBox(scene);
  return join(
    series(count, (rank, index) => {
      const y = box.y + 10 + rank ** 1.5 * box.height;
      const x = index % 3 ? scene.orb.at[0] + within(random, -1, 1) * (60 + rank * 150) : random() * WIDTH;
      const reach = within(random, 20, 70) * (0.6 + rank);
      return ribbon(
        [
          [x - reach, y],
          [x, y - rank * 3],
          [x + reach, y],
        ],
        [0, 1.2 + rank * 4.5, 0],
        10,
      );
    }),
  );
}

export function withinShape({ context }: Sheet, shape: Shape, draw: () => void): void {
  using(context, {}, () => {
    context.clip(shape);
    draw();
  });
}
