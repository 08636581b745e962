import { bareParse, type Parse } from './parse';
import { isBareNoun, isFinite, type Word } from './word-reader';

/** How far ahead the verb may stand. */
const REACH = 6;

/** What many people type as one word, and the person of the verb that shows it to be two. */
const PRONOUNS = new Map([
  ['bende', { lemma: 'ben de', person: '1sg' }],
  ['onlarda', { lemma: 'onlar da', person: '3' }],
  ['bizde', { lemma: 'biz de', person: '1pl' }],
]);

/** Reads "bende güldüm" and "eşime baktım oda güldü" as two words. `roomVerbs` are what a room may do: "oda karardı". */
export function partJoinedDe(words: Word[], roomVerbs: ReadonlySet<string>): void {
  words.forEach((word, at) => {
    const pronoun = PRONOUNS.get(word.spelling);
    if (pronoun && verbAfter(words, at)?.person?.startsWith(pronoun.person))
      word.parses = [bareParse(pronoun.lemma, 'other')];
    else if (word.spelling === 'oda' && isSomeone(words, at, roomVerbs))
      word.parses = [bareParse('o da', 'other')];
  });
}

function verbAfter(words: Word[], at: number): Parse | undefined {
  const end = words.slice(at + 1, at + 1 + REACH).find((each) => isFinite(each) || each.afterPause);
  return end?.parses[0]?.kind === 'verb' && !end.afterPause ? end.parses[0] : undefined;
}

function isSomeone(words: Word[], at: number, roomVerbs: ReadonlySet<string>): boolean {
  const [previous, next, verb] = [words[at - 1], words[at + 1], verbAfter(words, at)];
  if (!previous || !next || verb?.passive || roomVerbs.has(verb?.lemma ?? '')) return false;
  if (/^(?:bana|beni|bize|bizi)$/.test(next.spelling) && !isBareNoun(previous.parses[0])) return true;
  const opensClause =
    words[at]?.afterPause || isFinite(previous) || /^(?:ama|sonra|ve)$/.test(previous.spelling);
  const isCompound = next.parses[0]?.possessive === '3sg' || next.parses[0]?.lemma === 'arkadaş';
  return opensClause && !isCompound && verb?.person === '3sg';
}
