import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { MIGRATIONS, type Db } from '../../db/database';
import { OperatorError } from '../../operator-error';

interface DescribedTable {
  name: string;
  foreignKeys: Record<string, { tableTo: string }>;
}

/** The schema as one migration left it. */
export interface SchemaVersion {
  /** Each after those that it refers to. */
  tables: string[];
  /** The migrations that lead to it, and those that come after. */
  applied: MigrationMeta[];
  later: MigrationMeta[];
}

function parentsFirst(tables: DescribedTable[]): string[] {
  const ordered = new Set<string>();
  function add(name: string): void {
    const keys = Object.values(tables.find((table) => table.name === name)?.foreignKeys ?? {});
    for (const { tableTo } of keys) if (tableTo !== name) add(tableTo);
    ordered.add(name);
  }
  for (const { name } of tables) add(name);
  return [...ordered];
}

/** `madeAt` names a migration, as Drizzle does. The tables come from the description that drizzle-kit keeps of it. */
export function schemaVersion(madeAt: number): SchemaVersion {
  const migrations = readMigrationFiles(MIGRATIONS);
  const index = migrations.findIndex(({ folderMillis }) => folderMillis === madeAt);
  if (index < 0)
    throw new OperatorError('The data is from a newer release of ruya than this one. Upgrade first.');
  const file = join(MIGRATIONS.migrationsFolder, 'meta', `${String(index).padStart(4, '0')}_snapshot.json`);
  const { tables } = JSON.parse(readFileSync(file, 'utf8')) as { tables: Record<string, DescribedTable> };
  return {
    tables: parentsFirst(Object.values(tables)),
    applied: migrations.slice(0, index + 1),
    later: migrations.slice(index + 1),
  };
}

export async function hasTable(db: Db, name: string): Promise<boolean> {
  const { rows } = await db.execute(sql`select 1 where to_regclass(${name}) is not null`);
  return rows.length > 0;
}

/** The last migration that the database has had, if any. */
export async function lastMigration(db: Db): Promise<number | undefined> {
  if (!(await hasTable(db, 'drizzle.__drizzle_migrations'))) return undefined;
  const { rows } = await db.execute(sql`select max(created_at) as at from drizzle.__drizzle_migrations`);
  return Number(rows[0]?.at) || undefined;
}

/** As Drizzle's migrator does, but inside the caller's transaction, and only these. */
export async function applyMigrations(tx: Db, migrations: MigrationMeta[]): Promise<void> {
  await tx.execute(sql`create schema if not exists drizzle`);
  await tx.execute(
    sql`create table if not exists drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint)`,
  );
  for (const { sql: statements, hash, folderMillis } of migrations) {
    for (const statement of statements) await tx.execute(sql.raw(statement));
    await tx.execute(
      sql`insert into drizzle.__drizzle_migrations (hash, created_at) values (${hash}, ${folderMillis})`,
    );
  }
}
