import type { ReactNode } from 'react';
import type { Retry } from '@/api/awaited-record';
import { Button } from './button';
import { FailureNotice } from './notice';

export function LexiconButton({ retry }: { retry: Retry }): ReactNode {
  return (
    <Button
      variant="outline"
      icon="book"
      label="Sözlüğe göre yorumla"
      busy={retry.isPending && retry.variables.writer === 'lexicon'}
      onPress={() => retry.mutate({ writer: 'lexicon' })}
    />
  );
}

/** For a text that the model failed to write: she can try again, or take the lexicon's. */
export function RetryButtons({ retry }: { retry: Retry }): ReactNode {
  return (
    <>
      <FailureNotice error={retry.error} />
      <Button
        icon="retry"
        label="Tekrar dene"
        busy={retry.isPending && !retry.variables.writer}
        onPress={() => retry.mutate({})}
      />
      <LexiconButton retry={retry} />
    </>
  );
}
