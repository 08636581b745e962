import type { Gender, Random } from '@ruya/core';
import { figureArt, type Figure } from '../figures/figure';
import { POSES, type Pose } from '../figures/poses';
import { form, placed, type Art, type Color } from '../shapes/art';
import { nth, points, series } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { element, type Element } from './element';

/** Others stand out of the wind, and take less room than the dreamer. */
const WAITING: Pose = {
  ...POSES.standing,
  lean: [1, -2, 4],
  farArm: [12, 48, 66],
  breeze: [-70, 200],
  train: points('-72,140 -98,290 -140,412'),
};

const SILVER = '#cfcad6';

const person =
  (gender: Gender, usual: Color, looks: Partial<Figure> = {}) =>
  (random: Random, color = usual): Art =>
    figureArt({ gender, pose: WAITING, color, ...looks }, random);

const shadow = (random: Random): Art => [
  form(
    person(
      'unspecified',
      INK.black,
    )(random)
      .filter((part) => part.finish === 'form')
      .map((part) => part.shape),
    INK.black,
  ),
];

const crowd = (random: Random): Art =>
  series(4, (t, index) =>
    placed(
      person(
        index % 2 ? 'male' : 'female',
        nth([INK.teal, INK.tile, INK.yellow, INK.blue], index),
        index % 2 ? {} : { hairstyle: 'bun' },
      )(random),
      { at: [t * 620, 0], flip: index === 0 },
    ),
  ).flat();

const child = person('unspecified', INK.yellow, {
  pose: { ...POSES.walking, breeze: [-130, 110] },
  headSize: 1.45,
});

export const PEOPLE = {
  woman: element('ground', 250, 600, person('female', INK.teal, { hairstyle: 'bun' })),
  girl: element('ground', 260, 580, person('female', INK.yellow, { hair: INK.brown })),
  man: element('ground', 260, 630, person('male', INK.blue)),
  someone: element('ground', 260, 600, person('unspecified', INK.green)),
  grandmother: element('ground', 240, 560, person('female', INK.violet, { hairstyle: 'bun', hair: SILVER })),
  grandfather: element('ground', 250, 600, person('male', INK.brown, { hair: SILVER })),
  child: element('ground', 240, 350, child),
  bride: element('ground', 400, 600, person('female', INK.white, { hairstyle: 'bun', pose: POSES.standing })),
  shadow: element('ground', 240, 580, shadow),
  crowd: element('ground', 460, 400, crowd),
  angel: element(
    'sky',
    420,
    420,
    person('female', INK.white, { pose: POSES.flying, winged: true, hair: INK.sand }),
  ),
} satisfies Record<string, Element>;
