import * as z from 'zod';
import { DREAM_TONES, FEELING_NAMES, type Feeling } from '../feelings';
import { dreamSchema, pageQuerySchema } from './dreams';
import { monthSchema, plainDateSchema, writtenText } from './fields';
import { moodSchema } from './moods';

export const feelingSchema = z.enum(Object.keys(FEELING_NAMES) as Feeling[], 'Geçerli bir duygu seç');
export const dreamToneSchema = z.enum(DREAM_TONES, 'bright, neutral ya da dark olmalı');

/** A dream must fit all that is given. `from` and `to` are both included. */
export const archiveFilterSchema = z.object({
  query: writtenText(0, 100).optional(),
  month: monthSchema.optional(),
  from: plainDateSchema.optional(),
  to: plainDateSchema.optional(),
  favorite: z.boolean('true ya da false olmalı').optional(),
  symbol: writtenText(1, 80).optional(),
  feeling: feelingSchema.optional(),
  tone: dreamToneSchema.optional(),
  /** Dreams of the days on which she logged this mood. */
  mood: moodSchema.optional(),
});

export const dreamListQuerySchema = pageQuerySchema.extend({
  month: monthSchema.optional(),
  query: z.never('Adreste gönderilemez; POST /api/dreams/search kullan').optional(),
});
export const dreamSearchSchema = pageQuerySchema.extend(archiveFilterSchema.shape);
export const dreamPageSchema = z.object({ items: z.array(dreamSchema), nextCursor: z.string().nullable() });

/** The months in which she has dreams, newest first. */
export const dreamMonthsSchema = z.object({
  items: z.array(z.object({ month: z.string(), count: z.int() })),
});

export type ArchiveFilter = z.infer<typeof archiveFilterSchema>;
export type DreamSearch = z.infer<typeof dreamSearchSchema>;
export type DreamPage = z.infer<typeof dreamPageSchema>;
export type DreamMonths = z.infer<typeof dreamMonthsSchema>;
