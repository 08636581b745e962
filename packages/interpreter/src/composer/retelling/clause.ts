import { leadsOn, leansBack } from './leaning';
import { retold, type Typing } from './retold';
import type { Rules } from './rules';
import type { Statement } from './statements';
import { isIn, type Term } from './term';

/** A statement of hers, said back to her. */
export interface Clause {
  text: string;
  /** "ama", "ve" or "sonra", where she opened it with one. */
  joiner: string | undefined;
  /** Whether it makes sense only after the statement before it. */
  leans: boolean;
  /** Whether it makes sense only before the next: "bir bakıyorsun". */
  leadsOn: boolean;
  /** Whether it tells of something that happens, and does not say when. */
  isUndatedEvent: boolean;
}

const LONGEST = 18;

export function clauseOf(
  { terms, predicate, isNarration }: Statement,
  rules: Rules,
  typing: Typing,
): Clause | undefined {
  const told = withoutFraming(terms, rules);
  if (!isNarration || !predicate || !told.includes(predicate) || told.length > LONGEST) return undefined;

  // "Basacak yer yoktu" can be retold, but "bacakların kopacak" would foretell.
  if (/c[ae]k$/.test(predicate.plain) && predicate.parse?.kind === 'verb') return undefined;

  // "Allah korusun" and "taşsın" are said, not told.
  if (predicate.parse?.tense === 'wish') return undefined;

  let text = '';
  for (const [at, term] of told.entries()) {
    const word = retold(term, rules, typing);
    // "bir ben" is a mole.
    if (term.lemma === 'ben' && /^bir?$/.test(told[at - 1]?.plain ?? '')) return undefined;
    if (!word || mayBePredicate(told, at)) return undefined;
    const previous = told[at - 1];
    const comma = term.word.afterPause
      ? typing.text[previous?.word.end ?? -1] === ','
      : previous?.plain === 'degil' && previous !== predicate && term.plain !== 'de';
    text += at === 0 ? word : `${comma ? ',' : ''} ${word}`;
  }
  return {
    text,
    joiner: rules.keptJoiners.get(terms[0]?.plain ?? ''),
    leans: /^(ama|cunku)$/.test(terms[0]?.plain ?? '') || leansBack(told, predicate, rules),
    leadsOn: leadsOn(told, predicate),
    isUndatedEvent:
      predicate.parse?.kind === 'verb' &&
      predicate.parse.tense !== 'reported' &&
      !predicate.parse.negated &&
      !/yor?(?:lar)?d[iu]/.test(predicate.plain) &&
      !told.some((term) => rules.times.has(term.plain)),
  };
}

/** Drops "dün gece rüyamda", fillers, and the conjunctions that open a statement. */
function withoutFraming(terms: Term[], rules: Rules): Term[] {
  const isEitherOr = terms.filter(({ plain }) => plain === 'ya').length > 1;
  const dream = terms.findIndex(({ lemma }) => lemma === 'ruya' || lemma === 'dus');
  const isDream = terms[dream]?.parse?.case === 'locative';
  const told = terms.filter(
    (term, at) =>
      (!(isDream && at === dream) &&
        !rules.fillers.has(term.plain) &&
        !(isDream && at < dream && isIn(rules.frames, term))) ||
      (term.plain === 'ya' && (isEitherOr || terms[at + 1]?.plain === 'da')),
  );
  const start = told.findIndex((term) => !rules.joiners.has(term.plain));
  const isNight = /^(dun|bu|gecen)$/.test(told[start]?.plain ?? '') && told[start + 1]?.plain === 'gece';
  return told.slice(Math.max(0, start) + (isNight ? 2 : 0));
}

/** "öğretmenim" is "my teacher" or "I am a teacher". It is surely hers only as a subject or in a list. */
function mayBePredicate(told: Term[], at: number): boolean {
  const isBareOwned = ({ parse, lemma }: Term): boolean =>
    parse?.possessive === '1sg' && !parse.case && !parse.form && !parse.plural && lemma !== 'kendi';
  const next = told[at + 1];
  if (!next || !isBareOwned(told[at] as Term)) return false;
  if (next.word.afterPause) return !isBareOwned(next);
  if (next.plain === 'ama' || next.plain === 'ben' || told[at - 1]?.plain === 'ben') return true;
  const verb = told.slice(at + 1).find(({ parse }) => parse?.form)?.parse;
  return verb?.person === '1sg' && !/^(ile|icin|gibi|kadar|ve)$/.test(next.plain);
}
