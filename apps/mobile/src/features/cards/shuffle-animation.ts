import { colors, pointOn } from '@/ui';
import { animation, bar, disc, fill, group, star, stroke, through } from '@/ui/art/lottie-parts';

export const SHUFFLE_SECONDS = 1.8;
const CARDS = 7;
const SPARKS = 10;

const back = [
  group([star([0, 0], 15), star([0, -44], 6), star([0, 44], 6), fill(colors.gold)]),
  group([disc(24), bar([0, 0], [68, 124]), stroke(colors.goldDeep, 1)]),
  group([bar([0, 0], [78, 134]), stroke(colors.gold, 1.6), fill(colors.raised)]),
];

/** The deck is cut to both sides, gathered, and opened into a fan. */
const cards = Array.from({ length: CARDS }, (_, at) => {
  const fanned = at - (CARDS - 1) / 2;
  const side = at % 2 ? 1 : -1;
  const cut = (way: number): number[] => [way * side * (46 + at * 3), -at * 2];
  const [home, inFan] = [
    [0, 0],
    [fanned * 21, fanned ** 2 * 2.4],
  ];
  return group(back, {
    position: through([home, cut(1), home, cut(-1), home, inFan, home], SHUFFLE_SECONDS),
    rotation: through([0, side * 12, 0, -side * 12, 0, fanned * 11, 0], SHUFFLE_SECONDS),
  });
});

const sparks = Array.from({ length: SPARKS }, (_, at) =>
  group([star(pointOn(0, 0, 128, at / SPARKS), at % 2 ? 5 : 8), fill(colors.goldLight)], {
    opacity: through(at % 2 ? [20, 100, 20, 100, 20] : [100, 20, 100, 20, 100], SHUFFLE_SECONDS),
  }),
);

export const SHUFFLE = animation(280, SHUFFLE_SECONDS, [
  group(sparks, { rotation: through([0, 720 / SPARKS], SHUFFLE_SECONDS, 'linear') }),
  ...cards,
]);
