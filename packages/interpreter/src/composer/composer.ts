import type { Interpretation, Sign } from '@ruya/core';
import type { DreamReading, Finder } from '../finder/finder';
import type { RankedSymbol } from '../finder/ranking';
import type { Theme } from '../lexicon/symbol';
import { centralSymbols, meaningOf } from './central-symbols';
import { feelingOf, isGrave, type DreamFeeling } from './feeling';
import { leadingTheme } from './focus';
import { writeGuidance } from './guidance';
import { writeMessage, type Understanding } from './message';
import { goesWrong, mishapsOf } from './mishap';
import { Pen, type EarlierReading } from './pen';
import { FEELINGS, type FeelingName, type Phrasebook, type Subject } from './phrasebook';
import { createReteller } from './retelling/retell';
import { concernOf, type Situation, type SituationCue } from './situation';
import { themesOf } from './themes';

export interface ReadDream {
  text: string;
  reading: DreamReading;
  sign: Sign;
  recent: readonly EarlierReading[];
}

export interface Composition {
  interpretation: Interpretation;
  feeling: DreamFeeling;
  /** Up to three, the strongest first. */
  themes: Theme[];
}

/** These situations set what the reading is about, whatever the symbols say. */
const TENDER_SUBJECTS: Partial<Record<Situation, Subject>> = {
  mourning: 'mourning',
  farewell: 'farewell',
  peril: 'worry',
  expecting: 'worry',
  violation: 'threat',
};
const FEELINGS_GROUP = 'feelings';
const FRIGHTENING = {
  feelings: ['fear', 'helplessness'],
  themes: ['threat', 'pursuit', 'confinement'],
  groups: ['nature', 'health', 'faith', 'myth'],
};

export function createComposer(book: Phrasebook, finder: Finder): (dream: ReadDream) => Composition {
  // One list, so that her words are parsed once more and not twice.
  const cues = finder.cues<FeelingName | SituationCue | Theme>({
    ...Object.fromEntries(FEELINGS.map((name) => [name, book.feelings[name].words])),
    ...book.situations,
    ...book.mishaps,
  });
  const retell = createReteller(book.retelling);

  return ({ text, reading, sign, recent }) => {
    const central = centralSymbols(reading);
    const images = central.filter(({ symbol }) => symbol.group !== FEELINGS_GROUP);
    const matches = cues.match(reading.words);
    const mishaps = mishapsOf(matches, reading.words, book.mishaps);
    const { summarize, kinAt, momentAt } = retell(
      text,
      reading,
      mishaps.map(({ at }) => at),
    );
    const isAmiss = goesWrong(mishaps, reading.words);
    const feeling = feelingOf(matches, reading.words, images, book.feelings, isAmiss);
    // What ends in joy or relief was only a turn of the story.
    const mishap = feeling.tone === 'bright' ? undefined : mishaps.find(({ at }) => momentAt(at));
    const felt = feeling.name ? book.feelings[feeling.name].themes : [];
    const themes = themesOf(images, feeling, felt, { mishap: mishap?.theme, goesWrong: isAmiss });
    const { situation, person } =
      concernOf(matches, reading, feeling, isNightmare(feeling, themes, images)) ?? {};
    const tender = situation && TENDER_SUBJECTS[situation];
    const theme = leadingTheme(themes, images, mishap ? [...felt, mishap.theme] : felt);
    const subject = tender ?? ((central.length > 0 && theme) || 'unnamed');
    const moment = mishap?.theme === subject ? momentAt(mishap.at) : undefined;
    const who = person && kinAt(reading.words.indexOf(person));
    const dream: Understanding = { images, feeling, subject, situation, who, moment };

    const denials = feeling.denied.flatMap((name) => book.feelings[name].claims);
    const pen = new Pen(sign + text, recent, tender ? [...denials, ...book.address.levity] : denials);
    const interpretation = {
      summary: summarize(!!tender),
      symbols: central.map((ranked) => meaningOf(ranked, feeling.tone)),
      psychMessage: writeMessage(dream, book, pen),
      guidance: writeGuidance(dream, sign, book, pen),
      affirmation: writeAffirmation(dream, book, pen),
    };
    return { interpretation, feeling, themes: themes.slice(0, 3) };
  };
}

function isNightmare({ name, tone }: DreamFeeling, themes: Theme[], images: RankedSymbol[]): boolean {
  // A snake that she only sees is dark, but a disaster, an injury or her own death is a nightmare.
  const isDreadful = (ranked: RankedSymbol): boolean =>
    isGrave(ranked) && FRIGHTENING.groups.includes(ranked.symbol.group);
  return (
    tone === 'dark' &&
    (FRIGHTENING.feelings.includes(name ?? '') ||
      themes.slice(0, 2).some((theme) => FRIGHTENING.themes.includes(theme)) ||
      images.slice(0, 2).some(isDreadful))
  );
}

function writeAffirmation(
  { subject, feeling, situation }: Understanding,
  book: Phrasebook,
  pen: Pen,
): string {
  const tone = situation === 'mourning' ? 'neutral' : situation ? 'dark' : feeling.tone;
  return `${pen.write('affirmation', book.groundings[tone])} ${pen.write('affirmation', book.themes[subject].affirmations)}`;
}
