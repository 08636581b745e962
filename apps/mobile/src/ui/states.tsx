import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { failureOf } from '@/api/failure';
import { Medallion } from './art/ornament';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Rise, Turning } from './motion';
import { Text } from './text';
import { space } from './tokens';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** A drawing in place of the icon's medallion. */
  art?: ReactNode;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon = 'moon', art, children }: EmptyStateProps): ReactNode {
  // On a short phone the way on must stay in sight.
  const size = useWindowDimensions().height < 700 ? 104 : 148;
  return (
    <Column center style={styles.state}>
      {art ?? (
        <Medallion size={size}>
          <Icon name={icon} size={size * 0.3} />
        </Medallion>
      )}
      <Text variant="heading" center>
        {title}
      </Text>
      {message && (
        <Text tone="muted" center style={styles.message}>
          {message}
        </Text>
      )}
      {children && <Column style={styles.actions}>{children}</Column>}
    </Column>
  );
}

/** It appears after a moment, so a quick reply shows no flash of it. */
export function LoadingState({ label = 'Yükleniyor' }: { label?: string }): ReactNode {
  return (
    <Rise delay={250} role="progressbar" aria-label={label} style={styles.state}>
      <Column center>
        <Turning period={14_000}>
          <Medallion size={96}>
            <Icon name="sparkle" size={26} filled />
          </Medallion>
        </Turning>
        <Text tone="muted">{label}</Text>
      </Column>
    </Rise>
  );
}

/** A failed load: offline, or the server's reason. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { kind, status, message, canRetry } = failureOf(error);
  // A load is malformed only when its address is, and the server's word for that means nothing to her.
  const reason = status === 400 ? 'Bağlantı eskimiş ya da eksik kopyalanmış olabilir.' : message;
  const words =
    kind === 'offline'
      ? ({
          icon: 'offline',
          title: 'Bağlantı yok',
          message: 'İnternete bağlanınca burası kendiliğinden açılır.',
        } as const)
      : ({ icon: 'eyeClosed', title: 'Burayı açamadık', message: reason } as const);
  return (
    <EmptyState {...words}>
      {canRetry ? (
        <Button variant="outline" icon="retry" label="Tekrar dene" onPress={() => onRetry()} />
      ) : (
        <Button variant="outline" label="Ana sayfaya dön" onPress={() => router.dismissTo('/')} />
      )}
    </EmptyState>
  );
}

interface LoadedProps<T> {
  query: { data: T | undefined; error: Error | null; refetch: () => unknown };
  children: (data: T) => ReactNode;
}

/** A query's data, even when a later fetch has failed; until there is any, its loading or error state. */
export function Loaded<T>({ query, children }: LoadedProps<T>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.lg },
  message: { maxWidth: 280 },
  actions: { marginTop: space.sm, minWidth: 220, maxWidth: '100%' },
});
