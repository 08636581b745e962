import type { AwaitedState } from '@ruya/core';
import type { ReactNode } from 'react';
import type { Retry } from '@/api/awaited-record';
import { useOnline } from '@/api/online';
import { Column } from './layout';
import { FailureNotice } from './notice';
import { LexiconButton } from './retry-buttons';
import { Text } from './text';

const LONG_WAIT_SECONDS = 30;

function roughly(seconds: number): string {
  return seconds <= 50 ? `${Math.ceil(seconds / 10) * 10} saniye` : `${Math.round(seconds / 60)} dakika`;
}

/** Where her text stands in the model's line, and a way round a long one. Offline the place is not known. */
export function PlaceInLine({ line, retry }: { line: AwaitedState['line']; retry: Retry }): ReactNode {
  const online = useOnline();
  if (!line || !online) return null;
  const { ahead, seconds } = line;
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
          <LexiconButton retry={retry} />
        </Column>
      )}
    </>
  );
}
