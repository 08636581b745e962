import { addDays } from '@ruya/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { periodsOf } from './periods';

it('six periods leave no gap between her first dream and today', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.nat(46_000), (ahead, back) => {
      const today = addDays('2026-01-01', ahead);
      const first = addDays(today, -back);
      const periods = periodsOf('all', today, first);
      expect(periods).toHaveLength(6);
      expect(periods[0].from <= first).toBe(true);
      expect(periods.every(({ from, to }) => from <= to)).toBe(true);
      expect(periods.map(({ to }) => to)).toEqual([
        ...periods.slice(1).map(({ from }) => addDays(from, -1)),
        today,
      ]);
    }),
    { seed: 1 },
  );
});

it.each([
  ['2027-01-05', '2026-11-30'],
  ['2026-11-29', '2026-08-01'],
  ['2026-07-31', '2025-10-01'],
  ['2022-01-01', '2022-01-01'],
])('a journal begun on %s is charted from %s', (first, from) => {
  expect(periodsOf('all', '2027-01-06', first)[0].from).toBe(from);
});
