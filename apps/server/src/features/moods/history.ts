import {
  monthBounds,
  type MoodCalendar,
  type MoodEntry,
  type MoodListQuery,
  type MoodPage,
} from '@ruya/core';
import { and, eq, gte, lt } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { newestFirst } from '../../http/paging';
import { moods, type MoodRow } from './tables';

export const toMoodEntry = (row: MoodRow): MoodEntry => ({
  ...row,
  note: row.notes.join('\n\n') || null,
  createdAt: row.createdAt.toISOString(),
});

const pager = newestFirst<MoodRow>(
  moods,
  [moods.moodDate, moods.createdAt, moods.id],
  (row) => [row.moodDate, row.createdAt, row.id],
  { unread: moods.composed },
);

export async function moodHistory(db: Db, userId: string, query: MoodListQuery): Promise<MoodPage> {
  const { items, nextCursor } = await pager.read(db, userId, query);
  return { items: items.map(toMoodEntry), nextCursor };
}

const moodsBetween = prepared((db, { userId, first, next }: Slots<'userId' | 'first' | 'next'>) =>
  db
    .select({ id: moods.id, mood: moods.mood, moodDate: moods.moodDate })
    .from(moods)
    .where(and(eq(moods.userId, userId), gte(moods.moodDate, first), lt(moods.moodDate, next)))
    .orderBy(moods.moodDate, moods.createdAt),
);

export async function moodCalendar(db: Db, userId: string, month: string): Promise<MoodCalendar> {
  return { items: await moodsBetween(db, { userId, ...monthBounds(month) }) };
}
