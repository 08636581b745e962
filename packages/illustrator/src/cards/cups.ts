import { ELEMENTS } from '../elements';
import { blossoms, circlet } from '../figures/headdresses';
import { gold, type Art } from '../shapes/art';
import { koi } from '../shapes/fish';
import { curveThrough, points, series } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle, rect } from '../shapes/paths';
import { tulip } from '../shapes/plants';
import { cup } from './emblems';
import { enthroned, person, rider } from './person';
import { beard, crown, emblem, stream } from './props';
import {
  cloud,
  crags,
  halo,
  hill,
  hills,
  moon,
  mountains,
  rain,
  sea,
  stars,
  sun,
  tiles,
  vine,
} from './scenery';
import { arrayed, mirrored, put, stand, VIOLET, type Suit } from './stage';

const flowerCup = (): Art => [
  ...tulip([-26, -92], 66, 204, INK.sand),
  ...tulip([26, -92], 66, 156, INK.sand),
  ...tulip([0, -96], 80, 180, INK.white),
  ...cup(),
];
const fish = (): Art => koi(curveThrough(points('60,-70 10,-60 -20,-20 -24,30')), 20, INK.yellow);
const shelf = (y: number, half: number): Art => [gold(rect(-half, y, half * 2, 7))];

export const CUPS: Suit = {
  ace: () => [
    halo([0, 470], 170, 110),
    sea(760),
    mirrored([...stream('70,372,4 140,380,5 180,520,4 190,780,2'), ...rain('140,560 216,480 130,680')]),
    put(cup(), [0, 530], 1.6),
    emblem('dove', [0, 250], 140),
  ],
  two: () => [
    halo([0, 340], 84),
    emblem('mdi:heart', [0, 346], 96),
    sea(790),
    arrayed(cup(), 1.1, '-100,620,9 100,620,-9'),
    mirrored(vine('10,850 130,810 214,700', 6)),
  ],
  three: () => [
    halo([0, 480], 190),
    hills(840),
    arrayed(cup(), 0.95, '0,380 -104,590,-12 104,590,12'),
    mirrored([...vine('10,850 130,810 214,720', 6), ...emblem('grapes', [140, 390], 70)]),
    stars('0,200', 24),
  ],
  four: (random) => [
    stand(ELEMENTS.tree.draw(random, INK.lime), [-140, 730], 330),
    hills(760),
    halo([90, 330], 76, 40),
    cloud([100, 430], 200, random),
    put(cup(), [90, 330], 0.7),
    arrayed(cup(), 0.74, '-150,780 0,780 150,780'),
  ],
  five: (random) => [
    halo([0, 400], 140, 50),
    cloud([0, 230], 230, random),
    rain('-170,330 170,330 -200,440 200,440'),
    sea(620),
    stand(ELEMENTS.bridge.draw(random), [0, 640], 420),
    arrayed(cup(), 0.8, '-66,410 66,410'),
    arrayed(cup(), 0.7, '-156,770,-78 156,770,78 0,800,100'),
  ],
  six: () => [
    halo([0, 520], 200),
    hills(850),
    sun([0, 186], 26),
    arrayed(flowerCup(), 0.66, '0,390 -84,580 84,580 -160,780 0,780 160,780'),
  ],
  seven: (random) => [
    moon([0, 170], 30),
    cloud([0, 420], 330, random),
    cloud([0, 640], 520, random),
    cloud([0, 860], 420, random),
    arrayed(cup(), 0.66, '-76,340 76,340 -156,556 0,556 156,556 -76,776 76,776'),
    stars('-76,244 76,244 -156,460 0,460 156,460 -76,682 76,682', 20),
  ],
  eight: (random) => [
    halo([-90, 290], 54, 40),
    moon([-90, 290], 44),
    mountains(500),
    hill(560, 2),
    person(
      {
        gender: 'male',
        at: [90, 464],
        scale: 0.23,
        color: INK.orange,
        pose: { frontLeg: [17, 9, 74], backLeg: [-9, -30, 32] },
      },
      random,
    ),
    sea(620),
    arrayed(cup(), 0.56, '-147,690 -49,690 147,690 -196,812 -98,812 0,812 98,812 196,812'),
  ],
  nine: () => [
    halo([0, 500], 210),
    tiles(830),
    sun([0, 176], 24),
    shelf(420, 190),
    shelf(620, 210),
    arrayed(cup(), 0.7, '-130,350 0,350 130,350 -140,550 0,550 140,550 -150,770 0,770 150,770'),
  ],
  ten: (random) => [
    [
      gold(
        series(4, (t) => circle([0, 560], 112 + t * 48)),
        { line: 4, alpha: 0.8 },
      ),
    ],
    hill(600, 1, VIOLET.deep),
    hill(810),
    stand(ELEMENTS.house.draw(random), [0, 800], 280),
    mirrored(arrayed(cup(), 0.46, '46,290,6 128,334,16 188,424,12 210,540 210,656')),
    stars('0,176', 24),
  ],
  prince: (random) => [
    halo([30, 350], 110),
    sea(700),
    hill(834),
    person(
      {
        gender: 'unspecified',
        hairstyle: 'short',
        at: [60, 570],
        scale: 0.64,
        flip: true,
        color: VIOLET.bright,
        pose: { lean: [2, -2, 4] },
        wears: blossoms(),
        holds: [...put(fish(), [0, -150], 1, { flip: true }), ...put(cup(), [0, -64], 0.7)],
      },
      random,
    ),
  ],
  knight: (random) => [
    halo([0, 380], 130),
    mountains(760),
    sea(770),
    crags('-258,846 60,836 258,850'),
    rider(
      {
        gender: 'male',
        at: [4, 850],
        scale: 1,
        color: VIOLET.bright,
        wears: circlet(),
        pose: { farArm: [84, 136, 110], breeze: [-210, 90] },
        holds: put(cup(), [0, -84], 0.9),
      },
      INK.white,
      0,
      random,
    ),
  ],
  queen: (random) => [
    moon([130, 290], 44),
    stars('190,400 60,200'),
    sea(640),
    crags('-258,812 100,818 170,890'),
    enthroned(
      {
        gender: 'female',
        at: [-80, 636],
        scale: 0.74,
        color: INK.white,
        pose: { lean: [-2, 2, 8] },
        wears: crown(),
        holds: put(cup(), [6, -72], 0.76),
      },
      random,
    ),
    stand(ELEMENTS.swan.draw(random), [196, 760], 96, true),
  ],
  king: (random) => [
    halo([50, 380], 180),
    sea(660, 10),
    stand(ELEMENTS.sailboat.draw(random), [-186, 670], 110),
    enthroned(
      {
        gender: 'male',
        at: [70, 622],
        scale: 0.74,
        flip: true,
        color: INK.cream,
        hair: INK.cream,
        wears: [...beard(), ...crown()],
        holds: put(cup(), [6, -72], 0.76),
      },
      random,
    ),
    sea(824, 9),
    put(fish(), [-190, 810], 0.8),
  ],
};
