import { downward, fill, glowing, pool } from '../paint/brush';
import { faded, lightness, mix, ramp, rgbOf } from '../paint/color';
import { emboss } from '../paint/foil';
import { bloom, grain, vignette } from '../paint/lens';
import { HEIGHT, WIDTH, type Time } from '../scene/scene';
import { SETTINGS } from '../settings';
import { boundsOf, form, type Color } from '../shapes/art';
import { series, smoothstep, toward, within } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle, ellipse, join, leaf, ribbon } from '../shapes/paths';
import { boughs } from '../shapes/trees';
import { backlit } from './backlight';
import { CLOUD_COVER, cloudDeck, halo, moon, skyGradient, stars } from './heavens';
import { isActor, type Palette, type Sheet, type Style } from './style';
import { glitter, reflection, waterWash, withinShape } from './water';

const PITCH = '#04080b';
const ASHES = [PITCH, '#14252b', '#35555b', '#8aa5a3', '#e4e6dc'];
const BLOOD = [PITCH, '#5c0a18', '#b3182c', '#e2483f', '#ffb08a'];
const BONE = '#e9dfc8';

const gloom = (haze: Color, light: Color): Palette => ({
  sky: ['#08131a', '#0e212a', '#1a3840', mix('#1a3840', haze, 0.6), haze],
  haze,
  light,
  shade: PITCH,
  water: '#0a1c22',
});

const PALETTES: Record<Time, Palette> = {
  dawn: gloom('#728a8a', '#ff8a4a'),
  day: gloom('#6ea29e', '#d8f2dc'),
  dusk: gloom('#7c5c6c', '#ff5540'),
  night: gloom('#467e84', '#f8453a'),
};

function redness(color: Color): number {
  const [red, green, blue] = rgbOf(color);
  return smoothstep(0.24, 0.32, (red - green - Math.abs(green - blue)) / Math.max(red, 150));
}

/** By day the sun is in eclipse; otherwise the moon is red. */
function darkOrb(sheet: Sheet): void {
  const { context, scene, palette } = sheet;
  const radius = scene.orb.radius + 16;
  halo(sheet, palette.light, radius * 3.2, 0.6);
  if (scene.time !== 'day') return moon(sheet, palette.light, '#6e0c14', radius);
  glowing(context, { shape: circle(scene.orb.at, radius) }, INK.white, palette.light, 60);
  fill(context, { shape: circle(toward(scene.orb.at, -50, 3), radius - 5) }, '#0c1a1f');
}

function embers({ context, random }: Sheet): void {
  const sparks = series(70, () =>
    ellipse([random() * WIDTH, HEIGHT * (1 - random() ** 1.4 * 0.7)], within(random, 1, 3.6), 1.3, -50),
  );
  glowing(context, { shape: join(sparks) }, '#ffa060', '#ff3010', 9);
}

export const darkFantasy: Style = {
  palette: ({ time, setting }) => PALETTES[setting === 'underwater' ? 'day' : time],
  sky(sheet) {
    skyGradient(sheet);
    stars(sheet, 160, BONE, 0.6);
    darkOrb(sheet);
    cloudDeck(
      sheet,
      ['#071116', mix(sheet.palette.haze, sheet.palette.light, 0.22)],
      0.6 + CLOUD_COVER[sheet.scene.weather] * 0.4,
    );
  },
  tone({ palette }, color, layer) {
    const value = lightness(color);
    const exposure = isActor(layer) ? 1.12 : layer.role === 'cloud' ? 0.58 : 0.46;
    const ashen = ramp(
      ASHES,
      value * exposure + (layer.role === 'subject' ? 0.2 : layer.role === 'figure' ? 0.06 : 0),
    );
    const toned = mix(ashen, ramp(BLOOD, value * (isActor(layer) ? 1.05 : 0.75)), redness(color));
    return isActor(layer) ? mix(toned, color, 0.22) : mix(toned, palette.haze, layer.depth ** 1.6 * 0.66);
  },
  form: (sheet, part, layer) =>
    backlit(sheet, part, layer, isActor(layer) ? mix(sheet.palette.light, BONE, 0.25) : sheet.palette.haze),
  gold: ({ context }, part) => emboss(context, part),
  water(sheet, surface) {
    withinShape(sheet, surface, () => {
      waterWash(sheet);
      reflection(sheet, 0.6);
      glitter(sheet, PITCH, mix(sheet.palette.light, sheet.palette.haze, 0.25));
    });
  },
  emblem({ context, random }, { shape, centre, radius }) {
    const vine = (phase: number) => (t: number) =>
      toward(centre, t * 360, radius * (0.89 + Math.sin(t * Math.PI * 10 + phase) * 0.035));
    const thorns = series(26, (t) => leaf(vine(0)(t), t * 360 + within(random, -40, 40), radius * 0.16, 4));
    pool(context, centre, radius * 1.7, '#e02a20', 0.6);
    fill(context, { shape: circle(centre, radius * 0.88) }, faded(PITCH, 0.5));
    fill(
      context,
      {
        shape: join(
          [0, Math.PI].map((phase) => ribbon(vine(phase), [2, 2], 90)),
          thorns,
        ),
      },
      '#b08a62',
    );
    glowing(context, { shape }, downward(context, boundsOf(shape), [BONE, BONE, '#e08a5a']), '#ff4020', 26);
  },
  mist: 0.62,
  luminous: true,
  dress: INK.red,
  props({ scene, random }) {
    if (!SETTINGS[scene.setting].wild) return [];
    const trees = [
      boughs([WIDTH + 16, scene.horizon + 200], 178, 250, 5, 20, random),
      boughs([WIDTH + 30, 250], 250, 130, 5, 24, random),
      boughs([-30, 170], 104, 110, 5, 24, random),
    ];
    return [{ role: 'scenery', depth: 0.1, art: trees.map(({ wood }) => form(wood, INK.black)) }];
  },
  finish(sheet) {
    embers(sheet);
    bloom(sheet.context, 0.3);
    vignette(sheet.context, PITCH, 0.55);
    grain(sheet.context, 4);
  },
  caption: { face: 'capitals', onDark: BONE, onLight: PITCH },
};
