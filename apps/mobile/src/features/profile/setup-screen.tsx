import { Redirect, router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { profileAtom, signOut } from '@/api';
import { Button, Column, Ornament, Screen, space, Text } from '@/ui';
import { ProfileForm } from './profile-form';

export function SetupScreen(): ReactNode {
  if (useAtomValue(profileAtom) !== 'missing') return <Redirect href="/" />;
  return (
    <Screen>
      <Column center gap="sm" style={{ paddingTop: space.lg }}>
        <Ornament />
        <Text variant="title" center>
          Seni tanıyalım
        </Text>
        <Text tone="muted" center>
          Rüyalarını burcuna göre yorumlayabilmemiz için.
        </Text>
      </Column>
      <Column gap="xs">
        <ProfileForm />
        <Button variant="quiet" label="Başka bir hesapla gir" onPress={() => signOut()} />
        <Button
          variant="quiet"
          label="Hesabımı silmek istiyorum"
          onPress={() => router.push('/delete-account')}
        />
      </Column>
    </Screen>
  );
}
