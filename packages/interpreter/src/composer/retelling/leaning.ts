import { isBareNoun } from '../../words/word-reader';
import type { Rules } from './rules';
import { isIn, type Term } from './term';

/** "bir bakıyorum", "kalkıyorum" and "hem ağladım" promise more. */
export function leadsOn(told: Term[], { lemma, parse, plain }: Term): boolean {
  if (told.filter((term) => term.plain === 'hem').length === 1) return true;
  if (lemma === 'bakmak' && parse?.person?.startsWith('1') && !plain.includes('yordu'))
    return told.length <= 2 || /^bir?$/.test(told.at(-2)?.plain ?? '');
  return (
    told.length === 1 &&
    parse?.kind === 'verb' &&
    parse.tense === 'present' &&
    !parse.negated &&
    !!parse.person?.startsWith('1')
  );
}

/** "Ona sarıldım", "içinden taş çıktı" and "bana su uzattı" have their person or thing further back. */
export function leansBack(told: Term[], predicate: Term, rules: Rules): boolean {
  const first = told[0] as Term;
  if (first.parse?.possessive === '3sg' && !rules.times.has(first.lemma)) return true;
  const pointsBack = told.some(({ plain }, at) => rules.pointers.has(plain) && !isOwned(told, at));
  if (pointsBack || (told.length === 1 && predicate.parse?.kind === 'verb')) return true;
  // "bir köpek olmuştu" does not say who.
  if (predicate.lemma === 'olmak' && first.plain === 'bir') return true;
  const takesObject =
    predicate.parse?.kind === 'verb' && !predicate.parse.passive && !isIn(rules.intransitives, predicate);
  // "masaya bıraktım" does not say what.
  if (predicate.parse?.person && predicate.parse.person !== '3sg')
    return takesObject && told.length === 2 && ['dative', 'instrumental'].includes(first.parse?.case ?? '');
  return !told.some((term, at) => term !== predicate && isSubject(told, at, takesObject, rules));
}

const isOwned = (told: Term[], at: number): boolean => told[at - 1]?.parse?.case === 'genitive';

function isSubject(told: Term[], at: number, takesObject: boolean, rules: Rules): boolean {
  const [{ parse, word, plain }, next] = [told[at] as Term, told[at + 1]?.parse];
  if (!parse) return at === 0;
  // "telefonun tuşları" reads as an object too.
  if (isOwned(told, at)) return word.parses.some((each) => each.possessive && !each.case);
  if (parse.kind !== 'noun' || parse.case || parse.form || rules.qualities.has(plain) || plain === 'bir')
    return false;
  if (parse.possessive || parse.plural || !takesObject || rules.subjects.has(plain)) return true;
  // A bare noun is the object before a verb ("su uzattı"), and part of the next word in "beslenme çantası".
  return next?.kind !== 'verb' && next?.possessive !== '3sg' && (at === 0 || !isBareNoun(next));
}
