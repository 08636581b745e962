import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from './button';
import { FailureNotice, Notice } from './notice';

interface UnwrittenProps {
  message: string;
  retry: (writer?: 'lexicon') => Promise<void>;
}

/** A text that the model failed to write: she can try again, or take the lexicon's. */
export function Unwritten({ message, retry }: UnwrittenProps): ReactNode {
  const { mutate, isPending, variables, error } = useMutation({ mutationFn: retry });
  return (
    <>
      <Notice message={message} />
      <FailureNotice error={error} />
      <Button
        icon="retry"
        label="Tekrar dene"
        busy={isPending && !variables}
        onPress={() => mutate(undefined)}
      />
      <Button
        variant="outline"
        icon="book"
        label="Sözlüğe göre yorumla"
        busy={isPending && Boolean(variables)}
        onPress={() => mutate('lexicon')}
      />
    </>
  );
}
