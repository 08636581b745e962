import {
  HOUR_MS,
  type LatestTestResults,
  latestTestResultsSchema,
  type Test,
  type TestAnswers,
  type TestList,
  testListSchema,
  type TestResult,
  testResultPageSchema,
  testResultSchema,
  testSchema,
} from '@ruya/core';
import {
  type QueryKey,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, failureOf, KEEP_OFFLINE, usePagedList } from '@/api';

const TESTS = ['tests'];
const RESULTS = ['test-results'];
const resultKey = (id: string): QueryKey => ['test-result', id];
const testPath = (id: string): string => `/tests/${encodeURIComponent(id)}`;

export function useTests(): UseQueryResult<TestList> {
  return useQuery({
    queryKey: TESTS,
    queryFn: () => api.get('/tests', testListSchema),
    staleTime: HOUR_MS,
    meta: KEEP_OFFLINE,
  });
}

export function useTest(id: string): UseQueryResult<Test> {
  return useQuery({
    queryKey: [...TESTS, id],
    queryFn: () => api.get(testPath(id), testSchema),
    meta: KEEP_OFFLINE,
  });
}

export function useResults(): UseInfiniteQueryResult<TestResult[]> {
  return usePagedList([...RESULTS, 'all'], '/test-results', testResultPageSchema);
}

/** Her newest result of each test. Empty until it is known. */
export function useLatestResults(): LatestTestResults['items'] {
  const latest = useQuery({
    queryKey: [...RESULTS, 'latest'],
    queryFn: () => api.get('/test-results/latest', latestTestResultsSchema),
    meta: KEEP_OFFLINE,
  });
  return latest.data?.items ?? [];
}

/** A result never changes, so one that came with her list is not asked for again. */
export function useResult(id: string): UseQueryResult<TestResult> {
  return useQuery({
    queryKey: resultKey(id),
    queryFn: () => api.get(`/test-results/${encodeURIComponent(id)}`, testResultSchema),
    initialData: useResults().data?.find((result) => result.id === id),
    staleTime: Infinity,
    meta: KEEP_OFFLINE,
  });
}

export function useSendAnswers(testId: string): UseMutationResult<TestResult, Error, TestAnswers> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (answers) => api.post(`${testPath(testId)}/results`, testResultSchema, answers),
    onSuccess(result) {
      client.setQueryData(resultKey(result.id), result);
      void client.invalidateQueries({ queryKey: RESULTS });
    },
    onError(error) {
      // The test may have been edited or removed.
      if (failureOf(error).kind === 'refused') void client.invalidateQueries({ queryKey: TESTS });
    },
  });
}
