import { indexesWhere } from '../words/indexes';
import { isAnyOf, type Word } from '../words/word-reader';
import type { Syntax } from './syntax';

/** A doubled noun says how, and names no thing: "dalga dalga kabardı", "yara yara geldi". A cry does: "yılan yılan diye". */
export function doubledWords(words: Word[], { speech }: Syntax): number[] {
  const seconds = indexesWhere(words, (at) => {
    const [{ spelling, afterPause, parses }, next] = [words[at] as Word, words[at + 1]];
    return (
      spelling === words[at - 1]?.spelling &&
      !afterPause &&
      parses[0]?.kind === 'noun' &&
      !parses[0].possessive &&
      !parses[0].plural &&
      next?.afterPause === false &&
      next.spelling !== spelling &&
      !isAnyOf(next, speech)
    );
  });
  return seconds.flatMap((at) => [at - 1, at]);
}
