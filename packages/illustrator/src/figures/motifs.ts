import type { Sign } from '@ruya/core';
import { fitted, form, gold, light, moved, placed, type Art, type Color, type Part } from '../shapes/art';
import { crab } from '../shapes/creatures';
import { koi } from '../shapes/fish';
import { curveThrough, lerp, points, series, toward, type Curve } from '../shapes/geometry';
import { bull, goat, ram } from '../shapes/herd-beasts';
import { icon } from '../shapes/icons';
import { INK } from '../shapes/inks';
import { circle, crescent, leaf, limb, ribbon, sparkle, svg } from '../shapes/paths';
import { lion } from '../shapes/pawed-beasts';
import { stalk, wheatEar } from '../shapes/plants';
import { blossoms, circlet, flames, laurel, mane, wheatWreath } from './headdresses';

/** `halo` and `worn` are drawn around the ear, behind and before the head; `held` around the leading palm. */
export interface Motif {
  halo?: () => Art;
  worn?: () => Art;
  held?: () => Art;
  /** A double made of starlight follows the figure. */
  twin?: boolean;
}

/** The sign's animal, hovering over the hand in a ring of stars. */
const familiar = (animal: (coat: Color) => Art) => (): Art => [
  ...fitted(animal(INK.yellow), { x: -58, y: -166, width: 164, height: 138 }).map((part): Part =>
    part.finish === 'form' ? { ...part, finish: 'gold' } : part,
  ),
  light(
    series(9, (t, index) => sparkle(toward([22, -92], 60 + t * 240, 90), index % 2 ? 4 : 7.5)),
    INK.starlight,
  ),
];

function scales(): Art {
  const pan = (x: number, y: number): Art => [
    gold(svg(`M${x - 24} ${y + 70}L${x} ${y}L${x + 24} ${y + 70}M${x} ${y}v70`), { line: 1.3 }),
    gold(svg(`M${x - 28} ${y + 70}h56c-6 20-50 20-56 0Z`)),
    light(sparkle([x, y + 56], 11), INK.starlight),
  ];
  return [
    gold([
      limb('14,0,1.5 14,40,2'),
      circle([14, 42], 6),
      limb('-44,48,2 -18,40,3 14,44,3.5 46,36,3 72,40,2'),
    ]),
    ...pan(-44, 48),
    ...pan(72, 40),
  ];
}

/** Drawn level, and held aimed at the stars, never at whoever stands opposite. */
function bow(): Art {
  return [
    gold(svg('M-40-140L-40 140'), { line: 1.2 }),
    gold(limb('-34,-166,1.5 -40,-140,3 -4,-80,5 6,-30,5 0,0,6 6,30,5 -4,80,5 -40,140,3 -34,166,1.5')),
    gold([
      limb('-52,-10,1.6 84,-22,1.6'),
      ...series(3, (t) => leaf([-30 - t * 18, -11], -60, 20, 6)),
      ...series(3, (t) => leaf([-30 - t * 18, -11], -112, 20, 6)),
    ]),
    light(sparkle([92, -23], 22), INK.starlight),
  ];
}

function urn(): Art {
  const stream = (spread: number): Curve =>
    curveThrough(points(`58,-30 ${82 + spread * 0.3},10 ${78 + spread * 0.6},80 ${86 + spread},160`));
  return [
    light(
      [-18, 0, 16].map((spread) => ribbon(stream(spread), [4, 3.5, 2.4, 0])),
      INK.ice,
      { alpha: 0.85 },
    ),
    light(
      series(7, (t, index) => sparkle(stream(index % 2 ? 34 : -36)(0.35 + t * 0.65), 5 + (index % 3) * 2)),
      INK.starlight,
    ),
    gold(moved(icon('amphora', [0, 0], 104), { at: [8, -42], turn: 102 })),
  ];
}

function twoFish(): Art {
  const circling =
    (start: number): Curve =>
    (t) =>
      toward([20, -104], start + t * 112, lerp(50, 58, t));
  return [
    ...koi(circling(20), 16, INK.orange),
    ...koi(circling(200), 16, INK.yellow),
    light(sparkle([20, -104], 15), INK.starlight),
  ];
}

/** No sign wears horns: on a head, in Türkiye, they are an insult. The horned signs keep their animal instead. */
export const MOTIFS: Record<Sign, Motif> = {
  aries: { worn: flames, held: familiar(ram) },
  taurus: { worn: blossoms, held: familiar(bull) },
  gemini: {
    twin: true,
    worn: circlet,
    held: () => [light([sparkle([-8, -66], 30), sparkle([44, -104], 30)], INK.starlight)],
  },
  cancer: {
    worn: () => [...circlet(), gold(moved(crescent([0, 0], 17), { at: [-12, -38], turn: -10 }))],
    held: familiar(crab),
  },
  leo: { halo: mane, worn: circlet, held: familiar(lion) },
  virgo: {
    worn: wheatWreath,
    held: () => [
      gold(
        series(5, (t) =>
          wheatEar(stalk([6 - t * 8, 36], 190 - Math.abs(t - 0.5) * 50, lerp(-10, 26, t)), 17),
        ),
      ),
    ],
  },
  libra: { worn: circlet, held: scales },
  scorpio: { worn: circlet, held: familiar((coat) => [form(icon('scorpion', [0, 0], 100), coat)]) },
  sagittarius: { worn: laurel, held: () => placed(bow(), { turn: -50, scale: 0.86 }) },
  capricorn: { worn: laurel, held: familiar(goat) },
  aquarius: { worn: circlet, held: urn },
  pisces: { worn: circlet, held: twoFish },
};
