import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import type { MediaStore } from '../../services/media-store';
import { readArchive } from './archive';
import { PictureLoader } from './pictures';
import { applyMigrations, type SchemaVersion } from './schema-history';
import { clearEmptyTarget } from './target';

async function insert(tx: Db, schema: string, name: string, rows: Buffer): Promise<void> {
  // With its schema: `line` alone is one of PostgreSQL's own types.
  const table = sql`${sql.identifier(schema)}.${sql.identifier(name)}`;
  const written = await tx.execute(sql`
    select attname as name from pg_attribute
    where attrelid = quote_ident(${name})::regclass and attnum > 0 and not attisdropped and attgenerated = ''`);
  const columns = sql.join(
    written.rows.map((column) => sql.identifier(String(column.name))),
    sql`, `,
  );
  await tx.execute(sql`
    insert into ${table} (${columns}) overriding system value
    select ${columns} from json_populate_recordset(null::${table}, ${rows.toString()}::text::json)`);
}

async function advanceSequences(tx: Db, tables: string[]): Promise<void> {
  for (const table of tables) {
    const { rows } = await tx.execute(sql`
      select attname as name, pg_get_serial_sequence(quote_ident(${table}), attname) as sequence
      from pg_attribute where attrelid = quote_ident(${table})::regclass and attnum > 0 and not attisdropped`);
    for (const { name, sequence } of rows.filter((column) => column.sequence))
      await tx.execute(
        sql`select setval(${sequence}::text, max(${sql.identifier(String(name))})) from ${sql.identifier(table)}`,
      );
  }
}

/** The jobs wait here until the later migrations have made their table. */
const EARLY_JOBS = 'early_jobs';

async function loadAll(tx: Db, file: string, version: SchemaVersion, pictures: PictureLoader): Promise<void> {
  await clearEmptyTarget(tx);
  await applyMigrations(tx, version.applied);
  await tx.execute(sql`
    create temporary table ${sql.identifier(EARLY_JOBS)} (name text, data jsonb, priority int, start_after timestamptz)
    on commit drop`);
  for await (const entry of readArchive(file)) {
    const [kind, table = ''] = entry.name.split('/');
    if (kind === 'tables') await insert(tx, 'public', table, entry.bytes);
    if (kind === 'jobs') await insert(tx, 'pg_temp', EARLY_JOBS, entry.bytes);
    if (kind === 'pictures') await pictures.take(entry);
  }
  await advanceSequences(tx, version.tables);
  await applyMigrations(tx, version.later);
  await tx.execute(sql`insert into restored_jobs select * from ${sql.identifier(EARLY_JOBS)}`);
  await pictures.failMissing(tx);
}

/**
 * Makes the tables as they were at the backup, fills them, and migrates them as an upgrade would have.
 * It is one transaction, so it is restored whole or not at all.
 */
export async function load(db: Db, media: MediaStore, file: string, version: SchemaVersion): Promise<void> {
  const pictures = new PictureLoader(media);
  await db.transaction((tx) =>
    loadAll(tx, file, version, pictures).catch(async (error: unknown) => {
      await pictures.undo();
      throw error;
    }),
  );
}
