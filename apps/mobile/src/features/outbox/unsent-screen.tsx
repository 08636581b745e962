import { formatDate, hasCrisisWording } from '@ruya/core';
import { Redirect, router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useOnline, useProfile } from '@/api';
import { titleOf } from '@/features/dreams/dream-title';
import {
  Button,
  Card,
  Column,
  ConfirmSheet,
  CrisisHelp,
  goBack,
  IconButton,
  Label,
  Notice,
  Ornament,
  Screen,
  Text,
} from '@/ui';
import { removeUnsent, reopen, type Unsent, useOutbox } from './outbox';
import { REASONS, waitingNote } from './wording';

function Standing({ reason }: Pick<Unsent, 'reason'>): ReactNode {
  const online = useOnline();
  if (reason) return <Notice icon="quill" title="Taslak olarak duruyor" message={reason} />;
  return (
    <Notice
      icon={online ? 'sparkle' : 'offline'}
      title={waitingNote(online)}
      message="Rüyan bu cihazda kayıtlı. Uygulama açıkken bağlantı gelince kendiliğinden gider."
    />
  );
}

/** A dream in the outbox. Once it is sent, its own page takes this one's place. */
export function UnsentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const userId = useProfile().id;
  const unsent = useOutbox().find(({ draft }) => draft.id === id);
  const focused = useIsFocused();
  const [step, setStep] = useState<'reading' | 'confirming' | 'no-room' | 'leaving'>('reading');
  if (!unsent) return focused && step !== 'leaving' ? <Redirect href={`/dream/${id}`} /> : null;

  const { draft, reason } = unsent;
  const edit = (): void => {
    const reopened = reopen(userId, unsent, REASONS.begun);
    setStep(reopened ? 'leaving' : 'no-room');
    if (reopened) router.replace('/dream/new');
  };
  const remove = (): void => {
    setStep('leaving');
    removeUnsent(userId, id);
    goBack();
  };

  return (
    <Screen
      back
      actions={
        <IconButton icon="trash" label="Taslağı sil" tone="muted" onPress={() => setStep('confirming')} />
      }
      footer={
        <>
          {step === 'no-room' && <Notice danger message="Cihazda yer yok. Biraz yer açıp yeniden dene." />}
          <Button icon="quill" variant={reason ? 'gold' : 'outline'} label="Taslağı aç" onPress={edit} />
        </>
      }
    >
      {hasCrisisWording(draft.text, draft.title) && <CrisisHelp />}
      <Column center gap="sm">
        <Label center>{formatDate(draft.dreamDate)}</Label>
        <Text variant="title" center style={{ maxWidth: '100%' }}>
          {titleOf({ ...draft, symbols: [] })}
        </Text>
        <Ornament />
      </Column>
      <Standing reason={reason} />
      <Card>
        <Text variant="reading" selectable>
          {draft.text}
        </Text>
      </Card>
      {step === 'confirming' && (
        <ConfirmSheet
          title="Bu taslak silinsin mi?"
          message="Yalnızca bu cihazda duruyor. Silersen geri alamazsın."
          confirmLabel="Evet, sil"
          action={{ mutate: remove, isPending: false, error: null }}
          onClose={() => setStep('reading')}
        />
      )}
    </Screen>
  );
}
