import { capitalize } from '@ruya/core';
import { isIn, type Rules, type Term } from './rules';
import { inSecondPerson, parseOf } from './second-person';
import type { Statement } from './statements';

/** A statement of hers, said back to her. */
export interface Clause {
  text: string;
  /** "ama" or "ve", where she opened it with one. */
  joiner: string | undefined;
  /** Whether it makes sense only after the statement before it. */
  leans: boolean;
  /** Whether it makes sense only before the next: "bir bakıyorsun". */
  leadsOn: boolean;
}

export interface Typing {
  text: string;
  typesMarks: boolean;
  /** Whether a capital inside a sentence marks a name. */
  marksNames: boolean;
}

const LONGEST = 16;
const KEPT_JOINERS = new Set(['ama', 've', 'fakat', 'ancak']);

export function clauseOf(
  { terms, isNarration }: Statement,
  rules: Rules,
  typing: Typing,
): Clause | undefined {
  const told = withoutFraming(terms, rules);
  const last = told.at(-1);
  if (!isNarration || !last || told.length > LONGEST) return undefined;

  let text = '';
  for (const [at, term] of told.entries()) {
    const word = retold(term, rules, typing);
    // "bir ben" is a mole.
    if (term.lemma === 'ben' && /^bir?$/.test(told[at - 1]?.plain ?? '')) return undefined;
    if (!word || mayBePredicate(told, at, rules)) return undefined;
    const comma = term.afterPause && typing.text[(told[at - 1] as Term | undefined)?.end ?? -1] === ',';
    text += at === 0 ? word : `${comma ? ',' : ''} ${word}`;
  }
  const opening = terms[0]?.plain ?? '';
  const isHers = told.some((term) => parseOf(term, rules)?.person?.startsWith('1'));
  const hasSubject = told.some(
    ({ parses: [parse] }) =>
      !parse || (parse.kind === 'noun' && !parse.case && (!parse.form || !!parse.person)),
  );
  // "Bana su uzattı" and "bastonuyla dağı gösterdi" have their subject further back.
  const first = told[0]?.parses[0];
  const pointsBack =
    /^(bana|beni)$/.test(told[0]?.plain ?? '') || (first?.possessive === '3sg' && !!first.case);
  const leans = rules.pointers.has(told[0]?.plain ?? '') || (!isHers && (!hasSubject || pointsBack));
  const leadsOn = told.length <= 2 && last.lemma === 'bakmak' && !told[0]?.parses[0]?.case;
  return { text, joiner: KEPT_JOINERS.has(opening) ? opening : undefined, leans, leadsOn };
}

/** Drops "dün gece rüyamda", fillers, and the conjunctions that open a statement. */
function withoutFraming(terms: Term[], rules: Rules): Term[] {
  const isEitherOr = terms.filter(({ plain }) => plain === 'ya').length > 1;
  const dream = terms.findIndex(({ lemma }) => lemma === 'ruya');
  const told = terms.filter(
    (term, at) =>
      (term.lemma !== 'ruya' &&
        !rules.fillers.has(term.plain) &&
        !(at < dream && isIn(rules.frames, term))) ||
      (term.plain === 'ya' && (isEitherOr || terms[at + 1]?.plain === 'da')),
  );
  return told.slice(
    Math.max(
      0,
      told.findIndex((term) => !rules.joiners.has(term.plain)),
    ),
  );
}

function retold(term: Term, rules: Rules, { text, typesMarks, marksNames }: Typing): string | undefined {
  if (/\d/.test(term.text)) return /^[.:,]/.test(text.slice(term.end)) ? undefined : term.text;
  const isInside = /[\p{L},] $/u.test(text.slice(Math.max(0, term.start - 2), term.start));
  const isName = /['’]/.test(term.text) || (marksNames && /^\p{Lu}\p{Ll}/u.test(term.text) && isInside);
  if (isName)
    return marksNames && !/['’].*m/.test(term.text) && !term.parses[0]?.possessive?.startsWith('1')
      ? capitalize(term.text)
      : undefined;
  return inSecondPerson(term, rules, typesMarks);
}

/** "öğretmenim" is "my teacher" or "I am a teacher". It is surely hers only as a subject or in a list. */
function mayBePredicate(told: Term[], at: number, rules: Rules): boolean {
  const isBareOwned = (term: Term | undefined): boolean => {
    const parse = term && parseOf(term, rules);
    return parse?.possessive === '1sg' && !parse.case && !parse.form && !parse.plural;
  };
  const next = told[at + 1];
  if (!next || !isBareOwned(told[at])) return false;
  if (next.afterPause) return !isBareOwned(next);
  if (next.plain === 'ama' || next.plain === 'ben' || told[at - 1]?.plain === 'ben') return true;
  const verb = told
    .slice(at + 1)
    .map((term) => parseOf(term, rules))
    .find((parse) => parse?.form);
  return verb?.person === '1sg' && !/^(ile|icin|gibi|kadar|ve)$/.test(next.plain);
}
