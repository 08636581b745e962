import type { Homonym } from '../lexicon/grammar';
import type { Word } from '../words/word-reader';
import type { Vocabulary } from '../words/vocabulary';
import { compileSigns, evidence, type Signs } from './signs';

/** The head start of what a word usually is, on the scale of a parse's cost. */
const USUAL = 0.75;

/** A cheaper parse starts ahead, but never so far that a neighbour can't overturn it. */
const GREATEST_LEAD = 1.5;

interface Rule {
  rivals: Set<string> | undefined;
  usual: number;
  otherwise: string | undefined;
  for: Signs;
  against: Signs;
}

/** Settles by context which of its readings a word has. */
export class Homonyms {
  readonly #rules = new Map<string, Rule[]>();

  constructor(vocabulary: Vocabulary, homonyms: Homonym[]) {
    for (const homonym of homonyms) {
      const rule = {
        rivals: homonym.rivals && new Set(homonym.rivals),
        usual: homonym.usually === 'word' ? USUAL : -USUAL,
        otherwise: homonym.otherwise,
        for: compileSigns(vocabulary, homonym.for),
        against: compileSigns(vocabulary, homonym.against),
      };
      this.#rules.set(homonym.word, [...(this.#rules.get(homonym.word) ?? []), rule]);
    }
  }

  /**
   * Drops the parses that lose to a rival lemma.
   * Returns the indexes of the words that keep their lemma but have another sense: "ay" as a month.
   */
  settle(words: Word[]): Set<number> {
    const otherSense = new Set<number>();
    words.forEach((word, index) => {
      for (const own of word.parses) {
        const rules = this.#rules.get(own.lemma);
        if (!rules) continue;
        for (const rule of rules) {
          const { rivals } = rule;
          const other = rivals ? word.parses.find(({ lemma }) => rivals.has(lemma)) : own;
          if (!other || word.parses.find(({ lemma }) => lemma === own.lemma) !== own) continue;
          const context = evidence(rule.for, words, index) - evidence(rule.against, words, index);
          const lead = Math.max(-GREATEST_LEAD, Math.min(other.cost - own.cost, GREATEST_LEAD));
          const wins = lead + rule.usual + context > 0;
          if (rivals)
            word.parses = word.parses.filter(({ lemma }) =>
              wins ? !rivals.has(lemma) : lemma !== own.lemma,
            );
          else if (wins || own !== word.parses[0]) continue;
          else if (rule.otherwise) word.parses = [{ ...own, lemma: rule.otherwise, writtenAs: own.lemma }];
          else otherSense.add(index);
        }
      }
    });
    return otherSense;
  }
}
