import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { OperatorError } from '../../operator-error';
import type { MediaStore } from '../../services/media-store';
import { writeArchive, type Entry } from './archive';
import { FORMAT, MANIFEST, SUMMARY, type Manifest, type Summary } from './format';
import { pictureEntries } from './pictures';
import { hasTable, lastMigration, schemaVersion } from './schema-history';

const BATCH_ROWS = 500;

/** pg-boss's own jobs are made again by the server. */
const UNFINISHED_JOBS = sql`
  select name, coalesce(data, '{}') as data, priority, start_after from pgboss.job
  where state < 'completed' and name not like '__pgboss%'`;

const STORED_PICTURES = sql`select user_id as "userId", id from dream_images where status = 'ready'`;

const jsonEntry = (name: string, value: object): Entry => ({
  name,
  bytes: Buffer.from(JSON.stringify(value)),
});

/** The rows of a query, each as JSON that PostgreSQL wrote. */
async function* batchesOf(tx: Db, query: SQL): AsyncGenerator<string[]> {
  await tx.execute(
    sql`declare batches no scroll cursor for select to_json(found.*)::text as json from (${query}) found`,
  );
  for (;;) {
    const { rows } = await tx.execute(sql.raw(`fetch ${BATCH_ROWS} from batches`));
    if (rows.length === 0) break;
    yield rows.map(({ json }) => String(json));
  }
  await tx.execute(sql`close batches`);
}

async function* rowEntries(tx: Db, folder: string, query: SQL, summary?: Summary): AsyncGenerator<Entry> {
  let number = 0;
  for await (const rows of batchesOf(tx, query)) {
    if (summary) summary.rows += rows.length;
    yield { name: `${folder}/${++number}.json`, bytes: Buffer.from(`[${rows.join(',\n')}]`) };
  }
}

async function* allPictures(tx: Db, media: MediaStore, summary: Summary): AsyncGenerator<Entry> {
  for await (const rows of batchesOf(tx, STORED_PICTURES)) {
    for (const row of rows) {
      const entries = await pictureEntries(media, JSON.parse(row));
      summary[entries.length > 1 ? 'pictures' : 'missingPictures']++;
      yield* entries;
    }
  }
}

async function* entriesOf(tx: Db, media: MediaStore, summary: Summary): AsyncGenerator<Entry> {
  const migration = await lastMigration(tx);
  if (!migration) throw new OperatorError('This database holds no data of Rüya Defteri.');
  const { tables } = schemaVersion(migration);
  yield jsonEntry(MANIFEST, {
    format: FORMAT,
    takenAt: new Date().toISOString(),
    migration,
  } satisfies Manifest);
  for (const table of tables)
    yield* rowEntries(tx, `tables/${table}`, sql`select * from ${sql.identifier(table)}`, summary);
  if (await hasTable(tx, 'pgboss.job')) yield* rowEntries(tx, 'jobs', UNFINISHED_JOBS);
  if (tables.includes('dream_images')) yield* allPictures(tx, media, summary);
  yield jsonEntry(SUMMARY, summary);
}

/** Writes the database as it is at one moment, and its pictures, to `file`. */
export async function dump(db: Db, media: MediaStore, file: string): Promise<Summary> {
  const summary = { rows: 0, pictures: 0, missingPictures: 0 };
  await db.transaction((tx) => writeArchive(file, entriesOf(tx, media, summary)), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
  return summary;
}
