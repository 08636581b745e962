import type { Random } from '@ruya/core';
import { mix } from '../paint/color';
import { flat, form, gold, moved, type Art, type Color, type Placement } from '../shapes/art';
import { INK } from '../shapes/inks';
import { limb, svg } from '../shapes/paths';
import { streamer, tintOf } from './cloth';
import { GIRTH, limbShape } from './limbs';
import type { Limb, Skeleton } from './skeleton';
import { band, cuff, cut, gusts } from './tailoring';

const HOOD =
  'M-4-64C20-65 38-54 40-33C26-32 13-22 9-4C6 16 14 38 33 46C28 56 22 62 20 76L-34 76C-32 56-40 44-48 26C-58 6-58-10-54-26C-48-50-28-63-4-64Z';
const HEM = '40,-33,1.6 20,-25,1.6 9,-4,1.6 14,28,1.6 33,46,1.4';
const FOLDS = ['14,-52,0 -16,-32,1.2 -22,10,1.2 6,56,0', '-14,-56,0 -40,-24,1.2 -36,20,1.2 -14,62,0'];

/** Pale silk that frames the face and lies over the shoulders, with its ends in the wind. */
export function headscarf(skeleton: Skeleton, onHead: Placement, dress: Color, random: Random): Art {
  const silk = mix(dress, INK.white, 0.8);
  const ends = [0, 1].map((end) =>
    streamer(skeleton.onTorso([-26, -240]), gusts(skeleton, 0.9 - end * 0.2, end * 60), 26, random() * 6),
  );
  const shawl = cut(skeleton, '-26,-268 -44,-228 -46,-184 -4,-160 44,-172 42,-212 20,-262');
  return [
    form(ends, silk),
    form([shawl, moved(svg(HOOD), onHead)], silk),
    flat(
      [...FOLDS.map((fold) => moved(limb(fold), onHead)), band(skeleton, '-30,-222 4,-198 34,-206', 1.2)],
      tintOf(dress),
    ),
    gold(moved(limb(HEM), onHead)),
  ];
}

export const longSleeve = (arm: Limb, dress: Color): Art => [
  form(limbShape(arm, GIRTH.arm, 1.3), mix(dress, INK.white, 0.14)),
  cuff(arm, 12),
];
