import type { Random } from '@ruya/core';
import { mix } from '../paint/color';
import { flat, form, gold, light, moved, type Art, type Color } from './art';
import { series, type Point } from './geometry';
import { INK } from './inks';
import { arch, circle, crescent, join, rect, svg, type Shape } from './paths';

/** Buildings stand on y = 0. */
export const dome = ([x, y]: Point, radius: number): Shape =>
  svg(`M${x - radius} ${y}a${radius} ${radius * 0.88} 0 0 1 ${radius * 2} 0Z`);

export const spire = ([x, y]: Point, width: number, height: number): Shape =>
  svg(`M${x - width / 2} ${y}L${x} ${y - height}L${x + width / 2} ${y}Z`);

export const hipRoof = ([x, y]: Point, width: number, height: number): Shape =>
  svg(`M${x - width / 2} ${y}L${x - width * 0.2} ${y - height}h${width * 0.4}L${x + width / 2} ${y}Z`);

/** A row of `count` arched windows, centred on `at`. */
export const arcade = ([x, y]: Point, count: number, pitch: number, height: number): Shape[] =>
  series(count, (_, index) => arch([x + (index - (count - 1) / 2) * pitch, y], pitch * 0.52, height));

const minaret = (x: number, height: number): Shape =>
  join(
    rect(x - 7, -height, 14, height),
    rect(x - 13, -height * 0.82, 26, 8),
    rect(x - 13, -height * 0.58, 26, 8),
  );

export function mosque(wall: Color = INK.cream): Art {
  const lead = mix(INK.slate, INK.ice, 0.35);
  return [
    form([minaret(-185, 300), minaret(185, 300)], wall),
    form([spire([-185, -300], 20, 76), spire([185, -300], 20, 76), dome([0, -168], 84)], lead),
    form([rect(-92, -170, 184, 60), rect(-135, -112, 270, 50)], mix(wall, INK.stone, 0.3)),
    form(
      [
        dome([-100, -110], 42),
        dome([100, -110], 42),
        dome([0, -108], 54),
        ...series(6, (t) => dome([-140 + t * 280, -66], 24)),
      ],
      lead,
    ),
    form(rect(-170, -68, 340, 68), wall),
    gold([
      rect(-1.5, -268, 3, 28),
      circle([0, -250], 5),
      moved(crescent([0, 0], 11), { at: [0, -278], turn: 60 }),
    ]),
    light([...arcade([0, -14], 9, 34, 36), ...arcade([0, -152], 9, 18, 14)], INK.lamp),
  ];
}

/** A stone tower with a gallery and a pointed cap, like Galata's. */
export function tower(wall: Color = INK.cream): Art {
  return [
    form(svg('M-58 0L-52-250H52L58 0Z'), wall),
    form([rect(-62, -300, 124, 52), rect(-48, -338, 96, 40)], mix(wall, INK.stone, 0.4)),
    form(spire([0, -336], 116, 130), INK.slate),
    flat([rect(-68, -304, 136, 7), rect(-62, -252, 124, 6), rect(-54, -180, 108, 4)], INK.brown),
    gold([rect(-1.5, -492, 3, 30), circle([0, -474], 5)]),
    light(
      [
        ...arcade([0, -258], 4, 28, 32),
        ...arcade([0, -310], 4, 21, 20),
        ...arcade([0, -196], 3, 30, 24),
        ...arcade([0, -110], 1, 28, 28),
        arch([0, 0], 30, 52),
      ],
      INK.lamp,
    ),
  ];
}

/** A timber house whose upper floor juts over the street. */
export function konak(wall: Color, random: Random): Art {
  const windows = [
    ...series(5, (t) => rect(-99 + t * 174, -186, 24, 46)),
    rect(-76, -82, 26, 42),
    rect(50, -82, 26, 42),
  ];
  const lit = windows.filter(() => random() < 0.8);
  return [
    form(rect(48, -276, 20, 54), INK.tile),
    form(rect(-98, -112, 196, 112), mix(wall, INK.stone, 0.45)),
    form(svg('M-118-208H118V-118L98-98H-98L-118-118Z'), wall),
    form(hipRoof([0, -204], 286, 54), INK.tile),
    flat(
      [
        rect(-118, -124, 236, 6),
        rect(-118, -206, 236, 7),
        ...series(4, (t) => rect(-118 + t * 231, -204, 5, 82)),
        arch([0, 0], 46, 80),
      ],
      INK.bark,
    ),
    flat(windows, INK.bark, { line: 6 }),
    flat(windows, INK.navy),
    light(lit, INK.lamp),
    flat(
      series(5, (t) => rect(-99 + t * 174, -168, 24, 2.5)),
      INK.bark,
    ),
  ];
}

export function streetLamp(): Art {
  return [
    form(
      [
        svg('M-16 0L-7-60L-4-400H4L7-60L16 0Z'),
        rect(-16, -404, 32, 7),
        hipRoof([0, -458], 66, 22),
        circle([0, -486], 6),
      ],
      INK.black,
    ),
    light(svg('M-13-404L-23-458H23L13-404Z'), INK.lamp),
  ];
}
