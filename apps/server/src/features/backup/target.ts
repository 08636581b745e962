import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { OperatorError } from '../../operator-error';
import { lastMigration, schemaVersion } from './schema-history';

async function refuseIfServed(tx: Db): Promise<void> {
  const { rows } = await tx.execute(
    sql`select 1 from pg_stat_activity where datname = current_database() and application_name like 'pgboss%'`,
  );
  if (rows.length > 0)
    throw new OperatorError('A server is using this database. Stop it before you restore.');
}

/** Refuses a database that holds any row. The empty tables that a server has made are dropped. */
export async function clearEmptyTarget(tx: Db): Promise<void> {
  await refuseIfServed(tx);
  const migration = await lastMigration(tx);
  if (!migration) return;
  for (const name of schemaVersion(migration).tables) {
    const table = sql.identifier(name);
    await tx.execute(sql`lock table ${table}`);
    if ((await tx.execute(sql`select 1 from ${table} limit 1`)).rows.length > 0)
      throw new OperatorError(
        `This database already holds data (${name}), and a backup is never restored over it. Use a new DATA_DIR or an empty database.`,
      );
    await tx.execute(sql`drop table ${table} cascade`);
  }
  await tx.execute(sql`delete from drizzle.__drizzle_migrations`);
}
