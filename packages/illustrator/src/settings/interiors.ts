import type { Random } from '@ruya/core';
import { draped, hang } from '../figures/cloth';
import { mix } from '../paint/color';
import { fractal } from '../paint/noise';
import { HEIGHT, WIDTH, type Scene } from '../scene/scene';
import { flat, form, gold, holeOf, light, placed, type Art } from '../shapes/art';
import { dome, spire } from '../shapes/buildings';
import { lerp, series, toward, within, type Point } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { arch, circle, ellipse, join, leaf, polygon, rect, sparkle, svg, type Shape } from '../shapes/paths';
import { cypress } from '../shapes/trees';
import type { Layer } from '../styles/style';
import { paving } from './country';
import { OPENING, type Setting } from './setting';
import {
  below,
  boulder,
  flowersInCorners,
  hill,
  layer,
  peaks,
  range,
  rolling,
  seasonal,
  valleyed,
} from './terrain';

const SPAN = OPENING.right - OPENING.left;
const SILL_DROP = 90;

const wallAround = (opening: Shape, floor: number): Shape =>
  join(rect(-40, -40, WIDTH + 80, floor + 40), holeOf(opening, WIDTH / 2));

function view(scene: Scene, random: Random): Layer[] {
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

const lantern = ([x, y]: Point): Art => [
  gold([rect(x - 1, 0, 2, y - 40), dome([x, y - 30], 20), spire([x, y + 34], 30, -22)]),
  light(svg(`M${x - 20} ${y - 30}h40l8 30l-13 34h-30l-13-34Z`), INK.lamp),
  gold(svg(`M${x - 7} ${y - 30}l-4 30l5 34M${x + 7} ${y - 30}l4 30l-5 34M${x - 28} ${y}h56`), { line: 1.6 }),
];

const starTiles = (): Shape[] =>
  series(150, (_, index) =>
    sparkle([(index % 10) * 120 + (Math.floor(index / 10) % 2) * 60, Math.floor(index / 10) * 96], 9),
  );

function carpet(top: number): Art {
  const rug = (inset: number): Shape =>
    polygon([
      [170 + inset, top + inset * 0.5],
      [910 - inset, top + inset * 0.5],
      [1120 - inset * 1.5, 1860 - inset * 0.7],
      [-40 + inset * 1.5, 1860 - inset * 0.7],
    ]);
  const middle: Point = [WIDTH / 2, (top + 1860) / 2];
  const petals = series(16, (_, index) => leaf([0, 0], index * 22.5, 230, 44));
  const medallion = join(petals).transform({
    a: 1,
    b: 0,
    c: 0,
    d: (1860 - top) / 900,
    e: middle[0],
    f: middle[1],
  });
  return [
    form(rug(0), INK.wine),
    flat(rug(22), INK.sand, { line: 5 }),
    flat(rug(62), INK.navy),
    flat(rug(62), INK.sand, { line: 2 }),
    flat(medallion, INK.wine),
    flat(medallion, INK.sand, { line: 1.5, alpha: 0.6 }),
  ];
}

export const room: Setting = {
  middle: 'land',
  enclosed: true,
  stage(scene, random) {
    const sill = scene.horizon + SILL_DROP;
    const floor = sill + 50;
    const opening = arch([WIDTH / 2, sill], SPAN, sill - 450);
    const wall = wallAround(opening, floor);

    const curtain = draped(
      hang(
        [
          [-30, -20],
          [-30, 700],
          [-30, floor + 30],
        ],
        [
          [190, -20],
          [130, 520],
          [62, 1000],
          [110, floor + 30],
        ],
        [0, 10],
        random,
      ),
      INK.wine,
      random,
    );
    return {
      distance: view(scene, random),
      near: [
        layer(
          'ground',
          0.22,
          form(
            below(() => floor - 4),
            INK.brown,
          ),
          flat(paving(scene, floor, 150).slice(0, 21), INK.bark, { line: 1.6, alpha: 0.45 }),
        ),
        layer(
          'scenery',
          0.14,
          form(wall, mix(INK.coral, INK.violet, 0.42)),
          flat(starTiles(), INK.sand, { inside: wall, alpha: 0.35 }),
          flat(opening, INK.cream, { line: 18 }),
          gold(opening, { line: 3 }),
          form(rect(OPENING.left - 40, sill - 6, SPAN + 80, 24), INK.cream),
        ),
        layer(
          'scenery',
          0.1,
          ...carpet(floor + 70),
          ...curtain,
          ...placed(curtain, { at: [WIDTH, 0], flip: true }),
          ...lantern([330, 150]),
          ...lantern([750, 110]),
        ),
      ],
      foreground: [],
    };
  },
};

/** An arcade of striped arches: a school, a hospital, a palace. */
export const hall: Setting = {
  middle: 'land',
  enclosed: true,
  stage(scene, random) {
    const floor = scene.horizon + SILL_DROP;
    const bay = (grow: number, foot: number): Shape =>
      arch([WIDTH / 2, foot], SPAN + grow * 2, foot - 530 + grow * 0.6);
    const wall = (grow: number, foot: number, depth: number): Layer => {
      const inside = wallAround(bay(grow, foot), foot);
      const surround = join(
        arch([WIDTH / 2, foot], SPAN + grow * 2 + 76, foot - 488 + grow * 0.6),
        holeOf(bay(grow, foot), WIDTH / 2),
      );
      const columns = [-1, 1].map((side) => WIDTH / 2 + side * (SPAN / 2 + grow + 30));
      const stripes = series(15, (t) =>
        polygon([
          [WIDTH / 2, 980],
          toward([WIDTH / 2, 980], 92 + t * 170, 900),
          toward([WIDTH / 2, 980], 98 + t * 170, 900),
        ]),
      );

      return layer(
        'scenery',
        depth,
        form(inside, mix(INK.teal, INK.navy, 0.55)),
        flat(starTiles(), INK.cream, { inside, alpha: 0.3 }),
        flat(surround, INK.cream),
        flat(stripes, INK.tile, { inside: surround }),
        form(
          columns.flatMap((x) => [
            rect(x - 28, 990, 56, foot - 990),
            rect(x - 40, 970, 80, 26),
            rect(x - 40, foot - 30, 80, 34),
          ]),
          INK.cream,
        ),
      );
    };
    const balustrade = [
      rect(0, floor - 96, WIDTH, 12),
      ...series(28, (t) => ellipse([t * WIDTH, floor - 42], 9, 48)),
    ];
    return {
      distance: view(scene, random),
      near: [
        layer('scenery', 0.4, form(balustrade, INK.cream)),
        layer(
          'ground',
          0.2,
          form(
            below(() => floor - 4),
            INK.cream,
          ),
          flat(paving(scene, floor, 210), INK.slate, { line: 2, alpha: 0.4 }),
        ),
        wall(0, floor + 6, 0.36),
        wall(86, floor + 110, 0.14),
        layer('scenery', 0.1, ...lantern([210, 150]), ...lantern([540, 120]), ...lantern([870, 150])),
      ],
      foreground: [flowersInCorners(INK.white, random)],
    };
  },
};

export const cave: Setting = {
  middle: 'land',
  enclosed: true,
  stage(scene, random) {
    const floor = scene.horizon + SILL_DROP;
    const place = random() * 50;
    const rockFace = (grow: number, foot: number): Shape => {
      const mouth = series(150, (t): Point => {
        const rough = 1 + fractal(t * 9 + place, grow, 4) * 0.08;
        return [
          WIDTH / 2 - Math.cos(t * Math.PI) * (440 + grow) * rough,
          foot - Math.sin(t * Math.PI) ** 0.6 * (foot - 540 + grow * 0.6) * rough,
        ];
      });
      return polygon([[-40, -40], [-40, foot], ...mouth, [WIDTH + 40, foot], [WIDTH + 40, -40]]);
    };
    const crystals = (x: number): Shape[] =>
      series(7, (t) =>
        leaf([x + (t - 0.5) * 90, HEIGHT - 90], lerp(222, 138, t), within(random, 110, 220), 30),
      );
    return {
      distance: view(scene, random),
      near: [
        layer('rock', 0.19, form(rockFace(0, floor + 60), INK.slate)),
        hill(rolling(floor + 10, 30, random), 0.2, mix(INK.slate, INK.brown, 0.35)),
        layer(
          'rock',
          0.05,
          form(
            [
              rockFace(80, floor + 260),
              boulder([0, floor + 270], 130, random),
              boulder([WIDTH, floor + 270], 130, random),
            ],
            mix(INK.slate, INK.black, 0.55),
          ),
        ),
      ],
      foreground: [
        layer(
          'plant',
          0,
          light([...crystals(120), ...crystals(WIDTH - 120)], INK.lilac, { alpha: 0.85 }),
          light(
            series(20, () => circle([random() * WIDTH, within(random, 40, 240)], 2.5)),
            INK.ice,
          ),
          form(
            [boulder([110, HEIGHT - 20], 190, random), boulder([WIDTH - 110, HEIGHT - 20], 190, random)],
            INK.black,
          ),
        ),
      ],
    };
  },
};
