import {
  cleanText,
  hasCrisisWording,
  MOOD_NOTE_MAX,
  moodEntrySchema,
  newMoodSchema,
  textLength,
} from '@ruya/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { api, failureOf, useProfile } from '@/api';
import { countAction } from '@/features/ads';
import { ConsentSheet } from '@/features/privacy/consent';
import { Button, CrisisSheet, FailureNotice, HelpForUnsendable, Notice, Screen, Text, TextField } from '@/ui';
import { discardMoodDraft, type MoodDraft, openMoodDraft, saveMoodDraft } from './draft';
import { HistoryButton } from './mood-card';
import { MoodGrid } from './mood-grid';
import { showMood } from './queries';

export function MoodScreen(): ReactNode {
  const userId = useProfile().id;
  const client = useQueryClient();
  const [draft, setDraft] = useState(() => openMoodDraft(userId));
  const [saved, setSaved] = useState(true);
  const [helping, setHelping] = useState(false);

  const sending = useMutation({
    mutationFn: (sent: MoodDraft) => api.post('/moods', moodEntrySchema, sent),
    onSuccess: (entry, sent) => {
      discardMoodDraft(userId, sent);
      showMood(client, entry);
      countAction();
    },
  });
  const change = (changed: Partial<MoodDraft>): void => {
    if (sending.isError) sending.reset();
    setDraft({ ...draft, ...changed });
    setSaved(saveMoodDraft(userId, { ...draft, ...changed }));
  };
  const send = (): void => sending.mutate(draft, { onSuccess: ({ id }) => router.replace(`/mood/${id}`) });
  const submit = (): void => {
    setHelping(hasCrisisWording(draft.note));
    send();
  };

  const busy = sending.isPending || sending.isSuccess;
  const failure = sending.error && !helping ? failureOf(sending.error) : null;
  const noteError = newMoodSchema.shape.note.safeParse(draft.note).error?.issues[0]?.message;
  const unsendable = !draft.mood || Boolean(noteError);
  const count = `${textLength(cleanText(draft.note))} / ${MOOD_NOTE_MAX}`;

  const footer = (
    <>
      {failure?.code === 'consent_required' ? (
        <ConsentSheet onGiven={send} onClose={sending.reset} />
      ) : failure?.kind === 'offline' && saved ? (
        <Notice icon="offline" message="Bağlantı yok. Yazdıkların burada duruyor; bağlanınca yeniden dene." />
      ) : (
        <FailureNotice error={failure} />
      )}
      <Button icon="sparkle" label="Yorumla" busy={busy} disabled={unsendable} onPress={submit} />
    </>
  );

  return (
    <Screen back title="Bugün nasılsın?" actions={<HistoryButton />} footer={footer}>
      <Text variant="quote" tone="muted" center>
        Hangi duygu geldiyse hoş geldi.
      </Text>
      <MoodGrid size={72} value={draft.mood} onPick={(mood) => busy || change({ mood })} />
      <TextField
        multiline
        label="Notun (isteğe bağlı)"
        placeholder="İçinden geçeni bir iki cümleyle yazabilirsin…"
        scrollEnabled={false}
        readOnly={busy}
        value={draft.note}
        onChangeText={(note) => change({ note })}
        hint={saved ? count : 'Cihazda yer kalmadığı için taslağın saklanamıyor.'}
        error={noteError && `${noteError} (${count})`}
      />
      {unsendable && <HelpForUnsendable text={draft.note} />}
      {helping && <CrisisSheet onClose={() => setHelping(false)} />}
    </Screen>
  );
}
