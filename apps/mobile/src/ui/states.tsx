import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
  return (
    <Column center style={styles.state}>
      {art ?? (
        <Medallion>
          <Icon name={icon} size={44} />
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
  const { kind, message, canRetry } = failureOf(error);
  const words =
    kind === 'offline'
      ? ({
          icon: 'offline',
          title: 'Bağlantı yok',
          message: 'İnternete bağlanınca burası kendiliğinden açılır.',
        } as const)
      : ({ icon: 'eyeClosed', title: 'Burayı açamadık', message } as const);
  return (
    <EmptyState {...words}>
      {canRetry && <Button variant="outline" icon="retry" label="Tekrar dene" onPress={() => onRetry()} />}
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
  message: { maxWidth: 320 },
  actions: { marginTop: space.sm, minWidth: 220, maxWidth: '100%' },
});
