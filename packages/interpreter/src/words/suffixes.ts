import type { Features } from './parse';

/**
 * A suffix, the state that it leads to, how unusual it is, and what it says.
 * In its shape A is a/e, I is ı/i/u/ü, D is d/t and C is c/ç; a letter in brackets only parts two vowels or two
 * consonants; a final K is k, or ğ before a vowel. An empty shape passes on to another state.
 */
export type Suffix = readonly [shape: string, next: State, cost: number, says?: Partial<Features>];

export type State =
  | 'noun'
  | 'number'
  | 'plural'
  | 'compound'
  | 'owned'
  | 'ownedByThird'
  | 'place'
  | 'which'
  | 'predicate'
  | 'verb'
  | 'polar'
  | 'negated'
  | 'clipped'
  | 'clippedNegated'
  | 'lowAorist'
  | 'highAorist'
  | 'tensed'
  | 'spokenPresent'
  | 'past'
  | 'pastPerson'
  | 'person'
  | 'participle'
  | 'end';

const POSSESSIVES: Suffix[] = [
  ['(I)m', 'owned', 0.5, { possessive: '1sg' }],
  ['(I)mIz', 'owned', 0.5, { possessive: '1pl' }],
  ['(s)I', 'ownedByThird', 0.6, { possessive: '3sg' }],
  ['(I)n', 'owned', 1.8, { possessive: '2sg' }],
  ['(I)nIz', 'owned', 2, { possessive: '2pl' }],
];

const WITH: Suffix[] = [
  ['(y)lA', 'predicate', 0.6, { case: 'instrumental' }],
  ['(y)lAn', 'end', 2.6, { case: 'instrumental' }],
];

const finite = (tense: Features['tense']): Partial<Features> => ({ tense, form: 'finite', person: '3sg' });
const CONVERB = { form: 'converb' } as const;

const NOUN_STATES = {
  noun: [
    ['', 'number', 0],
    ['lI', 'number', 1, { derived: 'with' }],
    ['sIz', 'number', 1, { derived: 'without', negated: true }],
    ['CIK', 'number', 1.5],
    ['CAğIz', 'number', 1.5],
    ['cIm', 'owned', 2, { possessive: '1sg' }],
    ['CA', 'end', 1.8, { derived: 'like' }],
  ],
  number: [
    ['', 'plural', 0],
    ['lAr', 'plural', 0.4, { plural: true }],
    ['(I)mlAr', 'owned', 1.2, { possessive: '1sg' }],
    ['(I)mgil', 'number', 1.5, { possessive: '1sg' }],
  ],
  plural: [['', 'owned', 0], ...POSSESSIVES],
  compound: [...POSSESSIVES, ['lAr', 'plural', 0.4, { plural: true }]],
  owned: [
    ['', 'predicate', 0],
    ['(y)I', 'end', 0.6, { case: 'accusative' }],
    ['(y)A', 'end', 0.6, { case: 'dative' }],
    ['DA', 'place', 0.5, { case: 'locative' }],
    ['DAn', 'predicate', 0.5, { case: 'ablative' }],
    ['(n)In', 'place', 0.6, { case: 'genitive' }],
    ...WITH,
  ],
  ownedByThird: [
    ['', 'predicate', 0],
    ['nI', 'end', 0.4, { case: 'accusative' }],
    ['nA', 'end', 0.4, { case: 'dative' }],
    ['ndA', 'place', 0.4, { case: 'locative' }],
    ['ndAn', 'predicate', 0.4, { case: 'ablative' }],
    ['nIn', 'place', 0.5, { case: 'genitive' }],
    ...WITH,
  ],
  place: [
    ['', 'predicate', 0],
    ['ki', 'which', 0.4, { derived: 'which' }],
    ['(y)DI', 'pastPerson', 0.4, finite('past')],
    ['(y)mIş', 'person', 0.4, finite('reported')],
    ['yIm', 'end', 0.4, { ...finite('present'), person: '1sg' }],
    ['yIz', 'end', 0.4, { ...finite('present'), person: '1pl' }],
  ],
  which: [
    ['', 'ownedByThird', 0],
    ['lAr', 'plural', 0.3],
  ],
  predicate: [
    ['', 'end', 0],
    ['(y)DI', 'pastPerson', 1.4, finite('past')],
    ['(y)mIş', 'person', 1.4, finite('reported')],
    ['(y)sA', 'pastPerson', 2, finite('conditional')],
    ['(y)ken', 'end', 1, CONVERB],
    ['DIr', 'end', 1.8, finite('present')],
    ['(y)Im', 'end', 1.8, { ...finite('present'), person: '1sg' }],
    ['(y)Iz', 'end', 2.4, { ...finite('present'), person: '1pl' }],
    ['sIn', 'end', 2.4, { ...finite('present'), person: '2sg' }],
  ],
} satisfies Partial<Record<State, Suffix[]>>;

const PRESENT: Suffix[] = [
  ['Iyor', 'tensed', 0.3, finite('present')],
  ['Iyo', 'spokenPresent', 0.5, finite('present')],
  ['Ior', 'tensed', 1.5, finite('present')],
  ['Io', 'spokenPresent', 1.5, finite('present')],
  ['IcAK', 'tensed', 1.8, finite('future')],
  ['IycAK', 'tensed', 1.2, finite('future')],
  ['IycAm', 'end', 1.2, { ...finite('future'), person: '1sg' }],
  ['IcAm', 'end', 1.2, { ...finite('future'), person: '1sg' }],
  ['IcAz', 'end', 1.2, { ...finite('future'), person: '1pl' }],
  ['IycAz', 'end', 1.2, { ...finite('future'), person: '1pl' }],
];

