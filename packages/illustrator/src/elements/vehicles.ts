import type { Random } from '@ruya/core';
import { mix } from '../paint/color';
import { flat, form, gold, light, type Art, type Color } from '../shapes/art';
import { series } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle, ellipse, leaf, limb, rect, svg } from '../shapes/paths';
import { cutOut } from './animals';
import { element, type Element } from './element';

const wheels = (xs: number[], radius: number): Art => [
  form(
    xs.map((x) => circle([x, -radius], radius)),
    INK.black,
  ),
  flat(
    xs.map((x) => circle([x, -radius], radius * 0.55)),
    INK.cream,
  ),
  flat(
    xs.map((x) => circle([x, -radius], radius * 0.2)),
    INK.slate,
  ),
];

const car = (_: Random, paint: Color = INK.red): Art => [
  form(
    svg('M-200-30C-206-70-180-96-140-104C-110-160-70-172-10-172C40-172 66-150 92-110C160-106 200-86 204-30Z'),
    paint,
  ),
  flat(svg('M-112-106C-94-144-66-156-28-156V-106ZM-14-156C26-156 48-140 68-106H-14Z'), INK.ice),
  gold([limb('-208,-34,6 210,-34,6'), limb('-8,-90,2.5 12,-90,2.5')]),
  light(ellipse([190, -72], 9, 13), INK.lamp),
  ...wheels([-118, 122], 40),
];

const bus = (_: Random, paint: Color = INK.teal): Art => [
  form(svg('M-240-28V-170Q-240-200-208-200H196Q232-200 238-150L244-28Z'), paint),
  flat(rect(-240, -104, 481, 14), INK.cream),
  light([...series(6, (t) => rect(-218 + t * 370, -178, 60, 60)), ellipse([236, -66], 7, 11)], INK.lamp),
  ...wheels([-140, 150], 36),
];

const train = (): Art => [
  flat(
    series(5, (t) => circle([196 - t * 190, -186 - t ** 0.6 * 56], 15 + t * 22)),
    INK.white,
    { alpha: 0.75 },
  ),
  form([rect(-290, -126, 156, 104), rect(-124, -126, 156, 104)], INK.wine),
  form(
    [
      rect(44, -146, 74, 124),
      limb('130,-72,42 208,-72,42'),
      svg('M184-108L176-166H218L210-108Z'),
      svg('M236-44L276-8H220Z'),
      rect(-296, -136, 334, 12),
      rect(36, -154, 92, 10),
      rect(-300, -5, 590, 5),
    ],
    INK.navy,
  ),
  light(
    [
      ...[-278, -112].flatMap((x) => series(3, (t) => rect(x + t * 98, -108, 34, 38))),
      rect(62, -128, 38, 40),
      circle([250, -84], 9),
    ],
    INK.lamp,
  ),
  ...wheels([-256, -168, -90, -2, 160, 210], 19),
  ...wheels([88], 34),
];

const sailboat = (): Art => [
  form(svg('M-8-330C-40-220-90-130-132-70H-8Z'), INK.white),
  form(svg('M6-300C80-230 118-150 124-70C80-84 44-80 8-70C30-150 28-230 6-300Z'), INK.cream),
  form([rect(-5, -346, 6, 300), svg('M-150-52H160C140-18 116 0 96 0H-110C-130-10-144-30-150-52Z')], INK.tile),
  gold([svg('M-4-346l-44 9l44 11Z'), rect(-146, -46, 298, 4)]),
];

/** A Bosphorus ferry. */
const ferry = (): Art => [
  form(svg('M-26-130L-34-206H12L20-130Z'), INK.yellow),
  form(
    [rect(-190, -96, 360, 52), rect(-140, -138, 260, 44), rect(70, -164, 44, 28), rect(140, -200, 3, 106)],
    INK.white,
  ),
  form(
    [
      svg('M-236-50H200L256-64L216 0H-204Z'),
      rect(-35, -210, 48, 16),
      rect(-200, -100, 380, 6),
      rect(-150, -142, 280, 5),
    ],
    INK.navy,
  ),
  light(
    [
      ...series(11, (t) => rect(-176 + t * 312, -84, 19, 22)),
      ...series(8, (t) => rect(-128 + t * 218, -128, 18, 19)),
    ],
    INK.lamp,
  ),
];

const airplane = (): Art => [
  form([leaf([20, -8], -136, 130, 30), svg('M-150-10L-196-92H-170L-104-18Z')], INK.blue),
  form(limb('-184,-12,6 -110,0,22 20,2,25 140,2,24 192,10,9'), INK.white),
  form([svg('M54 8L-64 112H-94L-24 8Z'), limb('-6,52,11 30,52,13')], INK.ice),
  flat([...series(11, (t) => circle([-96 + t * 220, -5], 4)), limb('152,-8,4 172,-3,3')], INK.navy),
];

function balloon(_: Random, color: Color = INK.coral): Art {
  const inside = svg(
    'M-30-70C-70-130-130-180-130-260C-130-340-70-384 0-384S130-340 130-260C130-180 70-130 30-70Z',
  );
  return [
    flat(svg('M-28-72L-20-30M28-72L20-30'), INK.bark, { line: 2.5 }),
    form(inside, color),
    flat(ellipse([0, -230], 92, 176), INK.cream, { inside }),
    flat(ellipse([0, -230], 40, 176), mix(color, INK.violet, 0.4), { inside }),
    form(svg('M-24-32H24L19 0H-19Z'), INK.brown),
    light(leaf([0, -40], 180, 30, 12), INK.lamp),
  ];
}

export const VEHICLES = {
  car: element('ground', 640, 280, car),
  bus: element('ground', 820, 350, bus),
  train: element('far', 500, 250, train),
  bicycle: element('ground', 330, 230, () => cutOut('dutch-bike')(INK.teal)),
  sailboat: element('afloat', 300, 350, sailboat),
  ferry: element('afloat', 460, 210, ferry),
  airplane: element('sky', 360, 200, airplane),
  balloon: element('sky', 230, 340, balloon),
} satisfies Record<string, Element>;
