import type { Dream } from '@ruya/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { match } from 'ts-pattern';
import { unlessGone } from '@/api';
import { Echoes, SimilarDreams } from '@/features/memory/memory';
import { DreamPictures } from '@/features/pictures/dream-pictures';
import { ConfirmSheet, CrisisHelp, Disclaimer, goBack, IconButton, Loaded, Screen } from '@/ui';
import { DreamHeading } from './dream-heading';
import { DreamText } from './dream-text';
import { FailedDream } from './failed-dream';
import { FavoriteButton } from './favorite-button';
import { Interpretation } from './interpretation';
import { Interpreting } from './interpreting';
import { deleteDream, useDream } from './queries';
import { Reinterpret } from './reinterpret';

function DreamPage({ dream }: { dream: Dream }): ReactNode {
  const isRead = match(dream.status)
    .with('ready', () => true)
    .with('failed', () => Boolean(dream.summary))
    .with('pending', 'blocked', () => false)
    .exhaustive();
  // Who wrote it, and a way to report it, come only with the whole reading.
  const isBegun = dream.status === 'pending' && (Boolean(dream.summary) || dream.symbols.length > 0);
  return (
    <>
      {dream.status === 'blocked' && <CrisisHelp />}
      <DreamHeading dream={dream} />
      <DreamText dream={dream} />
      {dream.status === 'ready' && dream.outdated && <Reinterpret dream={dream} />}
      {dream.status === 'failed' &&
        (dream.errorCode ? <FailedDream dream={dream} /> : <Reinterpret dream={dream} />)}
      {/* The wait stands where the next section will appear. */}
      {dream.status === 'pending' && !dream.summary && <Interpreting dream={dream} />}
      {(dream.status === 'pending' || dream.summary) && <Interpretation dream={dream} />}
      {dream.status === 'pending' && dream.summary && <Interpreting dream={dream} />}
      {isRead && <Disclaimer writer={dream.writer} subject={{ kind: 'dream', id: dream.id }} />}
      {isBegun && <Disclaimer />}
      <DreamPictures dream={dream} />
      <Echoes dream={dream} />
      {dream.status !== 'pending' && <SimilarDreams dream={dream} />}
    </>
  );
}

export function DreamScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const client = useQueryClient();
  const query = unlessGone(useDream(id));
  const dream = query.data;
  const [confirming, setConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: () => deleteDream(client, id), onSuccess: goBack });

  return (
    <Screen
      back
      actions={
        dream && (
          <>
            <FavoriteButton dream={dream} />
            <IconButton
              icon="quill"
              label="Rüyayı düzelt"
              tone="muted"
              onPress={() => router.push(`/correct/${id}`)}
            />
            <IconButton icon="trash" label="Rüyayı sil" tone="muted" onPress={() => setConfirming(true)} />
          </>
        )
      }
    >
      <Loaded query={query}>{(loaded) => <DreamPage dream={loaded} />}</Loaded>
      {confirming && !deletion.isSuccess && (
        <ConfirmSheet
          title="Bu rüya silinsin mi?"
          message="Rüyan, yorumu ve görselleriyle birlikte silinir. Bunu geri alamazsın."
          confirmLabel="Evet, sil"
          action={deletion}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