const VERB_STATES = {
  verb: [
    ['', 'polar', 0],
    ['', 'clipped', 0],
    ['cAK', 'tensed', 2.6, finite('future')],
    ['cAm', 'end', 2, { ...finite('future'), person: '1sg' }],
    ['mA', 'negated', 0.3, { negated: true }],
    ['m', 'clippedNegated', 0.3, { negated: true }],
    ['(y)AmA', 'negated', 0.4, { negated: true, ability: true }],
    ['(y)Am', 'clippedNegated', 0.4, { negated: true, ability: true }],
    ['(y)Abil', 'highAorist', 0.4, { ability: true }],
    ['(y)Iver', 'highAorist', 0.8],
    ['mAdAn', 'end', 0.5, { negated: true, ...CONVERB }],
  ],
  lowAorist: [
    ['', 'verb', 0],
    ['(A)r', 'tensed', 0.9, finite('aorist')],
    ['(A)rken', 'end', 0.5, CONVERB],
  ],
  highAorist: [
    ['', 'verb', 0],
    ['(I)r', 'tensed', 0.9, finite('aorist')],
    ['(I)rken', 'end', 0.5, CONVERB],
  ],
  clipped: PRESENT,
  clippedNegated: [
    ...PRESENT,
    ['icAK', 'tensed', 1.5, finite('future')],
    ['icAm', 'end', 1.5, { ...finite('future'), person: '1sg' }],
  ],
  negated: [
    ['', 'end', 0.3, { ...finite('imperative'), person: '2sg' }],
    ['', 'polar', 0],
    ['z', 'tensed', 0.6, finite('aorist')],
    ['m', 'end', 1.2, { ...finite('aorist'), person: '1sg' }],
    ['yIz', 'end', 1.2, { ...finite('aorist'), person: '1pl' }],
  ],
  polar: [
    ['DI', 'past', 0.4, finite('past')],
    ['mIş', 'tensed', 0.4, finite('reported')],
    ['(y)AcAK', 'tensed', 0.5, finite('future')],
    ['mAktA', 'tensed', 0.8, finite('present')],
    ['mAlI', 'tensed', 1, finite('wish')],
    ['sA', 'past', 1.2, finite('conditional')],
    ['(y)AyIm', 'end', 1.2, { ...finite('wish'), person: '1sg' }],
    ['(y)AlIm', 'end', 1.2, { ...finite('wish'), person: '1pl' }],
    ['sIn', 'person', 1.4, finite('wish')],
    ['', 'end', 1.6, { ...finite('imperative'), person: '2sg' }],
    ['(y)In', 'end', 2.1, { ...finite('imperative'), person: '2pl' }],
    ['sAnA', 'end', 2, { ...finite('imperative'), person: '2sg' }],
    ['(y)Ip', 'end', 0.4, CONVERB],
    ['(y)ArAk', 'end', 0.4, CONVERB],
    ['(y)IncA', 'end', 0.5, CONVERB],
    ['(y)IncAyA', 'end', 0.5, CONVERB],
    ['DIkçA', 'end', 0.5, CONVERB],
    ['(y)AlI', 'end', 2.4, CONVERB],
    ['(y)A', 'end', 2.2, CONVERB],
    ['(y)An', 'number', 0.8, { form: 'participle' }],
    ['DIK', 'participle', 0.5, { form: 'participle' }],
    ['(y)AcAK', 'participle', 0.7, { form: 'participle' }],
    ['mAK', 'owned', 0.5, { form: 'infinitive' }],
    ['mA', 'number', 0.7, { form: 'infinitive' }],
    ['(y)Iş', 'number', 2, { form: 'infinitive' }],
  ],
  participle: [
    ['', 'compound', 0],
    ['tAn', 'end', 0.3, CONVERB],
  ],
  tensed: [
    ['', 'person', 0],
    ['(y)DI', 'pastPerson', 0.1],
    ['(y)mIş', 'person', 0.2],
    ['(y)sA', 'pastPerson', 0.6],
    ['(y)ken', 'end', 0.2, CONVERB],
    ['CAsInA', 'end', 0.4, CONVERB],
    ['lAr', 'tensed', 0.3, { person: '3pl' }],
  ],
  spokenPresent: [
    ['', 'pastPerson', 0],
    ['DI', 'pastPerson', 0.1],
    ['mIş', 'person', 0.2],
    ['sA', 'pastPerson', 0.6],
    ['ken', 'end', 0.2, CONVERB],
    ['lAr', 'tensed', 0.3, { person: '3pl' }],
    ['sIn', 'end', 0.6, { person: '2sg' }],
    ['z', 'end', 0.2, { person: '1pl' }],
  ],
  past: [
    ['', 'pastPerson', 0],
    ['ydI', 'pastPerson', 0.6],
    ['ysA', 'pastPerson', 0.8],
  ],
  pastPerson: [
    ['', 'end', 0],
    ['m', 'end', 0, { person: '1sg' }],
    ['n', 'end', 0.9, { person: '2sg' }],
    ['k', 'end', 0.1, { person: '1pl' }],
    ['nIz', 'end', 0.9, { person: '2pl' }],
    ['lAr', 'end', 0.1, { person: '3pl' }],
  ],
  person: [
    ['', 'end', 0],
    ['(y)Im', 'end', 0.1, { person: '1sg' }],
    ['sIn', 'end', 0.6, { person: '2sg' }],
    ['(y)Iz', 'end', 0.2, { person: '1pl' }],
    ['sInIz', 'end', 0.6, { person: '2pl' }],
    ['lAr', 'end', 0.2, { person: '3pl' }],
    ['DIr', 'end', 0.6],
  ],
} satisfies Partial<Record<State, Suffix[]>>;

export const SUFFIXES: Record<State, Suffix[]> = { ...NOUN_STATES, ...VERB_STATES, end: [] };
