import { mix } from '../paint/color';
import { flat, form, gold, type Art, type Color } from '../shapes/art';
import { plus, toward } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle, leaf } from '../shapes/paths';
import { draped, outlineOf, shadeOf, streamer, tintOf, type Cloth } from './cloth';
import { GIRTH, footShape, limbShape } from './limbs';
import type { Limb } from './skeleton';
import { band, cut, embroidery, gusts, skirtCloth, type Tailor } from './tailoring';

/** Three petals of silk that fall from the shoulder. */
function flutterSleeve({ root, bones: [heading] }: Limb, color: Color): Art {
  const seam = toward(root, heading, -17);
  return [
    form(
      [-19, 15].map((spread) => leaf(seam, heading + spread, 84, 28, -8)),
      mix(color, INK.white, 0.14),
    ),
    form([leaf(seam, heading - 2, 92, 34, -6), circle(root, 17)], mix(color, INK.white, 0.26)),
  ];
}

export const gown: Tailor = (skeleton, color, random) => {
  const { onTorso, frontLeg, backLeg } = skeleton;
  const skirt = skirtCloth(skeleton, 26, random);
  const veil: Cloth = (across, down) =>
    plus(skirt(across, down), gusts(skeleton, 0.3, 70), across * down * down);
  const bodice = cut(
    skeleton,
    '-38,-226 -38,-226 -22,-230 -22,-230 2,-202 26,-206 32,-222 32,-222 40,-198 50,-172 41,-146 30,-116 29,-92 29,-92 -29,-92 -29,-92 -30,-120 -42,-170',
  );
  const sash = [0, 2.4].map((phase) =>
    streamer(onTorso([-24, -102]), gusts(skeleton, 1.15, 70 + phase * 22), 13, phase + random()),
  );
  return {
    behind: [flat(outlineOf(veil), tintOf(color), { alpha: 0.5 }), flat(sash, tintOf(color), { alpha: 0.8 })],
    clothes: [
      form(
        [
          limbShape(backLeg, GIRTH.leg, 0.9),
          limbShape(frontLeg, GIRTH.leg, 0.9),
          footShape(backLeg),
          footShape(frontLeg),
        ],
        INK.skin,
      ),
      form(bodice, color),
      flat(
        [band(skeleton, '-30,-186 -2,-150 22,-108', 1.3), band(skeleton, '36,-150 8,-134 -20,-108', 1.3)],
        shadeOf(color),
        { alpha: 0.45 },
      ),
      ...draped(skirt, color, random),
      ...embroidery(skirt, 22, random),
      gold([
        band(skeleton, '-29,-102 0,-99 29,-101', 4.5),
        band(skeleton, '-22,-230 2,-202 26,-206 32,-222', 1.8),
      ]),
    ],
    sleeve: (arm) => flutterSleeve(arm, color),
  };
};
