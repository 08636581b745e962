import { randomUUID } from 'node:crypto';
import { hasCrisisWording, turkeyDay, type NewMood } from '@ruya/core';
import { and, desc, eq, lte } from 'drizzle-orm';
import type { Clock } from '../../clock';
import { only, type Db } from '../../db/database';
import { ApiError } from '../../http/api-error';
import type { TextModels } from '../../services/text-model';
import { lockUser, profileOf, requireConsent } from '../profile/profiles';
import type { Awaited } from '../waiting/awaited';
import type { WaitingRoom } from '../waiting/waiting-room';
import { textLane } from '../waiting/writers';
import { composeMood } from './compose-mood';
import { TURNS, type MoodContent } from './mood-content';
import { moods, type MoodRow } from './tables';

export const NOTES_PER_ENTRY = 20;
const FIRST_CONSENT_TO_NOTES = 2;

export interface DiaryDeps {
  db: Db;
  clock: Clock;
  models: TextModels;
  room: WaitingRoom;
  moodContent: MoodContent;
  awaited: Awaited<typeof moods>;
}

/** Stops the model's work on an entry that is blocked or deleted. */
async function callOff({ room }: DiaryDeps, tx: Db, entry: MoodRow): Promise<void> {
  await room.line.leave(tx, entry);
  await room.deps.changes.announce(tx, entry.id);
}

/** A note that is sent again, as after a lost reply, is kept once. */
async function addNote(deps: DiaryDeps, tx: Db, entry: MoodRow, note: string): Promise<MoodRow> {
  if (entry.notes.includes(note)) return entry;
  if (entry.notes.length >= NOTES_PER_ENTRY)
    throw new ApiError(
      429,
      'daily_limit',
      `Bir ruh hâline günde en fazla ${NOTES_PER_ENTRY} not ekleyebilirsin.`,
    );
  const inCrisis = hasCrisisWording(note);
  if (inCrisis) await callOff(deps, tx, entry);
  return tx
    .update(moods)
    .set({ notes: [...entry.notes, note], ...(inCrisis && { status: 'blocked' }) })
    .where(eq(moods.id, entry.id))
    .returning()
    .then(only);
}

async function openEntry(
  { models, moodContent, awaited }: DiaryDeps,
  tx: Db,
  given: Pick<MoodRow, 'userId' | 'mood' | 'moodDate' | 'notes' | 'createdAt' | 'signAtTime'>,
  turn: number,
): Promise<MoodRow> {
  const insert = (fields: Partial<MoodRow> & Pick<MoodRow, 'status'>): Promise<MoodRow> =>
    tx
      .insert(moods)
      .values({ id: randomUUID(), turn, ...given, ...fields })
      .returning()
      .then(only);
  if (hasCrisisWording(...given.notes)) return insert({ status: 'blocked' });
  const known = composeMood(moodContent, given.mood, given.signAtTime, turn);
  const lane = textLane(models);
  // The lexicon's text is at hand, so it needs no job.
  if (lane === 'lexicon') return insert({ ...known, ...known.composed, status: 'ready', writer: lane });
  return awaited.begin(tx, await insert({ ...known, status: 'pending' }), lane);
}

/** One entry for a mood and a day in Türkiye. Picking it again returns that entry, with the new note added. */
export function logMood(
  deps: DiaryDeps,
  userId: string,
  { mood, note }: NewMood,
): Promise<{ entry: MoodRow; isNew: boolean }> {
  return deps.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const profile = await profileOf(tx, userId);
    if (note) requireConsent(profile, FIRST_CONSENT_TO_NOTES);
    const createdAt = deps.clock();
    const moodDate = turkeyDay(createdAt);
    const [last] = await tx
      .select()
      .from(moods)
      .where(and(eq(moods.userId, userId), eq(moods.mood, mood), lte(moods.moodDate, moodDate)))
      .orderBy(desc(moods.moodDate))
      .limit(1);
    if (last?.moodDate === moodDate)
      return { entry: note ? await addNote(deps, tx, last, note) : last, isNew: false };
    const given = { userId, mood, moodDate, createdAt, notes: note ? [note] : [], signAtTime: profile.sign };
    return { entry: await openEntry(deps, tx, given, ((last?.turn ?? -1) + 1) % TURNS), isNew: true };
  });
}

export function deleteMood(deps: DiaryDeps, userId: string, id: string): Promise<void> {
  return deps.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    await callOff(deps, tx, await deps.awaited.read(tx, userId, id));
    await tx.delete(moods).where(eq(moods.id, id));
  });
}
