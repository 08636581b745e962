// From the Fool to the Wheel.
import { blossoms, circlet, laurel } from '../figures/headdresses';
import { POSES } from '../figures/poses';
import { flat, form, gold } from '../shapes/art';
import { horse } from '../shapes/hoofed-beasts';
import { INK } from '../shapes/inks';
import { arch, circle, limb, rect, svg } from '../shapes/paths';
import { dog, lion } from '../shapes/pawed-beasts';
import { blossom } from '../shapes/plants';
import { zodiacWheel } from '../shapes/zodiac-wheel';
import { cup, sword, talisman, wand } from './emblems';
import { enthroned, person } from './person';
import { beard, crown, emblem, lantern, pillar, wheel } from './props';
import {
  cloud,
  crags,
  halo,
  hill,
  hills,
  moon,
  mountains,
  sea,
  stars,
  sun,
  tiles,
  vine,
  wheat,
} from './scenery';
import { mirrored, put, stand, VIOLET, type Composition } from './stage';

const fool: Composition = (random) => [
  sun([110, 270], 52),
  stars('-130,270 -190,380 190,520'),
  mountains(820),
  crags('-258,790 40,784 130,792 96,840 110,890'),
  person(
    {
      gender: 'unspecified',
      at: [0, 526],
      scale: 0.6,
      pose: { ...POSES.walking, lean: [4, -6, -18], nearArm: [10, 150, 170], farArm: [50, 104, 110] },
      wears: laurel(),
      holds: blossom([24, -22], 26, INK.white),
      carries: [
        gold(limb('40,30,5 -250,-150,5')),
        form(svg('M-226-138C-300-110-290-40-232-40C-170-40-170-110-226-138Z'), INK.sand),
      ],
    },
    random,
  ),
  stand(dog(INK.white), [-168, 790], 140),
];

const magician: Composition = (random) => [
  halo([-20, 330], 130),
  emblem('infinity', [-30, 232], 84),
  tiles(780),
  person(
    {
      gender: 'male',
      at: [-40, 520],
      scale: 0.66,
      color: VIOLET.bright,
      pose: { farArm: [100, 150, 160], nearArm: [-24, -20, -16] },
      holds: put(wand(), [0, -10], 0.7),
    },
    random,
  ),
  [form(rect(-190, 742, 380, 120), VIOLET.dusk), gold(rect(-206, 730, 412, 16))],
  put(cup(), [-146, 678], 0.52),
  put(talisman(), [134, 678], 0.54),
  put(sword(), [0, 782], 0.7, { turn: 90 }),
  put(wand(), [0, 830], 0.7, { turn: -90 }),
];

const priestess: Composition = (random) => [
  halo([0, 330], 104, 60),
  moon([0, 176], 40),
  sea(770),
  pillar(-198, 340, 850, VIOLET.night),
  pillar(198, 340, 850, INK.cream),
  person(
    {
      gender: 'female',
      at: [6, 552],
      scale: 0.68,
      color: INK.white,
      pose: { lean: [1, -2, 10], farArm: [14, 96, 92] },
      wears: circlet(),
      holds: emblem('open-book', [-6, -44], 104),
    },
    random,
  ),
];

const empress: Composition = (random) => [
  stars('-150,300 -116,230 -60,186 0,168 60,186 116,230 150,300', 17),
  hills(800),
  enthroned(
    {
      gender: 'female',
      at: [-46, 640],
      scale: 0.74,
      wears: crown(),
      holds: emblem('own:pomegranate', [8, -52], 96),
    },
    random,
  ),
  wheat(-246, -130, random),
  wheat(160, 246, random),
];

const emperor: Composition = (random) => [
  halo([40, 380], 190),
  mountains(740),
  tiles(800),
  enthroned(
    {
      gender: 'male',
      at: [56, 640],
      scale: 0.76,
      flip: true,
      color: INK.orange,
      hair: INK.cream,
      wears: [...beard(), ...crown()],
      holds: [gold([limb('0,130,6 0,-170,6'), circle([0, -192], 26)]), ...stars('0,-244', 28)],
    },
    random,
  ),
];

