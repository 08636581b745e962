import { type Dream, dreamSchema, newDreamSchema } from '@ruya/core';
import { randomUUID } from 'expo-crypto';
import { api, failureOf } from '@/api';
import type { Draft } from './draft';

const post = (draft: Draft): Promise<Dream> =>
  api.post('/dreams', dreamSchema, newDreamSchema.parse({ ...draft, title: draft.title.trim() || null }));

/** `onNewId` must keep the id with the draft, so that a further resend is safe too. */
export async function sendDream(draft: Draft, onNewId: (id: string) => void): Promise<Dream> {
  try {
    return await post(draft);
  } catch (error) {
    // An earlier send arrived unanswered, and she has since changed the text or deleted that dream.
    const { status } = failureOf(error);
    if (status !== 409 && status !== 410) throw error;
    const id = randomUUID();
    onNewId(id);
    return post({ ...draft, id });
  }
}
