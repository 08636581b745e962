import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { deletionsAtom, sessionAtom } from '@/api';
import { type Attempt, useAccount } from '@/features/auth/requests';
import { SignInSteps } from '@/features/auth/sign-in-steps';
import { LockGate } from '@/features/lock/lock-gate';
import { DeleteAccountSheet } from '@/features/profile/leaving-sheets';
import { Button, Column, EmptyState, Icon, Row, Screen, Section, Text } from '@/ui';
import { Controller, PrivacyLink } from './notice';
import { AFTER_DELETION } from './notice-text';

const DELETED = [
  'E-posta adresin, şifren ve profilin',
  'Rüyaların, yorumları ve görselleri',
  'Ruh hâli kayıtların ve notların',
  'Kart açılımların ve test sonuçların',
  'Bildirdiğin içerikler, oturumların ve bildirim ayarların',
];

function SignIn(): ReactNode {
  const [mail, setMail] = useState<Attempt | null>(null);
  return (
    <Section title="Önce giriş yap">
      <SignInSteps bare mail={mail} onMail={setMail} />
    </Section>
  );
}

function Confirmation(): ReactNode {
  const account = useAccount();
  const [open, setOpen] = useState(false);
  return (
    <Section title="Silinecek hesap">
      <Text variant="strong">{account?.email}</Text>
      <Button variant="danger" icon="trash" label="Hesabı sil" onPress={() => setOpen(true)} />
      {open && <DeleteAccountSheet onClose={() => setOpen(false)} />}
    </Section>
  );
}

/** At `/delete-account`, which store listings name. It needs neither the app nor a profile. */
export function DeleteAccountScreen(): ReactNode {
  const session = useAtomValue(sessionAtom);
  const deletions = useAtomValue(deletionsAtom);
  const [deletionsAtOpening] = useState(deletions);
  if (deletions > deletionsAtOpening)
    return (
      <Screen back>
        <EmptyState
          icon="check"
          title="Hesabın silindi"
          message="Defterini bize emanet ettiğin için teşekkür ederiz."
        />
      </Screen>
    );

  const page = (
    <Screen back title="Hesabını sil">
      <Text variant="reading">
        Rüya Defteri hesabını, uygulamayı kurmadan buradan silebilirsin. Silme hemen gerçekleşir ve geri
        alınamaz.
      </Text>
      <Section title="Neler silinir?">
        {DELETED.map((line) => (
          <Row key={line}>
            <Icon name="sparkle" size={12} filled />
            <Column grow>
              <Text>{line}</Text>
            </Column>
          </Row>
        ))}
        <Text tone="muted">{AFTER_DELETION}</Text>
      </Section>
      {session ? <Confirmation /> : <SignIn />}
      <Column>
        <Text tone="muted">
          Hesabına giremiyorsan, kayıtlı e-posta adresinden veri sorumlusuna yazabilirsin.
        </Text>
        <Controller />
        <PrivacyLink />
      </Column>
    </Screen>
  );
  return session ? (
    <LockGate key={session.userId} userId={session.userId}>
      {page}
    </LockGate>
  ) : (
    page
  );
}
