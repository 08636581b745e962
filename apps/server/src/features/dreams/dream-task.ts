import { ZODIAC, type Interpretation } from '@ruya/core';
import type { DreamToInterpret, Interpreter } from '@ruya/interpreter';
import type { TextTask } from '../../services/text-model';
import { DREAM_INSTRUCTIONS, DREAM_SECTIONS, LONGER_SECTIONS } from './dream-prompt';
import { fillOut } from './fill-out';
import { inventedSymbol } from './invented-symbol';

export type DreamTask = TextTask<Interpretation, keyof typeof DREAM_SECTIONS>;

/** Each costs about 20 tokens of reading before the first word is written. */
const GROUNDING_SYMBOLS = 4;
const FEW_SYMBOLS = 2;

export function dreamTask(
  interpreter: Interpreter,
  dream: DreamToInterpret,
  composed: Interpretation,
): DreamTask {
  const { lexicon, finder } = interpreter;
  const { text, sign } = dream;
  const essences = composed.symbols
    .slice(0, GROUNDING_SYMBOLS)
    .map(({ id, symbol }) => [symbol, lexicon.symbols.find((entry) => entry.id === id)?.essence]);
  const facts = { burç: ZODIAC[sign].name, semboller: Object.fromEntries(essences), rüya: text };
  return {
    compose: () => composed,
    instructions: DREAM_INSTRUCTIONS,
    sections: composed.symbols.length < FEW_SYMBOLS ? LONGER_SECTIONS : DREAM_SECTIONS,
    facts,
    fault: (name, passage) =>
      inventedSymbol(finder, passage, [text, facts.burç, ...essences.flat()].join('. '), name === 'summary')
        ? 'invented_symbol'
        : null,
    accept: (passages) => fillOut(interpreter, dream, { ...composed, ...passages }),
  };
}
