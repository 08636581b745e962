import { fold } from '../text';

/** Folded words with one space between them, "," after a clause and "." after a sentence. */
export function plainWords(text: string): string {
  // Folded, "kendimi aştım" (I outdid myself) would read as "kendimi astım".
  return fold(text.normalize('NFC').replace(/\b(a)ş/gi, '$1sh'))
    .replace(/['’*]/g, '')
    .replace(/([a-z])\1{2,}|([a-z])\2\b/g, '$1$2')
    .replace(/[^a-z]+/g, (between) =>
      /[.!?]/.test(between) ? ' . ' : /[,;:\n]/.test(between) ? ' , ' : ' ',
    );
}
