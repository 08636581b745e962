import { changePasswordSchema, PASSWORD_MIN } from '@ruya/core';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type * as z from 'zod';
import { api, noReply } from '@/api';
import { bound, Button, EmptyState, FailureNotice, goBack, PasswordField, Screen } from '@/ui';
import { AuthHeading } from './auth-parts';
import { useAccount } from './requests';

export function PasswordScreen(): ReactNode {
  const account = useAccount();
  const change = useMutation({
    mutationFn: (passwords: z.infer<typeof changePasswordSchema>) =>
      api.post('/auth/password', noReply, passwords),
  });
  const form = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: changePasswordSchema },
    onSubmit: ({ value }) => change.mutate(value),
  });

  if (change.isSuccess || account?.hasPassword === false) {
    const words = change.isSuccess
      ? { title: 'Şifren değişti', message: 'Öteki cihazlarında yeni şifrenle girmen gerekiyor.' }
      : {
          title: 'Şifren yok',
          message:
            'E-posta bağlantısıyla giriyorsun. Şifre belirlemek için giriş ekranındaki “Şifremi unuttum”u kullanabilirsin.',
        };
    return (
      <Screen back>
        <EmptyState icon="key" {...words}>
          <Button label="Tamam" onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen back>
      <AuthHeading icon="key" title="Şifreni değiştir" message="Defterinin anahtarı yalnızca sende olsun." />
      <form.Field name="currentPassword">
        {(field) => <PasswordField label="Şimdiki şifre" autoComplete="current-password" {...bound(field)} />}
      </form.Field>
      <form.Field name="newPassword">
        {(field) => (
          <PasswordField
            label="Yeni şifre"
            hint={`En az ${PASSWORD_MIN} karakter`}
            autoComplete="new-password"
            {...bound(field)}
          />
        )}
      </form.Field>
      <FailureNotice error={change.error} />
      <Button label="Kaydet" busy={change.isPending} onPress={() => form.handleSubmit()} />
    </Screen>
  );
}
