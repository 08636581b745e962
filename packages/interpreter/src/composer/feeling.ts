import type { CueMatch } from '../finder/cues';
import type { RankedSymbol } from '../finder/ranking';
import type { Tone } from '../lexicon/symbol';
import type { Parse } from '../words/parse';
import type { Word } from '../words/word-reader';
import type { FeelingName, Phrasebook } from './phrasebook';

export interface DreamFeeling {
  /** The feeling that she names most, and latest; null where she names none. */
  name: FeelingName | null;
  /** From her own words, or else from the symbols. */
  tone: Tone;
  /** What she felt first, where it gave way to a feeling of the opposite tone. */
  before: FeelingName | null;
  /** What she says that she did not feel. */
  denied: FeelingName[];
}

const LEAN: Record<Tone, number> = { dark: -1, neutral: 0, bright: 1 };
/** A nightmare among pleasant things is still a nightmare, so dark symbols count for more. */
const DARK_WEIGHT = 2;
const CLEAR_LEAN = { dark: -0.35, bright: 0.45 };

export function toneOf({ symbol, scene }: RankedSymbol): Tone {
  return scene?.tone ?? symbol.tone;
}

export function isGrave(ranked: RankedSymbol): boolean {
  return ranked.symbol.weight === 3 && toneOf(ranked) === 'dark';
}

/** "annem korktu" and "herkes eğleniyordu" tell of someone else; "ödüm koptu" and "korkuttu" of her. */
function isHerOwn({ words: [first, ...rest] }: CueMatch<string>, words: Word[]): boolean {
  const parse = words[first ?? -1]?.parses[0];
  return (
    rest.length > 0 ||
    parse?.kind !== 'verb' ||
    !parse.person?.startsWith('3') ||
    parse.lemma.endsWith('tmak')
  );
}

/** How many words after the dream may still say how it felt: "uyandım, çok korkmuştum". */
const AFTERTASTE = 12;

/** "yorumlarsanız sevinirim" and yesterday's sorrow are no feelings of the dream. */
function ofTheDream(matches: CueMatch<string>[], words: Word[]): CueMatch<string>[] {
  const end = words.findLastIndex(({ isDreamt }) => isDreamt);
  return matches.filter(({ words: [at = 0], parse }) => {
    const isAftertaste = at > end && at <= end + AFTERTASTE && !isHabit(parse);
    return words[at]?.isDreamt || isAftertaste;
  });
}

/** "korkarım" and "evliyim ve mutluyum" tell of her life. */
const isHabit = ({ kind, tense }: Parse): boolean =>
  tense === 'aorist' || (kind === 'noun' && tense === 'present');

/** "korkmam lazım", "mutlu ol" and "gurur duyuyorum dedi" name a feeling that she doesn't have. */
function isOnlyNamed({ parse, words: own }: CueMatch<string>, words: Word[]): boolean {
  const next = words[(own.at(-1) ?? 0) + 1]?.parses[0];
  return (
    (parse.form === 'infinitive' && !parse.case) ||
    (next?.lemma === 'olmak' && next.tense === 'imperative') ||
    (next?.lemma === 'demek' && next.person === '3sg')
  );
}

export function feelingOf(
  everyMatch: CueMatch<string>[],
  words: Word[],
  symbols: RankedSymbol[],
  feelings: Phrasebook['feelings'],
  goesWrong: boolean,
): DreamFeeling {
  const matches = ofTheDream(everyMatch, words);
  const cues = matches.filter(
    (cue): cue is CueMatch<FeelingName> =>
      cue.key in feelings && isHerOwn(cue, words) && !isOnlyNamed(cue, words),
  );
  const felt = cues.filter(({ negated }) => !negated).map(({ key }) => key);
  const cried = matches.some((cue) => cue.key === 'tears' && !cue.negated && isHerOwn(cue, words));
  const tone = toneOfSymbols(symbols);
  // Before the Kaaba or a newborn, tears need not be sorrow.
  const mayBeMoved = tone === 'bright';
  if (
    cried &&
    !mayBeMoved &&
    !felt.some((name) => name !== 'surprise') &&
    !cues.some(({ key }) => key === 'sadness')
  )
    felt.push('sadness');
  const denied = [...new Set(cues.map(({ key }) => key))].filter((name) => !felt.includes(name));
  const leanOf = (name: FeelingName): number => LEAN[feelings[name].tone];

  const leaning = felt.filter((name) => leanOf(name) !== 0);
  const [first, last] = [leaning[0], leaning.at(-1)];
  if (first && last && leanOf(first) !== leanOf(last))
    return { name: last, tone: feelings[last].tone, before: first, denied };

  const name = commonest(felt.filter((each) => each !== 'surprise')) ?? felt[0] ?? null;
  if (name && leanOf(name) !== 0) return { name, tone: feelings[name].tone, before: null, denied };
  const isContradicted = denied.some((each) => feelings[each].tone === tone);
  // Pleasant symbols make no pleasant dream where something fails to happen.
  const isThwarted = tone === 'bright' && (goesWrong || cried);
  return {
    // Surprise is too small a word for a dark dream.
    name: name === 'surprise' && tone === 'dark' ? null : name,
    tone: isContradicted || isThwarted ? 'neutral' : tone,
    before: null,
    denied,
  };
}

function commonest(names: FeelingName[]): FeelingName | undefined {
  const counts = new Map<FeelingName, number>();
  let best: FeelingName | undefined;
  for (const name of names) {
    const count = (counts.get(name) ?? 0) + 1;
    counts.set(name, count);
    if (!best || count >= (counts.get(best) ?? 0)) best = name;
  }
  return best;
}

function toneOfSymbols(symbols: RankedSymbol[]): Tone {
  if (symbols.slice(0, 2).some(isGrave)) return 'dark';
  let [lean, total] = [0, 0];
  for (const ranked of symbols) {
    const tone = toneOf(ranked);
    const weight = ranked.score ** 2;
    lean += weight * LEAN[tone] * (tone === 'dark' ? DARK_WEIGHT : 1);
    total += weight;
  }
  if (lean < total * CLEAR_LEAN.dark) return 'dark';
  const isUnclouded = symbols.every((ranked) => toneOf(ranked) !== 'dark');
  return isUnclouded && lean > total * CLEAR_LEAN.bright ? 'bright' : 'neutral';
}
