import { fold } from '@ruya/core';
import type { DreamSymbol, Finder } from '@ruya/interpreter';

/** Nobody names these as a figure of speech. A door, a road or a storm may well be one. */
const NEVER_FIGURES = new Set(['animals', 'birds', 'family', 'myth', 'vehicles', 'food']);
/** A retelling may put what she did or felt in other words. */
const PARAPHRASED = new Set(['actions', 'situations', 'feelings', 'occasions']);
/** Lighter symbols are background: a room, a morning, a hand. */
const LEAST_WEIGHT = 2;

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
  const known = new Set(finder.read(given).found.map(({ id }) => id));
  const givenText = fold(given);
  // The finder rightly skips "yılan değildi" and "kuş gibi", yet the model may speak of them.
  const isWritten = ({ name, words }: DreamSymbol): boolean =>
    [name, ...words].some((word) =>
      new RegExp(`\\b${fold(word).replace(/(?<=...)[kpt]$/, '')}`).test(givenText),
    );
  return finder
    .read(passage)
    .symbols.map(({ symbol }) => symbol)
    .filter(
      ({ weight, group }) =>
        weight >= LEAST_WEIGHT && (isRetelling ? !PARAPHRASED.has(group) : NEVER_FIGURES.has(group)),
    )
    .find((symbol) => !known.has(symbol.id) && !isWritten(symbol));
}
