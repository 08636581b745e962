import type { Question } from './engine';
import { houseRules } from './house-rules';
import type { Section, TextTask } from './text-model';

/** A Turkish word costs 2.2 to 2.6 tokens in a multilingual model, and up to 5 in others. */
const MOST_TOKENS_A_WORD = 5;

export const mostWords = ({ words }: Section): number => words * 2;

/** Asks for the sections that are `wanted`. The system prompt names them all, so a retry finds it cached. */
export function questionOf<Name extends string>(task: TextTask<unknown, Name>, wanted: Name[]): Question {
  return {
    system: houseRules(task.instructions, task.sections),
    prompt: JSON.stringify(task.facts),
    schema: {
      type: 'object',
      properties: Object.fromEntries(wanted.map((name) => [name, { type: 'string' }])),
      required: wanted,
      additionalProperties: false,
    },
    maxTokens: wanted.reduce((sum, name) => sum + mostWords(task.sections[name]) * MOST_TOKENS_A_WORD, 0),
  };
}
