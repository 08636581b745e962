import { type Dream, type DreamChanges, dreamSchema, type NewDream, newDreamSchema } from '@ruya/core';
import { onlineManager } from '@tanstack/react-query';
import { api, ApiFailure, failureOf } from '@/api';
import { newId } from '@/device/new-id';
import type { Draft } from './draft';

/**
 * A resend gets the dream as it is stored, without what she has since changed in the draft. What she has not
 * changed there is left alone: she may have corrected the stored dream on another device.
 */
function missingEdits({ firstSent, ...draft }: Draft, sent: NewDream, stored: Dream): DreamChanges {
  const missing = (['title', 'dreamDate'] as const).filter(
    (name) => draft[name] !== firstSent?.[name] && sent[name] !== stored[name],
  );
  return Object.fromEntries(missing.map((name) => [name, sent[name]]));
}

export async function postDream(draft: Draft): Promise<Dream> {
  const sent = newDreamSchema.parse({ ...draft, title: draft.title.trim() || null });
  const stored = await api.post('/dreams', dreamSchema, sent);
  const edits = missingEdits(draft, sent, stored);
  return Object.keys(edits).length > 0 ? api.patch(`/dreams/${stored.id}`, dreamSchema, edits) : stored;
}

/** An earlier send arrived unanswered, and she has since changed the text or deleted that dream. */
export function isSpentId(error: unknown): boolean {
  const { status } = failureOf(error);
  return status === 409 || status === 410;
}

/** `onNewId` must keep the id with the draft, so that a further resend is safe too. */
export async function sendDream(draft: Draft, onNewId: (id: string) => void): Promise<Dream> {
  // On a dead line the request would keep her waiting for its whole timeout.
  if (!onlineManager.isOnline()) throw new ApiFailure('offline');
  try {
    return await postDream(draft);
  } catch (error) {
    if (!isSpentId(error)) throw error;
    const id = newId();
    onNewId(id);
    return postDream({ ...draft, id });
  }
}
