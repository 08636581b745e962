import { byCost } from '../words/parse';
import { likelyParses, typingHabit } from '../words/typing-habit';
import { parseForgivingly } from '../words/typos';
import { Vocabulary } from '../words/vocabulary';
import type { Word } from '../words/word-reader';
import { compilePhrase, learnVerbs } from './phrase';
import { isLikely, withoutOverlaps } from './overlaps';
import { PhraseIndex, type PhraseMatch } from './phrase-index';
import type { Syntax } from './syntax';

export type CueMatch<Key> = Omit<PhraseMatch<Key>, 'phrase'>;

/** Further phrases to look for in a dream that has been read, such as feelings or weather. */
export interface Cues<Key> {
  /** In text order. Longer phrases beat their parts; denied ones are included, with `negated` set. */
  match(words: Word[]): CueMatch<Key>[];
}

/** A cue may be a word's second reading, if it is nearly as good: "sevinçli" is also "sevinç". */
export const CUE_LEEWAY = 1.05;

/** The cues' own words go into a vocabulary apart, so that no cue changes which symbols are found. */
export function compileCues<Key extends string>(
  base: Vocabulary,
  syntax: Syntax,
  phrases: Partial<Record<Key, readonly string[]>>,
): Cues<Key> {
  const vocabulary = new Vocabulary(base.grammar, base);
  const index = new PhraseIndex<Key>(syntax);
  const lists = Object.entries(phrases) as [Key, readonly string[]][];
  for (const [, texts] of lists) for (const text of texts) learnVerbs(vocabulary, text);
  for (const [key, texts] of lists) {
    for (const text of texts) for (const phrase of compilePhrase(vocabulary, text)) index.add(key, phrase);
  }

  return {
    match(words) {
      const habit = typingHabit(words);
      const reread = words.map((word) => {
        const { parser } = vocabulary;
        const more =
          word.parses.length > 0 ? parser.parse(word.spelling) : parseForgivingly(parser, word.spelling);
        if (more.length === 0) return word;
        const parses = byCost(word.parses.concat(likelyParses(more, habit)));
        // Spelt out, since a spread gives the copy another shape, and slows every function that reads words.
        const { text, spelling, start, end, sentence, afterPause, clause, isDreamt } = word;
        return { text, spelling, start, end, sentence, afterPause, clause, isDreamt, parses };
      });
      return withoutOverlaps(
        index.match(reread).filter((match) => isLikely(match, reread, CUE_LEEWAY)),
        words.length,
      );
    },
  };
}
