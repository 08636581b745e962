import type { DreamReading, Interpreter } from '@ruya/interpreter';
import { and, eq, inArray, not, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { lockUser } from '../profile/profiles';
import { termsOf } from './search-terms';
import { dreams, dreamTraits, type DreamRow, type Traits } from './tables';

type Described = Pick<
  DreamRow,
  'id' | 'userId' | 'dreamDate' | 'createdAt' | 'title' | 'text' | 'found' | 'status' | 'signAtTime'
>;

const BATCH = 50;

export function traitsOf(
  interpreter: Interpreter,
  { id, userId, dreamDate, createdAt, title, text, found, status, signAtTime }: Described,
  reading: DreamReading = interpreter.finder.read(text),
): Traits {
  const read = status === 'blocked' ? undefined : interpreter.interpret({ text, sign: signAtTime, reading });
  const feeling = read?.status === 'ready' ? read.feeling : undefined;
  const titles = title ? [{ text: title, words: interpreter.finder.read(title).words }] : [];
  return {
    id,
    userId,
    dreamDate,
    createdAt,
    symbols: [...new Set(found.map((mention) => mention.id))],
    feeling: feeling?.name ?? null,
    tone: feeling?.tone ?? null,
    terms: termsOf([...titles, { text, words: reading.words }]),
  };
}

/** The caller holds `lockUser`. */
export async function replaceTraits(tx: Db, traits: Traits[]): Promise<void> {
  const ids = traits.map(({ id }) => id);
  await tx.delete(dreamTraits).where(inArray(dreamTraits.id, ids));
  await tx.insert(dreamTraits).values(traits);
}

const lacking = (userId: string | Placeholder): SQL | undefined =>
  and(eq(dreams.userId, userId), not(dreams.hasTraits));

const anyLacking = prepared((db, { userId }: Slots<'userId'>) =>
  db
    .select({ one: sql`1` })
    .from(dreams)
    .where(lacking(userId))
    .limit(1),
);

/** Call before reading her traits: it makes those of dreams that were stored without any. */
export async function completeTraits(db: Db, interpreter: Interpreter, userId: string): Promise<void> {
  while ((await anyLacking(db, { userId })).length > 0) {
    await db.transaction(async (tx) => {
      await lockUser(tx, userId);
      const batch = tx.select({ id: dreams.id }).from(dreams).where(lacking(userId)).limit(BATCH);
      const rows = await tx
        .update(dreams)
        .set({ hasTraits: true })
        .where(inArray(dreams.id, batch))
        .returning();
      if (rows.length > 0)
        await replaceTraits(
          tx,
          rows.map((row) => traitsOf(interpreter, row)),
        );
    });
    // The embedded database never yields by itself.
    await nextTurn();
  }
}
