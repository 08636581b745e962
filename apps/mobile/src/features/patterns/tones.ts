import { DREAM_TONE_NAMES, DREAM_TONES, type DreamTone, lowerCase, type ToneCounts } from '@ruya/core';
import { colors } from '@/ui';

/** They differ in lightness, so they can be told apart without their hue. */
export const TONE_COLORS: Record<DreamTone, string> = {
  bright: colors.gold,
  neutral: colors.faint,
  dark: colors.indigo,
};

export const totalOf = (tones: ToneCounts): number => tones.bright + tones.neutral + tones.dark;

/** "2 ferah, 1 ağır" */
export function tonesInWords(tones: ToneCounts): string {
  return DREAM_TONES.filter((tone) => tones[tone] > 0)
    .map((tone) => `${tones[tone]} ${lowerCase(DREAM_TONE_NAMES[tone])}`)
    .join(', ');
}
