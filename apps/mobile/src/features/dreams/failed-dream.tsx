import { type Dream, DREAM_ERRORS } from '@ruya/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, FailureNotice } from '@/ui';
import { useRetry } from './use-retry';

export function FailedDream({ dream }: { dream: Dream }): ReactNode {
  const retry = useRetry(dream);
  const cause = dream.errorCode ?? 'model_failed';
  const asking = retry.isPending ? (retry.variables.writer ?? 'model') : null;

  if (cause !== 'model_failed') {
    return (
      <EmptyState icon="quill" title="Bunu yorumlayamadık" message={DREAM_ERRORS[cause]}>
        <Button label="Yeniden yaz" onPress={() => router.push(`/correct/${dream.id}`)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="eyeClosed" title="Ay buluta girdi" message={DREAM_ERRORS[cause]}>
      <FailureNotice error={retry.error} />
      <Button icon="retry" label="Tekrar dene" busy={asking === 'model'} onPress={() => retry.mutate({})} />
      <Button
        variant="outline"
        icon="book"
        label="Sözlüğe göre yorumla"
        busy={asking === 'lexicon'}
        onPress={() => retry.mutate({ writer: 'lexicon' })}
      />
    </EmptyState>
  );
}
