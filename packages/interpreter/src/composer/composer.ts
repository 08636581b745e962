import { pickOne, ZODIAC, type Interpretation, type Sign } from '@ruya/core';
import type { DreamReading, Finder } from '../finder/finder';
import type { Theme } from '../lexicon/symbol';
import { centralSymbols, meaningOf } from './central-symbols';
import { feelingOf, type DreamFeeling } from './feeling';
import { writeMessage, type Understanding } from './message';
import { Pen, type EarlierReading } from './pen';
import { FEELINGS, type FeelingName, type Phrasebook } from './phrasebook';
import { createReteller } from './retelling/retell';
import { situationOf, type SituationCue } from './situation';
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

const FEELINGS_GROUP = 'feelings';
const FRIGHTENING = { feelings: ['fear', 'helplessness'], themes: ['threat', 'pursuit', 'confinement'] };

export function createComposer(book: Phrasebook, finder: Finder): (dream: ReadDream) => Composition {
  const feelingCues = finder.cues<FeelingName>(
    Object.fromEntries(FEELINGS.map((name) => [name, book.feelings[name].words])),
  );
  const situationCues = finder.cues<SituationCue>(book.situations);
  const retell = createReteller(book.retelling);

  return ({ text, reading, sign, recent }) => {
    const central = centralSymbols(reading.symbols);
    const images = central.filter(({ symbol }) => symbol.group !== FEELINGS_GROUP);
    const feeling = feelingOf(feelingCues.match(reading.words), images, book.feelings);
    const themes = themesOf(images, feeling.tone, feeling.name ? book.feelings[feeling.name].themes : []);
    const told = situationOf(situationCues.match(reading.words), reading.words);
    const situation = told ?? (isNightmare(feeling, themes) ? 'nightmare' : undefined);
    const subject = told && told !== 'nightmare' ? told : (central.length > 0 && themes[0]) || 'unnamed';
    const dream: Understanding = { images, feeling, subject, situation };

    const pen = new Pen(
      sign + text,
      recent,
      feeling.denied.flatMap((name) => book.feelings[name].claims),
    );
    const interpretation = {
      summary: retell(text, reading),
      symbols: central.map(meaningOf),
      psychMessage: writeMessage(dream, book, pen),
      guidance: writeGuidance(dream, sign, book, pen),
      affirmation: writeAffirmation(dream, book, pen),
    };
    return { interpretation, feeling, themes: themes.slice(0, 3) };
  };
}

function isNightmare({ name, tone }: DreamFeeling, [theme]: Theme[]): boolean {
  return (
    tone === 'dark' && (FRIGHTENING.feelings.includes(name ?? '') || FRIGHTENING.themes.includes(theme ?? ''))
  );
}

/** How her sign might go about what the theme asks for, then one small thing to do. */
function writeGuidance({ subject }: Understanding, sign: Sign, book: Phrasebook, pen: Pen): string {
  const { aims, steps } = book.themes[subject];
  const { gifts, guidance } = book.signs[sign];
  const { name, element } = ZODIAC[sign];
  const words = { sign: name, aim: pickOne(aims, pen.random), gift: pickOne(gifts, pen.random) };
  return `${pen.write('guidance', [...guidance, ...book.elements[element]], words)} ${pen.write('guidance', steps)}`;
}

function writeAffirmation(
  { subject, feeling, situation }: Understanding,
  book: Phrasebook,
  pen: Pen,
): string {
  const tone = situation === 'mourning' ? 'neutral' : situation ? 'dark' : feeling.tone;
  return `${pen.write('affirmation', book.groundings[tone])} ${pen.write('affirmation', book.themes[subject].affirmations)}`;
}
