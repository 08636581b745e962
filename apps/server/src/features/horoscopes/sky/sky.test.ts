import { addDays, moonOn, turkeyDay } from '@ruya/core';
import { SearchMoonQuarter } from 'astronomy-engine';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { eventsOn } from './events';
import { preciseMoonOn } from './positions';

const day = fc.integer({ min: 0, max: 20 * 365 }).map((days) => addDays('2020-01-01', days));

test.each([
  ['2027-02-06', { kind: 'solar_eclipse', sign: 'aquarius' }],
  ['2027-08-02', { kind: 'solar_eclipse', sign: 'leo' }],
  ['2024-04-08', { kind: 'solar_eclipse', sign: 'aries' }],
  ['2025-09-07', { kind: 'lunar_eclipse', sign: 'pisces' }],
  ['2025-01-14', { kind: 'full', sign: 'cancer' }],
  ['2026-03-20', { kind: 'ingress', planet: 'sun', sign: 'aries' }],
  ['2025-06-10', { kind: 'ingress', planet: 'jupiter', sign: 'cancer' }],
  ['2025-09-01', { kind: 'return', planet: 'saturn', sign: 'pisces' }],
  ['2025-03-15', { kind: 'retrograde', planet: 'mercury', sign: 'aries' }],
  ['2025-04-13', { kind: 'direct', planet: 'venus', sign: 'pisces' }],
])('the sky of %s has the published event', (date, event) => {
  expect(eventsOn(date)).toContainEqual({ date, ...event });
});

test('a quarter is named on the day on which it is exact, and on no day beside it', () => {
  fc.assert(
    fc.property(day, (from) => {
      const { quarter, time } = SearchMoonQuarter(new Date(from));
      const phase = ['new', 'first_quarter', 'full', 'last_quarter'][quarter];
      const named = [-1, 0, 1].map(
        (days) => preciseMoonOn(addDays(turkeyDay(time.date), days)).phase === phase,
      );
      expect(named).toEqual([false, true, false]);
    }),
  );
});

test('the phone’s short series follows the ephemeris', () => {
  const days = Array.from({ length: 3650 }, (_, index) => addDays('2025-01-01', index));
  const differing = days.filter((date) => {
    const [rough, precise] = [moonOn(date), preciseMoonOn(date)];
    if (rough.phase === precise.phase)
      expect(Math.abs(((rough.angle - precise.angle + 540) % 360) - 180)).toBeLessThan(0.2);
    return rough.phase !== precise.phase || rough.sign !== precise.sign;
  });
  expect(differing.length).toBeLessThan(days.length / 200);
});
