import { DISCLAIMER, formatDate, ZODIAC } from '@ruya/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useProfile } from '@/api';
import { AdRows } from '@/features/ads';
import { useAccount } from '@/features/auth/requests';
import { ExportRow } from '@/features/export/export-row';
import { LockToggle } from '@/features/lock/lock-toggle';
import { PushHint } from '@/features/notifications/push-hint';
import { ConsentRow } from '@/features/privacy/consent';
import { PrivacySheet } from '@/features/privacy/notice';
import { Column, Label, Menu, MenuRow, Notice, Screen, Sheet, space, Text, ZodiacWheel } from '@/ui';
import { DeleteAccountSheet, DeleteArchiveSheet, SignOutSheet } from './leaving-sheets';
import { NotifyToggle } from './notify-toggle';

type Open = 'disclaimer' | 'privacy' | 'sign-out' | 'delete-archive' | 'archive-deleted' | 'delete-account';

export function ProfileScreen(): ReactNode {
  const profile = useProfile();
  const account = useAccount();
  const [open, setOpen] = useState<Open | null>(null);
  const close = (): void => setOpen(null);

  return (
    <Screen>
      <Column center gap="xs" style={{ paddingTop: space.md }}>
        <ZodiacWheel sign={profile.sign} size={216} />
        <Text variant="title" center style={{ maxWidth: '100%' }}>
          {profile.displayName}
        </Text>
        <Label center>{`${ZODIAC[profile.sign].name} · ${formatDate(profile.birthDate)}`}</Label>
      </Column>

      <Menu title="Tercihlerin">
        <NotifyToggle />
        <PushHint />
        <LockToggle />
        <AdRows />
      </Menu>

      <Menu title="Hesabın">
        <MenuRow
          icon="person"
          label="Profili düzenle"
          hint={account?.email}
          onPress={() => router.push('/account/edit')}
        />
        <MenuRow icon="key" label="Şifreyi değiştir" onPress={() => router.push('/account/password')} />
        <MenuRow icon="leave" label="Çıkış yap" onPress={() => setOpen('sign-out')} />
      </Menu>

      <Menu title="Verilerin">
        <ExportRow />
        <ConsentRow />
        <MenuRow danger icon="journal" label="Rüya arşivini sil" onPress={() => setOpen('delete-archive')} />
        {open === 'archive-deleted' && <Notice icon="check" message="Rüya arşivin silindi." />}
        <MenuRow danger icon="trash" label="Hesabı sil" onPress={() => setOpen('delete-account')} />
      </Menu>

      <Menu title="Rüya Defteri">
        <MenuRow icon="info" label="Yorumlar hakkında" onPress={() => setOpen('disclaimer')} />
        <MenuRow icon="book" label="Aydınlatma metni" onPress={() => setOpen('privacy')} />
      </Menu>

      {open === 'disclaimer' && (
        <Sheet title="Yorumlar hakkında" onClose={close}>
          <Text variant="reading">{DISCLAIMER}</Text>
          <Text tone="muted">
            Uygulamadaki bazı çizimler game-icons.net (Lorc, Delapouite ve diğer çizerler; CC BY 3.0) ve
            Material Design Icons (Apache-2.0) kaynaklarından uyarlandı. Takımyıldız çizgileri Olaf Frohn’un
            d3-celestial verisinden (BSD-3-Clause) alındı.
          </Text>
        </Sheet>
      )}
      {open === 'privacy' && <PrivacySheet onClose={close} />}
      {open === 'sign-out' && <SignOutSheet onClose={close} />}
      {open === 'delete-archive' && (
        <DeleteArchiveSheet onClose={close} onDeleted={() => setOpen('archive-deleted')} />
      )}
      {open === 'delete-account' && <DeleteAccountSheet onClose={close} />}
    </Screen>
  );
}
