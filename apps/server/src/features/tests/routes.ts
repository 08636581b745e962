import {
  idParamsSchema,
  latestTestResultsSchema,
  pageQuerySchema,
  testAnswersSchema,
  testListSchema,
  testParamsSchema,
  testResultPageSchema,
  testResultSchema,
  testSchema,
  type TestResult,
} from '@ruya/core';
import { and, eq } from 'drizzle-orm';
import { notFound } from '../../http/api-error';
import { newestFirst } from '../../http/paging';
import type { Routes } from '../../http/routes';
import { testResults, type TestResultRow } from './tables';
import { takeTest, testNamed, type TestDeps } from './take-test';

const toResult = (row: TestResultRow): TestResult => ({ ...row, takenAt: row.takenAt.toISOString() });

const pager = newestFirst<TestResultRow>(
  testResults,
  [testResults.takenOn, testResults.takenAt, testResults.id],
  (row) => [row.takenOn, row.takenAt, row.id],
);

/** The reply schemas leave out the weights and outcomes. */
export function testRoutes(deps: TestDeps): Routes {
  const { db, catalogue } = deps;
  const list = Object.freeze({ items: catalogue.tests, groups: catalogue.groups });
  return (api) => {
    api.get('/tests', { schema: { response: { 200: testListSchema } } }, () => list);

    api.get(
      '/tests/:testId',
      { schema: { params: testParamsSchema, response: { 200: testSchema } } },
      ({ params }) => testNamed(catalogue, params.testId),
    );

    api.post(
      '/tests/:testId/results',
      {
        schema: {
          params: testParamsSchema,
          body: testAnswersSchema,
          response: { 200: testResultSchema, 201: testResultSchema },
        },
      },
      async ({ caller, params, body }, reply) => {
        const { result, isNew } = await takeTest(deps, caller.userId, params.testId, body);
        return reply.status(isNew ? 201 : 200).send(toResult(result));
      },
    );

    api.get(
      '/test-results',
      { schema: { querystring: pageQuerySchema, response: { 200: testResultPageSchema } } },
      async ({ caller, query }) => {
        const page = await pager.read(db, caller.userId, query);
        return { ...page, items: page.items.map(toResult) };
      },
    );

    api.get(
      '/test-results/latest',
      { schema: { response: { 200: latestTestResultsSchema } } },
      async ({ caller }) => {
        const { id, testId, title, userId } = testResults;
        const items = await db
          .selectDistinctOn([testId], { id, testId, title })
          .from(testResults)
          .where(eq(userId, caller.userId))
          .orderBy(testId, ...pager.order);
        return { items };
      },
    );

    api.get(
      '/test-results/:id',
      { schema: { params: idParamsSchema, response: { 200: testResultSchema } } },
      async ({ caller, params }) => {
        const [row] = await db
          .select()
          .from(testResults)
          .where(and(eq(testResults.userId, caller.userId), eq(testResults.id, params.id)));
        if (!row) throw notFound('Bu test sonucu bulunamadı.');
        return toResult(row);
      },
    );
  };
}
