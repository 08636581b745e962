import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { createLog } from '../log';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { throughSocket } from './command-socket';
import { clusterFolder, type Database, type Db } from './database';
import { FolderInUse } from './folder-lock';
import { openDatabase } from './open';

/** The holder of the folder may be starting or stopping, and have no socket just now. */
const PATIENCE_MS = 60_000;

/** `own` is set where this process has opened the database itself. */
async function reach(settings: Settings): Promise<{ db: Db; own?: Database }> {
  const { DATA_DIR, DATABASE_URL, LOG_LEVEL } = settings;
  if (!DATABASE_URL && !existsSync(clusterFolder(DATA_DIR)))
    throw new OperatorError(
      `There is no database in ${DATA_DIR}. Set DATA_DIR or DATABASE_URL as for the server.`,
    );
  for (const until = Date.now() + PATIENCE_MS; Date.now() < until; await sleep(200)) {
    try {
      const own = await openDatabase(settings, createLog(LOG_LEVEL));
      return { db: own.db, own };
    } catch (error) {
      if (!(error instanceof FolderInUse)) throw error;
    }
    const db = throughSocket(DATA_DIR);
    if (await db.execute(sql`select 1`).catch(() => false)) return { db };
  }
  throw new OperatorError(`The server that uses ${DATA_DIR} does not answer. Stop it, and run this again.`);
}

/**
 * Gives a command the database, whether or not a server is running. Use single statements and no
 * `db.transaction`: while a server holds the embedded database, each one goes through its socket.
 */
export async function withDatabase<Result>(
  settings: Settings,
  work: (db: Db, heldByAnother: boolean) => Promise<Result>,
  { migrate = true } = {},
): Promise<Result> {
  process.umask(0o077);
  const { db, own } = await reach(settings);
  try {
    if (migrate) await own?.migrate();
    return await work(db, !own);
  } finally {
    await own?.close();
  }
}
