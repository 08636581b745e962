import { lowerCase } from '@ruya/core';
import { languageOf, sentencesOf, wordingFault } from '@ruya/interpreter';

const FEWEST_WORDS = 3;
/** So many words said twice in one passage are a loop. */
const LOOP_WORDS = 4;
const ROOT_LETTERS = 5;
const MOST_OF_ONE_ROOT = 3;

const CLOSED = /[.!?…]["”’»)]?$/;
/** Another script, markup, a link or a control character. */
const NOT_PROSE = /[^\p{Script=Latin}\p{N} \n.,;:!?…'"“”‘’«»()%/–—-]|:\/\/|www\./u;
const REFUSAL =
  /yapay zek[aâ] (?:olarak|model|asistan)|dil modeli|(?:yardımcı ola|yorumlaya|yorum yapa|yanıt vere|cevap vere|yerine getire)m(?:[ae]m|[ıi]yorum)/;

export const wordsOf = (text: string): string[] => lowerCase(text).match(/[\p{L}\p{N}'’]+/gu) ?? [];

/** A model that circles round one word changes its endings: "karşı karşıya karşıladığını". */
function harps(words: string[]): boolean {
  const roots = words.flatMap((word) =>
    word.length >= ROOT_LETTERS && !word.startsWith('kendi') ? word.slice(0, ROOT_LETTERS) : [],
  );
  const most = Math.max(MOST_OF_ONE_ROOT, words.length / 10);
  return roots.some((root) => roots.filter((other) => other === root).length > most);
}

/** What is wrong with a passage however it goes on, so that the model can be stopped at once. */
export function runawayFault(passage: string, mostWords: number): string | null {
  const words = wordsOf(passage);
  // The last word may still be growing.
  const runs = words.slice(LOOP_WORDS).map((_, at) => words.slice(at, at + LOOP_WORDS).join(' '));
  if (new Set(runs).size < runs.length || harps(words) || /(\p{L}{1,8})\1{4}/u.test(passage))
    return 'looping';
  return words.length > mostWords ? 'too_long' : null;
}

function repeats(passage: string, earlier: string[]): boolean {
  const said = new Set(earlier.flatMap(sentencesOf));
  return sentencesOf(passage).some((sentence) => said.size === said.add(sentence).size);
}

/** One English sentence among Turkish ones is enough. Very short ones say too little of their language. */
function isTurkish(passage: string): boolean {
  const doubtful = sentencesOf(passage).filter(
    (sentence) => wordsOf(sentence).length > FEWEST_WORDS && !/[çğıöşü]/.test(sentence),
  );
  return !NOT_PROSE.test(passage) && [passage, ...doubtful].every((text) => languageOf(text) === 'turkish');
}

/** Why no task may show this passage, as a code, or null. `earlier` are the passages before it. */
export function passageFault(passage: string, mostWords: number, earlier: string[] = []): string | null {
  if (wordsOf(passage).length < FEWEST_WORDS) return 'too_short';
  const runaway = runawayFault(passage, mostWords);
  if (runaway) return runaway;
  if (repeats(passage, earlier)) return 'looping';
  if (!isTurkish(passage)) return 'not_turkish';
  if (!CLOSED.test(passage)) return 'cut_off';
  if (REFUSAL.test(lowerCase(passage))) return 'refusal';
  const [wording] = sentencesOf(passage).flatMap((sentence) => wordingFault(sentence) ?? []);
  return wording?.match(/\w+/g)?.join('_') ?? null;
}
