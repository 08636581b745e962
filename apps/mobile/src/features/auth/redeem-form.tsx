import { CODE_LENGTH, codeSchema, newPasswordSchema, type Redemption } from '@ruya/core';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { failureOf } from '@/api';
import { bound, Button, Column, fonts, Notice, PasswordField, TextField } from '@/ui';
import { AuthFailure } from './auth-parts';
import { redeem } from './requests';

interface RedeemFormProps {
  /** A link's token; or her address, with the password if she has just typed it. */
  known: Redemption;
  newPassword?: boolean;
  label?: string;
  onSignedIn?: () => void;
}

/** Asks for what `known` lacks: the mail's code, and a password where the server wants one. */
export function RedeemForm({
  known,
  newPassword = false,
  label = 'Defterimi aç',
  onSignedIn,
}: RedeemFormProps): ReactNode {
  const [passwordRequest, setPasswordRequest] = useState<string | null>(null);
  const asksCode = !known.token;
  const asksPassword = newPassword || passwordRequest !== null;
  const entry = useMutation({
    mutationFn: redeem,
    onSuccess: onSignedIn,
    onError: (error) => failureOf(error).code === 'password_required' && setPasswordRequest(error.message),
  });
  const form = useForm({
    defaultValues: { code: '', password: '' },
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: z.object({
        code: asksCode ? codeSchema : z.string(),
        password: asksPassword ? newPasswordSchema : z.string(),
      }),
    },
    onSubmit: ({ value: { code, password } }) =>
      entry.mutate({ ...known, ...(asksCode && { code }), ...(asksPassword && { password }) }),
  });
  const submit = (): void => void (entry.isPending || form.handleSubmit());
  const request = entry.error?.message ?? passwordRequest;

  return (
    <Column gap="lg">
      {asksCode && (
        <form.Field name="code">
          {(field) => (
            <TextField
              label="E-postadaki kod"
              placeholder={'·'.repeat(CODE_LENGTH)}
              inputMode="numeric"
              autoComplete="one-time-code"
              style={styles.code}
              onSubmitEditing={submit}
              {...bound(field)}
            />
          )}
        </form.Field>
      )}
      {request && request === passwordRequest ? (
        <Notice icon="key" message={request} />
      ) : (
        <AuthFailure error={entry.error} onRetry={submit} />
      )}
      {asksPassword && (
        <form.Field name="password">
          {(field) => (
            <PasswordField
              label={newPassword ? 'Yeni şifre' : 'Şifre'}
              autoComplete="new-password"
              onSubmitEditing={submit}
              {...bound(field)}
            />
          )}
        </form.Field>
      )}
      <Button label={label} busy={entry.isPending} onPress={submit} />
    </Column>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: 24, letterSpacing: 6, textAlign: 'center' },
});
