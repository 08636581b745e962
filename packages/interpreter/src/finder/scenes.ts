import type { DreamSymbol, Scene } from '../lexicon/symbol';
import type { Vocabulary } from '../words/vocabulary';
import type { Word } from '../words/word-reader';
import { CUE_LEEWAY } from './cues';
import type { Mention } from './mentions';
import { isLikely } from './overlaps';
import { compilePhrase, learnWords } from './phrase';
import { PhraseIndex } from './phrase-index';
import { isSaidOf, type Telling } from './said-of';
import type { Syntax } from './syntax';

/** How many clauses before and after its mention may still speak of a symbol. */
const CLAUSES = { before: 1, after: 3 };
const FARTHEST_WORD = 16;
const MOST_MENTIONS = 8;

/** Finds which of a symbol's scenes the dream tells. */
export class Scenes {
  readonly #cues = new Map<DreamSymbol, PhraseIndex<number>>();

  constructor(
    readonly vocabulary: Vocabulary,
    readonly syntax: Syntax,
    symbols: DreamSymbol[],
  ) {
    // Their words join the vocabulary now, so that no reading depends on the dreams read before it.
    for (const { scenes } of symbols)
      for (const { when } of scenes) for (const text of when) learnWords(vocabulary, text);
  }

  of(symbol: DreamSymbol, mentions: Mention[], telling: Telling): Scene | undefined {
    if (symbol.scenes.length === 0) return undefined;
    const { words } = telling;
    let first = symbol.scenes.length;
    for (const mention of mentions.slice(0, MOST_MENTIONS)) {
      const from = reach(words, mention.words[0] as number, -1, CLAUSES.before);
      const to = reach(words, mention.words.at(-1) as number, 1, CLAUSES.after) + 1;
      for (const cue of this.#cuesOf(symbol).match(words, from, to)) {
        if (cue.key >= first || cue.negated || !isLikely(cue, words, CUE_LEEWAY)) continue;
        if (isSaidOf(mention, cue, telling, this.syntax)) first = cue.key;
      }
    }
    return symbol.scenes[first];
  }

  #cuesOf(symbol: DreamSymbol): PhraseIndex<number> {
    const known = this.#cues.get(symbol);
    if (known) return known;
    const cues = new PhraseIndex<number>(this.syntax);
    symbol.scenes.forEach(({ when }, at) => {
      for (const text of when)
        for (const phrase of compilePhrase(this.vocabulary, text)) cues.add(at, phrase);
    });
    this.#cues.set(symbol, cues);
    return cues;
  }
}

/** The index of the farthest word, in the direction of `step`, that lies within so many clauses. */
function reach(words: Word[], from: number, step: 1 | -1, clauses: number): number {
  const { clause } = words[from] as Word;
  let index = from;
  for (let next; index + step >= 0 && (next = words[index + step]); index += step) {
    if (Math.abs(next.clause - clause) > clauses || Math.abs(index - from) >= FARTHEST_WORD) break;
  }
  return index;
}
