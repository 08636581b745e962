import { colors, pointOn } from '@/ui';
import { animation, bar, disc, fill, group, star, stroke, through } from '@/ui/art/lottie-parts';

const SECONDS = 8;
const RAY_LENGTHS = [22, 8, 14, 8];
const RAY_COUNT = 64;

const rays = Array.from({ length: RAY_COUNT }, (_, i) => {
  const length = RAY_LENGTHS[i % RAY_LENGTHS.length] ?? 0;
  return group([bar([0, -62 - length / 2], [0.8, length]), fill(colors.gold)], {
    rotation: (360 * i) / RAY_COUNT,
  });
});

const stars = [0, 1, 2, 3].map((i) =>
  group([star(pointOn(0, 0, 92, i / 4), 7), fill(colors.goldLight)], {
    opacity: through(i % 2 ? [100, 25, 100, 25, 100] : [25, 100, 25, 100, 25], SECONDS),
  }),
);

/** The Moon waxes and wanes inside a turning ring of rays, while four stars circle the other way. */
export const INTERPRETING = animation(200, SECONDS, [
  group(rays, { rotation: through([0, 45], SECONDS, 'linear'), opacity: through([45, 85, 45], SECONDS) }),
  group(stars, { rotation: through([0, -180], SECONDS, 'linear') }),
  group([disc(56), stroke(colors.gold, 1.4), fill(colors.well)]),
  group([disc(28), fill(colors.gold)]),
  group([disc(24), fill(colors.well)], {
    position: through(
      [
        [6, -4],
        [24, -17],
        [6, -4],
      ],
      SECONDS,
    ),
  }),
  group([star([0, 0], 8), fill(colors.goldLight)], {
    position: [13, -9],
    scale: through(
      [
        [100, 100],
        [0, 0],
        [100, 100],
      ],
      SECONDS,
    ),
  }),
]);
