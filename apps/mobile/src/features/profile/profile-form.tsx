import {
  CONSENT,
  type Gender,
  plainDateSchema,
  type Profile,
  type ProfileInput,
  profileInputSchema,
  signSchema,
  turkeyDay,
} from '@ruya/core';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { PrivacyLink } from '@/features/privacy/notice';
import {
  bound,
  Button,
  Card,
  ChipGroup,
  Column,
  errorOf,
  FailureNotice,
  Field,
  Text,
  TextField,
  Toggle,
} from '@/ui';
import { BirthDateField } from './birth-date-field';
import { NOTIFY_WORDS } from './notify-toggle';
import { changeProfile, createProfile } from './queries';
import { SignCard } from './sign-card';

const GENDER_OPTIONS: { value: Gender; label: string }[] = [
  { value: 'female', label: 'Kadın' },
  { value: 'male', label: 'Erkek' },
  { value: 'unspecified', label: 'Belirtmek istemiyorum' },
];

const formSchema = profileInputSchema.extend({
  birthDate: z
    .string()
    .refine((date) => plainDateSchema.safeParse(date).success, {
      error: 'Gün, ay ve yılı kontrol eder misin? Örneğin 21 03 1995',
      abort: true,
    })
    .refine((date) => date <= turkeyDay(new Date()), 'Doğum tarihi gelecekte olamaz'),
  gender: profileInputSchema.shape.gender.nullable().pipe(profileInputSchema.shape.gender),
  signOverride: signSchema.nullable(),
});

const BLANK: z.input<typeof formSchema> = {
  displayName: '',
  birthDate: '',
  gender: null,
  signOverride: null,
  notifyDaily: false,
  dataConsent: false,
};

/** Sets a profile up, or edits `profile`. */
export function ProfileForm({ profile, onSaved }: { profile?: Profile; onSaved?: () => void }): ReactNode {
  const save = useMutation({
    mutationFn: (input: ProfileInput): Promise<Profile> =>
      profile ? changeProfile(editedOf(input)) : createProfile(input),
  });
  const form = useForm({
    defaultValues: (profile ?? BLANK) as typeof BLANK,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: formSchema },
    onSubmit: ({ value }): void => save.mutate(formSchema.parse(value), { onSuccess: onSaved }),
  });
  // A field that she left alone may have changed on another device.
  const editedOf = (input: ProfileInput): Partial<ProfileInput> =>
    Object.fromEntries(
      Object.entries(input).filter(([name]) => form.getFieldMeta(name as keyof ProfileInput)?.isDirty),
    );

  return (
    <Column gap="xl">
      <form.Field name="displayName">
        {(field) => (
          <TextField label="Adın" autoComplete="given-name" autoCapitalize="words" {...bound(field)} />
        )}
      </form.Field>
      <form.Field name="birthDate">
        {(date) => (
          <Column>
            <BirthDateField value={date.state.value} onChange={date.handleChange} error={errorOf(date)} />
            <form.Field name="signOverride">
              {(field) => (
                <SignCard
                  birthDate={date.state.value}
                  override={field.state.value}
                  onOverride={field.handleChange}
                />
              )}
            </form.Field>
          </Column>
        )}
      </form.Field>
      <form.Field name="gender">
        {(field) => (
          <Field label="Cinsiyet" hint="Rüya görsellerindeki figür buna göre çizilir." error={errorOf(field)}>
            <ChipGroup
              label="Cinsiyet"
              options={GENDER_OPTIONS}
              value={field.state.value}
              onChange={field.handleChange}
            />
          </Field>
        )}
      </form.Field>
      {!profile && (
        <form.Field name="notifyDaily">
          {(field) => <Toggle {...NOTIFY_WORDS} value={field.state.value} onChange={field.handleChange} />}
        </form.Field>
      )}
      {!profile && (
        <Card style={{ paddingBottom: 4, gap: 4 }}>
          <form.Field name="dataConsent">
            {(field) => (
              <Toggle
                role="checkbox"
                label={CONSENT.text}
                hint="Rızan olmadan rüya ve not kabul edemeyiz; burçlar, kartlar ve testler yine açık."
                value={field.state.value}
                onChange={field.handleChange}
              />
            )}
          </form.Field>
          <PrivacyLink />
        </Card>
      )}
      <FailureNotice error={save.error} />
      <Column gap="sm">
        <Button label="Kaydet" busy={save.isPending} onPress={() => form.handleSubmit()} />
        <form.Subscribe selector={(state) => state.isValid}>
          {(valid) =>
            !valid && (
              <Text variant="caption" tone="danger" center>
                Yukarıda eksik kalan bir yer var.
              </Text>
            )
          }
        </form.Subscribe>
      </Column>
    </Column>
  );
}
