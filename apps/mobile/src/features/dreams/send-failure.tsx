import type { ReactNode } from 'react';
import { failureOf } from '@/api';
import { ConsentSheet } from '@/features/privacy/consent';
import { Notice } from '@/ui';

interface SendFailureProps {
  error: Error;
  onRetry: () => void;
  onClose: () => void;
}

/** Why the dream was neither taken nor put in the outbox. Her text stays in the field and in the draft. */
export function SendFailure(props: SendFailureProps): ReactNode {
  const { kind, code, message } = failureOf(props.error);
  if (code === 'consent_required') return <ConsentSheet onGiven={props.onRetry} onClose={props.onClose} />;
  if (kind === 'offline')
    return (
      <Notice
        danger
        icon="offline"
        message="Bağlantı yok; cihazda da rüyanı bekletecek yer kalmamış. Bu sayfayı kapatma, bağlanınca yeniden dene."
      />
    );
  return <Notice danger={code !== 'daily_limit'} message={message} />;
}
