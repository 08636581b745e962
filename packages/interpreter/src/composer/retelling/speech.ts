import type { Rules } from './rules';
import type { Statement } from './statements';
import { isIn, type Term } from './term';

/** Speech without quotation marks reaches back no further than this many statements. */
const REACH = 3;
const QUOTATION = /["“«][^"“”«»]{0,300}["”»]/g;
const YOU = /^(?:sen|siz)(?:i|e|in|den?|inle)?$|^sana$/;

/** What is said or asked in the dream can't be shifted to "sen", so it is not retold. */
export function dropSpeech(text: string, statements: Statement[], rules: Rules): void {
  const quotes = Array.from(text.matchAll(QUOTATION), ({ index, 0: { length } }) => [index, index + length]);
  const typesCommas = text.includes(',') && text.split(/[,.]/).length > statements.length / 2 + 1;
  let quote = 0;
  statements.forEach((statement, at) => {
    const { terms } = statement;
    const [first, last] = [terms[0] as Term, terms.at(-1) as Term];
    while ((quotes[quote]?.[1] ?? Infinity) <= first.word.start) quote++;
    if ((quotes[quote]?.[0] ?? Infinity) < last.word.end || text[last.word.end] === '?')
      statement.isNarration = false;

    const verb = terms.findIndex((_, index) => isQuoting(terms, index, rules));
    if (verb < 0) return;
    statement.isNarration = false;
    const followsSpeech = terms
      .slice(0, verb)
      .every(({ parse, plain }) => parse?.kind === 'other' || rules.pronouns.has(plain));
    // "Kardeşim kaza yapmış dediler" is news, and can be retold as such.
    const isHearsay =
      terms[verb]?.parse?.person === '3pl' && verb === 0 && isThirdReported(statements[at - 1]?.predicate);
    if (!first.word.afterPause && !isHearsay) {
      const start = typesCommas ? lastPause(statements, at) : speechStart(statements, at, followsSpeech);
      for (const spoken of statements.slice(start, at)) spoken.isNarration = false;
    }
    const next = statements[at + 1];
    if (next && (last.plain === 'ki' || text[last.word.end] === ':')) next.isNarration = false;
  });
}

const isThirdReported = (predicate: Term | undefined): boolean =>
  predicate?.parse?.tense === 'reported' && predicate.parse.person === '3sg';

function isQuoting(terms: Term[], at: number, rules: Rules): boolean {
  const [before, term] = [terms[at - 1], terms[at] as Term];
  if (term.plain === 'diye') {
    const verb = terms.slice(at + 1).find(({ parse }) => parse?.kind === 'verb' && parse.form === 'finite');
    return !verb || isIn(rules.saying, verb) || before?.parse?.tense === 'imperative';
  }
  // "hiçbir şey diyemedim" quotes nobody.
  const isSilence = !!term.parse?.negated && !!before?.plain.endsWith('sey');
  return isIn(rules.speech, term) && !/^de(rken)?$/.test(term.plain) && !isSilence;
}

/** Where she types commas, all since the last one may be speech. */
function lastPause(statements: Statement[], from: number): number {
  let start = from;
  while (start > Math.max(0, from - REACH) && !opens(statements[start]?.terms[0])) start--;
  return start;
}

const opens = (first: Term | undefined): boolean =>
  !first || first.word.afterPause || /^(ve|sonra)$/.test(first.plain);

/** Goes back from "dedi" as far as the statements sound like talk, or address someone. The one right before it always does. */
function speechStart(statements: Statement[], from: number, followsSpeech: boolean): number {
  const narrating = statements[from]?.predicate?.parse;
  let start = from;
  for (let back = from - 1; back >= lastPause(statements, from); back--) {
    const { predicate, terms } = statements[back] as Statement;
    const parse = predicate?.parse;
    const isLikeTelling =
      !parse?.form ||
      (parse.kind === 'verb' && (parse.tense === narrating?.tense || parse.tense === 'reported'));
    const goesOn = back === start - 1 && (!isLikeTelling || (followsSpeech && start === from));
    if (goesOn || terms.some(({ plain }) => YOU.test(plain))) start = back;
  }
  return start;
}
