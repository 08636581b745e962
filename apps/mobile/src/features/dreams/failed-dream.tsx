import { type Dream, DREAM_ERRORS } from '@ruya/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, RetryButtons } from '@/ui';
import { useDreamRetry } from './queries';

export function FailedDream({ dream }: { dream: Dream }): ReactNode {
  const retry = useDreamRetry(dream);
  const cause = dream.errorCode ?? 'model_failed';

  if (cause !== 'model_failed') {
    return (
      <EmptyState icon="quill" title="Bunu yorumlayamadık" message={DREAM_ERRORS[cause]}>
        <Button label="Yeniden yaz" onPress={() => router.push(`/correct/${dream.id}`)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="eyeClosed" title="Ay buluta girdi" message={DREAM_ERRORS[cause]}>
      <RetryButtons retry={retry} />
    </EmptyState>
  );
}
