import type { Parse } from '../words/parse';
import type { Word } from '../words/word-reader';
import { isDenied } from './denial';
import type { Phrase } from './phrase';
import { fits, LONGEST_GAP, LONGEST_MODIFIER, matchPhrase } from './phrase-match';
import type { Syntax } from './syntax';

export interface PhraseMatch<Key> {
  key: Key;
  /** The indexes of its words, in the order of the phrase. */
  words: number[];
  /** How the phrase's last word was read. */
  parse: Parse;
  /** Whether the text denies what the phrase says: "korkmadım" or "mutlu değildim", but not for "korkmamak". */
  negated: boolean;
  phrase: Phrase;
}

interface Listed<Key> {
  key: Key;
  phrase: Phrase;
  last: Parse;
  tight: boolean;
}

/** The phrases that end in one lemma: those of one word, and the others by their lemma before the last. */
interface Shelf<Key> {
  single: Listed<Key>[];
  byPrevious: Map<string, Listed<Key>[]> | undefined;
}

/** Finds many phrases at once, at the cost of one look-up for each word that ends none. */
export class PhraseIndex<Key> {
  readonly #shelves = new Map<string, Shelf<Key>>();

  constructor(readonly syntax: Syntax) {}

  add(key: Key, phrase: Phrase, tight = false): void {
    const last = phrase[phrase.length - 1] as Parse;
    let shelf = this.#shelves.get(last.lemma);
    if (!shelf) this.#shelves.set(last.lemma, (shelf = { single: [], byPrevious: undefined }));
    let list = shelf.single;
    if (phrase.length > 1) {
      const previous = (phrase.at(-2) as Parse).lemma;
      shelf.byPrevious ??= new Map();
      shelf.byPrevious.set(previous, (list = shelf.byPrevious.get(previous) ?? []));
    }
    list.push({ key, phrase, last, tight });
  }

  /** Every match whose last word lies in `[from, to)`, overlapping ones too. */
  match(words: Word[], from = 0, to = words.length): PhraseMatch<Key>[] {
    const matches: PhraseMatch<Key>[] = [];
    for (let head = from; head < to; head++) {
      for (const parse of (words[head] as Word).parses) {
        const shelf = this.#shelves.get(parse.lemma);
        if (!shelf) continue;
        if (shelf.single.length > 0) this.#collect(matches, shelf.single, words, head, parse);
        if (!shelf.byPrevious) continue;
        const [back, ahead] = parse.kind === 'verb' ? [LONGEST_GAP + 1, 1] : [LONGEST_MODIFIER, -1];
        const last = Math.min(head + ahead, words.length - 1);
        for (let index = Math.max(0, head - back); index <= last; index++) {
          if (index === head || words[index]?.sentence !== words[head]?.sentence) continue;
          for (const { lemma } of (words[index] as Word).parses) {
            const listed = shelf.byPrevious.get(lemma);
            if (listed) this.#collect(matches, listed, words, head, parse);
          }
        }
      }
    }
    return matches;
  }

  #collect(
    matches: PhraseMatch<Key>[],
    listed: Listed<Key>[],
    words: Word[],
    head: number,
    parse: Parse,
  ): void {
    for (const { key, phrase, last: part, tight } of listed) {
      if (!fits(part, parse, tight && phrase.length === 1) || isMatched(matches, phrase, key, head)) continue;
      const indexes = matchPhrase(phrase, { words, head, parse, tight, syntax: this.syntax });
      if (!indexes) continue;
      matches.push({
        key,
        words: indexes,
        parse,
        phrase,
        negated: isDenied(words, head, parse, this.syntax) !== part.negated,
      });
    }
  }
}

function isMatched<Key>(matches: PhraseMatch<Key>[], phrase: Phrase, key: Key, head: number): boolean {
  for (let at = matches.length - 1; at >= 0; at--) {
    const match = matches[at] as PhraseMatch<Key>;
    if (match.words[match.words.length - 1] !== head) break;
    if (match.phrase === phrase && match.key === key) return true;
  }
  return false;
}
