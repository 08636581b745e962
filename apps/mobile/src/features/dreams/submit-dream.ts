import { ApiFailure, currentSession, failureOf } from '@/api';
import { setAside } from '@/features/outbox/outbox';
import { discardDraft, type Draft } from './draft';
import { showDream } from './queries';
import { sendDream } from './send-dream';

/** Sends the draft, or with no connection moves it to the outbox. Resolves to the page that shows it. */
export async function submitDream(draft: Draft, onNewId: (id: string) => void): Promise<string> {
  const session = currentSession();
  if (!session) throw new ApiFailure('signed-out');
  let { id } = draft;
  try {
    const dream = await sendDream(draft, (next) => onNewId((id = next)));
    discardDraft(session.userId, draft);
    showDream(session.cache.client, dream);
    return `/dream/${dream.id}`;
  } catch (error) {
    // Had she signed out meanwhile, this would write her text back on the wiped device.
    const canWait = failureOf(error).kind === 'offline' && session === currentSession();
    const unsentId = canWait && setAside(session.userId, { ...draft, id });
    if (!unsentId) throw error;
    return `/unsent/${unsentId}`;
  }
}
