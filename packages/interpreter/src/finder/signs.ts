import type { Homonym } from '../lexicon/grammar';
import { withoutMarks } from '../words/letters';
import type { Vocabulary } from '../words/vocabulary';
import { isBareNoun, type Word } from '../words/word-reader';
import { compilePhrase } from './phrase';

const WEIGHTS = { form: 4, adjacent: 2.5, close: 1.5, near: 1 };
const DISTANCES = { close: 3, near: 10 };

/** Names in a list of neighbours that stand for a whole class of words. */
const CLASSES: Record<string, (word: Word) => boolean> = {
  sayı: ({ spelling }) => /^\d/.test(spelling),
  tamlayan: ({ parses }) => parses[0]?.case === 'genitive',
  nesne: ({ parses }) => parses.some((parse) => parse.case === 'accusative'),
  yalın: ({ parses }) => isBareNoun(parses[0]) && !parses[0]?.plural,
  mastar: ({ parses, spelling }) => parses[0]?.form === 'infinitive' || /m[ae]y[ae]$/.test(spelling),
};

/** A neighbour is named by its lemma, or by its spelling where its suffix matters. */
interface Neighbours {
  lemmas: Set<string>;
  spellings: Set<string>;
  classes: ((word: Word) => boolean)[];
}

/** What speaks for one reading of a homonym. */
export interface Signs {
  forms: Set<string>;
  before?: Neighbours;
  after?: Neighbours;
  near?: Neighbours;
}

export function compileSigns(
  vocabulary: Vocabulary,
  { forms = [], before, after, near }: Homonym['for'],
): Signs {
  const neighbours = (names: string[] | undefined): Neighbours | undefined => {
    if (!names) return undefined;
    const words = names.filter((name) => !Object.hasOwn(CLASSES, name));
    const lemmas = new Set(words.filter((word) => compilePhrase(vocabulary, word)[0]?.[0]?.lemma === word));
    const spellings = new Set(words.filter((word) => !lemmas.has(word)).map(withoutMarks));
    return {
      lemmas,
      spellings,
      classes: names.flatMap((name) => (words.includes(name) ? [] : (CLASSES[name] ?? []))),
    };
  };
  return {
    forms: new Set(forms.map(withoutMarks)),
    before: neighbours(before),
    after: neighbours(after),
    near: neighbours(near),
  };
}

function isSpelt(word: Word, spellings: Set<string>): boolean {
  return spellings.size > 0 && spellings.has(withoutMarks(word.spelling));
}

function isAmong(word: Word | undefined, neighbours: Neighbours | undefined): boolean {
  if (!word || !neighbours) return false;
  const { lemmas, spellings, classes } = neighbours;
  return (
    lemmas.has(word.parses[0]?.lemma ?? '') ||
    isSpelt(word, spellings) ||
    (classes.length > 0 && classes.some((holds) => holds(word)))
  );
}

/** How strongly the signs show around the word at `index`, on the scale of a parse's cost. */
export function evidence(signs: Signs, words: Word[], index: number): number {
  const word = words[index] as Word;
  let weight = isSpelt(word, signs.forms) ? WEIGHTS.form : 0;
  if (!word.afterPause && isAmong(words[index - 1], signs.before)) weight += WEIGHTS.adjacent;
  if (!words[index + 1]?.afterPause && isAmong(words[index + 1], signs.after)) weight += WEIGHTS.adjacent;
  for (let distance = 1; signs.near && distance <= DISTANCES.near; distance++) {
    const earlier = distance <= index ? words[index - distance] : undefined;
    if (isAmong(earlier, signs.near) || isAmong(words[index + distance], signs.near)) {
      return weight + (distance <= DISTANCES.close ? WEIGHTS.close : WEIGHTS.near);
    }
  }
  return weight;
}
