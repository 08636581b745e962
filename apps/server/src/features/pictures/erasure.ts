import { and, eq } from 'drizzle-orm';
import type { Changes } from '../../db/changes';
import type { Db } from '../../db/database';
import type { Queue } from '../../db/queue';
import type { Log } from '../../log';
import type { MediaStore } from '../../services/media-store';
import { entriesOf } from '../waiting/line';
import { dreamImages } from './tables';

/** Runs a transaction that deletes rows of hers, and then removes the files of the pictures that went with them. */
export type Erase = (userId: string, deleteRows: (tx: Db) => Promise<void>) => Promise<void>;

interface Deps {
  db: Db;
  queue: Queue;
  changes: Changes;
  media: MediaStore;
  log: Log;
}

const STUBBORN = { retryLimit: 20, retryBackoff: true, retryDelayMax: 86_400 };

export function createErasure({ db, queue, changes, media, log }: Deps): Erase {
  const hers = (userId: string): ReturnType<typeof eq> => eq(dreamImages.userId, userId);

  /** Files are listed first: a row is older than its files, so a picture that is being made is never taken. */
  async function sweep({ userId }: { userId: string }): Promise<void> {
    const stored = await media.list(userId);
    const rows = await db.select({ id: dreamImages.id }).from(dreamImages).where(hers(userId));
    const kept = new Set(rows.map(({ id }) => id));
    await media.remove(
      userId,
      stored.filter((id) => !kept.has(id)),
    );
  }
  const sweepJob = queue.define('sweep-pictures', { ...STUBBORN, traceless: true }, sweep);

  return async (userId, deleteRows) => {
    await db.transaction(async (tx) => {
      const drawings = await tx
        .select({ id: dreamImages.id })
        .from(dreamImages)
        .where(and(hers(userId), eq(dreamImages.status, 'pending')));
      const texts = await entriesOf(tx, userId);
      await deleteRows(tx);
      // Each job under way looks whether its record is still there, and stops if it is not.
      for (const { id } of [...drawings, ...texts]) await changes.announce(tx, id);
      // For a process that is killed before its own sweep, and for a disk that fails it.
      await sweepJob.send(tx, { userId });
    });
    await sweep({ userId }).catch((err: unknown) => log.error({ err }, 'Picture files could not be removed'));
  };
}
