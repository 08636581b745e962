import { fold } from '@ruya/core';
import type { DreamSymbol, Finder, RankedSymbol } from '@ruya/interpreter';

const setOf = (names: string): Set<string> => new Set(names.split(', '));

/** Lighter symbols are background: a room, a morning, a hand. */
const LEAST_WEIGHT = 2;
const HEAVY = 3;
/** Who is in a dream. Unlike a door, a storm or a treasure, they are seldom figures of speech. */
const CAST = setOf('animals, birds, family');
/** These are, or they are another word for one who is there: her pigeon is a bird. */
const LOOSE = setOf(
  'aile, annelik, böcek, çocuk, çocukluk, ecdat, felç, kanat, kardeş, kuş, nine, sevgili, şifa',
);
/** What she did or felt, and the light it happened in, may be put in other words. */
const PARAPHRASED = setOf('actions, situations, feelings, occasions, sky');
/** A dream that holds one of these may be spoken of with any. No other dream may. */
const DEATH = setOf('ölüm, ölü, ölmek, öldürmek, cenaze, mezar, mezarlık, tabut');

/** "rüyandaki eski anahtar", "anahtar sembolü", "Kapanmayan bavul, … anlatıyor" */
const CLAIM = {
  before: /\b(?:ruyan?daki|gordugun)(?: [a-z]+)? $/,
  after: /^ (?:sembol|imge)|^, [^.!?]*(?:simgel|temsil ed|anlatiyor)/,
};
/** "içindeki şefkatli anne", "bir kartalın bakışı" */
const FIGURE = /\b(?:icindeki(?: [a-z]+)?|kendi|bir) $/;

/**
 * A symbol that `passage` names and `given` (her dream, and what the model was told) does not.
 * A false alarm fails her dream, so other words for the same thing, and figures of speech, pass.
 */
export function inventedSymbol(
  finder: Finder,
  passage: string,
  given: string,
  isRetelling: boolean,
): DreamSymbol | undefined {
  const { symbols, found } = finder.read(passage);
  const known = finder.read(given).symbols.map(({ symbol }) => symbol);
  // The finder rightly skips "yılan değildi" and "kuş gibi", yet the model may speak of them.
  const lemmas = new Set(given.match(/\p{L}+/gu)?.flatMap((word) => finder.lemmas(word)));
  const isGiven = ({ id, name, words }: DreamSymbol): boolean =>
    known.some((other) => other.id === id || (DEATH.has(name) && DEATH.has(other.name))) ||
    [name, ...words].some((phrase) => phrase.split(' ').every((word) => lemmas.has(word)));

  function isMeantLiterally({ symbol, mentions }: RankedSymbol): boolean {
    const { id, name, group, weight } = symbol;
    if (weight < LEAST_WEIGHT || LOOSE.has(name) || PARAPHRASED.has(group)) return false;
    // Phrases match figures of speech too: “rüyanın kalbi gibi duruyor” is no heart attack.
    if (!isRetelling && !mentions.some(({ words }) => words.length === 1)) return false;
    if (DEATH.has(name) || (group === 'health' && weight === HEAVY && name !== 'doğum')) return true;
    const places = found
      .filter((span) => span.id === id)
      .map(({ start, end }) => ({ before: fold(passage.slice(0, start)), after: fold(passage.slice(end)) }));
    if (CAST.has(group)) return isRetelling || places.some(({ before }) => !FIGURE.test(before));
    // Her "kayık" may become a "tekne".
    if (group !== 'objects' && known.some((other) => other.group === group)) return false;
    if (isRetelling) return weight === HEAVY;
    return places.some(({ before, after }) => CLAIM.before.test(before) || CLAIM.after.test(after));
  }

  return symbols.filter(isMeantLiterally).find(({ symbol }) => !isGiven(symbol))?.symbol;
}
