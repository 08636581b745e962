import { sql, type Placeholder } from 'drizzle-orm';
import type { Db } from './database';

/** A placeholder for each value that was given. */
export type Slots<Given extends string, Optional extends string = never> = Record<Given, Placeholder> &
  Partial<Record<Optional, Placeholder>>;

interface Preparable<Rows> {
  prepare(name: string): { execute(values: Record<string, unknown>): Promise<Rows> };
}

let count = 0;

/**
 * A query that is built once: Drizzle takes longer to build one than the database takes to answer it.
 * Each choice of optional values is a statement that every connection keeps, so have few of them.
 */
export function prepared<Named, Rows>(
  build: (db: Db, slots: Named) => Preparable<Rows>,
): (db: Db, values: { [Name in keyof Named]: unknown }) => Promise<Rows> {
  const built = new WeakMap<Db, Record<string, ReturnType<Preparable<Rows>['prepare']>>>();
  const titles: Record<string, string> = {};
  function prepare(db: Db, names: string[]): ReturnType<Preparable<Rows>['prepare']> {
    const slots = Object.fromEntries(names.map((name) => [name, sql.placeholder(name)]));
    return build(db, slots as Named).prepare((titles[names.join()] ??= `query_${++count}`));
  }
  return (db, values) => {
    const given = values as Record<string, unknown>;
    const names = Object.keys(given).filter((name) => given[name] !== undefined);
    const statements = built.get(db) ?? {};
    built.set(db, statements);
    return (statements[names.join()] ??= prepare(db, names)).execute(given);
  };
}
