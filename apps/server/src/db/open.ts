import type { Log } from '../log';
import type { Settings } from '../settings';
import type { Database } from './database';

/** The database as it is: the caller migrates it. Only the driver that is used is loaded. */
export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings, log: Log): Promise<Database> {
  if (DATABASE_URL) return (await import('./postgres')).openPostgres(DATABASE_URL, log);
  return (await import('./embedded')).openEmbedded(DATA_DIR, log);
}
