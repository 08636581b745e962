import { idSchema } from '@ruya/core';
import { desc, eq } from 'drizzle-orm';
import * as z from 'zod';
import type { Db } from '../db/database';
import { withDatabase } from '../db/with-database';
import { printReport } from '../features/reports/print-report';
import { reports } from '../features/reports/tables';
import { OperatorError } from '../operator-error';
import { readSettings } from '../settings';

const MOST = 1000;

async function list(db: Db, limit: number): Promise<string> {
  const rows = await db
    .select()
    .from(reports)
    .orderBy(desc(reports.createdAt), desc(reports.id))
    .limit(limit);
  const total = await db.$count(reports);
  return [
    ...rows.map(printReport),
    total ? `${rows.length} of ${total} shown.` : 'There are no reports.',
  ].join('\n\n');
}

async function close(db: Db, id: string): Promise<string> {
  const closed = idSchema.safeParse(id).success
    ? await db.delete(reports).where(eq(reports.id, id)).returning({ id: reports.id })
    : [];
  if (closed.length === 0) throw new OperatorError('--close: there is no report with that id.');
  return 'The report is closed and deleted.';
}

export async function readReports(options: { limit: string; close?: string }): Promise<void> {
  const limit = z.coerce.number().int().min(1).max(MOST).safeParse(options.limit).data;
  if (!limit) throw new OperatorError(`--limit: expected a number from 1 to ${MOST}.`);
  const { close: id } = options;
  console.log(
    await withDatabase(readSettings(), (db) => (id === undefined ? list(db, limit) : close(db, id))),
  );
}
