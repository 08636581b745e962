import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { Db } from '../db/database';
import { FolderInUse } from '../db/folder-lock';
import { openDatabase } from '../db/open';
import { withDatabase } from '../db/with-database';
import { dump } from '../features/backup/dump';
import type { Summary } from '../features/backup/format';
import { inspect } from '../features/backup/inspect';
import { load } from '../features/backup/load';
import { schemaVersion } from '../features/backup/schema-history';
import { withCopy } from '../features/backup/snapshot';
import { createLog } from '../log';
import { OperatorError } from '../operator-error';
import { diskStore } from '../services/media-store';
import { readSettings, type Settings } from '../settings';

function describe({ rows, pictures, missingPictures }: Summary): string {
  const missing = missingPictures > 0 ? ` (${missingPictures} more had no file in DATA_DIR)` : '';
  return `${rows} rows and ${pictures} ${pictures === 1 ? 'picture' : 'pictures'}${missing}`;
}

/** Drizzle's own message quotes the rows, so only its cause is told. */
function failure(outcome: string, error: unknown): OperatorError {
  if (error instanceof OperatorError) return error;
  const { cause = error } = error as Error;
  return new OperatorError(`${outcome}: ${(cause as Error).message}`);
}

/** Works in a folder beside `file`, which appears only once it is whole. */
async function saveTo(file: string, settings: Settings): Promise<Summary> {
  const scratch = mkdtempSync(`${file}.partial-`);
  const removeScratch = (): void => rmSync(scratch, { recursive: true, force: true });
  process.once('exit', removeScratch);
  const draft = join(scratch, 'backup');
  const save = (db: Db): Promise<Summary> => dump(db, diskStore(settings.DATA_DIR), draft);
  try {
    const summary = await withDatabase(
      settings,
      (db, heldByAnother) =>
        heldByAnother ? withCopy({ db, dataDir: settings.DATA_DIR, scratch }, save) : save(db),
      { migrate: false },
    );
    renameSync(draft, file);
    return summary;
  } finally {
    removeScratch();
    process.off('exit', removeScratch);
  }
}

export async function backup(file: string, settings = readSettings()): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} exists, and is not overwritten. Name a new file.`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
  const summary = await saveTo(file, settings).catch((error: unknown) => {
    throw failure('No backup was made', error);
  });
  console.log(`Saved ${describe(summary)} to ${file}.`);
}

export async function restore(file: string, settings = readSettings()): Promise<void> {
  const contents = await inspect(file);
  const version = schemaVersion(contents.migration);
  process.umask(0o077);
  try {
    mkdirSync(settings.DATA_DIR, { recursive: true });
    const database = await openDatabase(settings, createLog(settings.LOG_LEVEL));
    await load(database.db, diskStore(settings.DATA_DIR), file, version).finally(() => database.close());
  } catch (error) {
    if (error instanceof FolderInUse)
      throw new OperatorError(`A server is using ${settings.DATA_DIR}. Stop it before you restore.`);
    throw failure('Nothing was restored', error);
  }
  console.log(`Restored ${describe(contents)}, as they were at ${contents.takenAt}.`);
}
