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
} from '@ruya/core';
import type { Routes } from '../../http/routes';
import { latestResults, resultHistory, resultOf, toResult } from './history';
import { takeTest, testNamed, type TestDeps } from './take-test';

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
      ({ caller, query }) => resultHistory(db, caller.userId, query),
    );

    api.get(
      '/test-results/latest',
      { schema: { response: { 200: latestTestResultsSchema } } },
      ({ caller }) => latestResults(db, caller.userId),
    );

    api.get(
      '/test-results/:id',
      { schema: { params: idParamsSchema, response: { 200: testResultSchema } } },
      ({ caller, params }) => resultOf(db, caller.userId, params.id),
    );
  };
}
