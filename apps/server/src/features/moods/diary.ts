import { randomUUID } from 'node:crypto';
import { hasCrisisWording, turkeyDay, type NewMood } from '@ruya/core';
import { and, desc, eq, lte } from 'drizzle-orm';
import type { Clock } from '../../clock';
import { only, type Db } from '../../db/database';
import { limitReached } from '../../http/api-error';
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

/** A note that is sent again, as after a lost reply, is kept once. */
async function addNote({ awaited }: DiaryDeps, tx: Db, entry: MoodRow, note: string): Promise<MoodRow> {
  if (entry.notes.includes(note)) return entry;
  if (entry.notes.length >= NOTES_PER_ENTRY)
    throw limitReached(`Bir ruh hâline günde en fazla ${NOTES_PER_ENTRY} not ekleyebilirsin.`);
  const inCrisis = hasCrisisWording(note);
  const noted = await tx
    .update(moods)
    .set({ notes: [...entry.notes, note], ...(inCrisis && { status: 'blocked' }) })
    .where(eq(moods.id, entry.id))
    .returning()
    .then(only);
  return inCrisis ? awaited.withdraw(tx, noted) : noted;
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
    await deps.room.callOff(tx, await deps.awaited.read(tx, userId, id));
    await tx.delete(moods).where(eq(moods.id, id));
  });
}
