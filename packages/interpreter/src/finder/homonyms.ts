import { fold } from '@ruya/core';
import type { Homonym } from '../lexicon/grammar';
import type { Vocabulary } from '../words/vocabulary';
import type { Word } from '../words/word-reader';
import { compilePhrase } from './phrase';

/** How much each kind of evidence counts. What a word usually is counts as `USUAL`. */
const WEIGHTS = { forms: 4, before: 2.5, after: 2.5, close: 1.5, near: 1 };
const USUAL = 0.75;
const NEAR = 10;
/** Stands for any number written in digits. */
const NUMBER = 'sayı';

type Signs = Record<'forms' | 'before' | 'after' | 'near', Set<string>>;

interface Rule {
  rivals: Set<string> | undefined;
  usual: number;
  for: Signs;
  against: Signs;
}

/** Settles by context which of its readings a word has. */
export class Homonyms {
  readonly #rules = new Map<string, Rule[]>();

  constructor(vocabulary: Vocabulary, homonyms: Homonym[]) {
    // A neighbour is named by its lemma, or by its spelling where its suffix matters.
    const neighbours = (words: string[] = []): Set<string> =>
      new Set(
        words.map((word) =>
          compilePhrase(vocabulary, word)[0]?.[0]?.lemma === word ? word : `=${fold(word)}`,
        ),
      );
    const signs = ({ forms = [], before, after, near }: Homonym['for']): Signs => ({
      forms: new Set(forms.map(fold)),
      before: neighbours(before),
      after: neighbours(after),
      near: neighbours(near),
    });
    for (const homonym of homonyms) {
      const rule = {
        rivals: homonym.rivals && new Set(homonym.rivals),
        usual: homonym.usually === 'word' ? USUAL : -USUAL,
        for: signs(homonym.for),
        against: signs(homonym.against),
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
    const spellings: (string | undefined)[] = [];
    const plain = (index: number): string => (spellings[index] ??= fold(words[index]?.spelling ?? ''));

    words.forEach((word, index) => {
      let tried = '';
      for (const { lemma } of word.parses) {
        const rules = lemma === tried ? undefined : this.#rules.get(lemma);
        tried = lemma;
        for (const rule of rules ?? []) {
          const { rivals } = rule;
          const contested = rivals
            ? word.parses.some((parse) => rivals.has(parse.lemma))
            : word.parses[0]?.lemma === lemma;
          if (!contested || !word.parses.some((parse) => parse.lemma === lemma)) continue;
          const wins =
            rule.usual +
              evidence(rule.for, words, index, plain) -
              evidence(rule.against, words, index, plain) >
            0;
          if (rivals)
            word.parses = word.parses.filter((parse) =>
              wins ? !rivals.has(parse.lemma) : parse.lemma !== lemma,
            );
          else if (!wins) otherSense.add(index);
        }
      }
    });
    return otherSense;
  }
}

function evidence(signs: Signs, words: Word[], index: number, plain: (index: number) => string): number {
  const isAmong = (at: number, neighbours: Set<string>): boolean => {
    const word = words[at];
    if (!word || neighbours.size === 0) return false;
    const lemma = word.parses[0]?.lemma ?? (/^\d/.test(word.spelling) ? NUMBER : '');
    return neighbours.has(lemma) || neighbours.has(`=${plain(at)}`);
  };
  let weight = signs.forms.has(plain(index)) ? WEIGHTS.forms : 0;
  if (!words[index]?.afterPause && isAmong(index - 1, signs.before)) weight += WEIGHTS.before;
  if (!words[index + 1]?.afterPause && isAmong(index + 1, signs.after)) weight += WEIGHTS.after;
  let nearest = 0;
  for (let at = index - NEAR; at <= index + NEAR; at++) {
    if (at !== index && isAmong(at, signs.near))
      nearest = Math.max(nearest, Math.abs(at - index) <= 3 ? WEIGHTS.close : WEIGHTS.near);
  }
  return weight + nearest;
}
