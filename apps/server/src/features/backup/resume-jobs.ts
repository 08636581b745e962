import type { Db } from '../../db/database';
import type { Queue } from '../../db/queue';
import { restoredJobs } from './tables';

/** Gives the pending records of a restored backup their jobs again. The queue has started. */
export function resumeRestoredJobs(db: Db, queue: Queue): Promise<void> {
  return db.transaction(async (tx) => {
    const jobs = await tx.delete(restoredJobs).returning();
    for (const { name, data, ...options } of jobs.toSorted((a, b) => +a.startAfter - +b.startAfter)) {
      // A later release may have dropped a kind of job.
      if (queue.names.includes(name)) await queue.send(tx, name, data, options);
    }
  });
}
