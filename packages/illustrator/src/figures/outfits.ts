import type { Random } from '@ruya/core';
import { mix } from '../paint/color';
import { flat, form, gold, type Art, type Color, type Part } from '../shapes/art';
import { between, curveThrough, plus, points, series, toward, within, type Point } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { blob, circle, leaf, ribbon, sparkle, type Shape } from '../shapes/paths';
import { draped, hang, outlineOf, shadeOf, streamer, tintOf, type Cloth } from './cloth';
import { bootShaft, footShape, GIRTH, limbShape } from './limbs';
import type { Limb, Skeleton } from './skeleton';

export interface Outfit {
  /** What flies behind the body. */
  behind: Art;
  clothes: Art;
  sleeve: (arm: Limb) => Art;
}

type Tailor = (skeleton: Skeleton, color: Color, random: Random) => Outfit;

const cut = ({ onTorso }: Skeleton, outline: string): Shape => blob(points(outline).map(onTorso));
const band = ({ onTorso }: Skeleton, line: string, radius: number): Shape =>
  ribbon(points(line).map(onTorso), [radius, radius], 12);

/** Cloth that falls from the waist, over the leading leg and out along the pose's train. */
function skirtCloth({ onTorso, frontLeg, pose }: Skeleton, waist: number, random: Random): Cloth {
  const { root, joint, end, bones } = frontLeg;
  const front = [
    onTorso([waist + 2, -100]),
    between(onTorso([waist + 16, -25]), toward(between(root, joint, 0.2), bones[0] + 90, 42), 0.5),
    toward(between(root, joint, 0.6), bones[0] + 90, 36),
    toward(joint, (bones[0] + bones[1]) / 2 + 90, 32),
    toward(between(joint, end, 0.5), bones[1] + 90, 32),
    toward(between(joint, end, 0.97), bones[1] + 90, 34),
  ];
  const hip = onTorso([-waist - 28, -12]);
  const train = curveThrough([hip, ...pose.train]);
  const back = [onTorso([-waist - 2, -100]), ...series(5, train)];
  return hang(front, back, pose.swing, random);
}

const embroidery = (cloth: Cloth, count: number, random: Random): Art => [
  gold(
    series(count, () =>
      sparkle(cloth(within(random, 0.05, 0.95), 0.95 - random() ** 2 * 0.6), within(random, 3, 9)),
    ),
  ),
  gold(
    series(count * 2, () => circle(cloth(random(), 0.96 - random() ** 2 * 0.5), within(random, 0.8, 1.9))),
  ),
];

const gusts = ({ pose }: Skeleton, length: number, lift: number): Point => [
  pose.breeze[0] * length,
  pose.breeze[1] * length - lift,
];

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

const cuff = ({ end, bones }: Limb, radius: number): Part =>
  gold(
    ribbon(
      [90, -90].map((turn) => toward(toward(end, bones[1], 3), bones[1] + turn, radius - 4)),
      [5, 5],
      4,
    ),
  );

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

export const cloakAndBoots: Tailor = (skeleton, color, random) => {
  const { onTorso, frontLeg, backLeg, pose } = skeleton;
  const trousers = mix(color, INK.black, 0.74);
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

export const tunicAndScarf: Tailor = (skeleton, color, random) => {
  const { onTorso, frontLeg, backLeg } = skeleton;
  const long = skirtCloth(skeleton, 33, random);
  const tails: Cloth = (across, down) => long(across, down * (0.56 + 0.32 * across));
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
      ...embroidery(tails, 12, random),
      gold([band(skeleton, '-35,-101 0,-98 35,-100', 5), band(skeleton, '4,-228 24,-170 24,-104', 1.6)]),
      form(band(skeleton, '-20,-248 0,-238 19,-240', 13), INK.cream),
    ],
    sleeve: (arm) => [form(limbShape(arm, GIRTH.sleeve, 0.9), mix(color, INK.white, 0.2)), cuff(arm, 11)],
  };
};
