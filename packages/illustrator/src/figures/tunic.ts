import { mix } from '../paint/color';
import { form, gold } from '../shapes/art';
import { INK } from '../shapes/inks';
import { draped, shadeOf, streamer, type Cloth } from './cloth';
import { footShape, GIRTH, limbShape } from './limbs';
import { band, cuff, cut, embroidery, gusts, skirtCloth, type Tailor } from './tailoring';

export const tunicAndScarf: Tailor = (skeleton, color, random) => {
  const { onTorso, frontLeg, backLeg } = skeleton;
  const long = skirtCloth(skeleton, 33, random);
  const tails: Cloth = (across, down) => long(across, down * (0.34 + 0.3 * across ** 2));
  const trousers = mix(color, INK.black, 0.62);
  const scarf = [0, 2.2].map((phase) =>
    streamer(
      onTorso([-12, -244]),
      gusts(skeleton, 1.35 - phase * 0.1, 20 + phase * 30),
      21,
      phase + random(),
    ),
  );
  return {
    behind: scarf.map((end) => form(end, INK.cream)),
    clothes: [
      form([footShape(backLeg, 1.05), footShape(frontLeg, 1.05)], INK.skin),
      form(limbShape(backLeg, GIRTH.wideTrousers), shadeOf(trousers)),
      form(limbShape(frontLeg, GIRTH.wideTrousers), trousers),
      form(
        cut(
          skeleton,
          '-18,-246 -45,-226 -46,-170 -36,-115 -35,-92 -35,-92 35,-92 35,-92 37,-120 45,-175 36,-222 16,-242',
        ),
        color,
      ),
      ...draped(tails, color, random),
      ...embroidery(tails, 7, random),
      gold([band(skeleton, '-35,-101 0,-98 35,-100', 5), band(skeleton, '4,-228 24,-170 24,-104', 1.6)]),
      form(band(skeleton, '-20,-248 0,-238 19,-240', 13), INK.cream),
    ],
    sleeve: (arm) => [form(limbShape(arm, GIRTH.sleeve, 0.9), mix(color, INK.white, 0.2)), cuff(arm, 11)],
  };
};
