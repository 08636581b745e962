import { type Dream, dreamSchema, newDreamSchema } from '@ruya/core';
import { onlineManager } from '@tanstack/react-query';
import { api, ApiFailure, failureOf } from '@/api';
import { newId } from '@/device/new-id';
import type { Draft } from './draft';

export const postDream = (draft: Draft): Promise<Dream> =>
  api.post('/dreams', dreamSchema, newDreamSchema.parse({ ...draft, title: draft.title.trim() || null }));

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
