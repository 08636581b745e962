import type { Grammar } from '../lexicon/grammar';
import { indexesWhere } from '../words/indexes';
import { isAnyOf, isBareNoun, type Word } from '../words/word-reader';
import type { Syntax } from './syntax';

const CAPITALISED = /^\p{Lu}\p{M}*\p{Ll}/u;

/** "Deniz diye bir arkadaşım". */
const SOMEONE = /^(?:bir?|biri.*)$/;
const APOSTROPHE = /['’]/;
const LOWER_CASE = /^\p{Ll}/u;

/** Tells a person called Deniz or Gül from the sea and the rose. */
export class Names {
  readonly #names: Set<string>;
  readonly #before: Set<string>;
  readonly #after: Set<string>;
  readonly #endearments: Set<string>;

  constructor(
    { names, before, after, endearments }: Grammar['names'],
    readonly syntax: Syntax,
  ) {
    this.#endearments = new Set(endearments);
    this.#names = new Set(names);
    this.#before = new Set(before);
    this.#after = new Set(after);
  }

  /** The indexes of the words that are someone's name, or what she is fondly called. */
  find(words: Word[]): number[] {
    const others = indexesWhere(
      words,
      (at) => isOtherName(words[at] as Word) || this.#isEndearment(words, at) || this.#isTitle(words, at),
    );
    return [...this.#listedNames(words), ...others];
  }

  /** "Hüseyin amca" is a neighbour, and no uncle of hers. */
  #isTitle(words: Word[], at: number): boolean {
    const [name, word] = [words[at - 1], words[at] as Word];
    return (
      name?.parses.length === 0 &&
      isAnyOf(word, this.#after) &&
      !word.afterPause &&
      !word.parses[0]?.possessive &&
      CAPITALISED.test(name.text)
    );
  }

  #isEndearment(words: Word[], at: number): boolean {
    const [word, next] = [words[at] as Word, words[at + 1]];
    // "Kızım dedi ki" is her daughter speaking.
    return (
      isAnyOf(next, this.syntax.speech) &&
      isAnyOf(word, this.#endearments) &&
      word.spelling.endsWith('m') &&
      words[at + 2]?.spelling !== 'ki'
    );
  }

  #listedNames(words: Word[]): number[] {
    const candidates = indexesWhere(words, (at) => this.#couldBeName(words[at] as Word));
    if (candidates.length === 0) return [];
    // Some people capitalise every word.
    const capitalsTell = words.filter(({ text }) => LOWER_CASE.test(text)).length > words.length / 4;
    const sure = new Set(
      candidates.filter(
        (index) => this.#isIntroduced(words, index) || (capitalsTell && isWrittenAsName(words, index)),
      ),
    );
    const people = new Set([...sure].map((index) => words[index]?.parses[0]?.lemma));
    return candidates.filter((index) => {
      const word = words[index] as Word;
      return sure.has(index) || (people.has(word.parses[0]?.lemma) && CAPITALISED.test(word.text));
    });
  }

  #couldBeName(word: Word): boolean {
    // "Selin" is likelier to be "of the flood" until it has a capital.
    const isListed = CAPITALISED.test(word.text)
      ? word.parses.some(({ lemma }) => this.#names.has(lemma))
      : isAnyOf(word, this.#names);
    return isListed && !word.parses[0]?.plural && !word.parses[0]?.derived;
  }

  /** "arkadaşım deniz ile" and "gül teyze", but not "yağmur abimi ıslattı". */
  #isIntroduced(words: Word[], index: number): boolean {
    const [previous, word, next] = [words[index - 1], words[index] as Word, words[index + 1]];
    const [parse, title, introducer] = [word.parses[0], next?.parses[0], previous?.parses[0]];
    const hasTitle = isBareNoun(parse) && !next?.afterPause && isAnyOf(next, this.#after) && !title?.plural;
    if (hasTitle && (title?.possessive !== '1sg' || CAPITALISED.test(word.text))) return true;
    if (isBareNoun(parse) && next?.spelling === 'diye' && SOMEONE.test(words[index + 2]?.spelling ?? ''))
      return true;
    const isIntroduced =
      isAnyOf(previous, this.#before) && introducer?.possessive === '1sg' && !introducer.case;
    return (
      isIntroduced &&
      !word.afterPause &&
      (parse?.case === 'instrumental' || /^(ile|ve|bana|beni|d[ae])$/.test(next?.spelling ?? ''))
    );
  }
}

/** The apostrophe of "Tuzla'da" shows a name that is longer than the salt in it. */
function isOtherName({ text, parses: [parse] }: Word): boolean {
  if (!parse || parse.possessive || parse.plural || text.length < parse.lemma.length + 3) return false;
  return text.search(APOSTROPHE) > parse.lemma.length && CAPITALISED.test(text);
}

/** With a capital inside a sentence, or a capital and an apostrophe. */
function isWrittenAsName(words: Word[], index: number): boolean {
  const [previous, word, next] = [words[index - 1], words[index] as Word, words[index + 1]];
  if (!CAPITALISED.test(word.text)) return false;
  // "Ege Denizi" is a sea, and a person who is seen takes the accusative, which "Deniz gördüm" lacks.
  const isPlace =
    word.parses.some(({ possessive }) => possessive === '3sg') &&
    CAPITALISED.test(previous?.text ?? '') &&
    !/['’][ıiuü]/.test(word.text);
  const isSeen = isBareNoun(word.parses[0]) && next?.parses[0]?.lemma === 'görmek';
  return !isPlace && !isSeen && (previous?.sentence === word.sentence || /['’]/.test(word.text));
}
