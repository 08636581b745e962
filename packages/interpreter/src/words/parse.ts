export type Person = '1sg' | '2sg' | '3sg' | '1pl' | '2pl' | '3pl';
export type Case = 'accusative' | 'dative' | 'locative' | 'ablative' | 'genitive' | 'instrumental';
export type Tense =
  'past' | 'reported' | 'present' | 'future' | 'aorist' | 'wish' | 'conditional' | 'imperative';

/** What suffixes say of a word. */
export interface Features {
  plural: boolean;
  possessive: Person | undefined;
  case: Case | undefined;
  /** Who does it, on a finite verb or a noun that is a predicate ("evdeydim"). */
  person: Person | undefined;
  /** The first tense suffix: "uçuyordum" is `present`. */
  tense: Tense | undefined;
  form: 'finite' | 'converb' | 'participle' | 'infinitive' | undefined;
  /** "korkmadım", "uçamadım", and "susuz". */
  negated: boolean;
  /** "uçabildim", "uçamadım". */
  ability: boolean;
  passive: boolean;
  /** "karlı", "susuz", "çocukça", "evdeki". */
  derived: 'with' | 'without' | 'like' | 'which' | undefined;
}

/** One way to read a word. */
export interface Parse extends Features {
  /** The dictionary form: "köpek", "uçmak". */
  lemma: string;
  /** Her own word's dictionary form, where context has put another in `lemma`: "hoca" for "öğretmen". */
  writtenAs?: string | undefined;
  /** Adjectives count as nouns. `other` takes no suffix: "ama", "şu", "bana". */
  kind: 'noun' | 'verb' | 'other';
  /** How unlikely this reading is; 0 for a bare stem. */
  cost: number;
  /** The letters whose marks she must have left out, as bits of `MARKED`. */
  unmarked: number;
}

export function bareParse(lemma: string, kind: Parse['kind']): Parse {
  return {
    lemma,
    writtenAs: undefined,
    kind,
    cost: 0,
    unmarked: 0,
    plural: false,
    possessive: undefined,
    case: undefined,
    person: undefined,
    tense: undefined,
    form: undefined,
    negated: false,
    ability: false,
    passive: false,
    derived: undefined,
  };
}

/** A later suffix overrides an earlier one. Spelt out, since `Object.assign` took a third of the reading time. */
export function addFeatures(parse: Parse, says: Features): void {
  parse.plural ||= says.plural;
  parse.negated ||= says.negated;
  parse.ability ||= says.ability;
  parse.possessive = says.possessive ?? parse.possessive;
  parse.case = says.case ?? parse.case;
  parse.person = says.person ?? parse.person;
  parse.tense = says.tense ?? parse.tense;
  parse.form = says.form ?? parse.form;
  parse.derived = says.derived ?? parse.derived;
}

/** Sorts in place, the cheapest first. A word has few parses, and they are mostly in order already. */
export function byCost(parses: Parse[]): Parse[] {
  if (parses.length < 2) return parses;
  const isSorted = parses.every(({ cost }, at) => at === 0 || (parses[at - 1] as Parse).cost <= cost);
  return isSorted ? parses : parses.sort((a, b) => a.cost - b.cost);
}
