import { mix } from '../paint/color';
import { flat, form, gold, type Art } from '../shapes/art';
import { between, plus, series } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle } from '../shapes/paths';
import { draped, hang, type Cloth } from './cloth';
import { GIRTH, bootShaft, footShape, limbShape } from './limbs';
import type { Limb } from './skeleton';
import { band, cuff, cut, embroidery, gusts, type Tailor } from './tailoring';

export const cloakAndBoots: Tailor = (skeleton, color, random) => {
  const { onTorso, frontLeg, backLeg, pose } = skeleton;
  const trousers = mix(mix(color, INK.slate, 0.6), INK.black, 0.45);
  const tip = plus(onTorso([-60, 130]), gusts(skeleton, 1.12, 90));
  const collar = onTorso([-40, -232]);
  const hung = hang(
    [
      onTorso([10, -238]),
      onTorso([0, -90]),
      onTorso([-20, 30]),
      between(backLeg.joint, tip, 0.2),
      between(between(backLeg.joint, backLeg.end, 0.55), tip, 0.22),
    ],
    [collar, plus(between(collar, tip, 0.3), [-22, 0]), plus(between(collar, tip, 0.62), [-4, 14]), tip],
    pose.swing,
    random,
  );
  const cloak: Cloth = (across, down) => {
    const [x, y] = hung(across, down);
    return [x, pose.airborne ? y : Math.min(y, skeleton.floor - 10 + y * 0.03)];
  };
  const leg = (side: Limb, shade: number): Art => [
    form(limbShape(side, GIRTH.trousers), mix(trousers, INK.black, shade)),
    form([bootShaft(side), footShape(side, 1.2)], mix(INK.bark, INK.black, shade)),
  ];
  const shirt = cut(
    skeleton,
    '-22,-246 -50,-228 -52,-175 -41,-110 -40,-72 -40,-72 39,-72 39,-72 42,-115 52,-175 42,-222 20,-240 20,-240 14,-212 14,-212',
  );
  const vest = cut(
    skeleton,
    '-26,-244 -52,-226 -54,-175 -42,-105 -49,-20 -50,22 -50,22 20,26 20,26 30,-60 30,-130 4,-205',
  );
  return {
    behind: [...draped(cloak, color, random), ...embroidery(cloak, 14, random)],
    clothes: [
      ...leg(backLeg, 0.35),
      form(cut(skeleton, '-40,-84 38,-84 44,-20 30,30 -44,24'), trousers),
      ...leg(frontLeg, 0),
      form(shirt, INK.white),
      flat(
        series(4, (t) => circle(onTorso([24 + Math.sin(t * 2) * 14, -196 + t * 96]), 2.4)),
        INK.slate,
      ),
      form(vest, mix(color, INK.black, 0.2)),
      form(cut(skeleton, '-22,-262 -22,-262 -2,-246 14,-214 14,-214 -6,-222 -28,-240 -28,-240'), INK.white),
      gold([
        band(skeleton, '-24,-243 4,-205 30,-130 30,-60 20,24', 1.8),
        band(skeleton, '-41,-78 0,-74 39,-77', 5.5),
      ]),
    ],
    sleeve: (arm) => [form(limbShape(arm, GIRTH.sleeve), INK.white), cuff(arm, 12)],
  };
};
