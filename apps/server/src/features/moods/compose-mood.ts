import { MOODS, SIGNS, type CrystalLook, type Mood, type Sign } from '@ruya/core';
import type { Crystal, MoodContent } from './mood-content';
import type { MoodTexts } from './tables';

interface ComposedMood {
  composed: MoodTexts;
  crystal: string;
  crystalMeaning: string;
  crystalLook: CrystalLook;
}

const around = <T>(items: readonly T[], at: number): T => items[at % items.length] as T;

function textsOf({ moods, closings }: MoodContent, mood: Mood, sign: Sign, turn: number): MoodTexts {
  const { interpretation, affirmation } =
    turn === 0 ? moods[mood].signs[sign] : around(moods[mood].later, turn - 1);
  if (turn === 0) return { interpretation, affirmation };
  // Shifted by the mood, so that two moods at the same turn mostly close differently.
  const closing = around(closings[sign], turn + MOODS.indexOf(mood));
  return { interpretation: `${interpretation}\n\n${closing}`, affirmation };
}

/** Turn 0 is what was written for this very mood and sign. Later turns borrow the next signs' crystals. */
export function composeMood(content: MoodContent, mood: Mood, sign: Sign, turn: number): ComposedMood {
  const { crystal } = content.moods[mood].signs[around(SIGNS, SIGNS.indexOf(sign) + turn)];
  const { name, meaning, ...crystalLook } = content.crystals[crystal] as Crystal;
  return {
    composed: textsOf(content, mood, sign, turn),
    crystal: name,
    crystalMeaning: meaning,
    crystalLook,
  };
}
