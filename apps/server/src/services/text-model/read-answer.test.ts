import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readAnswer } from './read-answer';

const text = fc.string({ unit: fc.constantFrom(...'aş "\\{}:,\n🌙') });
const answers = fc.record({ first: text, extra: fc.array(text), last: text });

async function wholePassages(answer, size, into = []) {
  async function* pieces() {
    for (let at = 0; at < answer.length; at += size) yield answer.slice(at, at + size);
  }
  for await (const { name, text, whole } of readAnswer(pieces(), ['first', 'last']))
    if (whole) into.push([name, text]);
  return into;
}

it('reads the same passages however the answer is split', () =>
  fc.assert(
    fc.asyncProperty(answers, fc.integer({ min: 1, max: 9 }), fc.nat(2), async (answer, size, indent) => {
      expect(await wholePassages(JSON.stringify(answer, null, indent), size)).toEqual([
        ['first', answer.first],
        ['last', answer.last],
      ]);
    }),
    { seed: 4 },
  ));

it('never completes an answer that breaks off, nor takes part of a passage for the whole', () =>
  fc.assert(
    fc.asyncProperty(answers, fc.nat(), async (answer, cut) => {
      const json = JSON.stringify(answer);
      const read = [];
      await expect(wholePassages(json.slice(0, cut % json.length), 3, read)).rejects.toMatchObject({
        code: 'invalid_json',
      });
      expect([[], [['first', answer.first]]]).toContainEqual(read);
    }),
    { seed: 4 },
  ));
