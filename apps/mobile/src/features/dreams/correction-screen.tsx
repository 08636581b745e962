import { type Dream, dreamChangesSchema, hasCrisisWording } from '@ruya/core';
import { useForm, useStore } from '@tanstack/react-form';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { failureOf } from '@/api';
import { Dictation } from '@/features/dictation/dictation';
import { Button, ConfirmSheet, CrisisSheet, FailureNotice, Loaded, Screen, Text } from '@/ui';
import { DreamDateField } from './dream-date-field';
import { DreamTextField, DreamTitleField, TITLE_RULES } from './dream-fields';
import { useDream, useDreamChange } from './queries';
import { SendFailure } from './send-failure';
import { changesTo, unsavedCorrection, wordingOf } from './unsaved-correction';
import { TextStatus } from './writing-hints';

const TITLE = 'Rüyanı düzelt';

function CorrectionForm({ dream }: { dream: Dream }): ReactNode {
  const unsaved = unsavedCorrection(dream.userId, dream.id);
  const [before] = useState(() => wordingOf(dream));
  const [opened] = useState(() => ({ ...before, ...unsaved.read() }));
  const [kept, setKept] = useState(true);
  const [sheet, setSheet] = useState<'leaving' | 'help' | null>(null);
  const saving = useDreamChange(dream.id);
  const form = useForm({
    defaultValues: opened,
    listeners: {
      onChange({ formApi }) {
        setKept(unsaved.write(changesTo(before, formApi.state.values)));
        if (saving.isError) saving.reset();
      },
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const changes = changesTo(before, values);
  const changed = Object.keys(changes).length > 0;
  const busy = saving.isPending || saving.isSuccess;

  function leave(): void {
    unsaved.remove();
    // After a reload the dream's page is no longer behind this one.
    router.dismissTo(`/dream/${dream.id}`);
  }
  // Once it is saved, the dream's page shows the help.
  const onError = (): void => setSheet(hasCrisisWording(values.text, values.title) ? 'help' : null);
  const save = (): void => saving.mutate(changes, { onSuccess: leave, onError });

  const footer = (
    <>
      {saving.error && failureOf(saving.error).code === 'consent_required' ? (
        !sheet && <SendFailure error={saving.error} onRetry={save} onClose={saving.reset} />
      ) : (
        <FailureNotice error={saving.error} />
      )}
      {changed && <TextStatus text={values.text} saved={kept} />}
      <Dictation
        read={() => form.getFieldValue('text')}
        write={(text) => form.setFieldValue('text', text)}
        busy={busy}
      >
        <Button
          icon="check"
          label="Kaydet"
          busy={busy}
          disabled={!changed || !dreamChangesSchema.safeParse(changes).success}
          onPress={save}
        />
      </Dictation>
    </>
  );

  return (
    <Screen back={changed ? () => setSheet('leaving') : leave} title={TITLE} footer={footer}>
      <form.Field name="text">{(field) => <DreamTextField field={field} busy={busy} />}</form.Field>
      <form.Field name="dreamDate">
        {(field) => <DreamDateField value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="title" validators={TITLE_RULES}>
        {(field) => <DreamTitleField field={field} busy={busy} />}
      </form.Field>
      {dream.status === 'ready' && (
        <Text variant="caption" tone="muted">
          Yorumun ve görsellerin olduğu gibi kalır. Metni değiştirirsen, dilediğinde yeniden
          yorumlatabilirsin.
        </Text>
      )}
      {sheet === 'leaving' && (
        <ConfirmSheet
          title="Kaydetmeden çıkılsın mı?"
          message="Yaptığın değişiklikler silinir; rüyan eski hâliyle kalır."
          confirmLabel="Kaydetmeden çık"
          action={{ mutate: () => (setSheet(null), leave()), isPending: false, error: null }}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'help' && <CrisisSheet onClose={() => setSheet(null)} />}
    </Screen>
  );
}

export function CorrectionScreen(): ReactNode {
  const query = useDream(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <CorrectionForm dream={query.data} />;
  return (
    <Screen back title={TITLE}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