const hierophant: Composition = (random) => [
  [flat(arch([0, 790], 330, 620), VIOLET.deep), gold(arch([0, 790], 330, 620), { line: 4 })],
  halo([-14, 350], 76, 36),
  tiles(790),
  mirrored(pillar(204, 380, 850)),
  person(
    {
      gender: 'unspecified',
      hairstyle: 'short',
      at: [-20, 556],
      scale: 0.68,
      color: INK.cream,
      hair: INK.white,
      pose: { breeze: [-80, 200], farArm: [20, 112, 110] },
      wears: [...beard(), ...circlet()],
      holds: [
        ...put(emblem('own:key', [0, 0], 170), [10, -30], 1, { turn: -50 }),
        ...put(emblem('own:key', [0, 0], 170), [10, -30], 1, { turn: -50, flip: true }),
      ],
    },
    random,
  ),
];

const lovers: Composition = (random) => [
  halo([0, 290], 84),
  emblem('mdi:heart', [0, 296], 96),
  hills(820),
  mirrored(vine('214,860 232,640 196,420', 9)),
  person(
    {
      gender: 'male',
      at: [116, 606],
      scale: 0.56,
      flip: true,
      color: VIOLET.bright,
      pose: { breeze: [-80, 190], farArm: [20, 76, 90] },
    },
    random,
  ),
  person(
    { gender: 'female', at: [-106, 616], scale: 0.54, wears: blossoms(), pose: { farArm: [22, 84, 94] } },
    random,
  ),
];

const chariot: Composition = (random) => [
  halo([0, 400], 170),
  stars('30,380', 50),
  mountains(760),
  hill(822),
  stand(horse(INK.orange), [72, 822], 370),
  person(
    {
      gender: 'female',
      at: [-150, 590],
      scale: 0.5,
      pose: {
        farArm: [50, 92, 90],
        breeze: [-120, 140],
        train: [
          [-60, 130],
          [-70, 240],
          [-80, 330],
        ],
      },
      wears: laurel(),
    },
    random,
  ),
  [gold(svg('M-4 528Q110 600 236 590M-4 528Q90 630 210 634'), { line: 3 })],
  stand(horse(INK.white), [44, 866], 370),
  [form(svg('M-226 690Q-130 690-84 612Q-36 620-50 700L-62 780H-226Z'), VIOLET.royal)],
  [gold(svg('M-226 690Q-130 690-84 612Q-36 620-50 700L-62 780H-226Z'), { line: 6 })],
  wheel([-146, 782], 66),
];

const strength: Composition = (random) => [
  halo([-60, 384], 110, 30),
  emblem('infinity', [-70, 206], 84),
  hills(810),
  stand(lion(INK.yellow), [106, 846], 400, true),
  person(
    {
      gender: 'female',
      at: [-104, 570],
      scale: 0.65,
      color: INK.white,
      pose: { lean: [4, 12, 20], farArm: [26, 46, 70] },
      wears: blossoms(),
    },
    random,
  ),
];

const hermit: Composition = (random) => [
  halo([116, 424], 58, 70),
  stars('-130,260 -40,180 -190,400'),
  mountains(830),
  crags('-258,860 -150,800 60,796 160,850 258,880'),
  person(
    {
      gender: 'male',
      at: [-62, 530],
      scale: 0.63,
      color: VIOLET.bright,
      hair: INK.white,
      pose: { lean: [5, 8, 12], farArm: [84, 112, 96], nearArm: [8, 70, 84], breeze: [-130, 230] },
      wears: beard(),
      holds: put(lantern(), [0, 0], 1.3),
      carries: [gold(limb('20,480,5 0,0,6 -4,-110,8'))],
    },
    random,
  ),
];

const fortune: Composition = (random) => [
  halo([0, 490], 214, 120),
  put(zodiacWheel(196), [0, 490]),
  wheel([0, 490], 108),
  sun([0, 196], 30),
  mirrored(cloud([170, 850], 280, random)),
  moon([0, 780], 34),
];

export const EARLY_MAJORS = [
  fool,
  magician,
  priestess,
  empress,
  emperor,
  hierophant,
  lovers,
  chariot,
  strength,
  hermit,
  fortune,
];
