import { ELEMENTS } from '../elements';
import { flames, laurel } from '../figures/headdresses';
import { INK } from '../shapes/inks';
import { cat, lion } from '../shapes/pawed-beasts';
import { blossom } from '../shapes/plants';
import { wand } from './emblems';
import { enthroned, person, rider } from './person';
import { beard, crown, emblem, lantern } from './props';
import { cloud, crags, halo, hill, hills, moon, mountains, sea, stars, sun, tiles, vine } from './scenery';
import { arrayed, mirrored, put, stand, VIOLET, type Suit } from './stage';

const DUNES = '-258,780 -150,660 -60,760 40,700 130,770 200,720 258,770';

export const WANDS: Suit = {
  ace: (random) => [
    halo([0, 400], 150, 130),
    hills(830),
    put(wand(), [0, 470], 1.5),
    mirrored(cloud([170, 740], 220, random)),
    stars('-110,330 120,400 -100,480 100,280', 18),
  ],
  two: () => [
    halo([0, 440], 90, 40),
    emblem('wireframe-globe', [0, 440], 140),
    mountains(760),
    sea(750),
    arrayed(wand(), 1.25, '-170,590 170,590'),
    stars('0,220', 26),
  ],
  three: (random) => [
    sun([0, 250], 48),
    sea(630),
    stand(ELEMENTS.sailboat.draw(random), [-84, 650], 100),
    stand(ELEMENTS.sailboat.draw(random), [88, 670], 124),
    hill(830),
    arrayed(wand(), 1.1, '-180,630,-4 0,616 180,630,4'),
  ],
  four: (random) => [
    halo([0, 620], 90, 50),
    hills(820),
    stand(ELEMENTS.house.draw(random), [0, 810], 210),
    arrayed(wand(), 1.2, '-200,610 -130,580 130,580 200,610'),
    mirrored(vine('130,380 80,440 4,456', 6, 40)),
    blossom([0, 456], 26, INK.white),
    sun([0, 236], 36),
  ],
  five: () => [
    halo([0, 480], 190),
    hills(840),
    arrayed(wand(), 1.3, '-70,500,-24 70,500,24 -30,560,52 30,560,-52 0,470'),
    stars('-170,720 170,720', 18),
  ],
  six: () => [
    halo([0, 320], 70, 90),
    hills(830),
    arrayed(wand(), 0.62, '-186,730,-8 186,730,8 -94,740,-4 94,740,4 0,746'),
    put(wand(), [0, 430], 0.86),
    mirrored(vine('0,420 80,380 92,300 40,236', 8, 42)),
  ],
  seven: () => [
    halo([0, 340], 116),
    mountains(780),
    crags('-258,800 -120,660 -50,590 50,590 120,660 258,800'),
    put(wand(), [0, 390], 1.1),
    mirrored(arrayed(wand(), 0.72, '50,760,-6 130,770,-18 200,790,-30')),
  ],
  eight: (random) => [
    cloud([-150, 330], 200, random),
    cloud([170, 730], 220, random),
    hills(840),
    arrayed(
      wand(),
      0.76,
      '-10,300,60 -70,410,60 74,400,60 -74,540,60 74,530,60 -74,670,60 74,660,60 20,770,60',
    ),
  ],
  nine: () => [
    halo([0, 300], 80, 60),
    hills(830),
    mirrored(arrayed(wand(), 0.82, '60,670 114,650 168,670 222,650')),
    put(wand(), [0, 560], 1.5),
    put(lantern(), [-130, 300], 0.9),
    moon([140, 350], 30),
  ],
  ten: (random) => [
    halo([0, 480], 200),
    hills(830),
    stand(ELEMENTS.house.draw(random), [190, 790], 90),
    mirrored(arrayed(wand(), 1.36, '2,510,4 6,512,12 10,516,20 14,522,28 18,530,36')),
    blossom([0, 548], 40, INK.white),
  ],
  prince: (random) => [
    halo([-30, 350], 110),
    crags(DUNES, VIOLET.deep),
    hill(830),
    person(
      {
        gender: 'unspecified',
        hairstyle: 'short',
        at: [-50, 570],
        scale: 0.64,
        color: INK.orange,
        pose: { lean: [2, -6, -18] },
        wears: laurel(),
        holds: put(wand(), [0, 80], 1.7),
      },
      random,
    ),
  ],
  knight: (random) => [
    sun([-120, 330], 36),
    crags(DUNES, VIOLET.deep),
    hill(836),
    rider(
      {
        gender: 'male',
        at: [30, 820],
        scale: 0.98,
        color: VIOLET.bright,
        wears: flames(),
        pose: { farArm: [80, 140, 140] },
        holds: put(wand(), [0, -60], 1.3, { turn: 16 }),
      },
      INK.yellow,
      14,
      random,
    ),
  ],
  queen: (random) => [
    halo([40, 380], 180),
    hills(810),
    vine('-200,890 -206,700 -190,540', 6),
    emblem('sunflower', [-188, 510], 104),
    enthroned(
      {
        gender: 'female',
        at: [66, 630],
        scale: 0.74,
        flip: true,
        wears: crown(),
        holds: put(wand(), [0, -50], 1.15),
      },
      random,
    ),
    stand(cat(INK.cream), [-140, 872], 130),
  ],
  king: (random) => [
    halo([-50, 380], 180),
    crags(DUNES, VIOLET.deep),
    tiles(800),
    enthroned(
      {
        gender: 'male',
        at: [-80, 626],
        scale: 0.74,
        color: INK.orange,
        wears: [...beard(), ...crown()],
        holds: put(wand(), [0, 10], 1.3),
      },
      random,
    ),
    stand(lion(INK.yellow), [150, 876], 190),
  ],
};
