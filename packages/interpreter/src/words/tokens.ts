import { lowerCase } from '@ruya/core';
import { EITHER_I } from './letters';

export interface Token {
  /** As she typed it. */
  text: string;
  /** In lower case, without apostrophes or circumflexes. */
  spelling: string;
  start: number;
  end: number;
  sentence: number;
  /** Whether punctuation parts it from the word before. */
  afterPause: boolean;
}

const WORD_OR_STOP = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:['’‘`´]\p{L}[\p{L}\p{M}]*)?|([.!?…\n])|([,;:()"“”])/gu;
const ALREADY_PLAIN = /^[a-zçğıöşü]+$/;
/** Profit, not snow. */
const NEEDS_CIRCUMFLEX = /^kâr/;
const LOOKALIKES: Record<string, string> = { â: 'a', î: 'i', û: 'u', ș: 'ş', ǧ: 'ğ', é: 'e' };

/** A word as the parser takes it. */
export function spellingOf(word: string, dotsCapitals = true): string {
  if (ALREADY_PLAIN.test(word)) return word;
  const composed = word.normalize('NFC');
  const lower = dotsCapitals ? lowerCase(composed) : composed.split('I').map(lowerCase).join(EITHER_I);
  if (NEEDS_CIRCUMFLEX.test(lower)) return lower;
  return lower.replace(
    /[^a-zçğıöşüI]/gu,
    (letter) => LOOKALIKES[letter] ?? (/[\p{L}\p{N}]/u.test(letter) ? letter : ''),
  );
}

/** The full stop of "5. kata" ends nothing. */
export const isOrdinal = (text: string, stop: number): boolean =>
  /^\d\. ?(?:kat|s[ıi]n[ıi]f|s[ıi]ra|kez|defa|ay|g[üu]n|ya[şs]|y[ıi]l)/.test(text.slice(stop - 1, stop + 8));

export function tokenize(text: string): Token[] {
  const dotsCapitals = /İ|I\u0307/.test(text);
  const tokens: Token[] = [];
  let sentence = 0;
  let afterPause = false;
  WORD_OR_STOP.lastIndex = 0;
  for (let match; (match = WORD_OR_STOP.exec(text));) {
    const word = match[0];
    if (word === '.' && isOrdinal(text, match.index)) continue;
    if (match[1] ?? match[2]) {
      if (match[1] && tokens.at(-1)?.sentence === sentence) sentence++;
      afterPause = true;
      continue;
    }
    const start = match.index;
    tokens.push({
      text: word,
      spelling: spellingOf(word, dotsCapitals),
      start,
      end: start + word.length,
      sentence,
      afterPause,
    });
    afterPause = false;
  }
  return tokens;
}
