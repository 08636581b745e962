import type { Dream } from '@ruya/core';
import type { ReactNode } from 'react';
import { FailureNotice, IconButton, Sheet } from '@/ui';
import { useDreamChange } from './queries';

export function FavoriteButton({ dream }: { dream: Dream }): ReactNode {
  const change = useDreamChange(dream.id);
  const favorite = Boolean(change.isPending ? change.variables.favorite : dream.favorite);
  return (
    <>
      <IconButton
        icon="heart"
        label={favorite ? 'Favorilerden çıkar' : 'Favorilere ekle'}
        tone={favorite ? 'gold' : 'muted'}
        filled={favorite}
        onPress={() => change.mutate({ favorite: !favorite })}
      />
      {change.error && (
        <Sheet title="Favorin kaydedilemedi" onClose={change.reset}>
          <FailureNotice error={change.error} />
        </Sheet>
      )}
    </>
  );
}
