import type { DreamSymbol, Scene } from '../lexicon/symbol';
import type { Vocabulary } from '../words/vocabulary';
import { isAnyOf, type Word } from '../words/word-reader';
import { CUE_LEEWAY } from './cues';
import type { Mention } from './mentions';
import { compilePhrase } from './phrase';
import { isLikely, PhraseIndex, type PhraseMatch } from './phrase-index';
import type { Syntax } from './syntax';

/** How many clauses before and after its mention may still speak of a symbol. */
const CLAUSES = { before: 1, after: 3 };
const FARTHEST_WORD = 16;

/** Finds which of a symbol's scenes the dream tells. */
export class Scenes {
  readonly #cues = new Map<DreamSymbol, PhraseIndex<number>>();

  constructor(
    vocabulary: Vocabulary,
    readonly syntax: Syntax,
    symbols: DreamSymbol[],
  ) {
    for (const symbol of symbols.filter(({ scenes }) => scenes.length > 0)) {
      const cues = new PhraseIndex<number>(syntax);
      symbol.scenes.forEach(({ when }, at) => {
        for (const text of when) for (const phrase of compilePhrase(vocabulary, text)) cues.add(at, phrase);
      });
      this.#cues.set(symbol, cues);
    }
  }

  /** `mentionAt` gives the mention that each word belongs to, if any. */
  of(
    symbol: DreamSymbol,
    mentions: Mention[],
    words: Word[],
    mentionAt: (Mention | undefined)[],
  ): Scene | undefined {
    const cues = this.#cues.get(symbol);
    if (!cues) return undefined;
    let first = Infinity;
    for (const mention of mentions) {
      const from = Math.max(0, (mention.words[0] as number) - FARTHEST_WORD);
      const to = Math.min(words.length, (mention.words.at(-1) as number) + FARTHEST_WORD);
      for (const cue of cues.match(words, from, to)) {
        if (cue.key >= first || cue.negated || !isLikely(cue, words, CUE_LEEWAY)) continue;
        if (this.#isSaidOf(mention, cue, words, mentionAt)) first = cue.key;
      }
    }
    return symbol.scenes[first];
  }

  #isSaidOf(
    mention: Mention,
    cue: PhraseMatch<number>,
    words: Word[],
    mentionAt: (Mention | undefined)[],
  ): boolean {
    const at = cue.words.at(-1) as number;
    if (mention.words.includes(at)) return true;
    const [start, end] = [mention.words[0] as number, mention.words.at(-1) as number];
    const word = words[at] as Word;
    const other = (index: number): Mention | undefined => {
      const found = mentionAt[index];
      return found && found.symbol !== mention.symbol && !found.isVerb && !cue.words.includes(index)
        ? found
        : undefined;
    };

    // An adjective belongs to the noun that follows it: "siyah bir köpek ve kedi".
    const next = isAnyOf(words[at + 1], this.syntax.articles) ? at + 2 : at + 1;
    const isBare = cue.parse.kind === 'noun' && !cue.parse.case && !cue.parse.possessive && !cue.parse.form;
    if (isBare && !mention.isVerb && !words[at + 1]?.afterPause && other(next) && next + 1 !== start)
      return false;

    const anchor = words[at < start ? start : end] as Word;
    if (word.clause === anchor.clause || (at > start && at < end)) return true;
    if (at < start) {
      const close = word.sentence === anchor.sentence && anchor.clause - word.clause <= CLAUSES.before;
      return close && (mention.isVerb || cue.parse.form === 'converb' || isBare);
    }
    if (word.clause - anchor.clause > CLAUSES.after || word.sentence - anchor.sentence > 1) return false;
    if (mention.isVerb) return true;
    // A later clause goes on about the symbol until another takes its place as the subject.
    for (let index = end + 1; index < at; index++) {
      const { clause, parses } = words[index] as Word;
      const rival =
        clause > anchor.clause && !parses[0]?.case && !parses[0]?.derived ? other(index) : undefined;
      if (rival && rival.symbol.weight > 1) return false;
    }
    return true;
  }
}
