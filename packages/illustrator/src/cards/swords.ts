import { ELEMENTS } from '../elements';
import { circlet } from '../figures/headdresses';
import { POSES } from '../figures/poses';
import { form, gold, type Art } from '../shapes/art';
import { butterfly, flyingBird } from '../shapes/creatures';
import { points } from '../shapes/geometry';
import { icon } from '../shapes/icons';
import { INK } from '../shapes/inks';
import { sword } from './emblems';
import { enthroned, person, rider } from './person';
import { beard, boat, crown, emblem } from './props';
import { cloud, halo, hill, hills, moon, mountains, rain, sea, stars, sun, tiles, vine } from './scenery';
import { arrayed, mirrored, put, stand, VIOLET, type Suit } from './stage';

const birds = (places: string): Art => [
  gold(points(places).map((at, index) => flyingBird(at, 56 - index * 8, index % 2))),
];

export const SWORDS: Suit = {
  ace: (random) => [
    halo([0, 380], 150, 130),
    mountains(860),
    mirrored(cloud([170, 720], 220, random)),
    put(sword(), [0, 480], 1.55),
    emblem('crown', [0, 300], 150),
    mirrored(vine('70,330 130,400 120,510', 5)),
  ],
  two: () => [
    halo([0, 290], 66, 60),
    moon([0, 290], 54),
    sea(720),
    arrayed(sword(), 1.3, '-10,570,-32 10,570,32'),
  ],
  three: (random) => [
    halo([0, 500], 170, 50),
    cloud([0, 250], 260, random),
    rain('-190,380 190,380 -210,600 210,600 -150,740 150,740'),
    hills(850),
    arrayed(sword(), 1.2, '0,510,180 0,510,146 0,510,214'),
    [
      form(icon('mdi:heart', [0, 520], 230), VIOLET.bright),
      gold(icon('mdi:heart', [0, 520], 230), { line: 7 }),
    ],
    put(vine('0,60 6,0 0,-50', 3, 40), [0, 520]),
  ],
  four: () => [
    halo([0, 400], 170, 40),
    tiles(780),
    arrayed(sword(), 0.9, '-110,430,180 0,400,180 110,430,180'),
    put(sword(), [0, 820], 1.1, { turn: 90 }),
    emblem('dove', [0, 690], 110),
    mirrored(emblem('candle-light', [186, 730], 96)),
  ],
  five: (random) => [
    cloud([-140, 330], 240, random),
    cloud([160, 420], 220, random),
    birds('60,220 130,280'),
    sea(640),
    hill(750),
    arrayed(sword(), 1.05, '-116,530,-10 0,500 116,530,10'),
    arrayed(sword(), 0.86, '-40,804,80 40,832,-86'),
  ],
  six: () => [
    halo([0, 300], 70),
    stars('0,300', 50),
    mountains(660),
    sea(650),
    arrayed(sword(), 0.66, '-120,620,180 -72,610,180 -24,600,180 24,600,180 72,610,180 120,620,180'),
    put(boat(), [0, 730]),
    sea(764),
  ],
  seven: (random) => [
    halo([0, 440], 170, 50),
    moon([0, 176], 30),
    hills(820),
    stand(ELEMENTS.fox.draw(random, INK.yellow), [0, 860], 170),
    arrayed(sword(), 0.9, '-150,480,-16 150,480,16 -76,444,-8 76,444,8 0,430'),
    arrayed(sword(), 0.5, '-180,770,180 180,770,180'),
  ],
  eight: (random) => [
    halo([0, 420], 100),
    stars('0,200', 26),
    hills(820),
    mirrored(arrayed(sword(), 0.8, '104,600,180 146,636,180 188,672,180 228,708,180')),
    person(
      {
        gender: 'female',
        at: [4, 630],
        scale: 0.5,
        pose: {
          lean: [1, 2, 14],
          farArm: [6, 10, 10],
          breeze: [-70, 200],
          train: points('-64,130 -90,290 -120,410'),
        },
      },
      random,
    ),
  ],
  nine: (random) => [
    moon([0, 166], 32),
    arrayed(
      sword(),
      0.8,
      '0,260,90 0,310,-90 0,360,90 0,410,-90 0,460,90 0,510,-90 0,560,90 0,610,-90 0,660,90',
    ),
    tiles(820),
    stand(ELEMENTS.bed.draw(random), [-30, 856], 300),
    emblem('candle-light', [186, 800], 100),
  ],
  ten: () => [
    halo([0, 520], 110, 240),
    sun([0, 520], 76),
    birds('-70,250 50,220'),
    sea(560),
    hill(800),
    mirrored(arrayed(sword(), 0.68, '26,720,182 74,716,186 122,720,190 168,728,194 210,742,198')),
  ],
  prince: (random) => [
    cloud([-160, 440], 220, random),
    cloud([180, 640], 200, random),
    birds('-90,230 -10,190'),
    hills(820),
    person(
      {
        gender: 'unspecified',
        hairstyle: 'short',
        at: [-30, 570],
        scale: 0.63,
        color: INK.cream,
        pose: { ...POSES.walking, farArm: [36, 120, 120] },
        holds: put(sword(), [22, -140], 0.95, { turn: 9 }),
      },
      random,
    ),
  ],
  knight: (random) => [
    cloud([150, 360], 240, random),
    cloud([-170, 560], 200, random),
    birds('40,200 130,250'),
    hills(836),
    rider(
      {
        gender: 'male',
        at: [-14, 830],
        scale: 0.98,
        flip: true,
        color: INK.orange,
        wears: circlet(),
        pose: { lean: [14, 16, 0], farArm: [110, 140, 140], breeze: [-300, -30] },
        holds: put(sword(), [74, -128], 1, { turn: 30 }),
      },
      INK.white,
      9,
      random,
    ),
  ],
  queen: (random) => [
    halo([-50, 380], 180),
    cloud([160, 740], 260, random),
    hill(816),
    enthroned(
      {
        gender: 'female',
        hairstyle: 'bun',
        at: [-70, 636],
        scale: 0.74,
        color: INK.cream,
        wears: crown(),
        holds: put(sword(), [0, -150]),
      },
      random,
    ),
    butterfly([180, 470], 36, 18, INK.yellow),
  ],
  king: (random) => [
    birds('-40,220'),
    cloud([-170, 620], 220, random),
    mountains(800),
    tiles(800),
    enthroned(
      {
        gender: 'male',
        at: [66, 636],
        scale: 0.76,
        flip: true,
        color: VIOLET.bright,
        wears: [...beard(), ...crown()],
        holds: put(sword(), [0, -150]),
      },
      random,
    ),
    stand(emblem('barn-owl', [0, 0], 100), [-190, 866], 120),
  ],
};
