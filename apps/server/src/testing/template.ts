import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { projectPath } from '@ruya/content';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS } from '../db/database';
import { createLog } from '../log';

const CACHE = projectPath('node_modules/.cache/ruya-databases');

async function make(template: string): Promise<void> {
  const [{ openEmbedded }, { Queue }] = await Promise.all([import('../db/embedded'), import('../db/queue')]);
  mkdirSync(CACHE, { recursive: true });
  const draft = mkdtempSync(`${template}-`);
  const log = createLog('silent');
  const database = await openEmbedded(draft, log);
  await database.migrate();
  const queue = new Queue(database, log);
  await queue.start({ work: false });
  await queue.stop();
  await database.close();
  try {
    renameSync(join(draft, 'database'), template);
  } catch (error) {
    // Another process may have been quicker.
    if (!existsSync(template)) throw error;
  } finally {
    rmSync(draft, { recursive: true });
  }
}

/** An empty, migrated embedded database. Making one takes seconds, so it is made once and tests copy it. */
export async function templateDatabase(): Promise<string> {
  const hashes = readMigrationFiles(MIGRATIONS).map(({ hash }) => hash);
  const template = join(CACHE, createHash('sha256').update(hashes.join()).digest('hex').slice(0, 16));
  if (!existsSync(template)) await make(template);
  return template;
}

/** Vitest's global set-up, so that its workers don't each make one. */
export async function setup(): Promise<void> {
  if (!process.env.TEST_DATABASE_URL) await templateDatabase();
}
