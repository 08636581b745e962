import { letterAt, LETTERS } from './letters';
import type { Stem } from './stems';

/**
 * Stems by their letters, marks aside. A node is a number, and 0 is the root.
 * One flat table builds several times faster than an object a node, and the server waits for it at start.
 */
export class StemTrie {
  #children = new Int32Array(LETTERS * 4096);
  readonly #stems: (Stem[] | undefined)[] = [undefined];

  add(stem: Stem): void {
    let node = 0;
    for (let index = 0; index < stem.spelling.length; index++) {
      const slot = node * LETTERS + letterAt(stem.spelling, index);
      node = this.#children[slot] || this.#grow(slot);
    }
    const stems = this.#stems[node];
    if (stems) stems.push(stem);
    else this.#stems[node] = [stem];
  }

  /** The node after the letter of `word` at `index`, or 0 where no stem goes on that way. */
  next(node: number, word: string, index: number): number {
    const letter = letterAt(word, index);
    return letter < LETTERS ? (this.#children[node * LETTERS + letter] as number) : 0;
  }

  stemsAt(node: number): Stem[] | undefined {
    return this.#stems[node];
  }

  #grow(slot: number): number {
    const node = this.#stems.push(undefined) - 1;
    if (node * LETTERS >= this.#children.length) {
      const larger = new Int32Array(this.#children.length * 4);
      larger.set(this.#children);
      this.#children = larger;
    }
    return (this.#children[slot] = node);
  }
}
