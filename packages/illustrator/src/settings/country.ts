import type { Random } from '@ruya/core';
import { mix } from '../paint/color';
import { HEIGHT, WIDTH, type Scene } from '../scene/scene';
import { flat, form, light, placed } from '../shapes/art';
import { konak, mosque, streetLamp, tower } from '../shapes/buildings';
import { lerp, nth, series, within, type Point } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { arch, circle, polygon, polyline, rect, ribbon, svg, type Shape } from '../shapes/paths';
import { stalk, wheatEar } from '../shapes/plants';
import { boughs, cypress, foliage, leafyTree } from '../shapes/trees';
import type { Layer } from '../styles/style';
import type { Setting } from './setting';
import {
  below,
  flowersInCorners,
  hill,
  layer,
  peaks,
  range,
  rolling,
  seasonal,
  shrubs,
  turf,
  valleyed,
} from './terrain';

function farmland(scene: Scene, random: Random): Layer[] {
  const { horizon, shore } = scene;
  const brow = rolling(horizon + 6, 70, random);
  return [
    range(valleyed(peaks(horizon, 240, random), scene), horizon + 40, 0.92),
    layer(
      'scenery',
      0.62,
      form(
        [40, 76, 130, 960, 1010, 1040].map((x) =>
          cypress([x, brow(x) + 10], within(random, 90, 150), random),
        ),
        INK.pine,
      ),
    ),
    hill(brow, 0.66, seasonal(scene, INK.green)),
    hill(rolling(horizon + 36, 40, random), 0.48, seasonal(scene, INK.lime)),
    hill(
      rolling(lerp(horizon, shore, 0.65), 60, random),
      0.32,
      seasonal(scene, mix(INK.lime, INK.yellow, 0.2)),
    ),
  ];
}

export const meadow: Setting = {
  middle: 'land',
  wild: true,
  stage(scene, random) {
    const wheat = series(22, (_, index) =>
      wheatEar(
        stalk(
          [index % 2 ? within(random, 0, 330) : WIDTH - within(random, 0, 330), HEIGHT],
          within(random, 150, 260),
          within(random, -12, 18),
        ),
        19,
      ),
    );
    return {
      distance: farmland(scene, random),
      near: [turf(scene, INK.green, random, 60)],
      foreground: [layer('plant', 0, form(wheat, INK.yellow)), flowersInCorners(INK.red, random)],
    };
  },
};

export const road: Setting = {
  middle: 'land',
  wild: true,
  stage(scene, random) {
    const { horizon } = scene;
    const centre = (t: number): Point => [
      lerp(600, 420, t) + Math.sin(t ** 0.5 * 8) * 130 * (1 - t) * t ** 0.3,
      lerp(horizon + 10, HEIGHT + 30, t),
    ];
    const verge = (t: number, side: number): Point => [centre(t)[0] + side * lerp(4, 520, t), centre(t)[1]];
    const edge = (side: number): Point[] => series(60, (t) => verge(t * t, side));
    const way = polygon([...edge(-1), ...edge(1).reverse()]);
    const ruts = [-0.35, 0.35].map((side) => ribbon((t) => verge(t * t, side), [0, 1, 3, 8], 60));
    return {
      distance: farmland(scene, random),
      near: [
        turf(scene, INK.green, random, 24),
        layer('ground', 0.25, form(way, INK.cream), flat(ruts, INK.brown, { alpha: 0.3 })),
      ],
      foreground: [flowersInCorners(INK.yellow, random)],
    };
  },
};

