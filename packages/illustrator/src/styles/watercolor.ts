import { downward, fill, outline, pool, rimmed, using } from '../paint/brush';
import { brightest, faded, litBy, mix, ramp } from '../paint/color';
import { fractal, veil } from '../paint/noise';
import { boundsOf, moved } from '../shapes/art';
import { series, smoothstep, toward, within } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { blob, circle, join, type Shape } from '../shapes/paths';
import { blossom, sprig } from '../shapes/plants';
import { showsSun, skyGradient, stars, weathered } from './heavens';
import { dryOnPaper, waver } from './paper';
import { isActor, isLand, type Style } from './style';
import { dashes, swell, waterBox, waterWash, withinShape } from './water';
import { deepened, OCHRE, PALETTES, spatter, UNDERWATER, wetClouds, WHITE } from './watercolor-washes';

const SEPIA = '#4a2f45';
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
  caption: { face: 'script', onDark: INK.white, onLight: '#33295e' },
};
