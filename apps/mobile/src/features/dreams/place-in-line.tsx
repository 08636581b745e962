import type { Dream } from '@ruya/core';
import type { ReactNode } from 'react';
import { Button, Column, FailureNotice, Text } from '@/ui';
import { useRetry } from './use-retry';

const LONG_WAIT_SECONDS = 30;

function roughly(seconds: number): string {
  return seconds <= 50 ? `${Math.ceil(seconds / 10) * 10} saniye` : `${Math.round(seconds / 60)} dakika`;
}

/** Where her dream stands in the model's line, and a way round a long one. */
export function PlaceInLine({ dream }: { dream: Dream }): ReactNode {
  const retry = useRetry(dream);
  if (!dream.line) return null;
  const { ahead, seconds } = dream.line;
  return (
    <>
      {ahead > 0 && (
        <Text variant="strong" center>
          {`Önünde ${ahead} yorum var · yaklaşık ${roughly(seconds)}`}
        </Text>
      )}
      {seconds > LONG_WAIT_SECONDS && (
        <Column gap="sm">
          <Text tone="muted" center>
            İstersen sözlüğün yorumunu hemen okuyabilirsin.
          </Text>
          <FailureNotice error={retry.error} />
          <Button
            variant="outline"
            icon="book"
            label="Sözlüğe göre yorumla"
            busy={retry.isPending}
            onPress={() => retry.mutate({ writer: 'lexicon' })}
          />
        </Column>
      )}
    </>
  );
}
