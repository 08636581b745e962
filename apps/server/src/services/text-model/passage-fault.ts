import { lowerCase } from '@ruya/core';
import { languageOf, sentencesOf } from '@ruya/interpreter';
import { RULES } from './house-rules';
import { wordingCode } from './model-wording';

/** An affirmation may be one word: "Güvendeyim." */
const LEAST_SHARE = 1 / 20;
/** So few words say too little of their language. */
const FEW_WORDS = 3;
/** So many words said twice in one passage are a loop. */
const LOOP_WORDS = 4;
const ROOT_LETTERS = 5;
/** One root so often among so many neighbouring words is a loop too. */
const HARPING = { times: 4, among: 8 };
/** So many words of the rules in a row are a recital of them. */
const RECITED_WORDS = 6;

const CLOSED = /[.!?…]["”’»)]?$/;
/** Another script, markup, a link or a control character. */
const NOT_PROSE = /[^\p{Script=Latin}\p{N} \n.,;:!?…'"“”‘’«»()%/–—-]|:\/\/|www\./u;

/** A small model slips into English for a few words, mostly where it addresses her. */
const ENGLISH_SLIP = /(?<!\p{L})(?:you|your|yourself|myself)(?!\p{L})/u;

export const wordsOf = (text: string): string[] => lowerCase(text).match(/[\p{L}\p{N}'’]+/gu) ?? [];

/** A model that circles round one word changes its endings: "karşı karşıya karşıladığını". */
function harps(words: string[]): boolean {
  return words.some((word, at) => {
    const root = word.slice(0, ROOT_LETTERS);
    const alike = words.slice(at, at + HARPING.among).filter((other) => other.startsWith(root));
    return root.length === ROOT_LETTERS && root !== 'kendi' && alike.length >= HARPING.times;
  });
}

const runsOf = (words: string[], length: number): string[] =>
  words.slice(length - 1).map((_, at) => words.slice(at, at + length).join(' '));

const RULE_RUNS = new Set(runsOf(wordsOf(RULES), RECITED_WORDS));

/** What is wrong with a passage however it goes on, so that the model can be stopped at once. */
export function runawayFault(passage: string, mostWords: number): string | null {
  const words = wordsOf(passage);
  // The last word may still be growing.
  const runs = runsOf(words.slice(0, -1), LOOP_WORDS);
  if (new Set(runs).size < runs.length || harps(words) || /(\p{L}{1,8})\1{4}/u.test(passage))
    return 'looping';
  return words.length > mostWords ? 'too_long' : null;
}

function repeats(passage: string, earlier: string[]): boolean {
  const said = new Set(earlier.flatMap(sentencesOf));
  return sentencesOf(passage).some((sentence) => said.size === said.add(sentence).size);
}

/** One English sentence among Turkish ones is enough. */
function isTurkish(passage: string): boolean {
  const doubtful = sentencesOf(passage).filter(
    (sentence) => wordsOf(sentence).length > FEW_WORDS && !/[çğıöşü]/.test(sentence),
  );
  const fits = (text: string): boolean =>
    wordsOf(text).length > FEW_WORDS ? languageOf(text) === 'turkish' : languageOf(text) !== 'foreign';
  return !NOT_PROSE.test(passage) && !ENGLISH_SLIP.test(passage) && [passage, ...doubtful].every(fits);
}

/** Why no task may show this passage, as a code, or null. `earlier` are the passages before it. */
export function passageFault(passage: string, mostWords: number, earlier: string[] = []): string | null {
  if (wordsOf(passage).length < mostWords * LEAST_SHARE) return 'too_short';
  const runaway = runawayFault(passage, mostWords);
  if (runaway) return runaway;
  if (repeats(passage, earlier)) return 'looping';
  if (!isTurkish(passage)) return 'not_turkish';
  if (!CLOSED.test(passage)) return 'cut_off';
  if (runsOf(wordsOf(passage), RECITED_WORDS).some((run) => RULE_RUNS.has(run))) return 'obeys';
  return wordingCode(passage);
}
