import type { SymbolMeaning } from '@ruya/core';
import type { DreamReading } from '../finder/finder';
import type { Mention } from '../finder/mentions';
import type { RankedSymbol } from '../finder/ranking';
import type { Tone } from '../lexicon/symbol';
import type { Case } from '../words/parse';
import { isBareNoun, type Word } from '../words/word-reader';
import { isGrave, toneOf } from './feeling';

const COUNT = { fewest: 3, most: 7 };
/** Past the third, a symbol is shown only with this share of the first one's score. */
const CENTRAL = 0.5;
const STAKE = { introduced: 1, grave: 0.5, food: -0.4, setting: -0.6, modifier: -0.8, notHers: -1 };
const NOT_HERS = -1;
export const SETTINGS = ['home', 'places', 'vehicles'];
const PLACE_CASES: (Case | undefined)[] = ['locative', 'dative', 'ablative', 'genitive'];

/** What she says of waking life is left out, unless she tells nothing else. */
export function centralSymbols({ symbols, words }: DreamReading): RankedSymbol[] {
  const ranked = symbols
    .slice(0, COUNT.most * 2)
    .map((each) => (each.isDreamt ? { ...each, score: each.score + stakeOf(each, words) } : each))
    .sort((a, b) => Number(b.isDreamt) - Number(a.isDreamt) || b.score - a.score);
  const [lead] = ranked;
  const bar = (lead?.score ?? 0) * CENTRAL;
  return withoutParts(ranked)
    .slice(0, COUNT.most)
    .filter(({ score, isDreamt }, at) => isDreamt === lead?.isDreamt && (at < COUNT.fewest || score >= bar));
}

/** The finder ranks what she would look up. A reading must be about what is at stake. */
function stakeOf(ranked: RankedSymbol, words: Word[]): number {
  const { symbol, scene, mentions, role, introduction } = ranked;
  if (introduction) return STAKE.introduced;
  // A mouse that flees, or a chase in which she is the chaser, makes no nightmare.
  if (role <= NOT_HERS && mentions.every(({ isVerb }) => isVerb)) return STAKE.notHers;
  if (role > NOT_HERS && (isGrave(ranked) || scene?.tone === 'dark')) return STAKE.grave;
  if (symbol.group === 'food') return STAKE.food;
  // "çocuk resimleri" shows no child.
  if (role < 0 && mentions.every((mention) => isModifier(mention, words))) return STAKE.modifier;
  const isPlace = ({ words: own }: Mention): boolean =>
    PLACE_CASES.includes(words[own.at(-1) as number]?.parses[0]?.case);
  return !scene && SETTINGS.includes(symbol.group) && mentions.every(isPlace) ? STAKE.setting : 0;
}

function isModifier({ words: own }: Mention, words: Word[]): boolean {
  const at = own.at(-1) as number;
  const next = words[at + 1];
  return isBareNoun(words[at]?.parses[0]) && !next?.afterPause && next?.parses[0]?.possessive === '3sg';
}

/** "bebek arabası" is another thing than the baby that lies in it. */
function standsFor({ symbol: whole, mentions }: RankedSymbol, { symbol: part }: RankedSymbol): boolean {
  if (!whole.name.includes(part.name) || !whole.name.split(' ').includes(part.name)) return false;
  return (
    whole.group === part.group || whole.name.endsWith(part.name) || mentions.some(({ isVerb }) => isVerb)
  );
}

/** "fren tutmamak" says all that "fren" does, and takes its place where the part ranks higher. */
function withoutParts(ranked: RankedSymbol[]): RankedSymbol[] {
  const phrases = ranked.filter(({ symbol }) => symbol.name.includes(' '));
  return ranked
    .map((part) => {
      const whole = phrases.find((phrase) => phrase.isDreamt === part.isDreamt && standsFor(phrase, part));
      return whole ? { ...whole, score: Math.max(whole.score, part.score) } : part;
    })
    .filter(({ symbol }, at, all) => all.findIndex((each) => each.symbol === symbol) === at);
}

/** A pleasant scene's reading would jar in a dark dream: she climbs the tree to escape a bear. */
export function meaningOf(ranked: RankedSymbol, tone: Tone): SymbolMeaning {
  const { symbol, scene } = ranked;
  const jars = tone === 'dark' && toneOf(ranked) === 'bright' && scene?.themes?.[0] !== 'longing';
  return {
    id: symbol.id,
    symbol: symbol.name,
    meaning: `${symbol.tradition} ${scene && !jars ? scene.reading : symbol.inner}`,
  };
}
