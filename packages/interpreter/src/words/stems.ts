import type { StemFacts } from '../lexicon/grammar';
import { type Before, type Junction } from './automaton';
import { harmonyOf, isVowel, soundOf, syllables, type Harmony, type Sound } from './letters';
import type { Parse } from './parse';
import type { State } from './suffixes';

/** One spelling of a lemma that suffixes attach to: "köpek" and "köpeğ", "ağla" and "ağl". */
export interface Stem {
  spelling: string;
  lemma: string;
  kind: Parse['kind'];
  state: State;
  sound: Sound;
  before: Before;
  cost: number;
  passive: boolean;
  /** Filled on first use. */
  junction: Junction | undefined;
}

export type StemRules = Record<Exclude<keyof StemFacts, 'misspellings'>, Set<string>>;

export function stemRules(facts: StemFacts): StemRules {
  const lists = Object.entries(facts).filter(([, list]) => Array.isArray(list));
  return Object.fromEntries(lists.map(([name, list]) => [name, new Set(list as string[])])) as StemRules;
}

const SOFT: Record<string, string> = { p: 'b', ç: 'c', t: 'd', k: 'ğ' };
const HARD: Record<string, string> = { b: 'p', c: 'ç', d: 't', ğ: 'k', g: 'k' };
const FRONTED: Record<Harmony, Harmony> = { ı: 'i', i: 'i', u: 'ü', ü: 'ü' };

/** "köpeki", "burunu", "saatı": wrong, but typed often enough. */
const SLIP = 1.6;
const PASSIVE = 1.4;

function stem(
  spelling: string,
  kind: Stem['kind'],
  state: State,
  before: Before = 'anything',
  cost = 0,
  sound = soundOf(spelling),
): Stem {
  return { spelling, lemma: '', kind, state, sound, before, cost, passive: false, junction: undefined };
}

export function stemsOf(lemma: string, kind: Stem['kind'], rules: StemRules): Stem[] {
  const stems =
    kind === 'verb'
      ? verbStems(lemma, rules)
      : kind === 'noun'
        ? nounStems(lemma, rules)
        : [stem(lemma, kind, 'end')];
  for (const each of stems) each.lemma = lemma;
  return stems;
}

function softened(word: string): string {
  const last = word.slice(-1);
  return word.slice(0, -1) + (word.endsWith('nk') ? 'g' : (SOFT[last] ?? last));
}

function softens(noun: string, rules: StemRules): boolean {
  if (rules.softening.has(noun)) return true;
  return /[pçk]$/.test(noun) && syllables(noun) > 1 && !rules.hard.has(noun);
}

function nounStems(noun: string, rules: StemRules): Stem[] {
  const harmony = rules.frontHarmony.has(noun) ? FRONTED[harmonyOf(noun)] : harmonyOf(noun);
  let changed = softens(noun, rules) ? softened(noun) : noun;
  if (rules.vowelDrop.has(noun)) changed = changed.slice(0, -2) + changed.slice(-1);
  if (rules.doubling.has(noun)) changed += changed.slice(-1);

  const sound = soundOf(noun, harmony);
  const stems =
    changed === noun
      ? [stem(noun, 'noun', 'noun', 'anything', 0, sound)]
      : [
          stem(noun, 'noun', 'noun', 'consonant', 0, sound),
          stem(noun, 'noun', 'noun', 'vowel', SLIP, sound),
          stem(changed, 'noun', 'noun', 'vowel', 0, soundOf(changed, harmony)),
        ];
  if (harmony !== harmonyOf(noun)) stems.push(stem(noun, 'noun', 'noun', 'anything', SLIP));
  // "su" parts its vowel from a suffix's with y: "suyun", "suyum".
  if (/^(akar)?su$/.test(noun)) stems.push(stem(`${noun}y`, 'noun', 'noun', 'vowel'));
  if (rules.compounds.has(noun)) stems.push(...compoundStems(noun));
  return stems;
}

/** A noun that ends in a possessive suffix loses it before another: "gökkuşağına", "gökkuşakları". */
export function compoundStems(noun: string): Stem[] {
  const head = noun.replace(/(?<=[aeıioöuü])s.$|.$/, '');
  const last = head.slice(-1);
  return [
    stem(noun, 'noun', 'ownedByThird'),
    stem(head, 'noun', 'compound', isVowel(last) ? 'anything' : 'vowel'),
    stem(head.slice(0, -1) + (HARD[last] ?? last), 'noun', 'compound', 'consonant'),
  ].map((each) => ({ ...each, lemma: noun }));
}

function verbStems(infinitive: string, rules: StemRules): Stem[] {
  const root = infinitive.slice(0, -3);
  const softRoot =
    rules.softening.has(infinitive) || (/[fbsdykzr]etmek$/.test(infinitive) && syllables(root) > 1)
      ? softened(root)
      : root;
  const low = softRoot !== root || (syllables(root) === 1 && !rules.highAorist.has(infinitive));
  const state = low ? 'lowAorist' : 'highAorist';
  const stems =
    softRoot === root
      ? [stem(root, 'verb', state)]
      : [stem(root, 'verb', state, 'consonant'), stem(softRoot, 'verb', state, 'vowel')];

  if (isVowel(root.at(-1))) {
    // The last vowel gives way to -Iyor: "ağlıyor", "söylüyor", "yiyor".
    const clipped = root.slice(0, -1);
    stems.push(
      stem(clipped, 'verb', 'clipped', 'vowel', 0, soundOf(clipped, harmonyOf(clipped, harmonyOf(root)))),
    );
    // "demek" and "yemek" narrow before y: "diyerek", "yiyip".
    if (root.length === 2) stems.push(stem(`${clipped}iy`, 'verb', 'verb', 'vowel'));
  }
  const passiveSuffix = isVowel(root.at(-1)) ? 'n' : harmonyOf(root) + (root.endsWith('l') ? 'n' : 'l');
  const passive = stem(softRoot + passiveSuffix, 'verb', 'highAorist', 'anything', PASSIVE);
  passive.passive = true;
  stems.push(passive);
  return stems;
}
