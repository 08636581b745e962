import { ZODIAC, type Interpretation } from '@ruya/core';
import type { DreamToInterpret, Interpreter } from '@ruya/interpreter';
import type { TextTask } from '../../services/text-model';
import { wordsOf } from '../../services/text-model/passage-fault';
import { DREAM_INSTRUCTIONS, DREAM_SECTIONS } from './dream-prompt';
import { inventedSymbol } from './invented-symbol';

export type DreamTask = TextTask<Interpretation, keyof typeof DREAM_SECTIONS>;

const FEWEST_WORDS = 150;
/** Each costs about 20 tokens of reading before the first word is written. */
const GROUNDING_SYMBOLS = 4;

export function wordCount({ symbols, summary, psychMessage, guidance, affirmation }: Interpretation): number {
  const meanings = symbols.map(({ meaning }) => meaning);
  return wordsOf([summary, ...meanings, psychMessage, guidance, affirmation].join(' ')).length;
}

/** A dream with few symbols leaves a short reading. The lexicon's own passages then follow the model's. */
function filledOut(reading: Interpretation, composed: Interpretation): Interpretation {
  return (['psychMessage', 'affirmation', 'summary'] as const).reduce(
    (filled, name) =>
      wordCount(filled) < FEWEST_WORDS ? { ...filled, [name]: `${filled[name]} ${composed[name]}` } : filled,
    reading,
  );
}

export function dreamTask(
  { lexicon, finder }: Interpreter,
  { text, sign }: DreamToInterpret,
  composed: Interpretation,
): DreamTask {
  const essences = composed.symbols
    .slice(0, GROUNDING_SYMBOLS)
    .map(({ id, symbol }) => [symbol, lexicon.symbols.find((entry) => entry.id === id)?.essence]);
  const facts = { burç: ZODIAC[sign].name, semboller: Object.fromEntries(essences), rüya: text };
  return {
    compose: () => composed,
    instructions: DREAM_INSTRUCTIONS,
    sections: DREAM_SECTIONS,
    facts,
    fault: (name, passage) =>
      inventedSymbol(finder, passage, [text, facts.burç, ...essences.flat()].join('. '), name === 'summary')
        ? 'invented_symbol'
        : null,
    accept: (passages) => filledOut({ ...composed, ...passages }, composed),
  };
}
