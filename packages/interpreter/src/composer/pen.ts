import { lowerCase, seededRandom, type Interpretation, type Random } from '@ruya/core';
import { fill, fixedPartsOf } from './slots';

export type EarlierReading = Pick<Interpretation, 'psychMessage' | 'guidance' | 'affirmation'>;

/** Short enough that "Rüya" and "Rüyanın" count as one word. */
const beginningOf = (sentence: string): string => sentence.slice(0, 4).replace(/ .*/, '');

/** Chooses the sentences of one interpretation. */
export class Pen {
  readonly random: Random;
  #lastBeginning = '';

  /** `unsayable` holds word beginnings that would claim a feeling which she denied, or jar with her grief. */
  constructor(
    seed: string,
    private readonly recent: readonly EarlierReading[],
    private readonly unsayable: readonly string[],
  ) {
    this.random = seededRandom(seed);
  }

  /**
   * A sentence that she has not read lately in this section, or else the one that she read longest ago.
   * Where there is a choice, it does not begin as the sentence before it does. `preferred` is tried first.
   */
  write(
    section: keyof EarlierReading,
    pool: readonly string[],
    words: Record<string, string> = {},
    preferred?: string,
  ): string {
    const untried = [...pool];
    const draw = (): string => untried.splice(Math.floor(this.random() * untried.length), 1)[0] as string;
    let best = { sentence: '', age: -Infinity };
    for (let tries = 0; untried.length > 0 && best.age < Infinity; tries++) {
      const frame = (tries === 0 && preferred) || draw();
      const sentence = fill(frame, words);
      const echoes = beginningOf(sentence) === this.#lastBeginning;
      const age = this.#isUnsayable(frame)
        ? -1
        : Math.min(this.#ageOf(section, frame), echoes ? this.recent.length : Infinity);
      if (age > best.age) best = { sentence, age };
    }
    this.#lastBeginning = beginningOf(best.sentence);
    return best.sentence;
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
