import { fold } from '@ruya/core';
import type { Phrasebook } from '../phrasebook';

export const WORD_LISTS = [
  'fillers',
  'joiners',
  'asides',
  'frames',
  'speech',
  'sounds',
  'links',
  'questions',
  'knowing',
  'pointers',
  'subjects',
  'times',
  'intransitives',
  'states',
  'qualities',
  'proper',
  'owned',
  'plain',
  'recalling',
  'starters',
] as const;
type ListName = (typeof WORD_LISTS)[number];

/** The word lists of `retelling.yaml`, without marks, since she may type none. */
export interface Rules extends Record<ListName, ReadonlySet<string>> {
  pronouns: ReadonlyMap<string, string>;
  /** The joiners that are said back to her. */
  keptJoiners: ReadonlyMap<string, string>;
}

export function rulesOf(retelling: Phrasebook['retelling']): Rules {
  const lists = Object.fromEntries(WORD_LISTS.map((name) => [name, new Set(retelling[name].map(fold))]));
  const byHers = (pairs: Record<string, string>): Map<string, string> =>
    new Map(Object.entries(pairs).map(([hers, ours]) => [fold(hers), ours]));
  return {
    ...(lists as Record<ListName, Set<string>>),
    pronouns: byHers(retelling.pronouns),
    keptJoiners: byHers(retelling.keptJoiners),
  };
}
