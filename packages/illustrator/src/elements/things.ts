import type { Random } from '@ruya/core';
import { mix } from '../paint/color';
import { flat, form, gold, light, type Art, type Color } from '../shapes/art';
import { hipRoof } from '../shapes/buildings';
import { lerp, series } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { arch, circle, limb, rect, ribbon, sparkle, svg } from '../shapes/paths';
import { floweringBush } from '../shapes/plants';
import { element, type Element } from './element';
import { bed, cradle, mirror, table } from './furniture';
import { fire, rainbow, tulips, wave } from './wonders';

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
  wave: { ...element('afloat', 480, 300, wave), surface: true },
} satisfies Record<string, Element>;
