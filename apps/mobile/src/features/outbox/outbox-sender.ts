import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { currentSession, failureOf, type Session, sessionAtom, useOnline } from '@/api';
import { dreamKey, JOURNAL } from '@/features/dreams/queries';
import { isSpentId, postDream } from '@/features/dreams/send-dream';
import { holdBack, readOutbox, removeUnsent, type Unsent, useOutbox, watchOutbox } from './outbox';
import { REASONS } from './wording';

/** For a server that answers, but with an error. A lost connection is waited for instead. */
const TRY_AGAIN_MS = 15_000;

/** Resolves to whether the next dream is worth trying. */
async function deliver(session: Session, { draft }: Unsent): Promise<boolean> {
  try {
    const dream = await postDream(draft);
    session.cache.client.setQueryData(dreamKey(dream.id), dream);
    removeUnsent(session.userId, draft.id);
    return true;
  } catch (error) {
    const { kind, message } = failureOf(error);
    // A new id could bring back what she deleted, or make a second copy, so that is hers to choose.
    if (kind === 'refused') holdBack(session.userId, draft.id, isSpentId(error) ? REASONS.spent : message);
    return kind === 'refused' || kind === 'unavailable';
  }
}

const busy = new WeakSet<Session>();

/** Each goes under its own id, so a lost reply, a restart or a second tab still makes one dream. */
async function sendWaiting(session: Session): Promise<void> {
  if (busy.has(session)) return;
  busy.add(session);
  const tried = new Set<string>();
  try {
    while (session === currentSession()) {
      const next = readOutbox(session.userId).find(({ draft, reason }) => !reason && !tried.has(draft.id));
      if (!next || !(await deliver(session, next))) return;
      tried.add(next.draft.id);
    }
  } finally {
    busy.delete(session);
  }
}

/** Mounted with the journal: it sends the waiting dreams, oldest first, whenever there is a connection. */
export function OutboxSender(): null {
  const session = useAtomValue(sessionAtom);
  const online = useOnline();
  const anyWaiting = useOutbox().some(({ reason }) => !reason);

  useEffect(() => {
    if (!session || !online || !anyWaiting) return;
    void sendWaiting(session);
    const timer = setInterval(() => void sendWaiting(session), TRY_AGAIN_MS);
    return () => clearInterval(timer);
  }, [session, online, anyWaiting]);

  useEffect(() => {
    if (!session) return;
    // The archive gains what the outbox loses, whichever tab sent it.
    return watchOutbox(session.userId, () => session.cache.client.invalidateQueries({ queryKey: JOURNAL }));
  }, [session]);

  return null;
}
