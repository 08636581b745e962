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
  woman: element('ground', 300, 720, person('female', INK.teal, { hairstyle: 'bun' })),
  girl: element('ground', 310, 700, person('female', INK.yellow, { hair: INK.brown })),
  man: element('ground', 310, 760, person('male', INK.blue)),
  someone: element('ground', 310, 730, person('unspecified', INK.green)),
  grandmother: element('ground', 290, 680, person('female', INK.violet, { hairstyle: 'bun', hair: SILVER })),
  grandfather: element('ground', 300, 720, person('male', INK.brown, { hair: SILVER })),
  child: element('ground', 290, 420, child),
  bride: element('ground', 480, 720, person('female', INK.white, { hairstyle: 'bun', pose: POSES.standing })),
  shadow: element('ground', 290, 730, shadow),
  crowd: element('ground', 760, 660, crowd),
  angel: element(
    'sky',
    420,
    420,
    person('female', INK.white, { pose: POSES.flying, winged: true, hair: INK.sand }),
  ),
} satisfies Record<string, Element>;
