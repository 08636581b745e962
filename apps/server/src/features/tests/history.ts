import type { LatestTestResults, TestResult, TestResultPage } from '@ruya/core';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { notFound } from '../../http/api-error';
import { newestFirst } from '../../http/paging';
import { testResults, type TestResultRow } from './tables';

export const toResult = (row: TestResultRow): TestResult => ({ ...row, takenAt: row.takenAt.toISOString() });

const pager = newestFirst<TestResultRow>(
  testResults,
  [testResults.takenOn, testResults.takenAt, testResults.id],
  (row) => [row.takenOn, row.takenAt, row.id],
);

export async function resultHistory(
  db: Db,
  userId: string,
  query: { limit: number; cursor?: string },
): Promise<TestResultPage> {
  const { items, nextCursor } = await pager.read(db, userId, query);
  return { items: items.map(toResult), nextCursor };
}

export async function latestResults(db: Db, userId: string): Promise<LatestTestResults> {
  const { id, testId, title } = testResults;
  const items = await db
    .selectDistinctOn([testId], { id, testId, title })
    .from(testResults)
    .where(eq(testResults.userId, userId))
    .orderBy(testId, ...pager.order);
  return { items };
}

export async function resultOf(db: Db, userId: string, id: string): Promise<TestResult> {
  const [row] = await db
    .select()
    .from(testResults)
    .where(and(eq(testResults.userId, userId), eq(testResults.id, id)));
  if (!row) throw notFound('Bu test sonucu bulunamadı.');
  return toResult(row);
}
