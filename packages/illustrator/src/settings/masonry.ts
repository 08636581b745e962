import type { Random } from '../../../core/src/random';
import { WIDTH, type Scene } from '../scene/scene';
import { form, gold, holeOf, light, type Art } from '../shapes/art';
import { dome, spire } from '../shapes/buildings';
import { series, within, type Point } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { join, rect, sparkle, svg, type Shape } from '../shapes/paths';
import { cypress } from '../shapes/trees';
import type { Layer } from '../styles/style';
import { OPENING } from './setting';
import { hill, layer, peaks, range, rolling, seasonal, valleyed } from './terrain';

export const SPAN = OPENING.right - OPENING.left;
export const SILL_DROP = 90;

export const wallAround = (opening: Shape, floor: number): Shape =>
  join(rect(-40, -40, WIDTH + 80, floor + 40), holeOf(opening, WIDTH / 2));

export function view(scene: Scene, random: Random): Layer[] {
  const { horizon } = scene;
  return [
    range(valleyed(peaks(horizon, 240, random), scene), horizon + 60, 0.88),
    layer(
      'scenery',
      0.6,
      form(
        [200, 240, 860].map((x) => cypress([x, horizon + 10], within(random, 110, 170), random)),
        INK.pine,
      ),
    ),
    hill(rolling(horizon + 20, 50, random), 0.6, seasonal(scene, INK.green), horizon + 200),
  ];
}

export const lantern = ([x, y]: Point): Art => [
  gold([rect(x - 1, 0, 2, y - 40), dome([x, y - 30], 20), spire([x, y + 34], 30, -22)]),
  light(svg(`M${x - 20} ${y - 30}h40l8 30l-13 34h-30l-13-34Z`), INK.lamp),
  gold(svg(`M${x - 7} ${y - 30}l-4 30l5 34M${x + 7} ${y - 30}l4 30l-5 34M${x - 28} ${y}h56`), { line: 1.6 }),
];

export const starTiles = (): Shape[] =>
  series(150, (_, index) =>
    sparkle([(index % 10) * 120 + (Math.floor(index / 10) % 2) * 60, Math.floor(index / 10) * 96], 9),
  );
