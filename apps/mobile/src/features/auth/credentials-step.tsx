import { mailRequestSchema, PASSWORD_MIN, signInSchema, signUpSchema } from '@ruya/core';
import { useForm } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import * as z from 'zod';
import { PrivacyLink } from '@/features/privacy/notice';
import { bound, Button, Column, PasswordField, Segmented, TextField } from '@/ui';
import { AuthFailure, AuthHeading } from './auth-parts';
import { attempt, type Attempt, type Intent, useMailMode } from './requests';

type Mode = 'sign-in' | 'sign-up';

const MODES = [
  { value: 'sign-in', label: 'Hesabım var' },
  { value: 'sign-up', label: 'Yeniyim' },
] as const;

const WORDS = {
  'sign-in': { title: 'Hoş geldin', message: 'Defterin bıraktığın yerde.', submit: 'Giriş yap' },
  'sign-up': { title: 'Defterini aç', message: 'Ücretsiz ve yalnızca sana ait.', submit: 'Hesap oluştur' },
};

const addressOnly = mailRequestSchema.extend({ password: z.string() });
const SCHEMAS = {
  'sign-in': signInSchema,
  'sign-up': signUpSchema,
  link: addressOnly,
  'password-reset': addressOnly,
};

interface CredentialsStepProps {
  /** Only the form for signing in, with no heading and no way to sign up. */
  bare?: boolean;
  onMailSent: (mail: Attempt) => void;
}

export function CredentialsStep({ bare, onMailSent }: CredentialsStepProps): ReactNode {
  const [mode, setMode] = useState<Mode>('sign-in');
  const mailMode = useMailMode();
  const passwordInput = useRef<TextInput>(null);
  const entry = useMutation({
    mutationFn: attempt,
    onSuccess: (mailSent, mail) => mailSent && onMailSent(mail),
  });
  const form = useForm({
    defaultValues: { email: '', password: '', intent: 'sign-in' as Intent },
    validators: {
      onSubmit: ({ value, formApi }) => formApi.parseValuesWithSchema(SCHEMAS[value.intent] as never),
    },
    canSubmitWhenInvalid: true,
    onSubmit: ({ value }) => entry.mutate({ ...value, ...SCHEMAS[value.intent].parse(value) }),
  });
  const submit = (intent: Intent): void => {
    if (entry.isPending) return;
    form.setFieldValue('intent', intent);
    void form.handleSubmit();
  };
  const busyWith = (intent: Intent): boolean => entry.isPending && entry.variables.intent === intent;
  const switchTo = (next: Mode): void => {
    entry.reset();
    setMode(next);
  };

  return (
    <Column gap="lg">
      {!bare && <AuthHeading icon="moon" title={WORDS[mode].title} message={WORDS[mode].message} />}
      {!bare && <Segmented label="Giriş ya da kayıt" options={MODES} value={mode} onChange={switchTo} />}
      <form.Field name="email">
        {(field) => (
          <TextField
            label="E-posta"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            onSubmitEditing={() => passwordInput.current?.focus()}
            {...bound(field)}
          />
        )}
      </form.Field>
      <form.Field name="password">
        {(field) => (
          <PasswordField
            ref={passwordInput}
            label="Şifre"
            hint={mode === 'sign-up' ? `En az ${PASSWORD_MIN} karakter` : undefined}
            autoComplete={mode === 'sign-up' ? 'new-password' : 'current-password'}
            enterKeyHint="go"
            onSubmitEditing={() => submit(mode)}
            {...bound(field)}
          />
        )}
      </form.Field>
      <AuthFailure error={entry.error} onRetry={() => submit(form.getFieldValue('intent'))} />
      <Button label={WORDS[mode].submit} busy={busyWith(mode)} onPress={() => submit(mode)} />
      {mailMode !== 'off' && (
        <Column gap="xs">
          <Button
            variant="outline"
            icon="mail"
            label="E-posta bağlantısıyla gir"
            busy={busyWith('link')}
            onPress={() => submit('link')}
          />
          {mode === 'sign-in' && (
            <Button
              variant="quiet"
              label="Şifremi unuttum"
              busy={busyWith('password-reset')}
              onPress={() => submit('password-reset')}
            />
          )}
        </Column>
      )}
      {!bare && <PrivacyLink />}
    </Column>
  );
}
