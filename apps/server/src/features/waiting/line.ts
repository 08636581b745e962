import type { PlaceInLine } from '@ruya/core';
import { and, eq, lt } from 'drizzle-orm';
import type { Clock } from '../../clock';
import type { Db } from '../../db/database';
import { line, linePace } from './tables';

/** Seconds a text: until one has been timed, and at most (two tries of 25). */
const PACE = { first: 12, slowest: 50 };
/** The newest text's share in the pace. */
const WEIGHT = 0.3;

export interface Entry {
  id: string;
  revision: number;
}

export const entriesOf = (db: Db, userId: string): Promise<Entry[]> =>
  db.select().from(line).where(eq(line.userId, userId));

/** Tells people where they stand in the model's queue. The order itself is the queue's. */
export class Line {
  constructor(private readonly clock: Clock) {}

  async join(tx: Db, { id, revision }: Entry, userId: string): Promise<void> {
    await tx.insert(line).values({ id, revision, userId, joinedAt: this.clock() }).onConflictDoNothing();
  }

  /** `served` if the model worked on it to the end, so that its time tells of the line's pace. */
  async leave(db: Db, { id, revision }: Entry, served = false): Promise<void> {
    const [left] = await db
      .delete(line)
      .where(and(eq(line.id, id), eq(line.revision, revision)))
      .returning();
    if (!left || !served) return;
    const [pace] = await db.select().from(linePace);
    const movedAt = this.clock();
    const since = Math.max(left.joinedAt.getTime(), pace?.movedAt.getTime() ?? 0);
    const took = Math.min(Math.max((movedAt.getTime() - since) / 1000, 0), PACE.slowest);
    const next = { movedAt, seconds: pace ? pace.seconds + WEIGHT * (took - pace.seconds) : took };
    await db.insert(linePace).values(next).onConflictDoUpdate({ target: linePace.id, set: next });
  }

  async placeOf(db: Db, id: string): Promise<PlaceInLine | undefined> {
    const [own] = await db.select().from(line).where(eq(line.id, id));
    if (!own) return undefined;
    const ahead = await db.$count(line, lt(line.number, own.number));
    const [pace] = await db.select().from(linePace);
    return { ahead, seconds: Math.ceil((ahead + 1) * (pace?.seconds ?? PACE.first)) };
  }
}
