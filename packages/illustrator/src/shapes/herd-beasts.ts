import { mix } from '../paint/color';
import { beast } from './anatomy';
import { flat, form, type Art, type Color } from './art';
import { lerp, series, toward } from './geometry';
import { INK } from './inks';
import { circle, ellipse, leaf, limb, ribbon } from './paths';

const HOOFED_LEGS = {
  far: [
    '56,-120,20 88,-96,12 112,-84,8 104,-54,6 94,-38,7',
    '-66,-126,26 -46,-86,16 -58,-54,8 -46,-22,6 -41,-7,7',
  ],
  near: [
    '46,-122,24 46,-80,13 46,-52,8 45,-22,6 48,-7,7.5',
    '-76,-130,31 -72,-90,19 -98,-56,9 -102,-22,6 -99,-7,7.5',
  ],
};

export const ram = (coat: Color): Art => [
  ...beast(
    {
      farLegs: HOOFED_LEGS.far,
      body: [
        '-72,-140,42 -10,-134,46 48,-140,46',
        '54,-154,38 82,-198,26',
        '92,-210,23 116,-196,17 136,-180,11',
        ...HOOFED_LEGS.near,
      ],
      extras: series(14, (t) => circle([-14 + Math.cos(t * 5.9) * 92, -138 + Math.sin(t * 5.9) * 38], 17)),
      eye: [112, -205],
    },
    coat,
  ),
  form(
    ribbon((t) => toward([70, -206], 128 + t * 410, lerp(42, 13, t)), [10, 13, 10, 7, 1], 50),
    mix(coat, INK.brown, 0.6),
  ),
];

export const goat = (coat: Color): Art => [
  form(
    [limb('96,-240,8 84,-282,8 46,-304,6 6,-284,0.5'), limb('104,-240,7 102,-284,7 72,-314,5 34,-310,0.5')],
    mix(coat, INK.brown, 0.6),
  ),
  ...beast(
    {
      farLegs: HOOFED_LEGS.far,
      body: [
        '-74,-138,33 -14,-132,35 46,-138,37',
        '52,-150,30 76,-192,20 92,-224,17',
        '96,-228,18 118,-214,13 136,-200,9',
        ...HOOFED_LEGS.near,
      ],
      extras: [
        leaf([122, -200], -6, 38, 12),
        leaf([86, -230], -84, 38, 12),
        leaf([-100, -154], -140, 36, 12),
      ],
      eye: [108, -226],
    },
    coat,
  ),
];

const cattle = (coat: Color): Art =>
  beast(
    {
      farLegs: [
        '66,-120,28 100,-92,16 124,-78,11 116,-48,9 104,-34,10',
        '-84,-126,34 -62,-84,21 -72,-50,11 -62,-22,9 -56,-9,10',
      ],
      body: [
        '-94,-146,47 -30,-138,50 40,-150,66 70,-150,58',
        '76,-164,50 128,-176,33',
        '140,-180,29 160,-152,22 170,-130,17',
        '48,-120,32 46,-76,18 46,-48,12 45,-22,9 48,-9,11',
        '-98,-140,42 -96,-92,25 -122,-54,12 -124,-22,9 -121,-9,11',
        '-134,-172,6 -168,-168,4 -182,-124,3.5 -196,-96,8 -204,-76,0.5',
      ],
      extras: [leaf([126, -190], -104, 40, 15)],
      eye: [158, -172],
    },
    coat,
  );

export const cow = (coat: Color): Art => [
  ...cattle(coat),
  flat(
    [ellipse([-80, -158], 36, 24, 20), ellipse([-6, -128], 28, 22), ellipse([56, -176], 30, 22, -20)],
    INK.bark,
  ),
  form(limb('136,-204,5 140,-222,4 152,-232,0.5'), INK.sand),
];

export const bull = (coat: Color): Art => [
  ...cattle(coat),
  form(
    [
      limb('138,-200,8 166,-214,7 190,-232,4.5 194,-260,0.5'),
      limb('130,-202,8 118,-226,6.5 122,-250,4 138,-268,0.5'),
    ],
    INK.cream,
  ),
];
