import type { Random } from '../../../core/src/random';
import { mix } from '../paint/color';
import { flat, form, light, type Art, type Color } from '../shapes/art';
import { nth, series, toward, within } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle, leaf, limb, polyline, ribbon, svg } from '../shapes/paths';
import { stalk, tulip } from '../shapes/plants';

export function fire(random: Random): Art {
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

export const tulips = (random: Random, color: Color = INK.red): Art => {
  const stems = series(7, (t) => stalk([(t - 0.5) * 170, 0], within(random, 150, 250), (t - 0.5) * 24));
  const leaves = series(10, (t, index) => leaf([(t - 0.5) * 180, 0], index % 2 ? 164 : 196, 130, 22));
  return [
    form([...stems.map((stem) => ribbon(stem, [3, 2.5], 10)), ...leaves], INK.green),
    ...stems.flatMap((stem) => tulip(stem(0.98), 52, 180, color)),
  ];
};

const SPECTRUM = [INK.red, INK.orange, INK.yellow, INK.lime, INK.blue, INK.violet];

export const rainbow = (): Art =>
  series(6, (_, index) =>
    light(
      polyline(series(40, (t) => toward([0, 0], 90 + t * 180, 240 - index * 15))),
      mix(nth(SPECTRUM, index), INK.white, 0.25),
      { line: 15, alpha: 0.75 },
    ),
  );

/** A curling wave with claws of foam. */
export function wave(): Art {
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
