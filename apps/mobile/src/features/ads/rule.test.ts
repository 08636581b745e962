import { DAY_MS, MINUTE_MS } from '@ruya/core';
import fc from 'fast-check';
import { after, FRESH, mayShow } from './rule';

const LISTS = ['/tests', '/results', '/cards/history', '/mood/history'];
const CALM = [
  '/',
  '/dreams',
  '/dream/new',
  '/dream/7',
  '/correct/7',
  '/patterns',
  '/symbols',
  '/mood',
  '/test/ay',
];

const step = fc.record({
  wait: fc.oneof({ weight: 20, arbitrary: fc.nat(MINUTE_MS) }, { weight: 1, arbitrary: fc.nat(2 * DAY_MS) }),
  does: fc.oneof(
    { weight: 40, arbitrary: fc.constant('action') },
    { weight: 1, arbitrary: fc.constant('crisis') },
    { weight: 40, arbitrary: fc.constantFrom(...LISTS, ...CALM, '/readings') },
  ),
});

test('whatever she does, ads keep their places and distances, and show when they are due', () => {
  let interstitials = 0;
  fc.assert(
    fc.property(fc.array(step, { minLength: 50, maxLength: 300 }), (steps) => {
      const history: { at: number; what: string }[] = [];
      let [state, now] = [FRESH, Date.UTC(2027, 0, 1)];
      const within = (time: number, what: string) =>
        history.some((past) => past.what === what && now - past.at < time);
      for (const { wait, does } of steps) {
        now += wait;
        if (does === 'action' || does === 'crisis') {
          state = after(state, { type: does }, now);
          history.push({ at: now, what: does });
          continue;
        }
        const quiet = within(DAY_MS, 'crisis');
        const actions = history.length - 1 - history.findLastIndex(({ what }) => what !== 'action');
        const due =
          !quiet && actions >= 5 && !within(4 * MINUTE_MS, 'ad') && ['/tests', '/readings'].includes(does);
        expect(mayShow('banner', does, state, now)).toBe(!quiet && LISTS.includes(does));
        expect(mayShow('interstitial', does, state, now)).toBe(due);
        if (!due) continue;
        interstitials++;
        state = after(state, { type: 'interstitial', id: 'ad' }, now);
        history.push({ at: now, what: 'ad' });
      }
    }),
    { seed: 7, numRuns: 60 },
  );
  expect(interstitials).toBeGreaterThan(60);
});

test('a screen that the rule doesn’t know has no ads', () => {
  const due = { ...FRESH, actionsSinceAd: 99 };
  fc.assert(
    fc.property(
      fc.constantFrom('banner', 'interstitial'),
      fc.constantFrom(...LISTS),
      fc.string(),
      (format, list, rest) =>
        [`/dream${rest}`, `${list}/${rest}`].every((path) => !mayShow(format, path, due, 0)),
    ),
    { seed: 7 },
  );
});
