/** The letters that careless typing strips, and what each becomes. */
export const MARKED = 'çğıöşü';
const STRIPPED = 'cgiosu';

/** A capital I in a text without İ: it may stand for "ı" or for "i". */
export const EITHER_I = 'I';

const CODES = 0x160;
const PLAIN = Uint16Array.from({ length: CODES }, (_, code) => code);
const MARK_BITS = new Uint8Array(CODES);
[...MARKED].forEach((letter, index) => {
  PLAIN[letter.charCodeAt(0)] = STRIPPED.charCodeAt(index);
  MARK_BITS[letter.charCodeAt(0)] = 1 << index;
});
PLAIN[EITHER_I.charCodeAt(0)] = 'i'.charCodeAt(0);

/** The code of the letter at `index` without its mark. Core's `fold` does this for whole texts, more slowly. */
export function plainAt(word: string, index: number): number {
  return PLAIN[word.charCodeAt(index)] ?? 0;
}

export const LETTERS = 26;

/** The letter at `index` without its mark, from 0 for "a" to 25 for "z"; `LETTERS` for anything else. */
export function letterAt(word: string, index: number): number {
  const letter = plainAt(word, index) - 'a'.charCodeAt(0);
  return letter >= 0 && letter < LETTERS ? letter : LETTERS;
}

export function withoutMarks(word: string): string {
  if (/^[a-z]*$/.test(word)) return word;
  let plain = '';
  for (let index = 0; index < word.length; index++) plain += String.fromCharCode(plainAt(word, index));
  return plain;
}

export function markAt(word: string, index: number): number {
  return MARK_BITS[word.charCodeAt(index)] ?? 0;
}

export function isVowel(letter: string | undefined): boolean {
  return letter !== undefined && 'aeıioöuüI'.includes(letter);
}

export function syllables(word: string): number {
  let count = 0;
  for (const letter of word) if (isVowel(letter)) count++;
  return count;
}

/** The vowel that a following suffix takes where it has a high one. */
export type Harmony = 'ı' | 'i' | 'u' | 'ü';
const HARMONIES: Record<string, Harmony> = { a: 'ı', ı: 'ı', e: 'i', i: 'i', o: 'u', u: 'u', ö: 'ü', ü: 'ü' };

export function harmonyOf(word: string, otherwise: Harmony = 'i'): Harmony {
  for (let index = word.length - 1; index >= 0; index--) {
    const harmony = HARMONIES[word.charAt(index)];
    if (harmony) return harmony;
  }
  return otherwise;
}

/** All that a suffix needs to know of what it follows. */
export interface Sound {
  /** From 0 to 11, for tables. */
  index: number;
  harmony: Harmony;
  ending: 'vowel' | 'voiced' | 'voiceless';
}

const SOUNDS = (['ı', 'i', 'u', 'ü'] as const).flatMap((harmony, row) =>
  (['vowel', 'voiced', 'voiceless'] as const).map((ending, column) => ({
    index: row * 3 + column,
    harmony,
    ending,
  })),
);

export function soundOf(word: string, harmony = harmonyOf(word)): Sound {
  const last = word.charAt(word.length - 1);
  const column = isVowel(last) ? 0 : 'çfhkpsşt'.includes(last) ? 2 : 1;
  return SOUNDS['ıiuü'.indexOf(harmony) * 3 + column] as Sound;
}
