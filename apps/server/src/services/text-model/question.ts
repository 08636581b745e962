import type { Question } from './engine';
import { houseRules } from './house-rules';
import type { Section, TextTask } from './text-model';

/** A Turkish word costs 2.2 to 2.6 tokens in a multilingual model, and up to 5 in others. */
const MOST_TOKENS_A_WORD = 5;
const WORDS_A_SENTENCE = 8;
/** How chat templates spell their marks: `<|im_end|>`, `[INST]`. A server would obey them in her text. */
const TEMPLATE_MARK = /<|\[(?=\/?[A-Z_]+\])/g;

export const mostWords = ({ words }: Section): number => words * 2;

/** Asks for the sections that are `wanted`. The system prompt names them all, so a retry finds it cached. */
export function questionOf<Name extends string>(
  { instructions, sections, facts }: TextTask<unknown, Name>,
  wanted = Object.keys(sections) as Name[],
): Question {
  return {
    kind: instructions,
    system: houseRules(instructions, sections),
    prompt: JSON.stringify(facts).replace(TEMPLATE_MARK, (mark) => `\\u00${mark.charCodeAt(0).toString(16)}`),
    fields: wanted.map((name) => {
      const { words, sentences = Math.ceil(words / WORDS_A_SENTENCE) } = sections[name];
      return { name, sentences };
    }),
    maxTokens: wanted.reduce((sum, name) => sum + mostWords(sections[name]) * MOST_TOKENS_A_WORD, 0),
  };
}
