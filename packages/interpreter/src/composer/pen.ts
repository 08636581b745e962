import { lowerCase, seededRandom, type Interpretation, type Random } from '@ruya/core';
import { fill, fixedPartsOf } from './slots';

export type EarlierReading = Pick<Interpretation, 'psychMessage' | 'guidance' | 'affirmation'>;

/** Chooses the sentences of one interpretation. */
export class Pen {
  readonly random: Random;

  /** `unsayable` holds word beginnings that would claim a feeling which she denied, or jar with her grief. */
  constructor(
    seed: string,
    private readonly recent: readonly EarlierReading[],
    private readonly unsayable: readonly string[],
  ) {
    this.random = seededRandom(seed);
  }

  /** A sentence that she has not read lately in this section, or else the one that she read longest ago. */
  write(section: keyof EarlierReading, pool: readonly string[], words: Record<string, string> = {}): string {
    const start = Math.floor(this.random() * pool.length);
    let best = { sentence: '', age: -Infinity };
    for (let step = 0; step < pool.length && best.age < Infinity; step++) {
      const sentence = pool[(start + step) % pool.length] as string;
      const age = this.#isUnsayable(sentence) ? -1 : this.#ageOf(section, sentence);
      if (age > best.age) best = { sentence, age };
    }
    return fill(best.sentence, words);
  }

  #isUnsayable(sentence: string): boolean {
    if (this.unsayable.length === 0) return false;
    const spaced = ` ${lowerCase(sentence)}`;
    return this.unsayable.some((beginning) => spaced.includes(` ${beginning}`));
  }

  #ageOf(section: keyof EarlierReading, sentence: string): number {
    if (this.recent.length === 0) return Infinity;
    // An address before the sentence lowers its first letter.
    const parts = fixedPartsOf(sentence).map((part) => part.slice(1));
    const age = this.recent.findIndex((earlier) => parts.every((part) => earlier[section].includes(part)));
    return age < 0 ? Infinity : age;
  }
}
