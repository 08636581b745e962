import { drizzle, NodePgSession } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Log } from '../log';
import { OperatorError } from '../operator-error';
import { DRIZZLE_OPTIONS, MIGRATIONS, type Database, type Db } from './database';

const MIGRATION_LOCK = 0x52757961;

/** Processes that start together take turns. The lock ends with the connection. */
async function migrateAlone(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle({ client }), MIGRATIONS);
  } finally {
    client.release(true);
  }
}

/** Drizzle keeps a pooled connection on which BEGIN fails, so each restart of PostgreSQL would shrink the pool. */
function onPool(pool: pg.Pool): Db {
  const db: Db = drizzle({ client: pool, ...DRIZZLE_OPTIONS });
  const dialect = new PgDialect(DRIZZLE_OPTIONS);
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      return await new NodePgSession<Record<string, never>, Record<string, never>>(
        client,
        dialect,
        undefined,
      ).transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
}

export async function openPostgres(connectionString: string, log: Log): Promise<Database> {
  const connection = {
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const pool = new pg.Pool(connection);
  // Without a listener, a connection that breaks ends the process.
  const logLoss = (err: Error): void => log.warn({ err }, 'A database connection was lost');
  pool.on('error', logLoss).on('connect', (client) => client.on('error', logLoss));
  await pool.query('SELECT 1').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`DATABASE_URL: can't connect (${error.message || error.code})`);
  });
  return {
    db: onPool(pool),
    queueOptions: { ...connection, max: 5 },
    migrate: () => migrateAlone(pool),
    vacuum: () => Promise.resolve(),
    close: () => pool.end(),
  };
}