export const garden: Setting = {
  middle: 'land',
  stage(scene, random) {
    const { horizon } = scene;
    const bloom = seasonal(scene, INK.pink);
    const railing = [
      rect(0, horizon - 44, WIDTH, 7),
      rect(0, horizon - 6, WIDTH, 12),
      ...series(46, (t) => arch([t * WIDTH, horizon], 9, 62)),
    ];
    const overhead = [
      boughs([-30, 150], 106, 150, 4, 12, random),
      boughs([WIDTH + 30, 130], 254, 140, 4, 12, random),
    ];
    const tips = overhead.flatMap((bough) => bough.tips);
    return {
      distance: [
        hill(rolling(horizon - 40, 110, random), 0.9, seasonal(scene, INK.green)),
        layer(
          'scenery',
          0.66,
          form(
            [250, 310, 800, 870].map((x) => cypress([x, horizon], within(random, 200, 300), random)),
            INK.pine,
          ),
        ),
        layer(
          'scenery',
          0.5,
          ...leafyTree([70, horizon], 440, bloom, random),
          ...leafyTree([WIDTH - 30, horizon], 380, bloom, random),
          form(railing, INK.white),
        ),
        hill(() => horizon + 4, 0.4, seasonal(scene, INK.lime)),
        hill(rolling(horizon + 170, 50, random), 0.28, seasonal(scene, mix(INK.lime, INK.green, 0.5))),
        shrubs(scene, seasonal(scene, INK.green), random, bloom),
      ],
      near: [
        turf(scene, INK.green, random, 50),
        layer(
          'scenery',
          0.1,
          form(
            overhead.map((bough) => bough.wood),
            INK.bark,
          ),
          ...foliage(tips, 42, bloom, random),
        ),
      ],
      foreground: [flowersInCorners(INK.red, random), flowersInCorners(INK.pink, random)],
    };
  },
};

/** Lines of paving that run to the horizon. */
export function paving({ horizon }: Scene, from: number, pitch: number): Shape[] {
  const spread = (from - horizon) / (HEIGHT - horizon);
  const along = series(21, (t) => (t - 0.5) * 20 * pitch).map((x) =>
    svg(`M${WIDTH / 2 + x * spread} ${from}L${WIDTH / 2 + x} ${HEIGHT}`),
  );
  const across = series(10, (t) => lerp(from, HEIGHT, t ** 1.8)).map((y) =>
    polyline([
      [0, y],
      [WIDTH, y],
    ]),
  );
  return [...along, ...across];
}

const FACADES = [INK.coral, INK.cream, INK.teal, INK.yellow, INK.pink, INK.ice];

export const city: Setting = {
  middle: 'land',
  stage(scene, random) {
    const { horizon, shore } = scene;
    const blocks = series(30, (t) => ({
      x: t * WIDTH - 20,
      height: within(random, 50, 130) + Math.abs(t - 0.5) * 130,
    }));
    const windows = blocks.flatMap(({ x, height }) =>
      series(4, () =>
        rect(
          x + 6 + Math.floor(random() * 3) * 11,
          horizon - 14 - Math.floor((random() * (height - 20)) / 16) * 16,
          5,
          8,
        ),
      ),
    );
    const house = (x: number, drop: number, scale: number): Layer['art'] =>
      placed(konak(nth(FACADES, Math.floor(random() * FACADES.length)), random), {
        at: [x, horizon + drop],
        scale,
      });
    const unlit = (art: Layer['art']): Layer['art'] => art.filter((part) => part.finish === 'form');
    const bulbs = series(15, (t): Point => [t * WIDTH, 110 + Math.sin(t * Math.PI) * 84]);
    return {
      distance: [
        layer(
          'scenery',
          0.92,
          ...placed(unlit(mosque(INK.slate)), { at: [330, horizon - 70], scale: 0.72 }),
          ...placed(unlit(tower(INK.slate)), { at: [900, horizon - 70], scale: 0.56 }),
          form(rect(0, horizon - 74, WIDTH, 90), INK.slate),
        ),
        layer(
          'scenery',
          0.72,
          form(
            blocks.map(({ x, height }) => rect(x, horizon - height, 44, height + 10)),
            INK.slate,
          ),
          light(windows, INK.lamp, { alpha: 0.8 }),
        ),
        layer(
          'ground',
          0.3,
          form(
            below(() => horizon),
            seasonal(scene, INK.stone),
          ),
          flat(paving(scene, horizon + 12, 190), INK.slate, { line: 1.6, alpha: 0.4 }),
        ),
        layer('scenery', 0.52, ...house(270, 14, 0.55), ...house(WIDTH - 130, 14, 0.6)),
        layer('scenery', 0.36, ...house(130, 40, 0.85), ...house(WIDTH + 30, 44, 1), ...house(-50, 90, 1.3)),
      ],
      near: [
        layer(
          'scenery',
          0.1,
          ...placed(streetLamp(), { at: [30, shore + 60], scale: 1.5 }),
          flat(polyline(bulbs), INK.black, { line: 2 }),
          light(
            bulbs.map(([x, y]) => circle([x, y + 9], 8)),
            INK.lamp,
          ),
        ),
      ],
      foreground: [flowersInCorners(INK.pink, random)],
    };
  },
};
