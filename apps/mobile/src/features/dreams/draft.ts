import type { PlainDate } from '@ruya/core';
import { randomUUID } from 'expo-crypto';
import * as z from 'zod';
import { type Kept, keptFor } from '@/device/kept';

const draftSchema = z.object({ id: z.string(), text: z.string(), title: z.string(), dreamDate: z.string() });

/** The dream that she is writing. Its id is made once, so sending it twice makes one dream. */
export type Draft = z.infer<typeof draftSchema>;

const keptDraft = (userId: string): Kept<Draft> => keptFor(userId, 'draft', draftSchema);

export function openDraft(userId: string, today: PlainDate): Draft {
  return keptDraft(userId).read() ?? { id: randomUUID(), text: '', title: '', dreamDate: today };
}

export function discardDraft(userId: string): void {
  keptDraft(userId).remove();
}

/** Whether the device had room. An emptied draft is dropped, so its date doesn't linger. */
export function saveDraft(userId: string, draft: Draft): boolean {
  if ((draft.text + draft.title).trim()) return keptDraft(userId).write(draft);
  discardDraft(userId);
  return true;
}

export function hasUnsentWriting(userId: string): boolean {
  return keptDraft(userId).read() !== null;
}
