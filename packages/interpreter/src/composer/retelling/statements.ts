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
    const previous = statements.at(-1);
    const first = (run[0] as Term).word;
    const trails = previous && !first.afterPause && previous.terms[0]?.word.isDreamt === first.isDreamt;
    if (trails && !pauses && trailsUnmarked(run, terms[at + 1] as Term, rules)) {
      previous.terms.push(...run.splice(0));
      return;
    }
    const isWhole =
      endsWithVerb(run, terms[at + 1], rules) ||
      (pauses ? isVerbless(run, closes, rules) : endsUnmarked(run, terms[at + 1], rules));
    if (!isWhole && !pauses) return;

    if (!isWhole && !trails && !closes) return;
    // "ne ileri gidebiliyorum ne geri" can't be told by half, and "öldü mü" is no statement.
    if (!isWhole && trails && /^(ne|m[iu])$/.test(run[0]?.plain ?? '')) previous.isNarration = false;
    // "suya çarpacakken uyandım" tells of her waking.
    const leadsOut = !!next && !next.afterPause;
    if (!isWhole && trails && isTail(run, rules) && !(leadsOut && term.parse?.form))
      previous.terms.push(...run);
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
  // "hem dövüyorum hem sarılıyorum" is one statement.
  if (/^(hem|ya)$/.test(next.plain) && run.filter(({ plain }) => plain === next.plain).length === 1)
    return false;
  // "kasada ne var bilmiyorum"
  if (rules.knowing.has(next.lemma) && run.some((term) => isIn(rules.questions, term))) return false;
  return !describesNext(run, next, rules);
}

/** "kırılmış bir ayna", "akar su": a finite form may describe the noun after it. "Evden çıkmış su istiyor" does not. */
function describesNext(run: Term[], next: Term, rules: Rules): boolean {
  const [previous, { parse, plain, word }] = [run.at(-2)?.parse, run.at(-1) as Term];
  if (parse?.kind !== 'verb' || parse.person !== '3sg') return false;
  if (isIn(rules.joiners, next) || /^\d/.test(next.plain)) return false;
  if (parse.tense === 'aorist' || parse.tense === 'future') return !/[dt][iu]$/.test(plain);
  if (parse.tense !== 'reported' || !plain.endsWith('s')) return false;
  // "oturmuş bakıyor" and "ben durmuş izliyorum" are one action, but "kapı sıkışmış çıkamıyorum" are two.
  if (run.some((term) => term.plain === 'ben' || term.plain === 'biz')) return true;
  if (next.parse?.kind === 'verb') return !next.parse.person?.startsWith('1');
  if (run.some((term) => term.plain === 'herkes')) return false;
  if (next.parse?.kind === 'other') return next.plain === 'bi';
  // "buz tutmuş gölün", "eski yıkılmış ev" and "saçı dökülmüş adam" go on describing.
  if (isBareNoun(previous) && parse.lemma === 'tutmak') return true;
  const hasOwnNoun =
    previous?.kind === 'noun' &&
    !word.afterPause &&
    !previous.derived &&
    (!!previous.case || previous.plural || previous.possessive !== '3sg') &&
    !isAdjective(run.at(-2) as Term, rules) &&
    run.at(-2)?.plain !== 'bir';
  return !hasOwnNoun || next.plain === 'bir' || previous.case === 'locative';
}

/** "ceplerim dolu", "ev denizin ortasında", "ucunda küçük bir kız." */
function isVerbless(run: Term[], closes: boolean, rules: Rules): boolean {
  const last = run.at(-1) as Term;
  const before = run.slice(0, -1);
  const hasSubject = before.some(
    (term) => term.parse?.kind !== 'other' && !term.parse?.case && !isAdjective(term, rules),
  );
  if (rules.states.has(last.plain)) return true;
  if (rules.qualities.has(last.plain)) return hasSubject || (closes && before.length > 0);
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
  // "Tuvaletlerin hepsi ya pis ya kapısız."
  const isSentence =
    !!run[0]?.word.afterPause && before.some(({ parse }) => parse?.possessive && !parse.case);
  const isNominal = last.parse?.kind === 'noun' && !last.parse.case;
  return closes && isNominal && (isShown || (isSentence && !last.parse?.possessive));
}

const isAdjective = ({ plain }: Term, rules: Rules): boolean =>
  rules.states.has(plain) || rules.qualities.has(plain);

/** "salıncak boş her yere koştum": with no comma, only the next word shows that the statement is over. */
function endsUnmarked(run: Term[], next: Term | undefined, rules: Rules): boolean {
  const subject = run.at(-2)?.parse;
  // "sayfalar bomboş kalemim yazmıyor" has two subjects.
  const hasNewSubject =
    next?.parse?.possessive === '1sg' && !next.parse.case && (subject?.plural || !!subject?.possessive);
  const last = run.at(-1) as Term;
  // "her yer kan içinde üstüme bulaştı"
  if (last.plain === 'icinde' && run.at(-3)?.plain === 'yer')
    return isBareNoun(subject) && next?.parse?.kind !== 'verb';
  return (
    (rules.starters.has(next?.plain ?? '') || hasNewSubject) &&
    (isAdjective(last, rules) || (hasNewSubject && /^\d+$/.test(last.plain))) &&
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

/** "atlıyorum arkasından ama…", "başlamamışım bile…": with no comma, these can only belong to the verb before them. */
function trailsUnmarked(run: Term[], next: Term, rules: Rules): boolean {
  const { parse, plain } = run.at(-1) as Term;
  if (run.length === 1 && plain === 'bile') return true;
  const isCased = parse?.kind === 'noun' && !!parse.case && !parse.form;
  const turns =
    /^(ama|fakat|cunku)$/.test(next.plain) ||
    (next.plain === 'sonra' && parse?.case !== 'ablative') ||
    (next.plain === 'ben' && parse?.case === 'instrumental');
  return (
    turns &&
    (isCased || rules.pronouns.has(plain)) &&
    run.length < LONGEST_TAIL &&
    !isIn(rules.joiners, run[0])
  );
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
      (isIn(rules.recalling, term) && !/d[iu][mk]$|[uo]z$/.test(term.plain)) ||
      rules.asidePairs.get(term.plain)?.has(run[at + 1]?.plain ?? '') ||
      (term.lemma === 'ruya' && term.parse?.case !== 'locative'),
  );
}

export const sentenceOf = (statements: Statement[], at: number): number | undefined =>
  statements[at]?.terms[0]?.word.sentence;
