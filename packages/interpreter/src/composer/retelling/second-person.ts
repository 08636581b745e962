import { harmonyOf } from '../../words/letters';
import { bareParse, type Parse } from '../../words/parse';
import { respell } from './respell';
import type { Rules, Term } from './rules';

/** Another reading this close in cost makes a word uncertain. */
const RIVAL = { inSpelling: 0.35, inPerson: 1 };
const SURE_VERB =
  /..[ıiuü]yor?(?:(?:du|muşu?)?m|um|(?<plural>duk|uz|z)|(?<third>(?:lar)?(?:d[ıu]|m[ıu]ş)?))$|....(?:[dt][ıiuü]|m[ıiuü]ş[ıiuü])m$/;
const MAY_BE_HERS =
  /..m(?![ae]k|[ıiuü]ş(?:t[ıiuü]|l[ae]r)?$)|[dt][ıiuü]k$|[ıiuüy][ıiuü]z$|ş[ıiuü]z$|[ıiu]yo|c[ae][mz]$/;
const OWNED_PREDICATE = /[aeıiuü]m(?:(?:[ae]|d[ae]|l[ae])y|[ıiuü]z|[dm][ıiuü])/;
const MAY_LACK_MARKS = /[cgiIosu]/;

/** The reading to retell a word by. An unknown verb shows its person by its ending. */
export function parseOf(term: Term, rules: Rules): Parse | undefined {
  const [parse] = term.parses;
  if (!parse) {
    const match = SURE_VERB.exec(term.spelling);
    if (!match) return undefined;
    const person = match.groups?.plural ? '1pl' : match.groups?.third === undefined ? '1sg' : '3sg';
    const tense = term.spelling.includes('yo') ? 'present' : 'past';
    return { ...bareParse(`${term.spelling}mak`, 'verb'), form: 'finite', tense, person };
  }
  // "ölmüş" is listed as an adjective, but ends a sentence as well.
  const verb = /m[iu]s$/.test(term.plain) && term.parses.find(({ form }) => form === 'finite');
  if (verb) return verb;
  // "dönme dolap" and "asma köprü" hold no command.
  if (parse.tense === 'imperative' && parse.negated)
    return term.parses.find(({ form }) => form !== 'finite') ?? parse;
  if (rules.owned.has(term.lemma)) return term.parses.find(isHers);
  const isState =
    rules.states.has(term.lemma) && parse.possessive === '1sg' && !parse.case && !parse.form && !parse.plural;
  return isState
    ? { ...parse, possessive: undefined, form: 'finite', tense: 'present', person: '1sg' }
    : parse;
}

/** Her word as we say it back to her, or undefined where that is not certain. */
export function inSecondPerson(term: Term, rules: Rules, typesMarks: boolean): string | undefined {
  const pronoun = rules.pronouns.get(term.plain);
  if (pronoun) return pronoun;
  const parse = parseOf(term, rules);
  if (term.parses.length === 0) {
    if (/(.)\1\1/.test(term.spelling) || (!typesMarks && MAY_LACK_MARKS.test(term.spelling)))
      return undefined;
    if (OWNED_PREDICATE.test(term.spelling)) return undefined;
    if (!parse) return MAY_BE_HERS.test(term.spelling) ? undefined : term.spelling.replaceAll('I', 'ı');
  }
  const word = parse && shifted(term.spelling, parse);
  if (!word || rules.plain.has(term.lemma) || parse !== term.parses[0]) return word;
  const mayBeRespelt = parse.unmarked || parse.kind === 'verb';
  const isDoubted = term.parses.some((rival) => {
    // "adımı" is "my name" or "the step", and "donuyorum" may be "dönüyorum".
    const margin = isHers(rival) !== isHers(parse) ? RIVAL.inPerson : mayBeRespelt ? RIVAL.inSpelling : 0;
    return (
      rival !== parse && rival.cost < parse.cost + margin && (shifted(term.spelling, rival) ?? word) !== word
    );
  });
  return isDoubted ? undefined : word;
}

function isHers({ person, possessive }: Parse): boolean {
  return person?.[0] === '1' || possessive?.[0] === '1';
}

function shifted(typed: string, parse: Parse): string | undefined {
  const { person, possessive, tense, kind } = parse;
  // "Sen" in her text is someone else, and a wish or a plan is something that she said.
  if (person?.startsWith('2') || possessive?.startsWith('2') || tense === 'wish') return undefined;
  let word = respell(typed, parse);
  if (!word || (tense === 'future' && !/[ae]c[ae]k(?:t|m)/.test(word))) return undefined;
  if (kind === 'verb' && tense === 'present') {
    word = word
      .replace(/([ıiuü])y?or?(?!.*yo)/, '$1yor')
      .replace(/yor([mz])$/, 'yoru$1')
      .replace(/yormuş?z$/, 'yormuşuz');
  }
  if (possessive?.startsWith('1')) {
    const at = word.search(/(?<=[aeıioöuü])m(?![ıiuü]ş)(?!.*[aeıiuü]m(?![ıiuü]ş))/);
    if (at < 0 || person?.startsWith('1')) return at < 0 ? undefined : ownerAndDoer(word, parse);
    word = `${word.slice(0, at)}n${word.slice(at + 1)}`;
  }
  return person?.startsWith('1') ? withDoerShifted(word, parse) : word;
}

/** "evimdeydim" has her twice. */
function ownerAndDoer(word: string, parse: Parse): string | undefined {
  const doer = withDoerShifted(word, parse);
  return doer && shifted(doer, { ...parse, person: undefined, unmarked: 0 });
}

function withDoerShifted(word: string, { person, kind }: Parse): string | undefined {
  const high = harmonyOf(word);
  const plural = person === '1pl' ? `${high}z` : '';
  if (/(?:[dt][ıiuü]|s[ae])[mk]$/.test(word)) return `${word.slice(0, -1)}n${plural}`;
  if (!/[ıiuü][mz]$/.test(word) || (kind === 'verb' && /y.z$/.test(word))) return undefined;
  const stem = word
    .slice(0, -2)
    .replace(/(?<=[aeıioöuü])y$/, '')
    .replace(/ğ$/, 'k');
  return `${stem}s${high}n${plural}`;
}
