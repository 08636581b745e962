import { junctionOf, type Before, type Junction } from './automaton';
import { EITHER_I, isVowel, letterAt, markAt, plainAt } from './letters';
import { addFeatures, bareParse, byCost, type Features, type Parse } from './parse';
import { StemTrie } from './stem-trie';
import type { Stem } from './stems';

/** No Turkish word that people write is longer, and the bound keeps hostile input cheap. */
const LONGEST_WORD = 40;
const DEAREST_PARSE = 6;
/** A mark that doesn't belong: "gıttım" for "gittim", "kapıyü". In a stem only "ı" for "i" is forgiven. */
const STRAY_MARK = 1.5;
const STRAY_IN_STEM = 1 << 6;
const STRAY_IN_SUFFIX = 1 << 7;
const MISMATCH = -1;

/** Finds every way to read a word as a known stem and a chain of suffixes, with or without its marks. */
export class WordParser {
  readonly stems = new StemTrie();

  /** `word` is in lower case. The likeliest parse comes first. */
  parse(word: string): Parse[] {
    const search: Search = { word, path: [], parses: [] };
    if (word.length > LONGEST_WORD) return search.parses;
    for (let node = 0, index = 0; index < word.length; index++) {
      node = this.stems.next(node, word, index);
      if (!node) break;
      const stems = this.stems.stemsAt(node);
      if (!stems) continue;
      for (const stem of stems) {
        stem.junction ??= junctionOf(stem.state, stem.sound);
        if (!goesOn(stem.junction, word, index + 1)) continue;
        const marks = compare(word, 0, stem.spelling, true);
        if (marks === MISMATCH) continue;
        walk(search, stem, stem.junction, index + 1, stem.before, stem.cost, marks);
      }
    }
    return byCost(search.parses);
  }
}

interface Search {
  word: string;
  path: Features[];
  parses: Parse[];
}

function walk(
  search: Search,
  stem: Stem,
  junction: Junction,
  at: number,
  before: Before,
  cost: number,
  marks: number,
): void {
  const { word, path } = search;
  if (cost > DEAREST_PARSE) return;
  if (at === word.length) {
    if (!junction.end || before === 'vowel') return;
    const parse = bareParse(stem.lemma, stem.kind);
    for (const says of path) addFeatures(parse, says);
    addFeatures(parse, junction.end.says);
    parse.passive = stem.passive;
    parse.unmarked = marks & (STRAY_IN_STEM - 1);
    parse.cost =
      cost +
      junction.end.cost +
      (marks & STRAY_IN_STEM ? STRAY_MARK : 0) +
      (marks & STRAY_IN_SUFFIX ? STRAY_MARK : 0);
    search.parses.push(parse);
    return;
  }
  const steps = junction.steps[letterAt(word, at)];
  if (!steps) return;
  for (const step of steps) {
    if (before === (step.opensWithVowel ? 'consonant' : 'vowel')) continue;
    const stepMarks = compare(word, at, step.spelling, false);
    if (stepMarks === MISMATCH) continue;
    step.junction ??= junctionOf(step.next, step.sound);
    if (!goesOn(step.junction, word, at + step.spelling.length)) continue;
    path.push(step.says);
    walk(
      search,
      stem,
      step.junction,
      at + step.spelling.length,
      step.before,
      cost + step.cost,
      marks | stepMarks,
    );
    path.pop();
  }
}

/** A quick look at the next letter, which rules out most ways. */
function goesOn({ opens, end }: Junction, word: string, at: number): boolean {
  return at === word.length ? end !== undefined : (opens & (1 << letterAt(word, at))) !== 0;
}

/** The marks that `word` lacks or adds where it should have `spelling`, as bits. */
function compare(word: string, at: number, spelling: string, inStem: boolean): number {
  if (at + spelling.length > word.length) return MISMATCH;
  let marks = 0;
  for (let index = 0; index < spelling.length; index++) {
    if (word.charCodeAt(at + index) === spelling.charCodeAt(index)) continue;
    if (plainAt(word, at + index) !== plainAt(spelling, index)) return MISMATCH;
    const typed = word[at + index];
    if (typed === EITHER_I) continue;
    const mark = markAt(spelling, index);
    if (mark) marks |= mark;
    else if (!inStem && isVowel(typed)) marks |= STRAY_IN_SUFFIX;
    else if (typed === 'ı') marks |= STRAY_IN_STEM;
    else return MISMATCH;
  }
  return marks;
}
