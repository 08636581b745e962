import { isIn, type Rules, type Term } from './rules';
import { parseOf } from './second-person';

/** A run of her words up to a finite verb: the least that can stand as a sentence. */
export interface Statement {
  terms: Term[];
  /** Whether it tells of the dream itself, in her own voice, and ends in its verb. */
  isNarration: boolean;
}

const DREAM_BEGINS = /ruyamda|^bu gece|bunu gordum$/;
const EXISTENCE = new Set(['var', 'yok']);
/** Speech without quotation marks reaches back no further than this many statements. */
const SPEECH_REACH = 2;

export function statementsOf(text: string, terms: Term[], rules: Rules): Statement[] {
  const statements: Statement[] = [];
  let run: Term[] = [];
  terms.forEach((term, at) => {
    const next = terms[at + 1];
    run.push(term);
    const hasVerb = endsStatement(terms, at, rules);
    // "gördüm onu, sonra…": words that trail a verb belong to no later one.
    const trails = next?.afterPause && statements.length > 0 && !run[0]?.afterPause;
    if (!hasVerb && !trails && next?.sentence === term.sentence) return;
    const previous = !hasVerb && !run[0]?.afterPause ? statements.at(-1) : undefined;
    // "ne ileri gidebiliyorum ne geri" can't be told by half.
    if (previous && (isAside(run, rules) || run[0]?.plain === 'ne')) previous.isNarration = false;
    if (previous && run.length <= 2 && (term.parses[0]?.case || rules.pronouns.has(term.plain)))
      previous.terms.push(...run);
    else statements.push({ terms: run, isNarration: hasVerb && !isAside(run, rules) });
    run = [];
  });
  dropSpeech(text, statements, rules);
  dropWakingLife(statements);
  return statements;
}

function endsStatement(terms: Term[], at: number, rules: Rules): boolean {
  const [previous, term, next] = [terms[at - 1]?.parses[0], terms[at] as Term, terms[at + 1]];
  const parse = parseOf(term, rules);
  const isLast = !next || next.afterPause;
  if (parse?.form !== 'finite')
    return isLast ? rules.states.has(term.plain) : EXISTENCE.has(term.plain) && !isIn(rules.links, next);
  // "yıllardır" is an adverb.
  if (parse.kind === 'noun' && /[dt][iu]r$/.test(term.plain)) return false;
  if (parse.tense === 'conditional' || /s[ae][mk]?$/.test(term.plain)) return false;
  if (isLast) return true;
  if (rules.links.has(next.plain) || (next.parses[0]?.kind === 'verb' && rules.links.has(next.lemma)))
    return false;
  // "kırılmış bir ayna", "uçan halı", "akar su": these forms also describe the next word.
  const mayDescribe =
    parse.kind === 'verb' &&
    parse.person === '3sg' &&
    (parse.tense === 'aorist' ||
      parse.tense === 'future' ||
      (parse.tense === 'reported' && term.plain.endsWith('s')));
  const followsSubject =
    previous?.possessive === '1sg' && !previous.case && !term.afterPause && parse.tense === 'reported';
  return !mayDescribe || followsSubject || isIn(rules.joiners, next);
}

function isAside(run: Term[], rules: Rules): boolean {
  return run.some(
    (term, at) =>
      isIn(rules.asides, term) ||
      rules.asides.has(`${term.plain} ${run[at + 1]?.plain}`) ||
      (term.lemma === 'ruya' && term.parses[0]?.case !== 'locative'),
  );
}

function dropSpeech(text: string, statements: Statement[], rules: Rules): void {
  const quotes = [...text.matchAll(/["“«][^"“”«»]{0,300}["”»]/g)];
  let quote = 0;
  statements.forEach((statement, at) => {
    const { terms } = statement;
    const [first, last] = [terms[0] as Term, terms.at(-1) as Term];
    const endOf = (match: RegExpExecArray): number => match.index + match[0].length;
    while (quotes[quote] && endOf(quotes[quote] as RegExpExecArray) <= first.start) quote++;
    if ((quotes[quote]?.index ?? Infinity) < last.end || text[last.end] === '?')
      statement.isNarration = false;

    const verb = terms.findIndex(
      (term) => isIn(rules.speech, term) && term.plain !== 'de' && term.plain !== 'derken',
    );
    if (verb < 0) return;
    statement.isNarration = false;
    const followsSpeech =
      verb <= 1 ||
      terms.slice(0, verb).every(({ parses }) => parses[0]?.kind === 'other') ||
      terms[verb - 1]?.parses[0]?.form === 'finite';
    for (let back = at - 1; followsSpeech && !first.afterPause && back >= at - SPEECH_REACH; back--) {
      const spoken = statements[back];
      if (spoken?.terms[0]?.sentence !== first.sentence) break;
      spoken.isNarration = false;
      if (spoken.terms[0].afterPause) break;
    }
    const next = statements[at + 1];
    if (next && (last.plain === 'ki' || text[last.end] === ':')) next.isNarration = false;
  });
}

/** What comes before a late "rüyamda", and after she wakes, is about her day. */
function dropWakingLife(statements: Statement[]): void {
  const has = (statement: Statement, test: (term: Term) => boolean): boolean => statement.terms.some(test);
  const opening = statements.findIndex(({ terms }) =>
    DREAM_BEGINS.test(terms.map(({ plain }) => plain).join(' ')),
  );
  const from = opening < statements.length / 2 ? opening : 0;
  const waking = statements.findIndex(
    (each, at) =>
      at > from &&
      at >= statements.length / 3 &&
      has(each, ({ lemma, parses }) => lemma === 'uyanmak' && !parses[0]?.ability),
  );
  statements.forEach((statement, at) => {
    if (at < from || (waking > 0 && at > waking)) statement.isNarration = false;
  });
}
