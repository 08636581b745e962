import { COLOURS, NEGATION, OTHER_ENDINGS, OWN_ENDINGS, TOPICS, UNDERGONE } from './vocabulary';

export interface Word {
  text: string;
  /** How many words come before it. */
  at: number;
  sentence: number;
  clause: number;
  isTopic: boolean;
  /** Its topic or colour, and whether it is negated. Empty for any other word. */
  idea: string;
  ending: string;
  /** The ending, with all those of the first person as one. */
  person: string;
}

/** Gives the name of the first pattern that fits a word, or ''. */
function namer(
  patterns: Record<string, string>,
  frame: (pattern: string) => string,
): (word: string) => string {
  const names = Object.keys(patterns);
  const choices = Object.values(patterns).map((pattern) => `(${frame(`(?:${pattern})`)})`);
  const any = new RegExp(`^(?:${choices.join('|')})`);
  return (word) => names[any.exec(word)?.slice(1).findIndex(Boolean) ?? -1] ?? '';
}

const ideaOf = namer({ ...TOPICS, ...COLOURS }, (beginning) => beginning);
const endingOf = namer({ ...OWN_ENDINGS, ...OTHER_ENDINGS }, (ending) => `.{2,}${ending}$`);

/** Each plain word with its place, its idea and its ending. */
export function wordsOf(plain: string): Word[] {
  const words: Word[] = [];
  let sentence = 0;
  let clause = 0;
  for (const text of plain.trim().split(' ')) {
    if (text === '.') sentence++;
    if (text === '.' || text === ',') {
      clause++;
      continue;
    }
    const idea = UNDERGONE.test(text) ? 'undergone' : ideaOf(text);
    const ending = endingOf(text);
    words.push({
      text,
      at: words.length,
      sentence,
      clause,
      isTopic: idea in TOPICS,
      idea: idea && NEGATION.test(text) ? `not-${idea}` : idea,
      ending,
      person: ending in OWN_ENDINGS ? 'I' : ending,
    });
  }
  return words;
}
