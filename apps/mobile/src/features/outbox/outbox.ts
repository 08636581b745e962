import { useAtomValue } from 'jotai';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import * as z from 'zod';
import { sessionAtom } from '@/api';
import { type Kept, keptFor, namesKeptFor, watchKeptFor } from '@/device/kept';
import { newId } from '@/device/new-id';
import { discardDraft, type Draft, draftSchema, readDraft, saveDraft } from '@/features/dreams/draft';

const unsentSchema = z.object({
  draft: draftSchema,
  since: z.number(),
  /** Why it waits for her instead of for the connection. It is then not sent by itself. */
  reason: z.string().optional(),
});

/** A dream that only this device has. */
export type Unsent = z.infer<typeof unsentSchema>;

/** Each has a key of its own, so two tabs never write over each other's. */
const FOLDER = 'outbox/';
const keptUnsent = (userId: string, id: string): Kept<Unsent> => keptFor(userId, FOLDER + id, unsentSchema);

/** Oldest first. */
export function readOutbox(userId: string): Unsent[] {
  return namesKeptFor(userId, FOLDER)
    .flatMap((id) => keptUnsent(userId, id).read() ?? [])
    .sort((a, b) => a.since - b.since);
}

/** Follows the outbox, in the browser's other tabs too. Returns what stops that. */
export function watchOutbox(userId: string, onChange: () => void): () => void {
  return watchKeptFor(userId, FOLDER, onChange);
}

/** Hers, and none while she is signed out. */
export function useOutbox(): Unsent[] {
  const userId = useAtomValue(sessionAtom)?.userId ?? '';
  const watch = useCallback((onChange: () => void) => watchOutbox(userId, onChange), [userId]);
  // As text, since React compares each reading with the last.
  const text = useSyncExternalStore(watch, () => JSON.stringify(readOutbox(userId)));
  return useMemo(() => JSON.parse(text) as Unsent[], [text]);
}

/** Moves the draft to the outbox. Returns its id there, or null if the device has no room. */
export function setAside(userId: string, draft: Draft, reason?: string): string | null {
  // Two tabs that opened one draft have one id, and may have written two dreams.
  const there = keptUnsent(userId, draft.id).read();
  const id = there && there.draft.text !== draft.text ? newId() : draft.id;
  if (!keptUnsent(userId, id).write({ draft: { ...draft, id }, since: Date.now(), reason })) return null;
  discardDraft(userId, draft);
  return id;
}

export function holdBack(userId: string, id: string, reason: string): void {
  const unsent = keptUnsent(userId, id).read();
  if (unsent) keptUnsent(userId, id).write({ ...unsent, reason });
}

export function removeUnsent(userId: string, id: string): void {
  keptUnsent(userId, id).remove();
}

/** Makes it the draft again; a dream that she had begun takes its place. Whether the device had room. */
export function reopen(userId: string, { draft }: Unsent, begunReason: string): boolean {
  const begun = readDraft(userId);
  if (begun && begun.text !== draft.text && !setAside(userId, begun, begunReason)) return false;
  if (!saveDraft(userId, draft)) return false;
  removeUnsent(userId, draft.id);
  return true;
}

/** The draft and the outbox together. */
export function countUnsent(userId: string): number {
  return readOutbox(userId).length + (readDraft(userId) ? 1 : 0);
}
