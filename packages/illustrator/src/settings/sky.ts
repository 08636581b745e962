import type { Random } from '../../../core/src/random';
import { HEIGHT, WIDTH } from '../scene/scene';
import { form } from '../shapes/art';
import { puff } from '../shapes/clouds';
import { lerp, series, within } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import type { Layer } from '../styles/style';
import type { Setting } from './setting';
import { below, layer } from './terrain';

/** A bank of heaped cloud across the whole picture. */
function cloudBank(level: number, size: number, depth: number, random: Random): Layer {
  const heaps = series(Math.ceil((WIDTH / size) * 1.7) + 1, (t) =>
    form(
      puff([t * WIDTH + within(random, -40, 40), level + within(random, -0.08, 0.08) * size], size, random),
      INK.white,
    ),
  );
  return layer(
    'cloud',
    depth,
    form(
      below(() => level - size * 0.06),
      INK.white,
    ),
    ...heaps,
  );
}

export const sky: Setting = {
  middle: 'air',
  stage: ({ horizon, shore }, random) => ({
    distance: [
      cloudBank(horizon + 20, 300, 0.9, random),
      cloudBank(lerp(horizon, shore, 0.55), 460, 0.55, random),
    ],
    near: [cloudBank(shore + 130, 640, 0.25, random)],
    foreground: [cloudBank(HEIGHT + 30, 760, 0, random)],
  }),
};
