import { fold, hasCrisisWording, turkeyDay, type NewDream } from '@ruya/core';
import type { Finder } from '@ruya/interpreter';
import { and, eq } from 'drizzle-orm';
import type { Clock } from '../../clock';
import type { Db } from '../../db/database';
import { ApiError, invalidInput } from '../../http/api-error';
import type { TextModels } from '../../services/text-model';
import { lockUser, profileOf, requireConsent } from '../profile/profiles';
import { textLane } from '../waiting/writers';
import type { AwaitedDreams } from './awaited-dreams';
import { deletedDreams, dreams, type DreamRow } from './tables';

interface Deps {
  db: Db;
  clock: Clock;
  finder: Finder;
  models: TextModels;
  awaited: AwaitedDreams;
}

const idTaken = (): ApiError => new ApiError(409, 'id_taken', 'Bu kimlikle başka bir rüya kaydedilmiş.');

/** Adds dreams to her journal, and removes them. */
export class Journal {
  constructor(private readonly deps: Deps) {}

  /** Safe to resend: the same id and text give the dream that is already there. */
  async write(
    userId: string,
    { id, text, title, dreamDate }: NewDream,
  ): Promise<{ dream: DreamRow; isNew: boolean }> {
    const { db, clock, finder, models, awaited } = this.deps;
    if (dreamDate > turkeyDay(clock())) throw invalidInput('Rüya tarihi: Gelecekte olamaz');
    const blocked = hasCrisisWording(text, title);
    const found = blocked ? [] : finder.read(text).found;

    return db.transaction(async (tx) => {
      await lockUser(tx, userId);
      const earlier = await this.#sentBefore(tx, userId, id, text);
      if (earlier) return { dream: earlier, isNew: false };

      const profile = await profileOf(tx, userId);
      requireConsent(profile);
      const [dream] = await tx
        .insert(dreams)
        .values({
          ...{ id, userId, text, dreamDate, found },
          title: title || null,
          searchText: fold(`${title ?? ''}\n${text}`),
          status: blocked ? 'blocked' : 'pending',
          signAtTime: profile.sign,
          createdAt: clock(),
        })
        .onConflictDoNothing()
        .returning();
      if (!dream) throw idTaken();
      return { dream: blocked ? dream : await awaited.begin(tx, dream, textLane(models)), isNew: true };
    });
  }

  /** Deletes one dream, or with no id the whole archive. */
  async erase(userId: string, id?: string): Promise<void> {
    const { db, awaited } = this.deps;
    const chosen = and(eq(dreams.userId, userId), id ? eq(dreams.id, id) : undefined);
    await db.transaction(async (tx) => {
      await lockUser(tx, userId);
      if (id) await awaited.read(tx, userId, id);
      await tx
        .insert(deletedDreams)
        .select(tx.select({ userId: dreams.userId, id: dreams.id }).from(dreams).where(chosen));
      await tx.delete(dreams).where(chosen);
    });
  }

  async #sentBefore(tx: Db, userId: string, id: string, text: string): Promise<DreamRow | undefined> {
    const [dream] = await tx
      .select()
      .from(dreams)
      .where(and(eq(dreams.userId, userId), eq(dreams.id, id)));
    if (dream?.text === text) return dream;
    if (dream) throw idTaken();
    const deleted = await tx.$count(
      deletedDreams,
      and(eq(deletedDreams.userId, userId), eq(deletedDreams.id, id)),
    );
    if (deleted > 0) throw new ApiError(410, 'deleted', 'Bu rüya silinmiş.');
    return undefined;
  }
}
