import { harmonyOf, isVowel, plainAt, soundOf } from '../../words/letters';
import type { Parse } from '../../words/parse';

const STRETCHED = /(.)\1\1/;

/**
 * The word with the marks that its parse implies: the stem's from the lemma, the suffixes' by harmony.
 * Undefined where the word strays from its lemma, as a typo does.
 */
export function respell(stretched: string, parse: Parse): string | undefined {
  const { kind, unmarked, writtenAs: lemma = parse.lemma } = parse;
  const typed = STRETCHED.test(stretched) ? stretched.replace(/(.)\1{2,}/g, '$1') : stretched;
  const root = kind === 'verb' ? lemma.slice(0, -3) : lemma;
  let shared = 0;
  while (shared < root.length && plainAt(typed, shared) === plainAt(root, shared)) shared++;
  if (shared < root.length - 2 || /[wq]|(.)\1$/.test(typed)) return undefined;
  if (!unmarked && !typed.includes('I')) return typed;

  // A last ç softens before a vowel: "ağaç", "ağaca".
  if (kind === 'noun' && shared > 3 && root.slice(shared - 1) === 'ç' && isVowel(typed[shared])) shared--;
  let word = root.slice(0, shared);
  // A vowel that the stem drops still sets the harmony: "vakit", "vakti".
  let harmony = harmonyOf(kind === 'verb' ? word : root, harmonyOf(root));
  for (let at = shared; at < typed.length; at++) {
    const [letter, rest] = [typed.charAt(at), typed.slice(at + 1)];

    if ('ıiIuü'.includes(letter)) {
      const isFixed =
        (/[dt][ae]k$|nk$/.test(word) && at > root.length) || (/[ae]b$/.test(word) && rest.startsWith('l'));
      if (!isFixed && 'uü'.includes(letter) !== 'uü'.includes(harmony)) return undefined;
      word += isFixed ? 'i' : harmony;
    } else if (letter === 'g') word += isVowel(word.at(-1)) ? 'ğ' : 'g';
    else if (letter === 'c') word += soundOf(word).ending === 'voiceless' ? 'ç' : 'c';
    else if (letter === 's') word += isEvidential(word, rest, root.length) ? 'ş' : 's';
    else word += letter;
    if (isVowel(letter)) harmony = harmonyOf(word);
  }
  return word;
}

function isEvidential(before: string, rest: string, rootLength: number): boolean {
  return /m[ıiuü]$/.test(before) && before.length >= rootLength + 2 && !/^[ıiuI]n$/.test(rest);
}
