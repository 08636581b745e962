import type { ReactNode } from 'react';
import { failureOf } from '@/api';
import { Button, Column, FailureNotice, Icon, type IconName, Medallion, Notice, Text } from '@/ui';

export function AuthHeading({
  icon,
  title,
  message,
}: {
  icon: IconName;
  title: string;
  message: string;
}): ReactNode {
  return (
    <Column center gap="xs">
      <Medallion size={112}>
        <Icon name={icon} size={32} />
      </Medallion>
      <Text variant="title" center>
        {title}
      </Text>
      <Text tone="muted" center>
        {message}
      </Text>
    </Column>
  );
}

/** The server's reason for refusing; or, when it can't be reached, a way to try again. */
export function AuthFailure({ error, onRetry }: { error: Error | null; onRetry: () => void }): ReactNode {
  if (!error || !failureOf(error).canRetry) return <FailureNotice error={error} />;
  return (
    <Notice
      danger
      icon="offline"
      title="Giriş şu an yapılamıyor"
      message="Sunucuya ulaşamadık. İnternetini kontrol eder misin?"
    >
      <Button variant="outline" icon="retry" label="Tekrar dene" onPress={() => onRetry()} />
    </Notice>
  );
}
