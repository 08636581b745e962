import type { Random } from '@ruya/core';
import { mix } from '../paint/color';
import { flat, form, gold, light, moved, type Art, type Color } from '../shapes/art';
import { hipRoof } from '../shapes/buildings';
import { lerp, nth, series, toward, within } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import {
  arch,
  circle,
  crescent,
  ellipse,
  leaf,
  limb,
  polyline,
  rect,
  ribbon,
  sparkle,
  svg,
} from '../shapes/paths';
import { floweringBush, stalk, tulip } from '../shapes/plants';
import { element, type Element } from './element';

/** It stands ajar, with light behind it. */
const door = (_: Random, paint: Color = INK.teal): Art => [
  form([arch([0, -20], 240, 440), rect(-140, -22, 280, 22)], INK.cream),
  light(arch([0, -22], 186, 400), INK.lamp),
  form(svg('M-93-22V-300C-93-350-60-372-16-392V-6Z'), paint),
  flat(svg('M-78-200V-296C-76-326-56-342-32-354V-200ZM-78-176H-32V-40L-78-48Z'), mix(paint, INK.black, 0.35)),
  gold([circle([-25, -188], 6), sparkle([0, -438], 14)]),
];

const stairs = (): Art => [
  light(arch([176, -376], 76, 140), INK.lamp),
  ...series(12, (t) =>
    form(
      rect(
        lerp(-190, 126, t) + Math.sin(t * 5) * 34 * (1 - t),
        -t * 352 - lerp(36, 24, t),
        lerp(190, 100, t),
        lerp(36, 26, t),
      ),
      mix(INK.stone, INK.white, 0.3 + t * 0.6),
    ),
  ).reverse(),
];

function mirror(): Art {
  const inside = ellipse([0, -250], 92, 170);
  return [
    form([limb('-40,-90,7 -60,-40,6 -84,-6,7'), limb('40,-90,7 60,-40,6 84,-6,7')], INK.brown),
    gold([ellipse([0, -250], 106, 184), ...series(5, (t) => leaf([0, -424], 130 + t * 100, 46, 14))]),
    form(inside, INK.ice),
    flat([limb('-80,-220,14 60,-380,14'), limb('-80,-170,4 80,-352,4')], INK.white, { inside, alpha: 0.7 }),
    light(sparkle([30, -200], 22), INK.starlight),
  ];
}

const well = (): Art => [
  form(
    [
      rect(-84, -250, 12, 160),
      rect(72, -250, 12, 160),
      rect(-84, -206, 168, 8),
      rect(-1.5, -200, 3, 44),
      svg('M-20-158H20L15-122H-15Z'),
    ],
    INK.brown,
  ),
  form(hipRoof([0, -240], 236, 62), INK.tile),
  form([rect(-96, -96, 192, 96), rect(-106, -110, 212, 18)], INK.stone),
  flat(svg('M-96-62H96M-96-30H96M-50-92v30M20-92v30M-14-62v32M56-62v32M-56-30V0M24-30V0'), INK.slate, {
    line: 2.5,
  }),
];

const fountain = (): Art => [
  light(
    [-1, 1].flatMap((side) =>
      [60, 108].map((reach) => ribbon((t) => [side * reach * t, -230 - 300 * t + 470 * t * t], [2, 4, 3, 1])),
    ),
    INK.ice,
    { alpha: 0.85 },
  ),
  form(
    [
      limb('0,-50,20 0,-110,10 0,-170,9 0,-232,6'),
      svg('M-72-166H72C60-128-60-128-72-166Z'),
      svg('M-150-62H150L132 0H-132Z'),
    ],
    INK.white,
  ),
  flat(
    series(7, (t) => arch([-108 + t * 216, -10], 20, 38)),
    INK.teal,
  ),
];

