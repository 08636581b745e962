import type { ReactNode } from 'react';
import { failureOf, useProfile } from '@/api';
import { CONSENT, PrivacyLink } from '@/features/profile/privacy';
import { useSaveProfile } from '@/features/profile/queries';
import { Button, Column, FailureNotice, Notice, Sheet, Text } from '@/ui';

interface SendFailureProps {
  error: Error;
  onRetry: () => void;
  onClose: () => void;
}

function ConsentSheet({ onRetry, onClose }: SendFailureProps): ReactNode {
  const profile = useProfile();
  const save = useSaveProfile();
  return (
    <Sheet title="Önce rızan gerekiyor" onClose={onClose}>
      <Text variant="reading">{CONSENT}</Text>
      <FailureNotice error={save.error} />
      <Column gap="xs">
        <Button
          label="Rıza veriyorum"
          busy={save.isPending}
          onPress={() => save.mutate({ ...profile, dataConsent: true }, { onSuccess: onRetry })}
        />
        <PrivacyLink />
      </Column>
    </Sheet>
  );
}

/** Why the dream was neither taken nor put in the outbox. Her text stays in the field and in the draft. */
export function SendFailure(props: SendFailureProps): ReactNode {
  const { kind, code, message } = failureOf(props.error);
  if (code === 'consent_required') return <ConsentSheet {...props} />;
  if (kind === 'offline')
    return (
      <Notice danger icon="offline" message="Bağlantı yok; cihazda da rüyanı bekletecek yer kalmamış." />
    );
  return <Notice danger={code !== 'daily_limit'} message={message} />;
}
