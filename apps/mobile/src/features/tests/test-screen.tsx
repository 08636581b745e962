import type { Test } from '@ruya/core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Loaded, Screen } from '@/ui';
import { useTest } from './queries';
import { TestCover } from './test-cover';
import { TestRun } from './test-run';
import { useAnswers } from './use-answers';

function OpenTest({ test }: { test: Test }): ReactNode {
  const answers = useAnswers(test);
  const [started, setStarted] = useState(false);
  return started ? (
    <TestRun test={test} answers={answers} onLeave={() => setStarted(false)} />
  ) : (
    <TestCover test={test} answers={answers} onStart={() => setStarted(true)} />
  );
}

export function TestScreen(): ReactNode {
  const query = useTest(useLocalSearchParams<{ id: string }>().id);
  // An edited test opens anew at its cover, which says why.
  if (query.data) return <OpenTest key={`${query.data.id}/${query.data.version}`} test={query.data} />;
  return (
    <Screen back>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
