import { hasCrisisWording, turkeyDay, type DreamChanges, type NewDream, type PlainDate } from '@ruya/core';
import type { Interpreter } from '@ruya/interpreter';
import { and, eq } from 'drizzle-orm';
import type { Clock } from '../../clock';
import { only, type Db } from '../../db/database';
import { invalidInput } from '../../http/api-error';
import { reserve, type DailyLimit } from '../limits/ledger';
import type { Erase } from '../pictures/erasure';
import { lockUser, profileOf, requireConsent } from '../profile/profiles';
import type { Lane, WaitingRoom } from '../waiting/waiting-room';
import type { AwaitedDreams } from './awaited-dreams';
import { correctionOf } from './correction';
import type { Handover } from './handover';
import { BLANK_DREAM, insertDream, sentBefore, writerOf } from './new-dream';
import { deletedDreams, dreams, type DreamRow } from './tables';
import { replaceTraits, traitsOf } from './traits';

interface Deps {
  db: Db;
  clock: Clock;
  interpreter: Interpreter;
  handover: Handover;
  room: WaitingRoom;
  awaited: AwaitedDreams;
  erase: Erase;
}

/** A blocked dream uses no interpretation, so this is what bounds how many are stored. */
const BLOCKED_LIMIT: DailyLimit = { kind: 'blocked_dream', perDay: 30 };

/** Adds dreams to her journal, corrects them and removes them. */
export class Journal {
  constructor(private readonly deps: Deps) {}

  /** Safe to resend: the same id and text give the dream that is already there, with her corrections. */
  async write(userId: string, sent: NewDream, lane: Lane): Promise<{ dream: DreamRow; isNew: boolean }> {
    const { db, clock, interpreter, handover, awaited } = this.deps;
    this.#refuseFuture(sent.dreamDate);
    const blocked = hasCrisisWording(sent.text, sent.title);
    const reading = blocked ? handover.take(sent.text) : handover.read(sent.text);

    return db.transaction(async (tx) => {
      await lockUser(tx, userId);
      const { profile, isSpent } = await writerOf(tx, userId, sent.id);
      if (isSpent) return { dream: await sentBefore(tx, userId, sent), isNew: false };
      requireConsent(profile);
      if (blocked) await reserve(tx, userId, turkeyDay(clock()), BLOCKED_LIMIT);
      const row: DreamRow = {
        ...BLANK_DREAM,
        ...sent,
        userId,
        title: sent.title || null,
        signAtTime: profile.sign,
        createdAt: clock(),
        status: blocked ? 'blocked' : 'pending',
        found: blocked ? [] : reading.found,
      };
      const insert = (fields = {}): Promise<DreamRow> =>
        insertDream(tx, { ...row, ...fields }, traitsOf(interpreter, row, reading));
      return { dream: await (blocked ? insert() : awaited.begin(tx, row, lane, insert)), isNew: true };
    });
  }

  /** Its reading stays. One that is still being written begins again on the new text, at no further cost. */
  correct(userId: string, id: string, { favorite, ...changes }: DreamChanges, lane: Lane): Promise<DreamRow> {
    const { db, interpreter, awaited } = this.deps;
    if (changes.dreamDate) this.#refuseFuture(changes.dreamDate);
    return db.transaction(async (tx) => {
      await lockUser(tx, userId);
      const before = await awaited.hold(tx, userId, id);
      const save = (fields: Partial<DreamRow>): Promise<DreamRow> =>
        tx
          .update(dreams)
          .set({ ...fields, favorite: favorite ?? before.favorite })
          .where(eq(dreams.id, id))
          .returning()
          .then(only);
      if (Object.keys(changes).length === 0) return save({});

      requireConsent(await profileOf(tx, userId));
      const reading = interpreter.finder.read(changes.text ?? before.text);
      const after = await save(correctionOf(before, changes, reading));
      await replaceTraits(tx, [traitsOf(interpreter, after, reading)]);
      if (before.status !== 'pending') return after;
      if (after.status === 'blocked') return awaited.withdraw(tx, after);
      return after.text === before.text ? after : awaited.begin(tx, after, lane);
    });
  }

  /** The crisis check runs again, since an earlier release's may have let the text through. */
  async retry(userId: string, id: string, lane: Lane, overtake: boolean): Promise<DreamRow> {
    const { db, awaited } = this.deps;
    const { text, title, status } = await awaited.get(userId, id);
    requireConsent(await profileOf(db, userId));
    return status !== 'blocked' && hasCrisisWording(text, title)
      ? this.correct(userId, id, { text }, lane)
      : awaited.retry(userId, id, lane, overtake);
  }

  /** Deletes one dream, or with no id the whole archive. */
  async erase(userId: string, id?: string): Promise<void> {
    const { erase, awaited, room } = this.deps;
    const chosen = and(eq(dreams.userId, userId), id ? eq(dreams.id, id) : undefined);
    await erase(userId, async (tx) => {
      await lockUser(tx, userId);
      if (id) await awaited.read(tx, userId, id);
      await tx
        .insert(deletedDreams)
        .select(tx.select({ userId: dreams.userId, id: dreams.id }).from(dreams).where(chosen));
      const { revision, status } = dreams;
      const gone = await tx.delete(dreams).where(chosen).returning({ id: dreams.id, revision, status });
      for (const dream of gone) if (dream.status === 'pending') await room.callOff(tx, dream);
    });
  }

  #refuseFuture(dreamDate: PlainDate): void {
    if (dreamDate > turkeyDay(this.deps.clock())) throw invalidInput('Rüya tarihi: Gelecekte olamaz');
  }
}