function fire(random: Random): Art {
  const tongues = (height: number, spread: number): ReturnType<typeof ribbon>[] =>
    series(7, (t) => {
      const [tall, phase] = [
        height * (1 - Math.abs(t - 0.5) * 1.2) * within(random, 0.85, 1.1),
        random() * 6,
      ];
      return ribbon(
        (s) => [(t - 0.5) * spread * (1 + s * 0.5) + Math.sin(s * 7 + phase) * 15 * s, -44 - s * tall],
        [spread * 0.2, spread * 0.22, spread * 0.1, 0],
      );
    });
  return [
    form([limb('-104,-12,12 90,-38,12'), limb('104,-12,12 -90,-38,12')], INK.bark),
    light(tongues(290, 124), '#f2622e'),
    light(tongues(190, 84), '#ffa83c'),
    light(
      [
        ...tongues(100, 48),
        ...series(9, () => circle([within(random, -90, 90), within(random, -350, -220)], 3)),
      ],
      INK.starlight,
    ),
  ];
}

const cradle = (): Art => [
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

const bed = (_: Random, quilt: Color = INK.lilac): Art => [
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

const table = (): Art => [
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

const tulips = (random: Random, color: Color = INK.red): Art => {
  const stems = series(7, (t) => stalk([(t - 0.5) * 170, 0], within(random, 150, 250), (t - 0.5) * 24));
  const leaves = series(10, (t, index) => leaf([(t - 0.5) * 180, 0], index % 2 ? 164 : 196, 130, 22));
  return [
    form([...stems.map((stem) => ribbon(stem, [3, 2.5], 10)), ...leaves], INK.green),
    ...stems.flatMap((stem) => tulip(stem(0.98), 52, 180, color)),
  ];
};

const SPECTRUM = [INK.red, INK.orange, INK.yellow, INK.lime, INK.blue, INK.violet];
const rainbow = (): Art =>
  series(6, (_, index) =>
    light(
      polyline(series(40, (t) => toward([0, 0], 90 + t * 180, 240 - index * 15))),
      mix(nth(SPECTRUM, index), INK.white, 0.25),
      { line: 15, alpha: 0.75 },
    ),
  );

/** A curling wave with claws of foam. */
function wave(): Art {
  const inside = svg(
    'M-260 0C-170-40-150-250 10-290C110-310 180-250 172-186C140-226 70-222 56-156C44-80 130-20 250 0Z',
  );
  const crest = (t: number): readonly [number, number] => toward([52, -176], 236 - t * 140, 116);
  return [
    form(inside, INK.blue),
    flat(
      series(4, (t) =>
        svg(
          `M${-190 + t * 230} 0C${-120 + t * 110}-60 ${-110 + t * 110} ${-230 + t * 50} ${40 + t * 50} ${-264 + t * 36}`,
        ),
      ),
      INK.ice,
      { line: 5, inside, alpha: 0.7 },
    ),
    form(
      series(15, (t, index) => circle(crest(t), index % 2 ? 13 : 20)),
      INK.white,
    ),
    flat(
      series(8, (t) => circle(toward(crest(0.4 + t * 0.6), 130 - t * 90, 38), 5)),
      INK.white,
    ),
  ];
}

export const THINGS = {
  door: element('ground', 420, 700, door),
  stairs: element('ground', 520, 680, stairs),
  mirror: element('ground', 290, 620, mirror),
  well: element('ground', 270, 350, well),
  fountain: element('ground', 340, 330, fountain),
  fire: element('ground', 250, 370, fire),
  cradle: element('ground', 290, 320, cradle),
  bed: element('ground', 440, 250, bed),
  table: element('ground', 340, 310, table),
  flowers: element('ground', 330, 340, (random, color = INK.pink) =>
    floweringBush([0, 0], 300, color, random),
  ),
  tulips: element('ground', 270, 290, tulips),
  rainbow: { ...element('far', 560, 290, rainbow), spans: true },
  wave: element('afloat', 480, 300, wave),
} satisfies Record<string, Element>;
