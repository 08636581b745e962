import { fold, type Span } from '@ruya/core';
import type { Finder, Word } from '@ruya/interpreter';
import { guessStems } from './guess-stems';

/** A word with its suffix after an apostrophe, or an emoji. */
const WORD = /([\p{L}\p{N}][\p{L}\p{N}\p{M}]*)(?:['’‘`´]\p{L}[\p{L}\p{M}]*)?|\p{Extended_Pictographic}/gu;
/** A shorter word that is whole is no beginning of another: "kar" should not find "karanlık". */
const SHORTEST_BEGINNING = 4;
const MOST_MATCHES = 20;

interface Written extends Span {
  text: string;
  /** Folded, and without what follows an apostrophe. */
  spelling: string;
}

function wordsIn(text: string): Written[] {
  return Array.from(text.matchAll(WORD), ({ 0: word, 1: head = word, index }) => ({
    text: word,
    spelling: fold(head),
    start: index,
    end: index + word.length,
  }));
}

/** A word's spelling and its dictionary forms; or, outside the lexicon, the stems that it may have. */
function formsOf(spelling: string, lemmas: string[]): string[] {
  return [spelling, ...(lemmas.length > 0 ? lemmas.map(fold) : guessStems(spelling))];
}

const spaced = (forms: string[]): string => ` ${[...new Set(forms)].join(' ')} `;

/** All that a search can find texts by, as one string. `words` is the finder's reading of each. */
export function termsOf(texts: { text: string; words: Word[] }[]): string {
  return spaced(
    texts.flatMap(({ text, words }) => {
      const lemmaAt = new Map(words.map(({ start, parses }) => [start, parses[0]?.lemma]));
      return wordsIn(text).flatMap(({ spelling, start }) => {
        const lemma = lemmaAt.get(start);
        return formsOf(spelling, lemma ? [lemma] : []);
      });
    }),
  );
}

/** For each word that she searches for, the strings of which a dream's terms must hold one. */
export type Sought = string[][];

export function soughtBy(finder: Finder, query: string): Sought {
  return wordsIn(query).map(({ text, spelling }) => {
    const lemmas = finder.lemmas(text).slice(0, 1);
    const whole = [...new Set(formsOf(spelling, lemmas))].map((form) => ` ${form} `);
    if (lemmas.length > 0 && spelling.length < SHORTEST_BEGINNING) return whole;
    const beginning = ` ${spelling}`;
    return [beginning, ...whole.filter((form) => !form.startsWith(beginning))];
  });
}

/** Finds where the words that she searched for stand in a text. It judges each spelling once, over all texts. */
export function matcherOf(finder: Finder, sought: Sought): (text: string) => Span[] {
  const needles = sought.flat();
  // No suffix changes a first letter, so most words need no parsing.
  const mayBegin = remembering((letter) => needles.some((needle) => needle[1] === fold(letter)[0]));
  const isSought = remembering((written) =>
    wordsIn(written).some(({ spelling }) => {
      const terms = spaced(formsOf(spelling, finder.lemmas(written)));
      return needles.some((needle) => terms.includes(needle));
    }),
  );
  return (text) => {
    const matches: Span[] = [];
    for (const { 0: word, index: start } of text.matchAll(WORD)) {
      if (mayBegin(word.charAt(0)) && isSought(word)) matches.push({ start, end: start + word.length });
      if (matches.length === MOST_MATCHES) break;
    }
    return matches;
  };
}

function remembering(judge: (text: string) => boolean): (text: string) => boolean {
  const known = new Map<string, boolean>();
  return (text) => known.get(text) ?? known.set(text, judge(text)).get(text) === true;
}
