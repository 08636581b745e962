import { fold } from '@ruya/core';
import type { DreamSymbol, Finder, RankedSymbol } from '@ruya/interpreter';

/** Lighter symbols are background: a room, a morning, a hand. */
const LEAST_WEIGHT = 2;
/** The groups in which a symbol of this weight is no figure of speech. A door, a road or a storm may well be one. */
const LITERAL_FROM: Record<string, number> = {
  animals: 2,
  birds: 2,
  family: 2,
  myth: 3,
  people: 3,
  objects: 3,
  health: 3,
  faith: 3,
};
const FIGURES = new Set(['aile', 'çocuk', 'çocukluk', 'kanat', 'büyü', 'doğum', 'nur', 'düşman']);
/** A retelling may put what she did or felt in other words. */
const PARAPHRASED = new Set(['actions', 'situations', 'feelings', 'occasions']);
/** "rüyandaki eski anahtar", "anahtar sembolü" */
const CLAIM = { before: /\b(?:ruyan?daki|gordugun)(?: [a-z]+)? $/, after: /^ (?:sembol|imge)/ };

/**
 * A symbol that `passage` names and `given` (her dream, and what the model was told) does not.
 * A retelling is held to the dream's things and people; other passages may use figures of speech.
 */
export function inventedSymbol(
  finder: Finder,
  passage: string,
  given: string,
  isRetelling: boolean,
): DreamSymbol | undefined {
  const { symbols, found } = finder.read(passage);
  const isClaimed = ({ id }: DreamSymbol): boolean =>
    found.some(
      (span) =>
        span.id === id &&
        (CLAIM.before.test(fold(passage.slice(0, span.start))) ||
          CLAIM.after.test(fold(passage.slice(span.end)))),
    );
  const isMeantLiterally = ({ symbol, mentions }: RankedSymbol): boolean =>
    isRetelling || isClaimed(symbol)
      ? symbol.weight >= LEAST_WEIGHT && !PARAPHRASED.has(symbol.group)
      : symbol.weight >= (LITERAL_FROM[symbol.group] ?? Infinity) &&
        !FIGURES.has(symbol.name) &&
        // Phrases match figures of speech too: “rüyanın kalbi gibi duruyor” is no heart attack.
        mentions.some(({ words }) => words.length === 1);

  const known = new Set(finder.read(given).found.map(({ id }) => id));
  // The finder rightly skips "yılan değildi" and "kuş gibi", yet the model may speak of them.
  const lemmas = new Set(given.match(/\p{L}+/gu)?.flatMap((word) => finder.lemmas(word)));
  const isGiven = ({ id, name, words }: DreamSymbol): boolean =>
    known.has(id) || [name, ...words].some((phrase) => phrase.split(' ').every((word) => lemmas.has(word)));

  return symbols.filter(isMeantLiterally).find(({ symbol }) => !isGiven(symbol))?.symbol;
}
