import { type Dream, formatDate, WEEKDAY_NAMES, weekdayOf } from '@ruya/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { match } from 'ts-pattern';
import { failureOf } from '@/api';
import {
  Column,
  ConfirmSheet,
  CrisisHelp,
  Disclaimer,
  goBack,
  IconButton,
  Label,
  Loaded,
  Ornament,
  Screen,
  Text,
} from '@/ui';
import { DreamText } from './dream-text';
import { titleOf } from './dream-title';
import { FailedDream } from './failed-dream';
import { Interpretation } from './interpretation';
import { Interpreting } from './interpreting';
import { deleteDream, useDream } from './queries';

function DreamPage({ dream }: { dream: Dream }): ReactNode {
  return (
    <>
      {dream.status === 'blocked' && <CrisisHelp />}
      <Column center gap="sm">
        <Label
          center
        >{`${formatDate(dream.dreamDate)} · ${WEEKDAY_NAMES[weekdayOf(dream.dreamDate)]}`}</Label>
        <Text variant="title" center style={{ maxWidth: '100%' }}>
          {titleOf(dream)}
        </Text>
        <Ornament />
      </Column>
      <DreamText dream={dream} />
      {/* The wait stands where the next section will appear. */}
      {dream.status === 'pending' && !dream.summary && <Interpreting dream={dream} />}
      {(dream.status === 'pending' || dream.status === 'ready') && <Interpretation dream={dream} />}
      {match(dream.status)
        .with('pending', () => dream.summary && <Interpreting dream={dream} />)
        .with('failed', () => <FailedDream dream={dream} />)
        .with('blocked', () => null)
        .with('ready', () => <Disclaimer writer={dream.writer} />)
        .exhaustive()}
    </>
  );
}

export function DreamScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const client = useQueryClient();
  const { data, error, refetch } = useDream(id);
  const [confirming, setConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: () => deleteDream(client, id), onSuccess: goBack });
  // Deleted on another device: the copy here must not stand in for it.
  const dream = error && failureOf(error).status === 404 ? undefined : data;

  return (
    <Screen
      back
      actions={
        dream && (
          <IconButton icon="trash" label="Rüyayı sil" tone="muted" onPress={() => setConfirming(true)} />
        )
      }
    >
      <Loaded query={{ data: dream, error, refetch }}>{(loaded) => <DreamPage dream={loaded} />}</Loaded>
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
