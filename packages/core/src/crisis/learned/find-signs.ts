import { words as phrases } from '../parts';
import { ALARMS } from './alarms';
import { MOODS, REASONS } from './circumstances';
import { WARNINGS } from './warnings';
import type { Word } from './words';

export interface Sign {
  family: 'alarm' | 'warning' | 'mood' | 'reason';
  name: string;
  /** The place of its first word. */
  at: number;
}

type Kind = Omit<Sign, 'at'> & { pattern: RegExp };

const kindsOf = (family: Sign['family'], signs: Record<string, string[]>): Kind[] =>
  Object.entries(signs).map(([name, patterns]) => ({ family, name, pattern: phrases(...patterns) }));

const KINDS = [
  ...kindsOf('alarm', ALARMS),
  ...kindsOf('warning', WARNINGS),
  ...kindsOf('mood', MOODS),
  ...kindsOf('reason', REASONS),
];

/** Every sign in the words, read across punctuation. */
export function signsIn(words: Word[]): Sign[] {
  let line = '';
  const placeOf = new Map<number | undefined, number>();
  for (const { text, at } of words) {
    placeOf.set(line.length, at);
    line += `${text} `;
  }
  return KINDS.flatMap(({ family, name, pattern }) =>
    Array.from(line.matchAll(pattern), ({ index }) => ({ family, name, at: placeOf.get(index) ?? 0 })),
  );
}
