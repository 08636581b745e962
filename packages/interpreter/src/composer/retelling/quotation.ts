import type { Word } from '../../words/word-reader';

const LONGEST = { words: 28, characters: 220 };

/** The dream as she typed it: from its start, or from the clause of the word at `central` where that comes late. */
export function quotationOf(text: string, words: Word[], central: number): string | undefined {
  const opening = Math.max(
    0,
    words.findIndex(({ isDreamt }) => isDreamt),
  );
  const from =
    central - opening < LONGEST.words
      ? opening
      : words.findIndex(({ clause }) => clause === words[central]?.clause);
  const ahead = words.slice(from, from + LONGEST.words + 1);
  const waking = ahead.findIndex(({ isDreamt }) => isDreamt !== ahead[0]?.isDreamt);
  const fitting = ahead
    .slice(0, waking < 0 ? LONGEST.words : waking)
    .filter(({ end }) => end - (ahead[0] as Word).start <= LONGEST.characters);
  const isCut = waking < 0 && fitting.length < ahead.length;
  // A long telling is cut between clauses.
  const whole = fitting.filter(({ clause }) => clause !== ahead[fitting.length]?.clause);
  const [first, last] = [fitting[0], (isCut && whole.length > 0 ? whole : fitting).at(-1)];
  if (!first || !last) return undefined;
  const quoted = text
    .slice(first.start, last.end)
    .replace(/["“”«»]/g, '')
    .replace(/\s+/g, ' ');
  return quoted + (isCut ? '…' : '.');
}
