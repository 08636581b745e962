import fc from 'fast-check';
import { withWords } from './utterance';

test('a revision replaces the earlier words, after what she typed and before what she types', () => {
  const first = withWords('Evdeydim.', 'bir kedi');
  expect(withWords(`${first.text} (gri)`, 'iki kedi vardı', first.utterance).text).toBe(
    'Evdeydim. İki kedi vardı (gri)',
  );
});

test('words that she has edited are hers, and only further ones are added', () => {
  const first = withWords('', 'bir kedi');
  expect(withWords('Bir köpek', 'bir kedi vardı', first.utterance).text).toBe('Bir köpek vardı');
});

test('whatever she types, wherever, while she speaks, is all there afterwards', () => {
  const words = fc
    .array(fc.constantFrom('ay', 'ılık', 'deniz', 'vardı.'), { minLength: 1 })
    .map((list) => list.join(' '));
  const step = fc.record({ heard: words, at: fc.nat(60), isFinal: fc.boolean() });
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      let state = { text: '', utterance: undefined };
      for (const { heard, at, isFinal } of steps) {
        const typed = `${state.text.slice(0, at)}#${state.text.slice(at)}`;
        state = withWords(typed, heard, isFinal ? undefined : state.utterance);
      }
      expect(state.text.split('#')).toHaveLength(steps.length + 1);
    }),
    { seed: 1 },
  );
});
