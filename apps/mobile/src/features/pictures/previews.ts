import type { ImageStyle } from '@ruya/core';
import darkFantasy from '../../../assets/styles/dark_fantasy.webp';
import mystical from '../../../assets/styles/mystical.webp';
import realistic from '../../../assets/styles/realistic.webp';
import softPastel from '../../../assets/styles/soft_pastel.webp';
import watercolor from '../../../assets/styles/watercolor.webp';

/** One dream in each style, drawn by `npm run previews`. */
export const PREVIEWS: Record<ImageStyle, number> = {
  realistic,
  mystical,
  watercolor,
  soft_pastel: softPastel,
  dark_fantasy: darkFantasy,
};
