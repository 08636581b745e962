import { negateNeitherNor } from './neither';
import type { Parse } from './parse';
import { tokenize, type Token } from './tokens';
import { likelyParses, typingHabit } from './typing-habit';
import { parseForgivingly } from './typos';
import type { Vocabulary } from './vocabulary';

export interface Word extends Token {
  /** Counted through the whole text. A clause ends with its verb, or at punctuation. */
  clause: number;
  /** False where she speaks of waking life: before the dream, after it, or in an aside. */
  isDreamt: boolean;
  /** The likeliest first; none for an unknown word. */
  parses: Parse[];
}

const LOOKS_LIKE_A_VERB =
  /..(?:[ıiuü]yor?(?:[dml]\S*|u[mz])?|[dt][ıiuü](?:m|l[ae]r)|m[ıiuü][sş](?:t\S+|[ıiuü][mz])?)$/;

export function readWords(vocabulary: Vocabulary, text: string): Word[] {
  const tokens = tokenize(text);
  const habit = typingHabit(tokens);
  const words = tokens.map(({ text, spelling, start, end, sentence, afterPause }) => {
    const parses = likelyParses(parseForgivingly(vocabulary.parser, spelling), habit);
    return { text, spelling, start, end, sentence, afterPause, clause: 0, isDreamt: true, parses };
  });
  negateNeitherNor(words);
  return words;
}

export function isAnyOf(word: Word | undefined, lemmas: ReadonlySet<string>): boolean {
  return word !== undefined && lemmas.has(word.parses[0]?.lemma ?? word.spelling);
}

/** A noun or adjective as it stands before another: no case, no owner, no tense. */
export function isBareNoun(parse: Parse | undefined): boolean {
  return parse?.kind === 'noun' && !parse.case && !parse.possessive && !parse.form;
}

export const isFinite = (word: Word | undefined): boolean => word?.parses[0]?.form === 'finite';

function endsClause({ parses: [parse], spelling }: Word, next: Word): boolean {
  if (spelling === 'var' || spelling === 'yok') return next.parses[0]?.kind !== 'verb';
  return parse ? parse.form === 'finite' || parse.form === 'converb' : LOOKS_LIKE_A_VERB.test(spelling);
}

/** Verbs mark the clauses, since many people type no punctuation. */
export function numberClauses(words: Word[], openers: ReadonlySet<string>): void {
  words.forEach((word, index) => {
    const previous = words[index - 1];
    if (!previous) return;
    const opens =
      word.afterPause ||
      endsClause(previous, word) ||
      (isAnyOf(word, openers) && !isAnyOf(previous, openers));
    word.clause = previous.clause + (opens ? 1 : 0);
  });
}
