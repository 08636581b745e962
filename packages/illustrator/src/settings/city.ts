import { HEIGHT, WIDTH, type Scene } from '../scene/scene';
import { flat, form, light, placed } from '../shapes/art';
import { konak, mosque, streetLamp, tower } from '../shapes/buildings';
import { lerp, nth, series, within, type Point } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle, polyline, rect, svg, type Shape } from '../shapes/paths';
import type { Layer } from '../styles/style';
import { flowersInCorners } from './greenery';
import type { Setting } from './setting';
import { below, layer, seasonal } from './terrain';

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
      foreground: [flowersInCorners(scene, INK.pink, random)],
    };
  },
};
