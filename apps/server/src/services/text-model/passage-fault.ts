import { lowerCase } from '@ruya/core';
import { languageOf, sentencesOf, wordingFault } from '@ruya/interpreter';

const FEWEST_WORDS = 3;
const LOOP_WORDS = 4;

export const wordsOf = (text: string): string[] => lowerCase(text).match(/[\p{L}\p{N}'’]+/gu) ?? [];

const CLOSED = /[.!?…]["”’»)]?$/;
/** Another script, markup, a link or a control character. */
const NOT_PROSE = /[^\p{Script=Latin}\p{N}\s.,;:!?…'"“”‘’«»()%/–—-]|:\/\/|www\./u;
const REFUSAL = /yapay zek[aâ]|dil modeli|(?:yardımcı ola|yorumlaya|yorum yapa|yanıt vere|cevap vere)m[aeıi]/;

function loops(words: string[]): boolean {
  const runs = words.slice(LOOP_WORDS - 1).map((_, at) => words.slice(at, at + LOOP_WORDS).join(' '));
  return new Set(runs).size < runs.length || new Set(words).size < words.length / 2;
}

/** Why no task may show this passage, or null. `earlier` are the passages before it. */
export function passageFault(passage: string, mostWords: number, earlier: string[] = []): string | null {
  const words = wordsOf(passage);
  if (words.length < FEWEST_WORDS) return 'too_short';
  if (
    loops(words) ||
    sentencesOf(passage).some((sentence) => earlier.some((said) => said.includes(sentence)))
  )
    return 'looping';
  if (words.length > mostWords) return 'too_long';
  if (!CLOSED.test(passage)) return 'cut_off';
  if (NOT_PROSE.test(passage) || languageOf(passage) !== 'turkish') return 'not_turkish';
  if (REFUSAL.test(lowerCase(passage))) return 'refusal';
  return wordingFault(passage)?.replace(/\W+/g, '_') ?? null;
}
