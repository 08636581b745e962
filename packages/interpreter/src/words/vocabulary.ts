import type { Grammar } from '../lexicon/grammar';

import type { Parse } from './parse';
import { compoundStems, stemRules, stemsOf, type StemRules } from './stems';
import { WordParser } from './word-parser';

/** What a rare word must overcome to be read where a commoner one fits too. */
const RARITY = 1.3;

const KINDS = ['noun', 'verb', 'other'] as const;
const NO_KINDS: Listing['kinds'] = [];

/** A lemma, and the kinds of word that it is known as. */
interface Listing {
  lemma: string;
  kinds: readonly Parse['kind'][];
}

/** The lemmas that words are parsed against. */
export class Vocabulary {
  readonly parser = new WordParser();
  readonly rules: StemRules;
  /** The phrases compiled against it so far: scenes repeat each other's words many times. */
  readonly compiled = new Map<string, Parse[][]>();
  /** One string stands for a lemma everywhere, so that comparing two lemmas seldom reads their letters. */
  readonly #known = new Map<string, Listing>();
  readonly #rare: Set<string>;

  /** With a `base`, it holds only the lemmas that the base lacks. */
  constructor(
    readonly grammar: Grammar,
    readonly base?: Vocabulary,
  ) {
    this.rules = base?.rules ?? stemRules(grammar.stems);
    this.#rare = new Set(grammar.everyday.rare);
  }

  has(lemma: string, kind: Parse['kind']): boolean {
    return this.listingOf(lemma)?.kinds.includes(kind) ?? false;
  }

  listingOf(lemma: string): Listing | undefined {
    return this.#known.get(lemma) ?? this.base?.listingOf(lemma);
  }

  isRare(lemma: string): boolean {
    return this.#rare.has(lemma);
  }

  kindOf(lemma: string): 'noun' | 'verb' {
    const isInfinitive = lemma.length > 4 && (lemma.endsWith('mak') || lemma.endsWith('mek'));
    return isInfinitive && !this.rules.nounsInMak.has(lemma) ? 'verb' : 'noun';
  }

  add(word: string, kind: Parse['kind'] = this.kindOf(word), doubt = 0): void {
    const { lemma, kinds } = this.listingOf(word) ?? { lemma: word, kinds: NO_KINDS };
    if (kinds.includes(kind)) return;
    this.#known.set(lemma, { lemma, kinds: KINDS.filter((each) => each === kind || kinds.includes(each)) });
    const { misspellings } = this.grammar.stems;
    const rarity = this.#rare.has(lemma) ? RARITY : doubt;
    for (const spelling of [
      lemma,
      ...(Object.hasOwn(misspellings, lemma) ? (misspellings[lemma] ?? []) : []),
    ]) {
      for (const stem of stemsOf(spelling, kind, this.rules)) {
        stem.lemma = lemma;
        stem.cost += rarity + (spelling === lemma ? 0 : 0.3);
        this.parser.stems.add(stem);
      }
    }
  }

  /** The unknown last word of a phrase such as "cam fanusu", which may end in a possessive suffix. */
  addCompound(lemma: string): void {
    this.add(lemma, 'noun');
    for (const stem of compoundStems(lemma)) this.parser.stems.add(stem);
  }

  /** The parses of a correctly spelt word, the likeliest first. */
  parseExact(word: string): Parse[] {
    const own = this.parser.parse(word).filter(({ unmarked }) => !unmarked);
    return this.base ? [...this.base.parseExact(word), ...own].sort((a, b) => a.cost - b.cost) : own;
  }
}
