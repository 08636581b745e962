import { fold } from '../text';
import { respell } from './spelling';

/** Undoes what people type to get a word past a forum's filter: "1ntihar", "int*har", "i n t i h a r". */
function unmask(folded: string): string {
  return folded
    .replace(/['’*]/g, '')
    .replace(/1(?=nt|har)|!(?=har\b)/g, 'i')
    .replace(/\b0(?=l[dms])/g, 'o')
    .replace(/\b(?:[a-z][ .-]){4,}[a-z]\b/g, (spaced) => spaced.replace(/[ .-]/g, ''));
}

/** Folded, respelt words with one space between them, "," after a clause and "." after a sentence. */
export function plainWords(text: string): string {
  // Folded, "kendimi aştım" (I outdid myself) would read as "kendimi astım".
  const folded = fold(text.normalize('NFC').replace(/\b(a)ş(?!a[ğg])/gi, '$1sh'));
  return respell(
    unmask(folded)
      .replace(/([a-z])\1{2,}|([a-z])\2\b/g, '$1$2')
      .replace(/[^a-z]+/g, (between) =>
        /[.!?]/.test(between) ? ' . ' : /[,;:\n]/.test(between) ? ' , ' : ' ',
      ),
  );
}
