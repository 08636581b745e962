import {
  archiveFilterSchema,
  DREAM_TONE_NAMES,
  FEELING_NAMES,
  formatDate,
  formatDay,
  MOOD_NAMES,
} from '@ruya/core';
import { router } from 'expo-router';
import type * as z from 'zod';

/** The dreams behind a figure. It travels in the address, so it never holds words of hers. */
export const selectionSchema = archiveFilterSchema.pick({
  from: true,
  to: true,
  symbol: true,
  feeling: true,
  tone: true,
  mood: true,
});
export type Selection = z.infer<typeof selectionSchema>;

export const openSelection = (params: Selection): void => router.push({ pathname: '/selection', params });

export function daysOf({ from, to }: Selection): string | undefined {
  if (!from || !to) return undefined;
  if (from === to) return formatDate(to);
  return `${from.slice(0, 4) === to.slice(0, 4) ? formatDay(from) : formatDate(from)} – ${formatDate(to)}`;
}

export function subjectOf({ feeling, tone, mood }: Selection): string | undefined {
  if (feeling) return FEELING_NAMES[feeling];
  if (tone) return `${DREAM_TONE_NAMES[tone]} rüyaların`;
  return mood && `${MOOD_NAMES[mood]} günlerin`;
}
