import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';

/** Every row of every table in these schemas, each as `table: JSON`, sorted. */
export async function allRows(db: Db, schemas = ['public']): Promise<string[]> {
  const tables = await db.execute(
    sql`select schemaname || '.' || quote_ident(tablename) as name from pg_tables where schemaname in ${schemas}`,
  );
  const all: string[] = [];
  for (const { name } of tables.rows) {
    const { rows } = await db.execute(sql.raw(`select to_jsonb(found.*)::text as json from ${name} found`));
    all.push(...rows.map(({ json }) => `${name}: ${json}`));
  }
  return all.sort();
}
