import * as z from 'zod';
import { dreamToneSchema, feelingSchema } from './archive';
import { dreamSchema } from './dreams';
import { monthSchema } from './fields';
import { moodSchema } from './moods';

/** The last six weeks, the last six months, or her whole journal. */
export const patternRangeSchema = z.enum(['weeks', 'months', 'all'], 'weeks, months ya da all olmalı');
export const patternsQuerySchema = z.object({ range: patternRangeSchema.default('all') });

const tonesSchema = z.record(dreamToneSchema, z.int());
const namedSymbolSchema = z.object({ id: z.string(), symbol: z.string() });

/** Every count is of dreams, and equals the length of the archive under the same filter. */
export const patternsSchema = z.object({
  from: z.string(),
  to: z.string(),
  dreams: z.int(),
  nights: z.int(),
  /** Those in two dreams or more, the commonest first. */
  symbols: z.array(namedSymbolSchema.extend({ count: z.int() })),
  feelings: z.array(z.object({ feeling: feelingSchema, count: z.int() })),
  /** The range in six parts, the oldest first. */
  periods: z.array(z.object({ from: z.string(), to: z.string(), tones: tonesSchema })),
  /** The dreams of the days on which she logged each mood. */
  moods: z.array(z.object({ mood: moodSchema, tones: tonesSchema })),
});

export const calendarQuerySchema = z.object({ month: monthSchema });

/** The days of a month that have dreams. `tone` is that of the last one written. */
export const dreamCalendarSchema = z.object({
  days: z.array(z.object({ date: z.string(), count: z.int(), tone: dreamToneSchema.nullable() })),
});

/** A symbol that she had dreamt of before. The counts include this dream, and none that is later. */
const echoSchema = namedSymbolSchema.extend({
  /** Its group in the lexicon. */
  group: z.string(),
  inMonth: z.int(),
  total: z.int(),
  lastSeen: z.string(),
});

export const memorySchema = z.object({
  echoes: z.array(echoSchema),
  similar: z.array(z.object({ dream: dreamSchema, shared: z.array(namedSymbolSchema) })),
});

export type PatternRange = z.infer<typeof patternRangeSchema>;
export type ToneCounts = z.infer<typeof tonesSchema>;
export type Patterns = z.infer<typeof patternsSchema>;
export type DreamCalendar = z.infer<typeof dreamCalendarSchema>;
export type Echo = z.infer<typeof echoSchema>;
export type Memory = z.infer<typeof memorySchema>;
