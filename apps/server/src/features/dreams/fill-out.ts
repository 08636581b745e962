import type { Interpretation } from '@ruya/core';
import { sentencesOf, type DreamToInterpret, type Interpreter } from '@ruya/interpreter';
import { wordsOf } from '../../services/text-model/passage-fault';

const FEWEST_WORDS = 150;
/** Each round takes another of the lexicon's readings of the same dream. */
const ROUNDS = 3;

export function wordCount({ symbols, summary, psychMessage, guidance, affirmation }: Interpretation): number {
  const meanings = symbols.map(({ meaning }) => meaning);
  return wordsOf([summary, ...meanings, psychMessage, guidance, affirmation].join(' ')).length;
}

/** A dream with few symbols leaves a short reading. Passages of the lexicon's then follow the model's. */
export function fillOut(
  interpreter: Interpreter,
  dream: DreamToInterpret,
  reading: Interpretation,
): Interpretation {
  const filled = { ...reading };
  const recent = [...(dream.recent ?? [])];
  for (let round = 0; round < ROUNDS && wordCount(filled) < FEWEST_WORDS; round++) {
    const composed = interpreter.interpret({ ...dream, recent });
    if (composed.status !== 'ready') break;
    recent.unshift(composed.interpretation);
    for (const name of ['psychMessage', 'guidance'] as const) {
      const fresh = sentencesOf(composed.interpretation[name]).filter(
        (sentence) => !filled[name].includes(sentence),
      );
      if (fresh.length > 0 && wordCount(filled) < FEWEST_WORDS) filled[name] += `\n\n${fresh.join(' ')}`;
    }
  }
  return filled;
}
