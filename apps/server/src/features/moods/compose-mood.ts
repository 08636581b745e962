import { inTurn, MOODS, SIGNS, type CrystalLook, type Mood, type Sign } from '@ruya/core';
import type { Crystal, MoodContent } from './mood-content';
import type { MoodTexts } from './tables';

interface ComposedMood {
  composed: MoodTexts;
  crystal: string;
  crystalMeaning: string;
  crystalLook: CrystalLook;
}

function textsOf({ moods, closings }: MoodContent, mood: Mood, sign: Sign, turn: number): MoodTexts {
  const { interpretation, affirmation } =
    turn === 0 ? moods[mood].signs[sign] : inTurn(moods[mood].later, turn - 1);
  if (turn === 0) return { interpretation, affirmation };
  // Shifted by the mood, so that two moods at the same turn mostly close differently.
  const closing = inTurn(closings[sign], turn + MOODS.indexOf(mood));
  return { interpretation: `${interpretation}\n\n${closing}`, affirmation };
}

/** Turn 0 is what was written for this very mood and sign. Later turns borrow the next signs' crystals. */
export function composeMood(content: MoodContent, mood: Mood, sign: Sign, turn: number): ComposedMood {
  const { crystal } = content.moods[mood].signs[inTurn(SIGNS, SIGNS.indexOf(sign) + turn)];
  const { name, meaning, ...crystalLook } = content.crystals[crystal] as Crystal;
  return {
    composed: textsOf(content, mood, sign, turn),
    crystal: name,
    crystalMeaning: meaning,
    crystalLook,
  };
}
