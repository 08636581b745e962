import * as z from 'zod';
import { awaitedSchema } from './awaited';
import { pageQuerySchema } from './dreams';
import { instantSchema, monthSchema, signSchema, writerSchema, writtenText } from './fields';

export const MOODS = [
  'happy',
  'peaceful',
  'anxious',
  'sad',
  'tired',
  'angry',
  'in_love',
  'undecided',
] as const;
export type Mood = (typeof MOODS)[number];

export const MOOD_NAMES: Record<Mood, string> = {
  happy: 'Mutlu',
  peaceful: 'Huzurlu',
  anxious: 'Kaygılı',
  sad: 'Üzgün',
  tired: 'Yorgun',
  angry: 'Öfkeli',
  in_love: 'Aşık',
  undecided: 'Kararsız',
};

export const MOOD_NOTE_MAX = 300;

export const moodSchema = z.enum(MOODS, 'Geçerli bir ruh hâli seç');
export const newMoodSchema = z.object({ mood: moodSchema, note: writtenText(0, MOOD_NOTE_MAX).nullish() });

/** How a crystal is drawn. */
export const crystalLookSchema = z.object({
  shape: z.enum(['cluster', 'point', 'gem', 'drop', 'pebble']),
  color: z.string().regex(/^#[0-9a-f]{6}$/i, 'is not a colour such as "#8f5fd6"'),
});

export const moodEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  mood: moodSchema,
  /** All that she wrote for this mood that day, with an empty line between the notes. */
  note: z.string().nullable(),
  /** Only these two are waited for. */
  interpretation: z.string().nullable(),
  affirmation: z.string().nullable(),
  /** Its name. The three are null where the first note was blocked. */
  crystal: z.string().nullable(),
  crystalMeaning: z.string().nullable(),
  crystalLook: crystalLookSchema.nullable(),
  moodDate: z.string(),
  ...awaitedSchema.shape,
  writer: writerSchema.nullable(),
  signAtTime: signSchema,
  createdAt: instantSchema,
});

export const moodListQuerySchema = pageQuerySchema.extend({ month: monthSchema.optional() });
export const moodPageSchema = z.object({
  items: z.array(moodEntrySchema),
  nextCursor: z.string().nullable(),
});

/** A month's moods without their texts, in the order in which she logged them. */
export const moodCalendarParamsSchema = z.object({ month: monthSchema });
export const moodCalendarSchema = z.object({
  items: z.array(moodEntrySchema.pick({ id: true, mood: true, moodDate: true })),
});

export type NewMood = z.infer<typeof newMoodSchema>;
export type CrystalLook = z.infer<typeof crystalLookSchema>;
export type MoodEntry = z.infer<typeof moodEntrySchema>;
export type MoodListQuery = z.infer<typeof moodListQuerySchema>;
export type MoodPage = z.infer<typeof moodPageSchema>;
export type MoodCalendar = z.infer<typeof moodCalendarSchema>;
