import type { Parse } from '../words/parse';
import { isAnyOf, type Word } from '../words/word-reader';
import type { Phrase } from './phrase';
import { fits, matchPhrase } from './phrase-match';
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
  tight: boolean;
}

/** Phrases, filed under the lemma of their last word and then of the one before it. */
export class PhraseIndex<Key> {
  readonly #byLastLemma = new Map<
    string,
    { single: Listed<Key>[]; byPrevious: Map<string, Listed<Key>[]> }
  >();

  constructor(readonly syntax: Syntax) {}

  add(key: Key, phrase: Phrase, tight = false): void {
    const last = (phrase.at(-1) as Parse).lemma;
    const shelf = this.#byLastLemma.get(last) ?? { single: [], byPrevious: new Map<string, Listed<Key>[]>() };
    this.#byLastLemma.set(last, shelf);
    const previous = phrase.at(-2)?.lemma;
    if (previous === undefined) shelf.single.push({ key, phrase, tight });
    else shelf.byPrevious.set(previous, [...(shelf.byPrevious.get(previous) ?? []), { key, phrase, tight }]);
  }

  /** Every match whose last word lies in `[from, to)`, overlapping ones too. */
  match(words: Word[], from = 0, to = words.length): PhraseMatch<Key>[] {
    const matches: PhraseMatch<Key>[] = [];
    for (let head = from; head < to; head++) {
      const firstOfWord = matches.length;
      for (const parse of (words[head] as Word).parses) {
        const shelf = this.#byLastLemma.get(parse.lemma);
        if (!shelf) continue;
        const listed =
          shelf.byPrevious.size > 0
            ? shelf.single.concat(nearby(shelf.byPrevious, words, head))
            : shelf.single;
        for (const { key, phrase, tight } of listed) {
          const part = phrase[phrase.length - 1] as Parse;
          if (!fits(part, parse) || matches.slice(firstOfWord).some((match) => match.phrase === phrase))
            continue;
          const indexes = matchPhrase(phrase, words, head, parse, this.syntax, tight);
          if (indexes)
            matches.push({
              key,
              words: indexes,
              parse,
              phrase,
              negated: this.#isNegated(words, head, parse) !== part.negated,
            });
        }
      }
    }
    return matches;
  }

  #isNegated(words: Word[], head: number, parse: Parse): boolean {
    const after = isAnyOf(words[head + 1], this.syntax.particles) ? head + 2 : head + 1;
    const next = words[after];
    if (!next || next.afterPause || (parse.form === 'finite' && parse.tense === 'past')) return parse.negated;
    // What is hers and missing is still part of the dream: "çantam yoktu".
    const absent =
      isAnyOf(next, this.syntax.absence) && parse.kind === 'noun' && !parse.case && !parse.possessive;
    return parse.negated !== (absent || isAnyOf(next, this.syntax.denial));
  }
}

const REACH = 6;

function nearby<Key>(byPrevious: Map<string, Listed<Key>[]>, words: Word[], head: number): Listed<Key>[] {
  const found: Listed<Key>[] = [];
  for (let index = Math.max(0, head - REACH); index <= head + 1 && index < words.length; index++) {
    let tried = '';
    for (const { lemma } of (words[index] as Word).parses) {
      const listed = lemma === tried ? undefined : byPrevious.get(lemma);
      if (listed) found.push(...listed);
      tried = lemma;
    }
  }
  return found;
}

/** A lone word counts only in its likeliest reading; in a longer phrase the other words vouch for it. */
export function isLikely(
  { words: indexes, parse }: PhraseMatch<unknown>,
  words: Word[],
  leeway = 0,
): boolean {
  const best = words[indexes[0] as number]?.parses[0];
  return indexes.length > 1 || parse === best || (best !== undefined && parse.cost <= best.cost + leeway);
}

/** Longer phrases beat their parts, and close ones beat spread ones. Earlier matches win ties. */
export function withoutOverlaps<Match extends PhraseMatch<unknown>>(matches: Match[]): Match[] {
  const taken = new Set<number>();
  const spread = ({ words }: Match): number => Math.max(...words) - Math.min(...words);
  const demands = ({ phrase }: Match): number =>
    phrase.filter((part) => part.negated || part.case || part.derived).length;
  return matches
    .toSorted(
      (a, b) =>
        b.words.length - a.words.length ||
        spread(a) - spread(b) ||
        +a.negated - +b.negated ||
        demands(b) - demands(a),
    )
    .filter(({ words }) => {
      if (words.some((index) => taken.has(index))) return false;
      for (const index of words) taken.add(index);
      return true;
    })
    .sort((a, b) => Math.min(...a.words) - Math.min(...b.words));
}
