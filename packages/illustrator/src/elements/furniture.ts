import type { Random } from '../../../core/src/random';
import { flat, form, gold, light, moved, type Art, type Color } from '../shapes/art';
import { series } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle, crescent, ellipse, leaf, limb, rect, sparkle, svg } from '../shapes/paths';

export function mirror(): Art {
  const inside = ellipse([0, -250], 92, 170);
  return [
    form([limb('-40,-90,7 -60,-40,6 -84,-6,7'), limb('40,-90,7 60,-40,6 84,-6,7')], INK.brown),
    gold([ellipse([0, -250], 106, 184), ...series(5, (t) => leaf([0, -424], 130 + t * 100, 46, 14))]),
    form(inside, INK.ice),
    flat([limb('-80,-220,14 60,-380,14'), limb('-80,-170,4 80,-352,4')], INK.white, { inside, alpha: 0.7 }),
    light(sparkle([30, -200], 22), INK.starlight),
  ];
}

export const cradle = (): Art => [
  flat(svg('M-84-300C-130-220-150-140-146-60H-30C-20-150-50-240-84-300Z'), INK.white, { alpha: 0.7 }),
  form(
    [
      limb('-130,-34,6 -60,-8,7 60,-8,7 130,-34,6'),
      limb('-70,-10,6 -56,-70,6'),
      limb('70,-10,6 56,-70,6'),
      limb('-112,-100,4 -116,-260,4 -76,-308,3 -20,-296,2.5'),
    ],
    INK.brown,
  ),
  form(circle([-52, -146], 25), INK.skin),
  flat([limb('-52,-154,0.6 -46,-151,1.2 -40,-154,0.6'), limb('-74,-152,5 -66,-168,5 -50,-172,2')], INK.hair),
  form(limb('-16,-134,26 30,-134,25 76,-126,18'), INK.pink),
  form(svg('M-118-130H118C112-40-112-40-118-130Z'), INK.cream),
  gold([
    limb('-118,-128,4 118,-128,4'),
    moved(crescent([0, 0], 16), { at: [-20, -246] }),
    rect(-21, -296, 1.5, 34),
    ...series(3, (t) => sparkle([-50 + t * 100, -96], 11)),
  ]),
];

export const bed = (_: Random, quilt: Color = INK.lilac): Art => [
  form(
    [
      limb('196,-6,8 196,-210,8'),
      limb('-196,-6,8 -196,-140,8'),
      circle([196, -222], 13),
      circle([-196, -152], 13),
      rect(-196, -66, 392, 22),
    ],
    INK.brown,
  ),
  form([limb('-170,-86,20 170,-86,20'), ellipse([140, -124], 48, 24, -18)], INK.white),
  form(svg('M-186-100C-120-132 20-134 84-114V-34C0-22-100-40-186-28Z'), quilt),
  gold(series(7, (t, index) => sparkle([-156 + t * 210, index % 2 ? -62 : -92], 10))),
];

export const table = (): Art => [
  form([limb('-110,-6,6 -96,-120,9'), limb('110,-6,6 96,-120,9')], INK.brown),
  form(svg('M-146-170H146L156-84Q104-64 52-84Q0-64-52-84Q-104-64-156-84Z'), INK.white),
  flat(rect(-150, -112, 300, 7), INK.red),
  form([circle([66, -204], 15), circle([92, -206], 15), circle([79, -224], 14)], INK.red),
  gold([
    svg('M40-198H118C110-160 48-160 40-198Z'),
    ellipse([-78, -196], 30, 27),
    ellipse([-78, -236], 19, 17),
    limb('-104,-194,6 -124,-222,3'),
    limb('0,-172,9 0,-200,3 0,-246,4'),
  ]),
  light(leaf([0, -250], 180, 34, 13), INK.lamp),
];
