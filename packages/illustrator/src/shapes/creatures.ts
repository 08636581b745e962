import { mix } from '../paint/color';
import { flat, form, moved, type Art, type Color } from './art';
import { curveThrough, ease, headingAt, lerp, points, series, toward, type Point } from './geometry';
import { INK } from './inks';
import { blob, circle, ellipse, join, leaf, limb, ribbon, svg, type Shape } from './paths';

const bothSides = (half: Shape): Shape[] => [half, moved(half, { flip: true })];

/** Risen from its coils, facing +x. */
export function snake(color: Color): Art {
  const spine = curveThrough(
    points(
      '52,-318 10,-326 -22,-290 -4,-240 36,-190 34,-130 -24,-96 -84,-66 -70,-26 10,-20 92,-24 134,-44 168,-30',
    ),
  );
  const radii = [11, 13, 17, 21, 22, 21, 14, 1];
  const inside = ribbon(spine, radii, 140);
  const diamonds = series(26, (t) => lerp(0.06, 0.93, t)).map((t) =>
    leaf(spine(t), headingAt(spine, t), ease(radii, t) * 1.35, ease(radii, t) * 0.85),
  );
  return [
    flat([limb('92,-304,1.4 116,-300,1.2 128,-307,0.4'), limb('114,-300,1.2 126,-292,0.4')], INK.red),
    form([inside, limb('44,-320,14 64,-315,17 88,-307,8')], color),
    flat(diamonds, mix(color, INK.starlight, 0.65), { inside }),
    flat(ellipse([70, -320], 4.5, 3, 20), INK.yellow),
  ];
}

export function whale(color: Color): Art {
  const inside = blob(
    points('250,-6 226,-50 130,-70 10,-58 -100,-34 -176,-44 -214,-74 -206,-36 -130,18 -20,62 110,66 210,38'),
  );
  const grooves = series(5, (t) =>
    limb(`${240 - t * 26},${8 + t * 24},0.5 140,${26 + t * 34},1.3 20,${36 + t * 24},0.3`),
  );
  return [
    form(
      [
        inside,
        leaf([-204, -52], -172, 100, 42, 14),
        leaf([-200, -56], -96, 104, 42, -12),
        leaf([-50, -44], -120, 44, 16),
      ],
      color,
    ),
    flat(blob(points('260,0 150,12 30,26 -110,24 -20,80 200,70')), mix(color, INK.white, 0.65), { inside }),
    flat([...grooves, circle([156, -4], 4.5)], mix(color, INK.black, 0.6), { inside }),
    form(leaf([96, 26], -42, 150, 40, -12), mix(color, INK.black, 0.25)),
  ];
}

export function crab(color: Color): Art {
  const legs = series(4, (t) =>
    limb(`34,${t * 20},5 ${70 - t * 8},${-6 + t * 42},4.5 ${92 - t * 30},${22 + t * 50},0.8`),
  );
  const claw = [
    limb('34,-14,6 66,-34,6 62,-60,8'),
    limb('62,-58,12 56,-86,10 28,-102,0.8'),
    limb('56,-60,7 38,-68,5 26,-84,0.8'),
    limb('11,-26,2.5 14,-42,4'),
  ];
  return [
    form(bothSides(join(legs, claw)), mix(color, INK.black, 0.15)),
    form(blob(points('0,-32 38,-24 52,0 30,30 0,38 -30,30 -52,0 -38,-24')), color),
  ];
}

/** A bird in flight, facing +x. `beat` runs from wings level (0) to raised (1). */
export function flyingBird(at: Point, size: number, beat: number): Shape {
  const wing = (angle: number, length: number): Shape[] =>
    series(6, (t) =>
      leaf(
        toward([2, -2], angle - 22, length * 0.42 * (1 - t)),
        angle + t * 62,
        length * lerp(0.66, 0.4, t),
        7.5,
      ),
    );
  const tail = series(3, (t) => leaf([-16, 4], -92 + t * 34, 34, 6));
  const body = [limb('-22,5,3 -4,3,8 14,-2,6.5 24,-7,5.5'), leaf([26, -7], 84, 12, 3)];
  return moved(join(wing(lerp(222, 196, beat), 78), wing(lerp(158, 170, beat), 66), tail, body), {
    at,
    scale: size / 100,
    turn: -8,
  });
}

export function butterfly(at: Point, size: number, turn: number, color: Color): Art {
  const place = (shapes: Shape[]): Shape[] =>
    shapes.map((shape) => moved(shape, { at, turn, scale: size / 100 }));
  const wings = place(
    bothSides(svg('M0 0C6-26 30-46 48-42C54-26 44-6 26 0C42 8 40 34 22 36C10 36 2 18 0 0Z')),
  );
  return [
    ...wings.map((wing) => form(wing, color)),
    flat(place(bothSides(join(ellipse([30, -23], 11, 6, -45), circle([21, 19], 6)))), INK.white, {
      alpha: 0.8,
    }),
    flat(
      place([limb('0,-14,3 0,4,3.5 0,24,1.5'), ...bothSides(limb('0,-14,0.7 5,-30,0.7 12,-38,1.2'))]),
      INK.black,
    ),
  ];
}
