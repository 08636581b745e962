import type { Parse } from '../words/parse';
import { isAnyOf, isFinite, type Word } from '../words/word-reader';
import type { Syntax } from './syntax';

/** How far ahead the verb that reports an order may stand. */
const REACH = 5;

const isOrder = ({ tense }: Parse): boolean => tense === 'imperative';

/** Reads "bunu dereye at, arkana bakma dedi" and "gelin yardım edin diye" as orders, and not as a horse and a bride. */
export function settleOrders(words: Word[], syntax: Syntax): void {
  words.forEach((word, at) => {
    if (word.parses.length < 2 || !word.parses.some(isOrder)) return;
    const said = saidAfter(words, at, syntax);
    if (said && (followsItsObject(words, at, syntax) || (said.some(isPoliteOrder) && isPoliteOrder(word))))
      word.parses = word.parses.filter(isOrder);
  });
}

const isPoliteOrder = ({ parses }: Word): boolean =>
  parses.some((parse) => isOrder(parse) && parse.person === '2pl');

/** The words between this one and a verb of speech, if none of them tells of something that happened. */
function saidAfter(words: Word[], at: number, { speech }: Syntax): Word[] | undefined {
  const ahead = words.slice(at + 1, at + 1 + REACH);
  const end = ahead.findIndex(
    (word) => isAnyOf(word, speech) || (isFinite(word) && !word.parses.some(isOrder)),
  );
  const verb = ahead[end];
  return isAnyOf(verb, speech) && verb?.sentence === words[at]?.sentence ? ahead.slice(0, end) : undefined;
}

function followsItsObject(words: Word[], at: number, { particles }: Syntax): boolean {
  const object = words[isAnyOf(words[at - 1], particles) ? at - 2 : at - 1]?.parses[0];
  return !words[at]?.afterPause && (object?.case === 'dative' || object?.case === 'accusative');
}
