import { downward, fill, outline, pool, rimmed, using } from '../paint/brush';
import { brightest, faded, litBy, mix, ramp } from '../paint/color';
import { fractal, veil } from '../paint/noise';
import { HEIGHT, WIDTH, type Time } from '../scene/scene';
import { boundsOf, moved, type Color } from '../shapes/art';
import { series, smoothstep, toward, within } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { blob, circle, join, type Shape } from '../shapes/paths';
import { blossom, sprig } from '../shapes/plants';
import { CLOUD_COVER, showsSun, skyBox, skyGradient, stars, weathered } from './heavens';
import { dryOnPaper, waver } from './paper';
import { isActor, isLand, type Palette, type Sheet, type Style } from './style';
import { dashes, swell, waterBox, waterWash, withinShape } from './water';

const WHITE = '#ffffff';
const SEPIA = '#4a2f45';
const OCHRE = '#e8ae3c';

const PALETTES: Record<Time, Palette> = {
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

const UNDERWATER: Palette = {
  sky: ['#c8f0e8', '#7fd6d8', '#4cb4d2', '#4a90c8', '#5a84c4'],
  haze: '#68a8d4',
  light: '#fffbe0',
  shade: '#2c4a8a',
  water: '#4a90c8',
};

/** A colour where its pigment lies twice as thick. */
const deepened = (color: Color, amount: number): Color => mix(color, litBy(color, color), amount);

/** Colour dropped into the wet sky, and clouds lifted out of it with a rag. */
function wetClouds({ context, scene, palette, drift }: Sheet): void {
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

function spatter({ context, palette, random }: Sheet): void {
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

export const watercolor: Style = {
  palette: (scene) =>
    scene.setting === 'underwater' ? UNDERWATER : weathered(PALETTES[scene.time], scene, '#7484b0'),
  sky(sheet) {
    const { context, scene, palette } = sheet;
    const { at, radius } = scene.orb;
    skyGradient(sheet);
    wetClouds(sheet);
    if (scene.time === 'night' || scene.time === 'dusk') stars(sheet, showsSun(scene) ? 130 : 520, WHITE);
    pool(context, at, radius * 2.5, WHITE, 0.95);
    outline(context, { shape: circle(toward(at, 200, 2), radius) }, WHITE, 3);
    rimmed(
      context,
      { shape: circle(at, radius) },
      deepened(palette.light, 0.7),
      mix(palette.light, WHITE, 0.45),
      [-4, -5],
      9,
    );
  },
  tone({ scene, palette }, color, layer) {
    if (isActor(layer)) return mix(color, WHITE, 0.1);
    if (layer.role === 'cloud' && scene.setting === 'sky')
      return mix(ramp(palette.sky, 0.12 + layer.depth * 0.6), WHITE, 0.38);
    const dusky =
      scene.time === 'night'
        ? litBy(mix(color, palette.water, 0.25), '#b4c4ff')
        : mix(color, brightest(color), 0.22);
    return mix(
      mix(dusky, WHITE, layer.role === 'plant' ? 0.06 : 0.2),
      palette.haze,
      layer.depth ** 1.6 * 0.74,
    );
  },
  form(sheet, part, layer) {
    const { context, palette, drift } = sheet;
    const box = boundsOf(part.shape);
    const thinned = mix(part.color, WHITE, isActor(layer) ? 0.12 : 0.4);
    const wash = downward(
      context,
      box,
      isActor(layer) ? [thinned, part.color] : [part.color, thinned, part.color],
    );
    fill(
      context,
      { ...part, shape: moved(part.shape, { at: [1.5, -2.8] }) },
      faded(WHITE, 0.85 - layer.depth * 0.5),
    );
    if (isActor(layer)) outline(context, part, faded(SEPIA, 0.6), 0.9);
    rimmed(context, part, deepened(part.color, 0.85), wash, [0, 0], isLand(layer) ? 5 : 3);
    if (box.width * box.height < 40_000 || part.line) return;
    withinShape(sheet, part.shape, () =>
      veil(
        context,
        box,
        8,
        [deepened(mix(part.color, palette.water, 0.12), 0.75), mix(part.color, '#fff4cc', 0.6)],
        (x, y) => {
          const charge = fractal(x / 300 + drift + box.y, y / (isLand(layer) ? 130 : 260), 3);
          return [0.5 + charge * 4, Math.abs(charge) * (isActor(layer) ? 0.5 : 0.75)];
        },
      ),
    );
  },
  gold({ context }, part) {
    outline(context, part, faded(INK.brown, 0.6), part.line ? 0 : 0.7);
    fill(context, part, mix(OCHRE, WHITE, 0.2));
  },
  water(sheet, surface) {
    const { context, scene, palette } = sheet;
    withinShape(sheet, surface, () => {
      waterWash(sheet);
      veil(context, waterBox(scene), 2, [deepened(palette.water, 0.9), WHITE], (x, y) => {
        const wave = swell(sheet, x * 0.45, scene.horizon + (y - scene.horizon) * 0.6 + 60);
        return wave > 0 ? [1, smoothstep(0.36, 0.4, wave) * 0.85] : [0, smoothstep(-0.16, -0.2, wave) * 0.4];
      });
      fill(context, { shape: dashes(sheet, 44) }, faded(mix(palette.light, WHITE, 0.45), 0.9));
    });
  },
  emblem({ context, random }, { shape, color, centre, radius }) {
    const blot = (size: number): { shape: Shape } => ({
      shape: blob(
        series(11, (_, index) =>
          toward(centre, index * (360 / 11), radius * size * within(random, 0.94, 1.05)),
        ),
      ),
    });
    const wreath = [1, -1].map((side) =>
      sprig((t) => toward(centre, side * (4 + t * 118), radius * 0.87), 7, radius * 0.24),
    );
    using(context, { filter: 'blur(7px)' }, () => fill(context, blot(0.92), faded(WHITE, 0.88)));
    rimmed(context, blot(0.78), faded(color, 0.25), faded(WHITE, 0.5), [3, 2], 9);
    fill(context, { shape: join(wreath) }, mix(INK.green, INK.teal, 0.4));
    for (const petals of blossom(toward(centre, 0, radius * 0.86), radius * 0.14, INK.coral))
      fill(context, petals, petals.color);
    outline(context, { shape }, faded(SEPIA, 0.7), 0.9);
    rimmed(
      context,
      { shape },
      deepened(color, 1),
      downward(context, boundsOf(shape), [mix(color, WHITE, 0.3), deepened(color, 0.5)]),
      [0, 0],
      3,
    );
  },
  backdrop: waver,
  mist: 0,
  luminous: false,
  finish(sheet) {
    dryOnPaper(sheet);
    spatter(sheet);
  },
  caption: { face: 'script', onDark: () => INK.white, onLight: '#33295e' },
};
