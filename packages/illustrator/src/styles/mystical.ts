import { downward, fill, glowing, outline, radial, rimmed, using } from '../paint/brush';
import { faded, lightness, mix, ramp } from '../paint/color';
import { emboss, foilFor, gild, GOLD } from '../paint/foil';
import { bloom, grain, vignette } from '../paint/lens';
import { fractal, veil } from '../paint/noise';
import { HEIGHT, WIDTH, type Time } from '../scene/scene';
import { boundsOf, placed } from '../shapes/art';
import { points, series, smoothstep, toward } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle, crescent, join, leaf, rays, rect, sparkle } from '../shapes/paths';
import { zodiacWheel } from '../shapes/zodiac-wheel';
import { halo, moon, skyBox, skyGradient, stars } from './heavens';
import { isLand, type Palette, type Sheet, type Style } from './style';
import { dashes, reflection, waterWash, waveLines, withinShape } from './water';

const MIDNIGHT = '#12062e';
const VIOLETS = [MIDNIGHT, '#2a1060', '#4c2392', '#8a5cd0', '#e2ccff'];

const night = (glow: string, haze: string): Palette => ({
  sky: ['#0e0528', '#1e0b4c', '#371478', mix('#371478', glow, 0.6), glow],
  haze,
  light: '#ffe3a0',
  shade: MIDNIGHT,
  water: '#2a1266',
});

const PALETTES: Record<Time, Palette> = {
  dawn: night('#e58ab4', '#b065b8'),
  day: night('#5fb4d8', '#6478cc'),
  dusk: night('#cf4f9e', '#933aa4'),
  night: night('#7a45d0', '#6238b4'),
};

function nebula({ context, scene, palette, drift }: Sheet): void {
  using(context, { globalCompositeOperation: 'screen' }, () =>
    veil(
      context,
      skyBox(scene),
      3,
      ['#3550d8', mix(palette.sky[4] ?? palette.haze, '#ff6fc0', 0.45)],
      (x, y) => {
        const swirl = fractal(x / 700 + drift, y / 700, 2);
        const gas = fractal(x / 520 + swirl * 0.5 + drift, y / 520 - swirl * 0.5, 6);
        return [0.55 + swirl * 1.2, smoothstep(-0.2, 0.9, gas) * 0.55];
      },
    ),
  );
}

/** A large orb stands behind the head, and is kept plain. */
function goldenOrb(sheet: Sheet): void {
  const { context, scene } = sheet;
  const { at, radius } = scene.orb;
  if (scene.time === 'night' || (scene.time === 'dusk' && radius > 200))
    return moon(sheet, '#fdecb8', '#d2a060');
  const flames = series(32, (_, index) =>
    leaf(
      toward(at, index * 11.25, radius * 0.74),
      index * 11.25,
      radius * (index % 2 ? 0.26 : 0.42),
      radius * 0.055,
    ),
  );
  const shape = scene.time === 'dusk' ? crescent(at, radius) : join(circle(at, radius * 0.7), flames);
  glowing(context, { shape }, foilFor(context, { shape }), faded(GOLD[3], 0.8), 44);
}

function frame({ context }: Sheet): void {
  gild(context, { shape: rect(26, 26, WIDTH - 52, HEIGHT - 52), line: 2.6 });
  gild(context, { shape: rect(37, 37, WIDTH - 74, HEIGHT - 74), line: 1 });
  const corners = points(`72,74 ${WIDTH - 72},74 72,${HEIGHT - 74} ${WIDTH - 72},${HEIGHT - 74}`);
  for (const corner of corners) gild(context, { shape: sparkle(corner, 26) });
}

export const mystical: Style = {
  palette: ({ time, setting }) => PALETTES[setting === 'underwater' ? 'day' : time],
  sky(sheet) {
    const { context, scene, palette } = sheet;
    skyGradient(sheet);
    nebula(sheet);
    stars(sheet, 900, INK.starlight);
    halo(sheet, palette.haze, 620, 0.7);
    const wheel = placed(zodiacWheel(scene.orb.radius + 122), { at: scene.orb.at, flip: scene.mirrored });
    for (const part of wheel)
      using(context, { globalAlpha: (part.alpha ?? 1) * 0.72 }, () => gild(context, part));
    goldenOrb(sheet);
  },
  tone({ palette }, color, { role, depth }) {
    const value = lightness(color);
    if (role === 'subject') return ramp(GOLD, 0.26 + value * 0.5);
    if (role === 'plant') return ramp(GOLD, 0.08 + value * 0.85);
    if (role === 'figure') return mix(color, ramp(VIOLETS, value * 1.25), 0.36);
    return mix(
      ramp(VIOLETS, 0.05 + value * (role === 'cloud' ? 0.68 : 0.58)),
      palette.haze,
      depth ** 1.6 * 0.62,
    );
  },
  form({ context, palette }, part, layer) {
    const box = boundsOf(part.shape);
    if (layer.role === 'subject') {
      glowing(context, part, part.color, faded(GOLD[2], 0.55), 22);
      outline(context, part, GOLD[0], 0.8);
      rimmed(
        context,
        part,
        mix(part.color, GOLD[4], 0.7),
        downward(context, box, [mix(part.color, GOLD[4], 0.28), part.color, mix(part.color, GOLD[1], 0.6)]),
        [2, 3],
        1.5,
      );
    } else if (layer.role === 'figure') {
      outline(context, part, GOLD[3], 1.7);
      outline(context, part, '#5a2a6e', 0.8);
      rimmed(
        context,
        part,
        mix(part.color, VIOLETS[2] ?? MIDNIGHT, 0.55),
        downward(context, box, [mix(part.color, INK.white, 0.1), part.color]),
        [5, -2],
        4,
      );
    } else {
      const foot = layer.depth > 0.3 ? mix(part.color, palette.haze, 0.4) : mix(part.color, MIDNIGHT, 0.8);
      if (layer.role !== 'plant')
        outline(
          context,
          part,
          faded(GOLD[3], isLand(layer) ? 0.85 - layer.depth * 0.45 : 0.45 - layer.depth * 0.4),
          1.2,
        );
      fill(context, part, downward(context, box, [part.color, foot]));
    }
  },
  gold: ({ context }, part) => emboss(context, part),
  water(sheet, surface) {
    withinShape(sheet, surface, () => {
      waterWash(sheet);
      reflection(sheet, 0.3);
      fill(sheet.context, { shape: waveLines(sheet, 17), line: 1.3 }, faded(GOLD[3], 0.5));
      gild(sheet.context, { shape: dashes(sheet, 54) });
    });
  },
  emblem({ context }, { shape, centre, radius }) {
    const shade = [0.85, 0.85, 0.8, 0.6, 0].map((alpha) => faded(VIOLETS[1] ?? MIDNIGHT, alpha));
    fill(context, { shape: circle(centre, radius * 1.2) }, radial(context, centre, radius * 1.2, shade));
    gild(context, { shape: rays(centre, 56, radius * 0.8, radius), line: 1.3 });
    gild(context, {
      shape: join(
        [0, 90, 180, 270].map((angle) => sparkle(toward(centre, angle, radius * 0.92), radius * 0.11)),
      ),
    });
    glowing(context, { shape }, foilFor(context, { shape }), faded(GOLD[2], 0.6), 14);
  },
  mist: 0.22,
  luminous: true,
  finish(sheet) {
    bloom(sheet.context, 0.24);
    vignette(sheet.context, MIDNIGHT, 0.5);
    frame(sheet);
    grain(sheet.context, 2.5);
  },
  caption: {
    face: 'script',
    onDark: GOLD[3],
    onLight: MIDNIGHT,
  },
};
