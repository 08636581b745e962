import { formatDate } from '@ruya/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { useOnline } from '@/api';
import { DateNiche } from '@/features/dreams/dream-row';
import { titleOf } from '@/features/dreams/dream-title';
import { Card, colors, Column, Icon, Label, Row, Text } from '@/ui';
import { type Unsent, useOutbox } from './outbox';
import { waitingNote } from './wording';

function UnsentRow({ draft, reason }: Unsent): ReactNode {
  const online = useOnline();
  const note = reason ? `Taslak · ${reason}` : waitingNote(online);
  const title = titleOf({ ...draft, symbols: [] });
  return (
    <Card
      testID="unsent-row"
      aria-label={`${title}, ${formatDate(draft.dreamDate)}. ${note}`}
      style={styles.card}
      onPress={() => router.push(`/unsent/${draft.id}`)}
    >
      <Row gap="lg">
        <DateNiche date={draft.dreamDate} />
        <Column grow gap="xs">
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {draft.text.replace(/\s+/g, ' ')}
          </Text>
          <Row gap="sm">
            <Icon name={reason ? 'quill' : 'offline'} size={16} />
            <Text variant="caption" tone="gold" style={styles.note}>
              {note}
            </Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

/** The dreams that only this device has, newest first; nothing while there are none. */
export function UnsentDreams({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const outbox = useOutbox();
  if (outbox.length === 0) return null;
  return (
    <Column style={style}>
      <Label>Gönderilmeyi bekleyenler</Label>
      {outbox.map((unsent) => <UnsentRow key={unsent.draft.id} {...unsent} />).reverse()}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, borderStyle: 'dashed', borderColor: colors.goldDeep, backgroundColor: colors.well },
  note: { flex: 1 },
});
