import { capitalize } from '@ruya/core';
import type { Phrasebook } from '../phrasebook';
import type { ClauseAt } from './choose';
import type { Clause } from './clause';
import { sentenceOf, type Statement } from './statements';

/** A sentence ends at the first clause past these that stands alone, and at twice these in any case. */
const FULL = { clauses: 2.5, words: 11 };

/** Statements that she wrote together stay together, and a word bridges what was left out between the others. */
export function joined(
  chosen: number[],
  statements: Statement[],
  clauseAt: ClauseAt,
  { later, last }: Phrasebook['retelling']['bridges'],
): string[] {
  const sentences: string[] = [];
  const ending = statements.findLastIndex(({ isNarration }) => isNarration);
  const isUnused = (bridge: string): boolean => !sentences.some((each) => each.startsWith(`${bridge} `));
  let clauses = 0;
  chosen.forEach((at, place) => {
    const { text, joiner, leans, isUndatedEvent } = clauseAt(at) as Clause;
    const [current, previous = -Infinity] = [sentences.at(-1), chosen[place - 1]];
    const adjoins = previous === at - 1;
    if (adjoins && text === clauseAt(previous)?.text) return;

    const fullness = Math.max(clauses / FULL.clauses, (current?.split(' ').length ?? 0) / FULL.words);
    const isContrast = joiner === 'ama' || joiner === 've' || joiner === 'çünkü';
    if (
      adjoins &&
      sentenceOf(statements, previous) === sentenceOf(statements, at) &&
      fullness < (leans || isContrast ? 2 : 1)
    ) {
      sentences[sentences.length - 1] += `${isContrast ? '' : ','} ${joiner ? `${joiner} ` : ''}${text}`;
      clauses++;
      return;
    }
    const skips =
      place > 0 &&
      at - previous > 2 &&
      isUndatedEvent &&
      statements[at]?.predicate?.parse?.tense === statements[previous]?.predicate?.parse?.tense &&
      !(chosen[place + 1] === at + 1 && clauseAt(at + 1)?.joiner === 'sonra');
    const endsDream = chosen.at(-1) === ending && place === chosen.length - 1 && at - previous > 3;
    const bridge = skips ? (endsDream ? last : later.find(isUnused)) : adjoins && joiner !== 've' && joiner;
    sentences.push(bridge ? `${bridge} ${text}` : text);
    clauses = 1;
  });
  return sentences;
}

export const punctuated = (sentences: string[]): string =>
  sentences.map((sentence) => `${capitalize(sentence)}.`).join(' ');
