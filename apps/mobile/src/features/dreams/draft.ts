import type { PlainDate } from '@ruya/core';
import * as z from 'zod';
import { type Kept, keptFor, watchKeptFor } from '@/device/kept';
import { newId } from '@/device/new-id';

const detailsSchema = z.object({ title: z.string(), dreamDate: z.string() });

export const draftSchema = z.object({
  id: z.string(),
  text: z.string(),
  ...detailsSchema.shape,
  /** As they were at her first "Yorumla", which the server may have stored without her learning of it. */
  firstSent: detailsSchema.optional(),
});

/** The dream that she is writing. Its id is made once, so sending it twice makes one dream. */
export type Draft = z.infer<typeof draftSchema>;

const keptDraft = (userId: string): Kept<Draft> => keptFor(userId, 'draft', draftSchema);

export const readDraft = (userId: string): Draft | null => keptDraft(userId).read();

export function openDraft(userId: string, today: PlainDate): Draft {
  return readDraft(userId) ?? { id: newId(), text: '', title: '', dreamDate: today };
}

/** Once `sent` is safe elsewhere. What she has written since, in another tab or after coming back, stays. */
export function discardDraft(userId: string, sent: Draft): void {
  if (readDraft(userId)?.text === sent.text) keptDraft(userId).remove();
}

/** Whether the device had room. An emptied draft is dropped, so its date doesn't linger. */
export function saveDraft(userId: string, draft: Draft): boolean {
  if ((draft.text + draft.title).trim()) return keptDraft(userId).write(draft);
  keptDraft(userId).remove();
  return true;
}

/** Calls back with the draft whenever any page or tab writes it. Returns what stops that. */
export function watchDraft(userId: string, onWritten: (draft: Draft) => void): () => void {
  return watchKeptFor(userId, 'draft', () => {
    const draft = readDraft(userId);
    if (draft) onWritten(draft);
  });
}

export function hasUnsentWriting(userId: string): boolean {
  return readDraft(userId) !== null;
}
