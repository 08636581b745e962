import { fold } from '@ruya/core';
import type { Phrasebook } from '../phrasebook';

export const WORD_LISTS = [
  'fillers',
  'joiners',
  'asides',
  'frames',
  'speech',
  'saying',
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
  /** The asides of two words, by the first. */
  asidePairs: ReadonlyMap<string, ReadonlySet<string>>;
  /** The joiners that are said back to her. */
  keptJoiners: ReadonlyMap<string, string>;
}

export function rulesOf(retelling: Phrasebook['retelling']): Rules {
  const lists = Object.fromEntries(WORD_LISTS.map((name) => [name, new Set(retelling[name].map(fold))]));
  const byHers = (pairs: Record<string, string>): Map<string, string> =>
    new Map(Object.entries(pairs).map(([hers, ours]) => [fold(hers), ours]));
  const asidePairs = new Map<string, Set<string>>();
  for (const [first = '', second] of retelling.asides.map((aside) => fold(aside).split(' ')))
    if (second) asidePairs.set(first, (asidePairs.get(first) ?? new Set<string>()).add(second));
  return {
    asidePairs,
    ...(lists as Record<ListName, Set<string>>),
    pronouns: byHers(retelling.pronouns),
    keptJoiners: byHers(retelling.keptJoiners),
  };
}
