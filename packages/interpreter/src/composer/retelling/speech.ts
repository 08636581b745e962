import type { Rules } from './rules';
import type { Statement } from './statements';
import { isIn, type Term } from './term';

/** Speech without quotation marks reaches back no further than this many statements. */
const REACH = 3;
const QUOTATION = /["“«][^"“”«»]{0,300}["”»]/g;

/** What is said or asked in the dream can't be shifted to "sen", so it is not retold. */
export function dropSpeech(text: string, statements: Statement[], rules: Rules): void {
  const quotes = Array.from(text.matchAll(QUOTATION), ({ index, 0: { length } }) => [index, index + length]);
  let quote = 0;
  statements.forEach((statement, at) => {
    const { terms } = statement;
    const [first, last] = [terms[0] as Term, terms.at(-1) as Term];
    while ((quotes[quote]?.[1] ?? Infinity) <= first.word.start) quote++;
    if ((quotes[quote]?.[0] ?? Infinity) < last.word.end || text[last.word.end] === '?')
      statement.isNarration = false;

    const verb = terms.findIndex(
      (term, index) =>
        isIn(rules.speech, term) &&
        !/^de(rken)?$/.test(term.plain) &&
        !isIn(rules.sounds, terms[index - 1]) &&
        !isSilence(term, terms[index - 1]),
    );
    if (verb < 0) return;
    statement.isNarration = false;
    const followsSpeech = terms.slice(0, verb).every(({ parse }) => parse?.kind === 'other');
    if (!first.word.afterPause) dropSpoken(statements, at, followsSpeech);
    const next = statements[at + 1];
    if (next && (last.plain === 'ki' || text[last.word.end] === ':')) next.isNarration = false;
  });
}

/** "hiçbir şey diyemedim" quotes nobody. */
const isSilence = ({ parse }: Term, before: Term | undefined): boolean =>
  !!parse?.negated && !!before?.plain.endsWith('sey');

/** Goes back from "dedi" as far as the statements sound like talk. The one right before it always does. */
function dropSpoken(statements: Statement[], from: number, followsSpeech: boolean): void {
  const narrating = statements[from]?.predicate?.parse;
  for (let back = from - 1; back >= from - REACH; back--) {
    const statement = statements[back];
    const parse = statement?.predicate?.parse;
    const isLikeTelling =
      !parse?.form ||
      (parse?.kind === 'verb' && (parse.tense === narrating?.tense || parse.tense === 'reported'));
    if (!statement || (isLikeTelling && !(followsSpeech && back === from - 1))) return;
    statement.isNarration = false;
    if (statement.terms[0]?.word.afterPause) return;
  }
}
