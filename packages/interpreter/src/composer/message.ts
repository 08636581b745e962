import type { RankedSymbol } from '../finder/ranking';
import type { DreamFeeling } from './feeling';
import { focusOf, speaksOf } from './focus';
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
  /** Whom the situation is about: "baban". */
  who: string | undefined;
  /** Her statement of what went wrong, retold, where the subject comes from it. */
  moment: string | undefined;
}

type Choice = [pool: readonly string[], words?: Record<string, string>, preferred?: string];

/** How often the question is a named symbol's own, and not the theme's. Some symbols are in a tenth of all dreams. */
const OWN_QUESTION = 0.25;

/** How it felt, what its symbols say together, what it may be about, comfort where it is due, and a question. */
export function writeMessage(dream: Understanding, book: Phrasebook, pen: Pen): string {
  const { situation } = dream;
  const choices =
    situation && situation !== 'nightmare' ? consoling(dream, situation, book) : explaining(dream, book, pen);
  return choices.flatMap((choice) => (choice ? pen.write('psychMessage', ...choice) : [])).join(' ');
}

/** Grief and fear for someone are met first, and nothing in such a dream is explained as a symbol. */
function consoling(
  { feeling, subject, who }: Understanding,
  situation: Situation,
  book: Phrasebook,
): (Choice | undefined)[] {
  const { meanings, questions } = book.themes[subject];
  const bond: Choice | undefined = who
    ? [situation === 'mourning' ? book.ties.departed : book.ties.dear, { who }]
    : undefined;
  const opening = feeling.name ? openingOf(feeling, book) : undefined;
  return [[book.comfort[situation]], opening, bond, [meanings], [questions]];
}

function explaining(
  { images, feeling, subject, situation, moment }: Understanding,
  book: Phrasebook,
  pen: Pen,
): (Choice | undefined)[] {
  const { meanings, questions } = book.themes[subject];
  const focus = focusOf(images, subject);
  const asker = focus.find((each) => speaksOf(each, subject) && !each.scene?.themes);
  const own = pen.random() < OWN_QUESTION ? asker?.symbol.question : undefined;
  return [
    openingOf(feeling, book),
    tieOf(focus, book),
    moment ? [book.ties.mishap, { moment }] : undefined,
    [meanings],
    situation && [book.comfort[situation]],
    [questions, {}, own],
  ];
}

/** Where she names no feeling there is none, and the message begins with her symbols. */
function openingOf(
  { name, tone, before, denied: [denied] }: DreamFeeling,
  { feelings, openings }: Phrasebook,
): Choice | undefined {
  if (name && before)
    return [
      tone === 'dark' ? openings.darkened : openings.eased,
      { from: feelings[before].noun, to: feelings[name].noun },
    ];
  if (denied && feelings[denied].tone === 'dark' && (!name || name === 'surprise'))
    return [openings.denied, { feeling: feelings[denied].noun }];
  return name ? [feelings[name].openings] : undefined;
}

function tieOf(focus: RankedSymbol[], { ties, names }: Phrasebook): Choice | undefined {
  const [a, b] = focus.map(({ symbol: { name, essence } }) => ({ name: names[name] ?? name, essence }));
  if (!a) return undefined;
  const words = { a: a.name, essenceA: a.essence };
  return b ? [ties.pair, { ...words, b: b.name, essenceB: b.essence }] : [ties.single, words];
}
