import { fill, radial, rimmed } from '../paint/brush';
import { faded, mix } from '../paint/color';
import { WIDTH, type Time } from '../scene/scene';
import { puff } from '../shapes/clouds';
import { lerp, series, within, type Point } from '../shapes/geometry';
import { circle } from '../shapes/paths';
import { CLOUD_COVER } from './heavens';
import type { Palette, Sheet } from './style';

export const MILK = '#fffafc';
export const BUTTER = '#ffe39a';
const RAINBOW = ['#c6b0f5', '#a8d8f5', '#b8efcf', '#fff0a8', '#ffcaa8', '#ffaec6'];
export const PALETTES: Record<Time, Palette> = {
  dawn: {
    sky: ['#c4c4f6', '#e4c8f2', '#ffcfe0', '#ffdcc8', '#fff2cc'],
    haze: '#f6d2e6',
    light: BUTTER,
    shade: '#b49ade',
    water: '#aee2e6',
  },
  day: {
    sky: ['#a6d4f6', '#c0e4f8', '#d8f2ee', '#f6f4dc', '#ffe6e4'],
    haze: '#dcdff6',
    light: BUTTER,
    shade: '#a2a8e2',
    water: '#9ce0de',
  },
  dusk: {
    sky: ['#b4a2ea', '#d6acec', '#fab4d6', '#ffc4be', '#ffe2b8'],
    haze: '#eebfe0',
    light: BUTTER,
    shade: '#a686d6',
    water: '#b4ccf2',
  },
  night: {
    sky: ['#6f6cc4', '#8c84d8', '#b29ee6', '#dab6ec', '#fad0e6'],
    haze: '#cbb2ea',
    light: '#fff2c0',
    shade: '#8570c8',
    water: '#a0b4ee',
  },
};

export const UNDERWATER: Palette = {
  sky: ['#dcf8ee', '#b4ecea', '#a2d8f2', '#b0c4f4', '#c8bcf2'],
  haze: '#bcc8f4',
  light: MILK,
  shade: '#9a98de',
  water: '#a2d8f2',
};

export function rainbowHalo({ context, scene }: Sheet): void {
  const spansSky = scene.viewpoint === 'vista';
  const at: Point = spansSky ? [WIDTH / 2, scene.horizon + 40] : scene.orb.at;
  const inner = spansSky ? 540 : scene.orb.radius + 46;
  const clear = series(Math.round(inner / 15), () => faded(MILK, 0.3));
  const stops = [...clear, ...RAINBOW.map((color) => faded(color, 0.9)), faded(MILK, 0)];
  fill(context, { shape: circle(at, stops.length * 15) }, radial(context, at, stops.length * 15, stops));
}

export function clouds({ context, scene, palette, random }: Sheet): void {
  series(4 + Math.round(CLOUD_COVER[scene.weather] * 4), (t, index) => {
    const x = index % 2 ? within(random, -80, 60) : WIDTH - within(random, -80, 60);
    const shape = puff(
      [x, index < 2 ? 150 + index * 70 : lerp(640, scene.horizon + 10, t)],
      within(random, 300, 440) + t * 160,
      random,
    );
    rimmed(context, { shape }, mix(palette.haze, palette.shade, 0.25), MILK, [4, -18], 13);
  });
}
