import { downward, fill, glowing, outline, radial, rimmed } from '../paint/brush';
import { brightest, faded, greenness, lightness, mix, ramp } from '../paint/color';
import { WIDTH } from '../scene/scene';
import { SETTINGS } from '../settings';
import { below } from '../settings/terrain';
import { boundsOf, form } from '../shapes/art';
import { puff } from '../shapes/clouds';
import { series, toward, within } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle, crescent, join, sparkle } from '../shapes/paths';
import { skyGradient, stars } from './heavens';
import { rubChalk } from './paper';
import { BUTTER, clouds, MILK, PALETTES, rainbowHalo, UNDERWATER } from './soft-pastel-sky';
import { isActor, type Style } from './style';
import { dashes, waterWash, waveLines, withinShape } from './water';

const PLUM = '#6a4c9c';
const CHALKS = [PLUM, '#a088d8', '#dab4e8', '#ffdfe6', MILK];
const MINTS = ['#4f9aa8', '#6cbdb4', '#94dcc2', '#bdeecb', '#e6f8d4'];
export const softPastel: Style = {
  palette: ({ time, setting }) => (setting === 'underwater' ? UNDERWATER : PALETTES[time]),
  sky(sheet) {
    const { context, scene, palette } = sheet;
    const { at, radius } = scene.orb;
    skyGradient(sheet);
    stars(sheet, 520, MILK);
    clouds(sheet);
    rainbowHalo(sheet);
    const orb = {
      shape: scene.time === 'night' && scene.orb.radius < 200 ? crescent(at, radius) : circle(at, radius),
    };
    glowing(context, orb, MILK, MILK, 40);
    rimmed(context, orb, '#ffcf96', mix(palette.light, MILK, 0.35), [-8, -10], 16);
  },
  tone({ palette }, color, layer) {
    const chalk = ramp(CHALKS, lightness(color) * (layer.role === 'scenery' ? 0.9 : 1.15));
    if (isActor(layer)) return mix(mix(color, brightest(color), lightness(color) * 0.7), chalk, 0.3);
    const tint = mix(mix(brightest(color), MILK, 0.15), chalk, layer.role === 'scenery' ? 0.62 : 0.5);
    return mix(
      mix(tint, ramp(MINTS, lightness(color) * 1.3), greenness(color)),
      palette.haze,
      layer.depth ** 1.5 * 0.55,
    );
  },
  form({ context, palette }, part, layer) {
    const box = boundsOf(part.shape);
    if (isActor(layer)) {
      glowing(context, part, MILK, faded(MILK, 0.7), 10);
      outline(context, part, mix(part.color, PLUM, 0.45), 0.9);
      rimmed(
        context,
        part,
        mix(part.color, PLUM, 0.26),
        downward(context, box, [mix(part.color, MILK, 0.16), part.color]),
        [5, -3],
        5,
      );
    } else {
      const body = downward(context, box, [
        part.color,
        mix(part.color, layer.depth > 0.3 ? MILK : palette.shade, 0.36),
      ]);
      const soft = layer.role === 'plant' || layer.role === 'scenery' ? 0 : 9;
      rimmed(context, part, mix(part.color, MILK, 0.65), body, [0, 3 + soft * 1.5], soft);
    }
  },
  gold({ context }, part) {
    outline(context, part, '#d9a066', part.line ? 0.3 : 0.9);
    fill(context, part, BUTTER);
  },
  water(sheet, surface) {
    withinShape(sheet, surface, () => {
      waterWash(sheet);
      fill(sheet.context, { shape: waveLines(sheet, 12), line: 3 }, faded(MILK, 0.6));
      fill(sheet.context, { shape: dashes(sheet, 50) }, faded('#fff6d0', 0.95));
    });
  },
  emblem({ context, random }, { shape, color, centre, radius }) {
    const cushion = puff([centre[0], centre[1] + radius * 0.94], radius * 1.8, random);
    fill(
      context,
      { shape: circle(centre, radius * 1.1) },
      radial(
        context,
        centre,
        radius * 1.1,
        [0.9, 0.9, 0.7, 0].map((alpha) => faded(MILK, alpha)),
      ),
    );
    rimmed(context, { shape: cushion }, '#dcc4ee', MILK, [2, -10], 7);
    fill(
      context,
      {
        shape: join(
          [110, 150, 205, 250].map((angle, index) =>
            sparkle(toward(centre, angle, radius * 0.88), index % 2 ? 9 : 15),
          ),
        ),
      },
      '#ffcf7a',
    );
    outline(context, { shape }, MILK, 4);
    fill(
      context,
      { shape },
      downward(context, boundsOf(shape), [mix(color, INK.pink, 0.35), mix(color, PLUM, 0.45)]),
    );
  },
  mist: 0.2,
  luminous: false,
  foreground: ({ scene, random }) =>
    SETTINGS[scene.setting].enclosed
      ? []
      : [
          {
            role: 'cloud',
            depth: 0,
            art: [
              form(
                below(() => 1850),
                MILK,
              ),
              form(puff([60, 1880], 700, random), MILK),
              form(puff([WIDTH - 40, 1900], 760, random), MILK),
              form(puff([500, 1990], 760, random), MILK),
            ],
          },
        ],
  finish(sheet) {
    const { context, random } = sheet;
    const twinkles = series(16, (_, index) =>
      sparkle(
        [index % 2 ? within(random, 20, 90) : WIDTH - within(random, 20, 90), within(random, 60, 1800)],
        within(random, 8, 19),
      ),
    );
    fill(context, { shape: join(twinkles) }, MILK);
    rubChalk(sheet);
  },
  caption: { face: 'script', onDark: MILK, onLight: '#5a3d8e' },
};
