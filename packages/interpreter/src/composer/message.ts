import { capitalize } from '@ruya/core';
import type { RankedSymbol } from '../finder/ranking';
import type { DreamSymbol } from '../lexicon/symbol';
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

  // Grief and fear for someone are met first, and neither the person nor the harm is explained as a symbol.
  if (situation && situation !== 'nightmare') {
    const around = images.filter(
      ({ symbol }) => symbol.group !== 'family' && symbol.tone === 'bright' && symbol.weight > 1,
    );
    const tie = around.length > 0 && write(...tieOf(around, book));
    const named = dream.feeling.name && write(...openingOf(dream.feeling, book));
    return [write(book.comfort[situation]), named, write(theme.meanings), tie, write(theme.questions)]
      .filter(Boolean)
      .join(' ');
  }
  const fitting = images.filter(({ symbol, scene }) =>
    (scene?.themes ?? symbol.themes).some((each) => each === subject),
  );
  const questions = fitting.filter(({ scene }) => !scene?.themes).map(({ symbol }) => symbol.question);
  return [
    write(...openingOf(dream.feeling, book)),
    images.length > 0 && write(...tieOf([...new Set([...fitting.slice(0, 1), ...images])], book)),
    write(theme.meanings),
    situation && write(book.comfort[situation]),
    write([...questions, ...theme.questions]),
  ]
    .filter(Boolean)
    .join(' ');
}

/** The share of the leading symbol's score that a second one needs to be named beside it. */
const PARTNER = 0.5;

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
  const [lead, ...others] = images;
  const a = lead?.symbol;
  // A colour or a piece of furniture is no partner for the dream's subject.
  const b = others.find(
    ({ symbol, score }) =>
      symbol.weight > 1 &&
      score >= (lead?.score ?? 0) * PARTNER &&
      !a?.name.includes(symbol.name) &&
      !symbol.name.includes(a?.name ?? ''),
  )?.symbol;
  const words = { a: a ? nameOf(a) : '', essenceA: a?.essence ?? '' };
  return b ? [ties.pair, { ...words, b: nameOf(b), essenceB: b.essence }] : [ties.single, words];
}

/** Headwords are in lower case; an entry's own text shows whether it is a proper name, as "Kâbe" is. */
function nameOf({ name, tradition, inner }: DreamSymbol): string {
  const proper = capitalize(name);
  const at = `${tradition} ${inner}`.indexOf(` ${proper}`);
  return at > 0 && !'.?!'.includes(`${tradition} ${inner}`.charAt(at - 1)) ? proper : name;
}
