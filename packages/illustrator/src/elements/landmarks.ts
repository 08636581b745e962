import type { Random } from '@ruya/core';
import { mix } from '../paint/color';
import { flat, form, gold, light, type Art, type Color } from '../shapes/art';
import { arcade, dome, hipRoof, konak, mosque, spire, tower } from '../shapes/buildings';
import { series, within } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { arch, circle, limb, rect, svg } from '../shapes/paths';
import { cypress, leafyTree } from '../shapes/trees';
import { element, type Element } from './element';

const house = (random: Random, wall: Color = INK.cream): Art => [
  form([cypress([-160, 0], 250, random), cypress([166, 0], 190, random)], INK.pine),
  ...konak(wall, random),
];

/** A public building with a clock over its door: a school, a hospital, a station. */
const institute = (_: Random, wall: Color = INK.yellow): Art => [
  form(rect(-200, -150, 400, 150), wall),
  form(hipRoof([0, -148], 430, 40), INK.tile),
  form(rect(-52, -236, 104, 236), mix(wall, INK.white, 0.45)),
  form(spire([0, -234], 128, 62), INK.tile),
  flat([rect(-200, -80, 148, 5), rect(52, -80, 148, 5), arch([0, 0], 48, 86)], INK.brown),
  light(
    [
      circle([0, -194], 23),
      ...[-126, 126].flatMap((x) => [...arcade([x, -94], 3, 44, 42), ...arcade([x, -20], 3, 44, 42)]),
      ...arcade([0, -108], 2, 40, 40),
    ],
    INK.lamp,
  ),
  flat(svg('M0-210V-194L11-187'), INK.black, { line: 3 }),
];

/** Seen from its corner, under its black cloth with the gold band and door. */
const kaaba = (): Art => [
  form(svg('M-176 6V-10L30-2L176-14V2L30 20Z'), INK.white),
  form(svg('M-160-8V-290L30-304V2Z'), INK.black),
  form(svg('M30 2V-304L160-284V-12Z'), mix(INK.black, INK.slate, 0.22)),
  gold([svg('M-160-244L30-254L160-240V-218L30-230L-160-221Z'), svg('M-46-42V-166L2-168V-40Z')]),
  gold(series(4, (t) => circle([-132 + t * 132, -196 - t * 6], 7))),
];

const BLOCKS = [
  [-130, 250, INK.coral],
  [40, 300, INK.ice],
  [-50, 390, INK.cream],
] as const;

const apartments = (random: Random): Art =>
  BLOCKS.flatMap(([x, height, wall]) => {
    const windows = series(Math.floor(height / 38) * 3 - 3, (_, index) =>
      rect(x + 14 + (index % 3) * 30, -height + 20 + Math.floor(index / 3) * 38, 16, 22),
    );
    return [
      form([rect(x, -height, 104, height), rect(x - 5, -height - 6, 114, 8)], wall),
      flat(windows, INK.navy),
      light(
        windows.filter(() => random() < 0.55),
        INK.lamp,
      ),
    ];
  });

function castle(): Art {
  const turrets = [
    [-150, 170],
    [150, 190],
    [-66, 260],
    [72, 290],
    [0, 350],
  ] as const;
  return [
    form(
      turrets.map(([x, height]) => rect(x - 27, -height, 54, height)),
      INK.cream,
    ),
    form(
      turrets.map(([x, height]) => spire([x, 2 - height], 72, 92)),
      INK.blue,
    ),
    form(
      [rect(-150, -110, 300, 110), ...series(9, (t) => rect(-122 + t * 228, -124, 16, 16))],
      mix(INK.cream, INK.stone, 0.5),
    ),
    gold(svg('M0-436V-480l40 10l-37 11V-436Z')),
    light([arch([0, 0], 56, 84), ...turrets.map(([x, height]) => arch([x, 52 - height], 16, 34))], INK.lamp),
  ];
}

function lighthouse(): Art {
  const inside = svg('M-46 0L-28-290H28L46 0Z');
  return [
    form(inside, INK.white),
    flat(
      [70, 160, 250].map((y) => rect(-50, -y, 100, 42)),
      INK.red,
      { inside },
    ),
    light(rect(-20, -340, 40, 44), INK.lamp),
    form(
      [rect(-42, -300, 84, 11), dome([0, -338], 28), circle([0, -368], 5), arch([0, 0], 22, 36)],
      INK.navy,
    ),
  ];
}

/** A humpbacked stone bridge, as at Mostar. */
function bridge(): Art {
  const inside = svg('M-260 0V-84L0-170L260-84V0H140C130-96 60-132 0-136C-60-132-130-96-140 0Z');
  const posts = series(13, (t) => rect(-260 + t * 514, -196 + Math.abs(t - 0.5) * 172, 6, 30));
  return [
    form([inside, ...posts, limb('-260,-110,3 0,-196,3'), limb('0,-196,3 260,-110,3')], INK.cream),
    flat(svg('M140 0C130-96 60-132 0-136C-60-132-130-96-140 0'), INK.stone, { line: 30, inside }),
    flat([arch([-200, 0], 48, 66), arch([200, 0], 48, 66)], INK.slate),
    light(
      [-260, 0, 260].map((x) => circle([x, -208 + Math.abs(x) * 0.33], 9)),
      INK.lamp,
    ),
  ];
}

const graves = (random: Random): Art => [
  form(
    [-130, -60, 120].map((x) => cypress([x, 0], within(random, 260, 340), random)),
    INK.pine,
  ),
  form(
    [-100, -14, 62, 150].map((x) => arch([x, 0], 40, within(random, 72, 112))),
    INK.white,
  ),
];

const tent = (): Art => [
  form(svg('M0-220C30-130 100-50 170 0H-170C-100-50-30-130 0-220Z'), INK.coral),
  light(svg('M0-150C10-80 34-30 56 0H-56C-34-30-10-80 0-150Z'), INK.lamp),
  gold(svg('M-2-216V-262l40 11l-36 11V-216Z')),
];

export const LANDMARKS = {
  house: element('far', 410, 310, house),
  institute: element('far', 430, 300, institute),
  apartments: element('far', 290, 410, apartments),
  mosque: element('far', 440, 420, () => mosque()),
  kaaba: element('far', 380, 380, kaaba),
  tower: element('far', 150, 500, () => tower()),
  castle: element('far', 380, 480, castle),
  lighthouse: element('far', 120, 440, lighthouse),
  bridge: { ...element('far', 520, 220, bridge), spans: true },
  graves: element('far', 330, 330, graves),
  tree: element('ground', 700, 820, (random, color = INK.green) => leafyTree([0, 0], 500, color, random)),
  tent: element('ground', 560, 450, tent),
} satisfies Record<string, Element>;
