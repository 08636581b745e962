import { ELEMENTS } from '../elements';
import { laurel, wheatWreath } from '../figures/headdresses';
import { flat, form, gold, type Art } from '../shapes/art';
import { bull } from '../shapes/herd-beasts';
import { INK } from '../shapes/inks';
import { arch, limb, svg } from '../shapes/paths';
import { talisman } from './emblems';
import { enthroned, person, rider } from './person';
import { beard, crown, emblem, pillar } from './props';
import { halo, hill, hills, mountains, sea, snow, stars, sun, tiles, vine } from './scenery';
import { arrayed, mirrored, put, stand, VIOLET, type Suit } from './stage';

const archway = (foot: number, width: number, height: number, color: string): Art => [
  flat(arch([0, foot], width, height), color),
  gold(arch([0, foot], width, height), { line: 7 }),
];
const FIGURE_EIGHT =
  'M0 470C-170 380-150 200 0 200C150 200 170 380 0 470C-170 560-150 740 0 740C150 740 170 560 0 470Z';
const held = (): Art => put(talisman(), [10, -70], 0.72);

export const PENTACLES: Suit = {
  ace: (random) => [
    halo([0, 400], 160, 110),
    put(talisman(), [0, 400], 1.5),
    hills(830),
    mirrored([...vine('90,860 84,740 8,676', 7), ...stand(ELEMENTS.tulips.draw(random), [186, 890], 140)]),
  ],
  two: (random) => [
    sea(760, 11),
    stand(ELEMENTS.sailboat.draw(random), [-180, 770], 96),
    stand(ELEMENTS.sailboat.draw(random), [186, 780], 76),
    [gold(svg(FIGURE_EIGHT), { line: 10 })],
    arrayed(talisman(), 0.92, '0,316 0,624'),
    stars('-160,470', 26),
    stars('160,470', 26),
  ],
  three: () => [
    archway(790, 340, 600, VIOLET.deep),
    tiles(790),
    mirrored(pillar(176, 440, 840)),
    arrayed(talisman(), 0.74, '0,340 -72,476 72,476'),
    emblem('anvil', [0, 770], 140),
  ],
  four: (random) => [
    halo([0, 450], 200),
    hills(840),
    stand(ELEMENTS.castle.draw(random), [0, 860], 170),
    arrayed(talisman(), 0.76, '0,300 -150,450 150,450 0,600'),
    emblem('padlock', [0, 446], 96),
  ],
  five: (random) => [
    archway(690, 320, 510, VIOLET.bright),
    arrayed(talisman(), 0.62, '0,310 -74,420 74,420 -74,580 74,580'),
    hills(810),
    stand(ELEMENTS.door.draw(random), [0, 850], 140),
    snow(random),
  ],
  six: () => [
    halo([0, 400], 170),
    hills(850),
    arrayed(talisman(), 0.62, '0,250 -70,366 70,366 -136,482 0,482 136,482'),
    emblem('scales', [0, 720], 270),
  ],
  seven: () => [
    sun([0, 180], 26),
    hills(830),
    vine('0,860 -6,620 0,380', 8, 56),
    mirrored([...vine('0,850 120,770 190,720', 4), ...vine('0,640 80,560 130,420', 4)]),
    arrayed(talisman(), 0.58, '0,320 -136,380 136,380 -160,530 160,530 -120,670 120,670'),
  ],
  eight: () => [
    halo([0, 470], 200),
    tiles(810),
    arrayed(talisman(), 0.6, '-130,320 130,320 -130,450 130,450 -130,580 130,580 0,240'),
    emblem('anvil', [0, 790], 170),
    put(talisman(), [0, 670], 0.6),
    stars('0,460 -90,700 90,700', 24),
  ],
  nine: () => [
    hills(850),
    mirrored([...vine('200,880 226,600 180,300', 10), ...emblem('grapes', [176, 800], 74)]),
    arrayed(talisman(), 0.6, '-124,380 0,330 124,380 -124,516 0,466 124,516 -124,652 0,602 124,652'),
    emblem('dove', [0, 200], 90),
    stars('0,750', 30),
  ],
  ten: (random) => [
    hills(850),
    [form(limb('0,866,34 0,800,17 0,640,13 0,420,8 0,260,4'), INK.sand)],
    mirrored([
      ...vine('0,760 70,690 140,610', 5),
      ...vine('0,660 110,540 170,440', 6),
      ...vine('0,500 60,400 112,320', 5),
    ]),
    arrayed(
      talisman(),
      0.52,
      '0,230 -112,310 112,310 0,370 -170,430 170,430 -66,490 66,490 -140,590 140,590',
    ),
    stand(ELEMENTS.house.draw(random), [-150, 850], 140),
    stand(ELEMENTS.dog.draw(random), [140, 866], 100, true),
  ],
  prince: (random) => [
    halo([-30, 350], 110),
    mountains(760),
    hills(830),
    person(
      {
        gender: 'unspecified',
        hairstyle: 'short',
        at: [-56, 570],
        scale: 0.64,
        pose: { lean: [2, -5, -12], farArm: [52, 124, 104] },
        wears: laurel(),
        holds: held(),
      },
      random,
    ),
    vine('170,886 184,780 166,680', 5),
  ],
  knight: (random) => [
    sun([120, 290], 46),
    hills(760),
    hill(830, 4),
    rider(
      {
        gender: 'male',
        at: [-4, 846],
        scale: 1,
        flip: true,
        color: VIOLET.bright,
        wears: laurel(),
        pose: { farArm: [84, 136, 110], breeze: [-190, 120] },
        holds: put(talisman(), [10, -86], 0.9),
      },
      INK.sand,
      0,
      random,
    ),
  ],
  queen: (random) => [
    mirrored(vine('226,860 230,520 150,250', 12)),
    hills(810),
    enthroned(
      {
        gender: 'female',
        at: [50, 636],
        scale: 0.74,
        flip: true,
        color: VIOLET.bright,
        pose: { lean: [-2, 3, 12] },
        wears: wheatWreath(),
        holds: held(),
      },
      random,
    ),
    stand(ELEMENTS.rabbit.draw(random), [-166, 874], 96),
  ],
  king: (random) => [
    halo([-50, 380], 180),
    stand(ELEMENTS.castle.draw(random), [176, 720], 190),
    hills(770),
    enthroned(
      {
        gender: 'male',
        at: [-76, 630],
        scale: 0.75,
        hair: INK.cream,
        wears: [...beard(), ...crown()],
        holds: held(),
      },
      random,
    ),
    stand(bull(INK.yellow), [156, 876], 170, true),
  ],
};
