import { isBareNoun } from '../../words/word-reader';
import type { Rules } from './rules';
import { isIn, type Term } from './term';

/** A run of her words up to a predicate: the least that can stand as a sentence. */
export interface Statement {
  terms: Term[];
  /** Its verb, or the word that serves as one. Words may trail it: "bir gül getirdi kargocu". */
  predicate: Term | undefined;
  /** Whether it tells of the dream itself, in her own voice. */
  isNarration: boolean;
}

const EXISTENCE = new Set(['var', 'yok']);
const LONGEST_TAIL = 3;

export function statementsOf(terms: Term[], rules: Rules): Statement[] {
  const statements: Statement[] = [];
  let run: Term[] = [];
  terms.forEach((term, at) => {
    const next = terms[at + 1]?.word;
    run.push(term);
    const closes = next?.sentence !== term.word.sentence || next.isDreamt !== term.word.isDreamt;
    const pauses = closes || next.afterPause;
    const isWhole =
      endsWithVerb(run, terms[at + 1], rules) ||
      (pauses ? isVerbless(run, closes, rules) : endsUnmarked(run, terms[at + 1], rules));
    if (!isWhole && !pauses) return;

    const previous = statements.at(-1);
    const first = (run[0] as Term).word;
    const trails = previous && !first.afterPause && previous.terms[0]?.word.isDreamt === first.isDreamt;
    if (!isWhole && !trails && !closes) return;
    // "ne ileri gidebiliyorum ne geri" can't be told by half, and "öldü mü" is no statement.
    if (!isWhole && trails && /^(ne|m[iu])$/.test(run[0]?.plain ?? '')) previous.isNarration = false;
    if (!isWhole && trails && isTail(run, rules)) previous.terms.push(...run);
    else {
      const isNarration = isWhole && term.word.isDreamt && !isAside(run, rules) && !isReply(run);
      statements.push({ terms: run, predicate: isWhole ? term : undefined, isNarration });
    }
    run = [];
  });
  return statements;
}

function endsWithVerb(run: Term[], next: Term | undefined, rules: Rules): boolean {
  const { parse, plain } = run.at(-1) as Term;
  if (parse?.form === 'finite') {
    // "yıllardır" is an adverb.
    if (parse.kind === 'noun' && /[dt][iu]r$/.test(plain)) return false;
    if (parse.tense === 'conditional' || /s[ae][mk]?$/.test(plain)) return false;
  } else if (!EXISTENCE.has(plain)) return false;
  if (!next || next.word.afterPause) return true;
  if (rules.links.has(next.plain) || (next.parse?.kind === 'verb' && rules.links.has(next.lemma)))
    return false;
  // "kasada ne var bilmiyorum"
  if (rules.knowing.has(next.lemma) && run.some((term) => isIn(rules.questions, term))) return false;
  return !describesNext(run, next, rules);
}

/** "kırılmış bir ayna", "akar su": a finite form may describe the noun after it. "Evden çıkmış su istiyor" does not. */
function describesNext(run: Term[], next: Term, rules: Rules): boolean {
  const [previous, { parse, plain }] = [run.at(-2)?.parse, run.at(-1) as Term];
  if (parse?.kind !== 'verb' || parse.person !== '3sg' || isIn(rules.joiners, next)) return false;
  if (parse.tense === 'aorist' || parse.tense === 'future') return !/[dt][iu]$/.test(plain);
  if (parse.tense !== 'reported' || !plain.endsWith('s')) return false;
  // "oturmuş bakıyor" is one action, but "kapı sıkışmış çıkamıyorum" are two.
  if (next.parse?.kind === 'verb') return !next.parse.person?.startsWith('1');
  if (next.parse?.kind === 'other') return next.plain === 'bi';
  const hasOwnNoun =
    previous?.kind === 'noun' &&
    (!!previous.case || previous.plural || previous.possessive === '1sg' || isIn(rules.subjects, run.at(-2)));
  return !hasOwnNoun || next.plain === 'bir' || previous.case === 'locative';
}

/** "ceplerim dolu", "ev denizin ortasında", "ucunda küçük bir kız." */
function isVerbless(run: Term[], closes: boolean, rules: Rules): boolean {
  const last = run.at(-1) as Term;
  if (rules.states.has(last.plain) || (run.length > 1 && rules.qualities.has(last.plain))) return true;
  const before = run.slice(0, -1);
  if (last.parse?.case === 'locative' && last.parse.kind === 'noun' && last.lemma !== 'ruya') {
    return before.some(
      ({ parse }, at) =>
        parse?.kind === 'noun' &&
        !parse.case &&
        (parse.possessive?.startsWith('1') || parse.plural || run[at + 1]?.parse?.case === 'genitive'),
    );
  }
  const place = before.findIndex(({ parse }) => parse?.case === 'locative');
  const isShown = place >= 0 && before.slice(place).some(({ plain }) => /^(bir?|tane)$/.test(plain));
  return closes && isShown && last.parse?.kind === 'noun' && !last.parse.case;
}

/** "salıncak boş her yere koştum": with no comma, only the next word shows that the statement is over. */
function endsUnmarked(run: Term[], next: Term | undefined, rules: Rules): boolean {
  const [subject, { plain }] = [run.at(-2)?.parse, run.at(-1) as Term];
  return (
    rules.starters.has(next?.plain ?? '') &&
    (rules.states.has(plain) || rules.qualities.has(plain)) &&
    subject?.kind === 'noun' &&
    !subject.case &&
    !rules.qualities.has(run.at(-2)?.plain ?? '')
  );
}

/** Spoken Turkish puts a subject, an object or a place after the verb. */
function isTail(run: Term[], rules: Rules): boolean {
  const { parse, plain } = run.at(-1) as Term;
  const isPart =
    parse?.case ??
    parse?.possessive ??
    (parse?.form === 'converb' || rules.pronouns.has(plain) || /^(gibi|bile)$/.test(plain));
  const isSubject = run.length === 1 && isBareNoun(parse) && !rules.qualities.has(plain);
  return run.length <= LONGEST_TAIL && (!!isPart || isSubject) && !isAside(run, rules);
}

/** "Yok hanım, …" is somebody's answer. */
const isReply = (run: Term[]): boolean => run.length === 1 && run[0]?.plain === 'yok';

function isAside(run: Term[], rules: Rules): boolean {
  const { parse, plain } = run.at(-1) as Term;
  // "örümcekten korkarım" is her habit, not the dream.
  if (parse?.tense === 'aorist' && !/[dt][iu](?:[mk]|l[ae]r)?$|m[iu]s/.test(plain)) return true;
  return run.some(
    (term, at) =>
      isIn(rules.asides, term) ||
      (isIn(rules.recalling, term) && !/d[iu][mk]$/.test(term.plain)) ||
      rules.asides.has(`${term.plain} ${run[at + 1]?.plain}`) ||
      (term.lemma === 'ruya' && term.parse?.case !== 'locative'),
  );
}

export const sentenceOf = (statements: Statement[], at: number): number | undefined =>
  statements[at]?.terms[0]?.word.sentence;
