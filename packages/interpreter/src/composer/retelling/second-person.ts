import { harmonyOf } from '../../words/letters';
import type { Parse } from '../../words/parse';
import { respell } from './respell';
import type { Rules } from './rules';
import { isHers, type Term } from './term';

/** Another reading this close in cost makes a word uncertain. */
const RIVAL = { inSpelling: 0.35, inPerson: 0.75 };
const MAY_BE_HERS =
  /..m(?![ae]k|[ıiuü]ş(?:t[ıiuü]|l[ae]r)?$)|[dt][ıiuü]k$|[ıiuüy][ıiuü]z$|ş[ıiuü]z$|[ıiu]yo|c[ae][mz]$/;
const OWNED_PREDICATE = /[aeıiuü]m(?:(?:[ae]|d[ae]|l[ae])y|[ıiuü]z|[dm][ıiuü])/;
const STANDARD_PRESENT = /yor(?:um|uz|lar|du[mk]?|lardı)?$/;
const MAY_LACK_MARKS = /[cgiIosu]/;

/** Her word as we say it back to her, or undefined where that is not certain. */
export function inSecondPerson(term: Term, rules: Rules, typesMarks: boolean): string | undefined {
  const pronoun = rules.pronouns.get(term.lemma.includes(' ') ? term.lemma : term.plain);
  if (pronoun) return pronoun;
  const { parse } = term;
  const { spelling, parses } = term.word;
  if (parses.length === 0) {
    if (/(.)\1\1/.test(spelling) || (!typesMarks && MAY_LACK_MARKS.test(spelling))) return undefined;
    if (OWNED_PREDICATE.test(spelling)) return undefined;
    if (!parse) return MAY_BE_HERS.test(spelling) ? undefined : spelling.replaceAll('I', 'ı');
  }
  const word = parse && shifted(spelling, parse);
  if (!word || rules.plain.has(term.lemma) || parse !== parses[0]) return word;
  const mayBeRespelt = parse.unmarked || parse.kind === 'verb';
  const isDoubted = parses.some((rival) => {
    // "adımı" is "my name" or "the step", and "donuyorum" may be "dönüyorum".
    const margin = isHers(rival) !== isHers(parse) ? RIVAL.inPerson : mayBeRespelt ? RIVAL.inSpelling : 0;
    return rival !== parse && rival.cost < parse.cost + margin && (shifted(spelling, rival) ?? word) !== word;
  });
  return isDoubted ? undefined : word;
}

function shifted(typed: string, parse: Parse): string | undefined {
  const { person, possessive, tense, kind } = parse;
  // "Sen" in her text is someone else, and a wish or a plan of hers is something that she said.
  if (person?.startsWith('2') || possessive?.startsWith('2')) return undefined;
  if (tense === 'wish' && !person?.startsWith('3')) return undefined;
  let word = respell(typed, parse);
  if (!word || (tense === 'future' && !/[ae]c[ae]k(?:t|m|ken|$)/.test(word))) return undefined;
  if (kind === 'verb' && tense === 'present' && !STANDARD_PRESENT.test(word)) {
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
