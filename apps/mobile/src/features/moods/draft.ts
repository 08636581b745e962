import { moodSchema } from '@ruya/core';
import * as z from 'zod';
import { type Kept, keptFor } from '@/device/kept';

const draftSchema = z.object({ mood: moodSchema.nullable(), note: z.string() });

/** The mood that she has picked and the note that she is writing, until the server has them. */
export type MoodDraft = z.infer<typeof draftSchema>;

const keptDraft = (userId: string): Kept<MoodDraft> => keptFor(userId, 'mood-draft', draftSchema);

export const openMoodDraft = (userId: string): MoodDraft =>
  keptDraft(userId).read() ?? { mood: null, note: '' };

/** Whether the device had room. */
export const saveMoodDraft = (userId: string, draft: MoodDraft): boolean => keptDraft(userId).write(draft);

/** She may have left the screen and written on while `sent` was under way. */
export function discardMoodDraft(userId: string, sent: MoodDraft): void {
  if (openMoodDraft(userId).note === sent.note) keptDraft(userId).remove();
}

export const hasUnsentNote = (userId: string): boolean => openMoodDraft(userId).note.trim() !== '';
