import type { RankedSymbol } from '../finder/ranking';
import type { DreamFeeling } from './feeling';
import type { Pen } from './pen';
import type { Phrasebook, Subject } from './phrasebook';
import type { Situation } from './situation';

/** What the composer has understood of a dream. */
export interface Understanding {
  /** The central symbols that show something, which feelings do not. */
  images: RankedSymbol[];
  feeling: DreamFeeling;
  subject: Subject;
  situation: Situation | undefined;
}

/** How it felt, what its symbols say together, what it may be about, comfort where it is due, and a question. */
export function writeMessage(dream: Understanding, book: Phrasebook, pen: Pen): string {
  const { images, subject, situation } = dream;
  const write = (pool: readonly string[], words?: Record<string, string>): string =>
    pen.write('psychMessage', pool, words);
  const theme = book.themes[subject];

  // Grief is met first, and is not explained by symbols.
  if (situation === 'mourning' || situation === 'farewell') {
    const named = dream.feeling.name && write(...openingOf(dream.feeling, book));
    return [write(book.comfort[situation]), write(theme.meanings), named, write(theme.questions)]
      .filter(Boolean)
      .join(' ');
  }
  const questions = images
    .slice(0, 3)
    .flatMap(({ symbol, scene }) => (scene?.themes ? [] : [symbol.question]));
  return [
    write(...openingOf(dream.feeling, book)),
    images.length > 0 && write(...tieOf(images, book)),
    write(theme.meanings),
    situation && write(book.comfort[situation]),
    write([...questions, ...theme.questions]),
  ]
    .filter(Boolean)
    .join(' ');
}

type Choice = [pool: readonly string[], words?: Record<string, string>];

function openingOf(
  { name, tone, before, denied: [denied] }: DreamFeeling,
  { feelings, openings }: Phrasebook,
): Choice {
  if (name && before)
    return [
      tone === 'dark' ? openings.darkened : openings.eased,
      { from: feelings[before].noun, to: feelings[name].noun },
    ];
  if (name) return [feelings[name].openings];
  if (denied && feelings[denied].tone === 'dark')
    return [openings.denied, { feeling: feelings[denied].noun }];
  return [openings.unstated[tone]];
}

function tieOf(images: RankedSymbol[], { ties }: Phrasebook): Choice {
  const [a, ...others] = images.map(({ symbol }) => symbol);
  const b = others[0];
  const words = { a: a?.name ?? '', essenceA: a?.essence ?? '' };
  return b ? [ties.pair, { ...words, b: b.name, essenceB: b.essence }] : [ties.single, words];
}
