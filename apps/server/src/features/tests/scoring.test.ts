import { seededRandom } from '@ruya/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reachOf } from './reach';
import { percentages, ranking, scoresOf } from './scoring';

const winnerOf = (points, answers) => ranking(scoresOf(points, answers))[0];
const allAnswers = (points) =>
  points.reduce((sheets, options) => sheets.flatMap((sheet) => options.map((_, at) => [...sheet, at])), [[]]);

const smallTests = fc.integer({ min: 2, max: 5 }).chain((outcomes) => {
  const option = fc.array(fc.nat(3), { minLength: outcomes, maxLength: outcomes });
  return fc.array(fc.array(option, { minLength: 2, maxLength: 3 }), { minLength: 1, maxLength: 5 });
});

// prettier-ignore
const POINTS = [[[1, 0, 2], [0, 3, 0]], [[2, 0, 0], [0, 0, 3]]];

test('a score is the sum of the chosen weights, and a tie goes to the outcome listed first', () => {
  expect(scoresOf(POINTS, [0, 1])).toEqual([1, 0, 5]);
  expect(winnerOf(POINTS, [0, 1])).toBe(2);
  expect(scoresOf(POINTS, [1, 1])).toEqual([0, 3, 3]);
  expect(winnerOf(POINTS, [1, 1])).toBe(1);
});

test.each([[[]], [[0]], [[0, 0, 0]], [[0, 2]]])('%j is not one option of every question', (answers) =>
  expect(scoresOf(POINTS, answers)).toBeNull(),
);

test('percentages add up to 100, keep their order, and are off by a point at most', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 500 }), { minLength: 1 }), (list) => {
      const scores = list.toSorted((a, b) => b - a);
      const total = scores.reduce((a, b) => a + b);
      const percents = percentages(scores);
      expect(percents.reduce((a, b) => a + b)).toBe(100);
      expect(percents).toEqual(percents.toSorted((a, b) => b - a));
      percents.forEach((percent, at) =>
        expect(Math.abs(percent - (100 * scores[at]) / total)).toBeLessThanOrEqual(1),
      );
    }),
  );
});

test('the search agrees with trying every set of answers', () => {
  fc.assert(
    fc.property(smallTests, (points) => {
      const winners = new Set(allAnswers(points).map((answers) => winnerOf(points, answers)));
      for (const outcome of points[0][0].keys())
        expect(reachOf(points, outcome)).toBe(winners.has(outcome) ? 'reachable' : 'unreachable');
    }),
    { numRuns: 400 },
  );
});

function largeTest(seed, questions, options, weightsOf) {
  const random = seededRandom(seed);
  const upTo = (most) => Math.floor(random() * (most + 1));
  return Array.from({ length: questions }, () =>
    Array.from({ length: options }, (_, at) => weightsOf(upTo, at)),
  );
}

test('in the largest test allowed, it finds each outcome and rules out one that another overshadows', () => {
  const points = largeTest('large', 200, 12, (upTo) => {
    const weights = Array.from({ length: 99 }, () => upTo(5));
    return [...weights, weights[0]];
  });
  expect([0, 50, 98, 99].map((outcome) => reachOf(points, outcome))).toEqual([
    ...Array(3).fill('reachable'),
    'unreachable',
  ]);
});

test('it gives up, and says so, where the answers are too many to rule out', () => {
  // The last outcome gets the mean of the others, so it can beat any one of them but never all.
  const points = largeTest('hard', 60, 6, (upTo) => {
    const weights = Array.from({ length: 5 }, () => 5 * upTo(20));
    return [...weights, weights.reduce((a, b) => a + b) / 5];
  });
  expect(reachOf(points, 5)).toBe('not found');
});
