import type { Dream } from '@ruya/core';
import type { ReactNode } from 'react';
import { Button, FailureNotice, Notice, Text } from '@/ui';
import { useDreamRetry } from './queries';

/** Offered once she has corrected the text. Nothing is interpreted again unless she asks. */
export function Reinterpret({ dream }: { dream: Dream }): ReactNode {
  const retry = useDreamRetry(dream);
  return (
    <Notice
      icon="quill"
      message={
        dream.summary
          ? 'Aşağıdaki yorum, rüyanın önceki hâli için yazıldı.'
          : 'Rüyanın bu hâli henüz yorumlanmadı.'
      }
    >
      <FailureNotice error={retry.error} />
      <Button
        variant="outline"
        icon="sparkle"
        label="Yeniden yorumla"
        busy={retry.isPending}
        onPress={() => retry.mutate({})}
      />
      <Text variant="caption" tone="muted" center>
        Günlük yorum haklarından birini kullanır.
      </Text>
    </Notice>
  );
}
