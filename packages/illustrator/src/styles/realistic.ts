import { fill, glowing, outline, pool, radial, rimmed, using } from '../paint/brush';
import { faded, litBy, mix } from '../paint/color';
import { emboss, foilFor } from '../paint/foil';
import { bloom, grain, vignette } from '../paint/lens';
import { noise, veil } from '../paint/noise';
import { PAGE, type Time } from '../scene/scene';
import { series, smoothstep, toward, within } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle, join, sparkle } from '../shapes/paths';
import { backlit } from './backlight';
import { CLOUD_COVER, cloudDeck, halo, moon, showsSun, skyGradient, stars, weathered } from './heavens';
import { isActor, type Palette, type Sheet, type Style } from './style';
import { glitter, reflection, waterWash, withinShape } from './water';

const PALETTES: Record<Time, Palette> = {
  dawn: {
    sky: ['#1d3670', '#44629e', '#9886b4', '#ec9f92', '#ffd396'],
    haze: '#e6bfb4',
    light: '#ffe2b0',
    shade: '#1d1d33',
    water: '#4b6c96',
  },
  day: {
    sky: ['#17509f', '#3279c4', '#6aa9dd', '#b3d6ea', '#f2eedc'],
    haze: '#c3dbe6',
    light: '#fff6dc',
    shade: '#16283a',
    water: '#1e7fa0',
  },
  dusk: {
    sky: ['#111a48', '#353a7c', '#94568c', '#ee8560', '#ffc873'],
    haze: '#cf8580',
    light: '#ffc47c',
    shade: '#140d20',
    water: '#38386c',
  },
  night: {
    sky: ['#040818', '#091536', '#132a58', '#264a7c', '#5478a0'],
    haze: '#3f6190',
    light: '#d9e8ff',
    shade: '#040713',
    water: '#10264a',
  },
};

/** The light that falls on the side turned away from the sun. */
const AMBIENT: Record<Time, string> = { dawn: '#bca2a8', day: '#f4ecd8', dusk: '#a06c78', night: '#5c74b0' };

const UNDERWATER: Palette = {
  sky: ['#6fd0dc', '#2394b8', '#0f6396', '#0b4476', '#0c3a66'],
  haze: '#12598a',
  light: '#d6fbff',
  shade: '#03142b',
  water: '#0b4476',
};

function sunbeams({ context, scene, palette, drift }: Sheet): void {
  const [sunX, sunY] = scene.orb.at;
  using(context, { globalCompositeOperation: 'screen' }, () =>
    veil(context, PAGE, 6, [palette.light, palette.light], (x, y) => {
      const away = Math.hypot(x - sunX, y - sunY) + 1;
      const beam = noise(((x - sunX) / away) * 4 + drift, ((y - sunY) / away) * 4);
      return [0, (0.11 + beam * 0.07) * smoothstep(950, 60, away)];
    }),
  );
}

export const realistic: Style = {
  palette: (scene) =>
    scene.setting === 'underwater' ? UNDERWATER : weathered(PALETTES[scene.time], scene, '#6c7a92'),
  sky(sheet) {
    const { context, scene, palette } = sheet;
    const clouded = CLOUD_COVER[scene.weather];
    skyGradient(sheet);
    if (scene.time !== 'day')
      stars(sheet, showsSun(scene) ? 130 : 900, INK.white, showsSun(scene) ? 0.5 : 1 - clouded * 0.7);
    halo(sheet, palette.light, 760, showsSun(scene) ? 0.5 - clouded * 0.24 : 0.45);
    if (showsSun(scene)) {
      halo(sheet, palette.light, scene.orb.radius * 2.2, 1);
      using(context, { filter: 'blur(5px)' }, () =>
        glowing(
          context,
          { shape: circle(scene.orb.at, scene.orb.radius * 0.5) },
          '#fffdf2',
          INK.starlight,
          70,
        ),
      );
    } else moon(sheet, '#f6f5ea', '#98a5ba');
    const underside = mix(
      palette.sky[1] ?? palette.shade,
      scene.time === 'day' ? INK.white : palette.shade,
      scene.time === 'day' ? 0.5 - clouded * 0.4 : 0.25,
    );
    cloudDeck(
      sheet,
      [underside, mix(palette.light, palette.haze, showsSun(scene) ? 0.25 : 0.6)],
      0.15 + clouded * 0.85,
    );
  },
  tone({ scene, palette }, color, layer) {
    const ambient =
      scene.setting === 'underwater'
        ? '#8cc4d8'
        : mix(AMBIENT[scene.time], '#c4d2f4', scene.weather === 'snow' ? 0.55 : 0);
    if (layer.role === 'cloud')
      return mix(litBy(color, mix(ambient, INK.white, 0.5)), palette.haze, 0.2 + layer.depth * 0.5);
    if (isActor(layer))
      return mix(litBy(color, mix(ambient, palette.light, 0.3)), palette.haze, layer.depth * 0.2);
    const shaded = mix(litBy(color, ambient), palette.shade, layer.role === 'plant' ? 0.16 : 0.08);
    return mix(shaded, mix(palette.sky[2] ?? palette.haze, palette.haze, 0.5), layer.depth ** 1.7 * 0.78);
  },
  form: (sheet, part, layer) => backlit(sheet, part, layer, sheet.palette.light),
  gold: ({ context }, part) => emboss(context, part),
  water(sheet, surface) {
    withinShape(sheet, surface, () => {
      waterWash(sheet);
      reflection(sheet, 0.62);
      glitter(sheet, mix(sheet.palette.water, sheet.palette.shade, 0.5), sheet.palette.light);
    });
  },
  emblem({ context, palette, random }, { shape, centre, radius }) {
    const motes = series(46, (_, index) => {
      const at = toward(centre, random() * 360, radius * within(random, 0.72, 1));
      return index % 8 ? circle(at, within(random, 0.8, 2.4)) : sparkle(at, within(random, 7, 13));
    });
    const dusk = [0.62, 0.58, 0.42, 0.16, 0.04, 0].map((alpha) =>
      faded(palette.sky[0] ?? palette.shade, alpha),
    );
    fill(context, { shape: circle(centre, radius * 1.6) }, radial(context, centre, radius * 1.6, dusk));
    pool(context, centre, radius * 1.3, INK.orange, 0.22);
    glowing(context, { shape }, INK.lamp, faded(INK.orange, 0.7), 30);
    outline(context, { shape }, INK.bark, 1.2);
    rimmed(context, { shape }, INK.starlight, foilFor(context, { shape }), [2, 3], 1.5);
    glowing(context, { shape: join(motes) }, INK.starlight, INK.lamp, 8);
  },
  mist: 0.28,
  luminous: true,
  finish(sheet) {
    bloom(sheet.context, 0.26);
    vignette(sheet.context, sheet.palette.shade, 0.42);
    grain(sheet.context, 3.5);
  },
  glare: (sheet) => showsSun(sheet.scene) && sheet.scene.setting !== 'underwater' && sunbeams(sheet),
  caption: { face: 'script', onDark: INK.white, onLight: INK.navy },
};
