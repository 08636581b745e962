import { fill } from '../paint/brush';
import { faded, litBy, mix } from '../paint/color';
import { fractal, veil } from '../paint/noise';
import { HEIGHT, WIDTH, type Time } from '../scene/scene';
import type { Color } from '../shapes/art';
import { series, smoothstep, within } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle, join } from '../shapes/paths';
import { CLOUD_COVER, showsSun, skyBox } from './heavens';
import type { Palette, Sheet } from './style';

export const WHITE = '#ffffff';
export const OCHRE = '#e8ae3c';
export const PALETTES: Record<Time, Palette> = {
  dawn: {
    sky: ['#8fb4e0', '#c2bde6', '#f6bfcf', '#fdd5b4', '#fff0c4'],
    haze: '#d5c0e2',
    light: '#ffd27a',
    shade: '#5a5c9c',
    water: '#74bcd0',
  },
  day: {
    sky: ['#62a8e0', '#8cc6ea', '#bfe2ee', '#eef3e0', '#fff3cc'],
    haze: '#b4d2e6',
    light: '#ffd45e',
    shade: '#3a6690',
    water: '#45b2c6',
  },
  dusk: {
    sky: ['#6a68b8', '#a880c8', '#ec8fae', '#fcae80', '#ffe09a'],
    haze: '#c79ccc',
    light: '#ffc860',
    shade: '#54407f',
    water: '#5c9cc2',
  },
  night: {
    sky: ['#27316e', '#38499a', '#5a68b8', '#8f8ed0', '#d0b6dc'],
    haze: '#8a8ccc',
    light: '#fff0b8',
    shade: '#262c66',
    water: '#4468ae',
  },
};

export const UNDERWATER: Palette = {
  sky: ['#c8f0e8', '#7fd6d8', '#4cb4d2', '#4a90c8', '#5a84c4'],
  haze: '#68a8d4',
  light: '#fffbe0',
  shade: '#2c4a8a',
  water: '#4a90c8',
};

/** A colour where its pigment lies twice as thick. */
export const deepened = (color: Color, amount: number): Color => mix(color, litBy(color, color), amount);

/** Colour dropped into the wet sky, and clouds lifted out of it with a rag. */
export function wetClouds({ context, scene, palette, drift }: Sheet): void {
  const clouded = CLOUD_COVER[scene.weather];
  veil(context, skyBox(scene), 6, [palette.sky[0] ?? WHITE, palette.sky[3] ?? WHITE], (x, y) => {
    const stain = fractal(x / 560 - drift, y / 380, 4);
    return [0.5 + stain * 3, Math.abs(stain) * 0.7];
  });
  const cloud = (x: number, y: number): number =>
    fractal(x / 520 + drift, y / 200 + drift, 5) - smoothstep(620, 440, y) * 0.7;
  veil(context, skyBox(scene), 2.5, [mix(palette.haze, palette.shade, clouded * 0.6), WHITE], (x, y) => {
    const body = cloud(x, y) - 0.22 + clouded * 0.2;
    if (body < 0) return [1, 0];
    const top = smoothstep(-0.08, 0.14, cloud(x, y + 22) - cloud(x, y - 6));
    return [0.3 + top, smoothstep(0, 0.3 - top * 0.28, body) * (showsSun(scene) ? 0.85 : 0.4)];
  });
}

export function spatter({ context, palette, random }: Sheet): void {
  for (const color of [palette.shade, INK.coral, OCHRE]) {
    const drops = series(16, (_, index) =>
      circle(
        [random() * WIDTH, index % 2 ? within(random, 20, 240) : HEIGHT - within(random, 20, 260)],
        1.5 + random() ** 3 * 9,
      ),
    );
    fill(context, { shape: join(drops) }, faded(color, 0.4));
  }
}
