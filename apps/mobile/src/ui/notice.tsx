import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { failureOf } from '@/api/failure';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { colors, radius, space } from './tokens';

interface NoticeProps {
  title?: string;
  message?: string;
  icon?: IconName;
  danger?: boolean;
  /** Buttons, under the message. */
  children?: ReactNode;
}

export function Notice({ title, message, icon, danger, children }: NoticeProps): ReactNode {
  return (
    <Column role={danger ? 'alert' : 'status'} style={[styles.notice, danger && styles.danger]}>
      <Row style={styles.top}>
        <Icon name={icon ?? (danger ? 'alert' : 'info')} tone={danger ? 'danger' : 'gold'} />
        <Column gap="xs" grow>
          {title && <Text variant="strong">{title}</Text>}
          {message && <Text>{message}</Text>}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

/** Why a mutation failed; nothing while it has not. */
export function FailureNotice({ error }: { error: Error | null }): ReactNode {
  if (!error) return null;
  const { kind, message } = failureOf(error);
  return <Notice danger icon={kind === 'offline' ? 'offline' : undefined} message={message} />;
}

export function OfflineBadge(): ReactNode {
  return (
    <Row role="status" gap="sm" center style={styles.offline}>
      <Icon name="offline" size={16} tone="muted" />
      <Text variant="caption" tone="muted">
        Bağlantı yok
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  danger: { borderColor: colors.dangerWash, backgroundColor: colors.dangerWash },
  top: { alignItems: 'flex-start' },
  offline: { paddingVertical: space.xs, backgroundColor: colors.well },
});
