import {
  monthBounds,
  type MoodCalendar,
  type MoodEntry,
  type MoodListQuery,
  type MoodPage,
} from '@ruya/core';
import { and, eq, gte, lt, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { newestFirst } from '../../http/paging';
import { moods, type MoodRow } from './tables';

export const toMoodEntry = ({ notes, ...row }: MoodRow): MoodEntry => ({
  ...row,
  note: notes.join('\n\n') || null,
  createdAt: row.createdAt.toISOString(),
});

const pager = newestFirst<MoodRow>([moods.moodDate, moods.createdAt, moods.id], (row) => [
  row.moodDate,
  row.createdAt,
  row.id,
]);

function inMonth(month: string): SQL | undefined {
  const { first, next } = monthBounds(month);
  return and(gte(moods.moodDate, first), lt(moods.moodDate, next));
}

export async function moodHistory(
  db: Db,
  userId: string,
  { month, cursor, limit }: MoodListQuery,
): Promise<MoodPage> {
  const rows = await db
    .select()
    .from(moods)
    .where(and(eq(moods.userId, userId), month ? inMonth(month) : undefined, pager.after(cursor)))
    .orderBy(...pager.order)
    .limit(limit + 1);
  const { items, nextCursor } = pager.page(rows, limit);
  return { items: items.map(toMoodEntry), nextCursor };
}

export async function moodCalendar(db: Db, userId: string, month: string): Promise<MoodCalendar> {
  const items = await db
    .select({ id: moods.id, mood: moods.mood, moodDate: moods.moodDate })
    .from(moods)
    .where(and(eq(moods.userId, userId), inMonth(month)))
    .orderBy(moods.moodDate, moods.createdAt);
  return { items };
}
