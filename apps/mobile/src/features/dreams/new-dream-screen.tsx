import { hasCrisisWording, newDreamSchema } from '@ruya/core';
import { useForm } from '@tanstack/react-form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useProfile } from '@/api';
import { Dictation } from '@/features/dictation/dictation';
import { Button, CrisisSheet, Screen, useToday } from '@/ui';
import { type Draft, openDraft, saveDraft, watchDraft } from './draft';
import { DreamDateField } from './dream-date-field';
import { DreamTextField, DreamTitleField, TITLE_RULES } from './dream-fields';
import { SendFailure } from './send-failure';
import { submitDream } from './submit-dream';
import { TextStatus } from './writing-hints';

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
      const { title, dreamDate, firstSent = { title, dreamDate } } = value;
      if (!value.firstSent) form.setFieldValue('firstSent', firstSent);
      sending.mutate({ ...value, firstSent }, { onSuccess: (page) => router.replace(page) });
    },
  });
  useEffect(() => {
    // A blank page that was left open overnight is for the new day.
    if (form.getFieldValue('text') || form.getFieldValue('title') || form.getFieldMeta('dreamDate')?.isDirty)
      return;
    form.setFieldValue('dreamDate', today, { dontUpdateMeta: true, dontRunListeners: true });
  }, [form, today]);
  useEffect(
    () =>
      // Every open page shows the one draft, so that none overwrites what she wrote in another.
      watchDraft(userId, (draft) => {
        for (const name of ['id', 'text', 'title', 'dreamDate', 'firstSent'] as const)
          if (form.getFieldValue(name) !== draft[name])
            form.setFieldValue(name, draft[name], { dontRunListeners: true });
      }),
    [form, userId],
  );
  const submit = (): void => void form.handleSubmit();
  const busy = sending.isPending || sending.isSuccess;

  const footer = (
    <>
      {sending.error && !helping ? (
        <SendFailure error={sending.error} onRetry={submit} onClose={sending.reset} />
      ) : (
        <form.Subscribe selector={(state) => state.values.text}>
          {(text) => <TextStatus text={text} saved={saved} />}
        </form.Subscribe>
      )}
      <Dictation
        read={() => form.getFieldValue('text')}
        write={(text) => form.setFieldValue('text', text)}
        busy={busy}
      >
        <form.Subscribe selector={(state) => newDreamSchema.safeParse(state.values).success}>
          {(valid) => (
            <Button icon="sparkle" label="Yorumla" busy={busy} disabled={!valid} onPress={submit} />
          )}
        </form.Subscribe>
      </Dictation>
    </>
  );

  return (
    <Screen back title="Ne gördün?" footer={footer}>
      <form.Field name="text" listeners={{ onChange: () => sending.isError && sending.reset() }}>
        {(field) => <DreamTextField field={field} busy={busy} autoFocus />}
      </form.Field>
      <form.Field name="dreamDate">
        {(field) => <DreamDateField value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="title" validators={TITLE_RULES}>
        {(field) => <DreamTitleField field={field} busy={busy} />}
      </form.Field>
      <form.Field name="id">{() => null}</form.Field>
      <form.Field name="firstSent">{() => null}</form.Field>
      {helping && <CrisisSheet onClose={() => setHelping(false)} />}
    </Screen>
  );
}
