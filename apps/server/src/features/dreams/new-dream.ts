import type { NewDream } from '@ruya/core';
import { and, eq, exists, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { ApiError, idTaken } from '../../http/api-error';
import { profileOf } from '../profile/profiles';
import { profiles, type ProfileRow } from '../profile/tables';
import { digestOf } from './correction';
import { UNWRITTEN } from './sections';
import { deletedDreams, dreams, dreamTraits, type DreamRow, type Traits } from './tables';

export const BLANK_DREAM = {
  ...UNWRITTEN,
  symbols: [],
  writer: null,
  keptReading: null,
  outdated: false,
  errorCode: null,
  revision: 0,
  chargedOn: null,
  favorite: false,
  sentDigest: null,
  hasTraits: true,
} satisfies Partial<DreamRow>;

const TAKEN = 'Bu kimlikle başka bir rüya kaydedilmiş.';

const hers = (table: typeof dreams | typeof deletedDreams, userId: string, id: string): SQL | undefined =>
  and(eq(table.userId, userId), eq(table.id, id));

/** Her profile, and whether she has used this id before, in one round trip. */
export async function writerOf(
  tx: Db,
  userId: string,
  id: string,
): Promise<{ profile: ProfileRow; isSpent: boolean }> {
  const uses = [dreams, deletedDreams].map((table) =>
    exists(
      tx
        .select({ id: table.id })
        .from(table)
        .where(hers(table, userId, id)),
    ),
  );
  const [writer] = await tx
    .select({ profile: profiles, isSpent: sql<boolean>`${or(...uses)}` })
    .from(profiles)
    .where(eq(profiles.userId, userId));
  return writer ?? { profile: await profileOf(tx, userId), isSpent: false };
}

/** The dream that a spent id stands for, if this is the same sending again. */
export async function sentBefore(tx: Db, userId: string, { id, text }: NewDream): Promise<DreamRow> {
  const [dream] = await tx
    .select()
    .from(dreams)
    .where(hers(dreams, userId, id));
  if (!dream) throw new ApiError(410, 'deleted', 'Bu rüya silinmiş.');
  if (dream.text !== text && dream.sentDigest !== digestOf(text)) throw idTaken(TAKEN);
  return dream;
}

export async function insertDream(tx: Db, row: DreamRow, traits: Traits): Promise<DreamRow> {
  const [inserted] = await tx
    .with(tx.$with('traits').as(tx.insert(dreamTraits).values(traits).onConflictDoNothing()))
    .insert(dreams)
    .values(row)
    .onConflictDoNothing()
    .returning({ id: dreams.id });
  if (!inserted) throw idTaken(TAKEN);
  return row;
}
