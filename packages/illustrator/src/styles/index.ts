import type { ImageStyle } from '@ruya/core';
import { darkFantasy } from './dark-fantasy';
import { mystical } from './mystical';
import { realistic } from './realistic';
import { softPastel } from './soft-pastel';
import type { Style } from './style';
import { watercolor } from './watercolor';

export const STYLES: Record<ImageStyle, Style> = {
  realistic,
  mystical,
  watercolor,
  soft_pastel: softPastel,
  dark_fantasy: darkFantasy,
};
