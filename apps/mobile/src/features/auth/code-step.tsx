import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button, Column, FailureNotice, Notice } from '@/ui';
import { AuthHeading } from './auth-parts';
import { RedeemForm } from './redeem-form';
import { attempt, type Attempt, useMailMode } from './requests';

export function CodeStep({ mail }: { mail: Attempt }): ReactNode {
  const { intent, email, password } = mail;
  const mailMode = useMailMode();
  const resend = useMutation({ mutationFn: () => attempt(mail) });
  const typedPassword = intent === 'sign-in' || intent === 'sign-up';
  return (
    <Column gap="lg">
      <AuthHeading
        icon="mail"
        title="E-postana bak"
        message={`${email} adresine gelen bağlantıya dokun ya da içindeki kodu buraya yaz. İkisi de 10 dakika geçerli.`}
      />
      {mailMode === 'terminal' && (
        <Notice message="Bu sunucu e-posta göndermiyor; kodu, çalıştığı terminale yazdı." />
      )}
      <RedeemForm
        known={typedPassword ? { email, password } : { email }}
        newPassword={intent === 'password-reset'}
      />
      <FailureNotice error={resend.error} />
      {resend.isSuccess && (
        <Notice icon="check" message="Yeniden gönderdik. İstenmeyen posta klasörüne de göz at." />
      )}
      <Button
        variant="quiet"
        label="Yeniden gönder"
        busy={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </Column>
  );
}
