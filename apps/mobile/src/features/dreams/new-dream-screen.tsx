import { hasCrisisWording, newDreamSchema } from '@ruya/core';
import { useForm } from '@tanstack/react-form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '@/api';
import { bound, Button, Column, CrisisHelp, Screen, Sheet, TextField, useToday } from '@/ui';
import { type Draft, openDraft, saveDraft } from './draft';
import { DreamDateField } from './dream-date-field';
import { SendFailure } from './send-failure';
import { submitDream } from './submit-dream';
import { ShortTextNudge, TextStatus } from './writing-hints';

const SENDING = { mutationKey: ['send-dream'] };

export function NewDreamScreen(): ReactNode {
  const userId = useProfile().id;
  const today = useToday();
  const client = useQueryClient();
  const [opened] = useState(() => openDraft(userId, today));
  const [saved, setSaved] = useState(true);
  const [helping, setHelping] = useState(false);

  const sending = useMutation({
    ...SENDING,
    mutationFn: (draft: Draft): Promise<string> =>
      submitDream(draft, (id): void => form.setFieldValue('id', id)),
  });
  const form = useForm({
    defaultValues: opened,
    listeners: { onChange: ({ formApi }) => setSaved(saveDraft(userId, formApi.state.values)) },
    onSubmit: ({ value }): void => {
      // Taps can come faster than the button turns busy.
      if (client.isMutating(SENDING)) return;
      setHelping(hasCrisisWording(value.text, value.title));
      sending.mutate(value, { onSuccess: (page) => router.replace(page) });
    },
  });
  const submit = (): void => void form.handleSubmit();
  const busy = sending.isPending || sending.isSuccess;

  const footer = (
    <form.Subscribe selector={(state) => state.values}>
      {(draft) => (
        <>
          {sending.error && !helping ? (
            <SendFailure error={sending.error} onRetry={submit} onClose={sending.reset} />
          ) : (
            <TextStatus text={draft.text} saved={saved} />
          )}
          <Button
            icon="sparkle"
            label="Yorumla"
            busy={busy}
            disabled={!newDreamSchema.safeParse(draft).success}
            onPress={submit}
          />
        </>
      )}
    </form.Subscribe>
  );

  return (
    <Screen back title="Ne gördün?" footer={footer}>
      <form.Field name="text" listeners={{ onChange: () => sending.isError && sending.reset() }}>
        {(field) => (
          <Column>
            <TextField
              hideLabel
              label="Rüyan"
              placeholder="Aklında kaldığı gibi anlat. Dağınık olması hiç sorun değil…"
              multiline
              autoFocus
              scrollEnabled={false}
              readOnly={busy}
              style={styles.page}
              {...bound(field)}
            />
            <ShortTextNudge text={field.state.value} />
          </Column>
        )}
      </form.Field>
      <form.Field name="dreamDate">
        {(field) => <DreamDateField value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="title" validators={{ onChange: newDreamSchema.shape.title.unwrap().unwrap() }}>
        {(field) => <TextField label="Başlık (isteğe bağlı)" readOnly={busy} {...bound(field)} />}
      </form.Field>
      <form.Field name="id">{() => null}</form.Field>
      {helping && (
        <Sheet title="Bir dakika" onClose={() => setHelping(false)}>
          <CrisisHelp />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { minHeight: 220 } });
