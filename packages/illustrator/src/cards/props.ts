import { flat, form, gold, light, type Art } from '../shapes/art';
import { series, toward, type Point } from '../shapes/geometry';
import { icon } from '../shapes/icons';
import { INK } from '../shapes/inks';
import { arch, circle, ellipse, leaf, limb, rect, sparkle, svg } from '../shapes/paths';
import { VIOLET } from './stage';

export const emblem = (name: string, centre: Point, size: number): Art => [gold(icon(name, centre, size))];

/** In the measures of a head. */
export const crown = (): Art => [
  gold([
    svg('M-40-34L-54-88L-32-66L-24-102L-8-70L8-104L17-70L38-92L33-42Q-4-48-40-34Z'),
    ...[
      [-54, -92],
      [-24, -106],
      [8, -108],
      [38, -96],
    ].map(([x = 0, y = 0]) => circle([x, y], 5)),
  ]),
];

export const beard = (): Art => [
  form(svg('M0 8C10 26 24 24 36 19L45 21L36 28L43 32C48 52 40 74 30 88C14 72-4 44 0 8Z'), INK.cream),
];

export const pillar = (x: number, top: number, foot: number, color: string = INK.sand): Art => [
  form(rect(x - 24, top, 48, foot - top), color),
  gold(
    series(3, (t) => svg(`M${x - 12 + t * 24} ${top + 34}V${foot - 34}`)),
    { line: 1.5, alpha: 0.8 },
  ),
  gold([rect(x - 34, top - 10, 68, 14), rect(x - 29, top + 8, 58, 9)]),
  gold([rect(x - 29, foot - 24, 58, 8), rect(x - 36, foot - 13, 72, 13)]),
];

/** Behind a seated figure that faces +x, in the figure's measures. */
export const throne = (): Art => [
  form(arch([-24, 60], 250, 560), VIOLET.royal),
  gold(arch([-24, 60], 250, 560), { line: 9 }),
  gold(arch([-24, 60], 208, 528), { line: 2.5 }),
  gold(sparkle([-24, -534], 34)),
  form(rect(-150, 56, 300, 196), VIOLET.dusk),
  gold([rect(-166, 40, 330, 24), rect(-156, 60, 20, 190), rect(136, 60, 20, 190), rect(-176, 240, 350, 20)]),
];

/** Hangs from the origin. */
export const lantern = (): Art => [
  gold(circle([0, 8], 10), { line: 3 }),
  gold([svg('M-28 44Q-20 24 0 16Q20 24 28 44Z'), rect(-26, 104, 52, 9)]),
  gold(svg('M-24 44L-30 74L-22 104H22L30 74L24 44'), { line: 3.5 }),
  light(sparkle([0, 75], 24), INK.starlight),
];

/** Blown from the origin towards +x. */
export const horn = (): Art => [
  form(svg('M70 4H150V78L110 60L70 78Z'), VIOLET.bright),
  gold(sparkle([110, 34], 18)),
  gold([
    svg('M0-4L150-7Q196-10 216-36V36Q196 10 150 7L0 4Z'),
    ellipse([216, 0], 9, 36),
    ellipse([60, 0], 5, 9),
  ]),
];

export const wheel = (centre: Point, radius: number): Art => [
  gold(series(8, (_, spoke) => leaf(centre, spoke * 45, radius, radius * 0.16))),
  gold(circle(centre, radius), { line: radius * 0.11 }),
  gold(circle(centre, radius * 0.2)),
  flat(sparkle(centre, radius * 0.15), VIOLET.deep),
];

/** Links along an arc, from one angle to another. */
export const chain = (centre: Point, radius: number, from: number, links: number): Art => [
  gold(
    series(links, (_, link) => {
      const angle = from + link * 9;
      return ellipse(toward(centre, angle, radius), radius * 0.1, link % 2 ? 3 : 11, -angle);
    }),
    { line: 5 },
  ),
];

/** Floats on the origin. */
export const boat = (): Art => [
  gold(svg('M-200-56Q-150-14-90-14H100Q160-14 206-70Q196 34 100 38H-100Q-180 34-200-56Z')),
  flat(svg('M-160-4Q-130 8-90 8H100Q140 8 172-14'), VIOLET.deep, { line: 3 }),
];

export const stream = (knots: string): Art => [flat(limb(knots), INK.lamp)];
