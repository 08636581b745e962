import type { Word } from '../words/word-reader';
import type { Mention } from './mentions';

const PRONOUN = /^(?:o|onu|ona|onun|onunla)$/;
const LIVING = ['family', 'animals', 'birds'];

/**
 * Whom she names before the dream, and then speaks of without a name:
 * "Kızım gurbette. Rüyamda onu gördüm", "Kedim öldü. Bu gece balkonda yatıyordu".
 */
export function carriedOver(mentions: Mention[], words: Word[], start: number): Mention | undefined {
  if (start <= 0) return undefined;
  const opening = words.slice(start).filter(({ clause }) => clause === words[start]?.clause);
  const hasNoSubject =
    opening.at(-1)?.parses[0]?.person === '3sg' &&
    !opening.slice(0, -1).some(({ parses: [parse] }) => !parse || (parse.kind === 'noun' && !parse.case));
  const hasCompany = opening.at(-1)?.parses[0]?.person === '1pl';
  if (!hasNoSubject && !hasCompany && !opening.some(({ spelling }) => PRONOUN.test(spelling)))
    return undefined;
  return mentions.findLast(
    ({ symbol, words: [at = 0] }) =>
      at < start && LIVING.includes(symbol.group) && words[at]?.parses[0]?.possessive?.startsWith('1'),
  );
}
