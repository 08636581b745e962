import { Redirect, Stack } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { profileAtom, ProfileContext, sessionAtom } from '@/api';
import { AdBreaks } from '@/features/ads';
import { LockGate } from '@/features/lock/lock-gate';
import { MorningPush } from '@/features/notifications/morning-push';
import { OutboxSender } from '@/features/outbox/outbox-sender';
import { useProfileSync } from '@/features/profile/queries';
import { ErrorState, LoadingState, Screen } from '@/ui';

const NO_HEADER = { headerShown: false };

/** Welcome and Sign-in: for those who are signed out. */
export function GuestLayout(): ReactNode {
  return useAtomValue(sessionAtom) ? <Redirect href="/" /> : <Stack screenOptions={NO_HEADER} />;
}

function Journal(): ReactNode {
  const profile = useAtomValue(profileAtom);
  const { error, refetch } = useProfileSync();
  if (profile === 'missing') return <Redirect href="/setup" />;
  if (profile)
    return (
      <ProfileContext value={profile}>
        <Stack screenOptions={NO_HEADER} />
        <MorningPush />
        <AdBreaks />
        <OutboxSender />
      </ProfileContext>
    );
  return (
    <Screen>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState label="Defterin açılıyor" />}
    </Screen>
  );
}

/** Everything else: it needs a session and a profile, and starts afresh for another account. */
export function JournalLayout(): ReactNode {
  const session = useAtomValue(sessionAtom);
  if (!session) return <Redirect href="/welcome" />;
  return (
    <LockGate key={session.userId} userId={session.userId}>
      <Journal />
    </LockGate>
  );
}
