import type { Word } from '../words/word-reader';
import type { Mention } from './mentions';
import type { Telling } from './said-of';

const PRONOUN = /^(?:o|onu|ona|onun|onunla)$/;
const LIVING = ['family', 'animals', 'birds'];

/**
 * Whom she names before the dream, and then speaks of without a name:
 * "Kızım gurbette. Rüyamda onu gördüm", "Kedim öldü. Bu gece balkonda yatıyordu".
 */
export function carriedOver(mentions: Mention[], telling: Telling, start: number): Mention | undefined {
  if (start <= 0) return undefined;
  const { words } = telling;
  const opening = words.slice(start).filter(({ clause }) => clause === words[start]?.clause);
  const person = opening.at(-1)?.parses[0]?.person;
  const hasNoSubject =
    person === '3sg' && !opening.slice(0, -1).some((_, at) => isSubject(telling, start + at));
  const hasCompany = person === '1pl' && !opening.some(({ parses }) => parses[0]?.case === 'instrumental');
  if (!hasNoSubject && !hasCompany && !opening.some(({ spelling }) => PRONOUN.test(spelling)))
    return undefined;
  return mentions.findLast(
    ({ symbol, words: [at = 0] }) =>
      at < start &&
      LIVING.includes(symbol.group) &&
      words[at]?.parses.some(({ possessive }) => possessive?.startsWith('1')),
  );
}

/** "eski evin bahçesinde" and "incir ağacının altında" have nouns without a case, but no subject. */
function isSubject({ words, unmeant }: Telling, at: number): boolean {
  const [parse, next] = [(words[at] as Word).parses[0], words[at + 1]?.parses[0]];
  if (!parse) return true;
  if (parse.kind !== 'noun' || parse.case || unmeant.has(at)) return false;
  const describesNext = next?.kind === 'noun' && (next.possessive === '3sg' || next.case === 'genitive');
  return parse.plural || !!parse.possessive || !describesNext;
}
