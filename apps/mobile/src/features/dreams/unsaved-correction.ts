import type { Dream } from '@ruya/core';
import * as z from 'zod';
import { currentSession } from '@/api';
import { type Kept, keptFor, namesKeptFor } from '@/device/kept';

const FOLDER = 'correction/';
const correctionSchema = z.object({ text: z.string(), title: z.string(), dreamDate: z.string() });

export type Correction = z.infer<typeof correctionSchema>;

export const wordingOf = ({ text, title, dreamDate }: Dream): Correction => ({
  text,
  title: title ?? '',
  dreamDate,
});

/** Only what she changed, so that a correction on another device is not undone. */
export function changesTo(before: Correction, after: Correction): Partial<Correction> {
  return Object.fromEntries(
    Object.entries(after).filter(([name, value]) => value !== before[name as keyof Correction]),
  );
}

/** Written at every keystroke, like the draft, until she saves it or gives it up. */
export const unsavedCorrection = (userId: string, id: string): Kept<Partial<Correction>> =>
  keptFor(userId, FOLDER + id, correctionSchema.partial());

/** Of one dream, or of all. */
export function dropUnsavedCorrections(id?: string): void {
  const userId = currentSession()?.userId;
  if (!userId) return;
  for (const each of id ? [id] : namesKeptFor(userId, FOLDER)) unsavedCorrection(userId, each).remove();
}

/** How many dreams have words of hers that only this device holds. */
export function countUnsavedCorrections(userId: string): number {
  return namesKeptFor(userId, FOLDER).filter((id) => {
    const { text, title } = unsavedCorrection(userId, id).read() ?? {};
    return text || title;
  }).length;
}
