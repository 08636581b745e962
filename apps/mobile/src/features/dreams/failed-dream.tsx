import { type Dream, DREAM_ERRORS, dreamSchema } from '@ruya/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { api } from '@/api';
import { Button, EmptyState, FailureNotice } from '@/ui';
import { showDream } from './queries';

export function FailedDream({ dream }: { dream: Dream }): ReactNode {
  const client = useQueryClient();
  const retry = useMutation({
    mutationFn: (body: { writer?: 'lexicon' }) => api.post(`/dreams/${dream.id}/retry`, dreamSchema, body),
    onSuccess: (retried) => showDream(client, retried),
  });
  const cause = dream.errorCode ?? 'model_failed';
  const asking = retry.isPending ? (retry.variables.writer ?? 'model') : null;

  if (cause !== 'model_failed') {
    return (
      <EmptyState icon="quill" title="Bunu yorumlayamadık" message={DREAM_ERRORS[cause]}>
        <Button label="Yeniden yaz" onPress={() => router.replace('/dream/new')} />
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
