import { fold } from '@ruya/core';
import { withoutMarks } from '../../words/letters';
import type { Word } from '../../words/word-reader';
import type { Phrasebook } from '../phrasebook';

const LISTS = [
  'fillers',
  'joiners',
  'asides',
  'frames',
  'speech',
  'links',
  'pointers',
  'states',
  'owned',
  'plain',
] as const;

/** The word lists of `retelling.yaml`, without marks, since she may type none. */
export interface Rules extends Record<(typeof LISTS)[number], ReadonlySet<string>> {
  pronouns: ReadonlyMap<string, string>;
}

export function rulesOf(retelling: Phrasebook['retelling']): Rules {
  const lists = Object.fromEntries(LISTS.map((name) => [name, new Set(retelling[name].map(fold))]));
  const pronouns = new Map(Object.entries(retelling.pronouns).map(([hers, ours]) => [fold(hers), ours]));
  return { ...(lists as Record<(typeof LISTS)[number], Set<string>>), pronouns };
}

/** A word of hers with its spelling and its lemma as the lists hold them. */
export interface Term extends Word {
  plain: string;
  lemma: string;
}

export function termOf(word: Word): Term {
  const plain = withoutMarks(word.spelling);
  const lemma = word.parses[0]?.lemma;
  const { text, spelling, start, end, sentence, afterPause, clause, isDreamt, parses } = word;
  return {
    text,
    spelling,
    start,
    end,
    sentence,
    afterPause,
    clause,
    isDreamt,
    parses,
    plain,
    lemma: lemma ? withoutMarks(lemma) : plain,
  };
}

export function isIn(list: ReadonlySet<string>, term: Term | undefined): boolean {
  return term !== undefined && (list.has(term.plain) || list.has(term.lemma));
}
