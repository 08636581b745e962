import { formatDate, type Reading, SPREAD_NAMES } from '@ruya/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AdBanner } from '@/features/ads';
import { Button, Card, Column, EmptyState, Label, PagedList, Row, Screen, space, Text } from '@/ui';
import { CardFan } from './card-fan';
import { useHistory } from './queries';

function ReadingRow({ reading: { id, spread, cards, readingDate } }: { reading: Reading }): ReactNode {
  return (
    <Card testID="reading-row" style={styles.row} onPress={() => router.push(`/reading/${id}`)}>
      <Row>
        <Column center style={styles.cards}>
          <CardFan cardIds={cards.map(({ cardId }) => cardId)} width={46} />
        </Column>
        <Column grow gap="xs">
          <Label>{formatDate(readingDate)}</Label>
          <Text variant="subheading">{SPREAD_NAMES[spread]}</Text>
          <Text variant="caption" tone="muted">
            {cards.map(({ name }) => name).join(' · ')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function HistoryScreen(): ReactNode {
  const history = useHistory();
  return (
    <Screen back title="Açılımların" scroll={false}>
      <PagedList
        pages={history}
        rows={history.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ReadingRow reading={item} />}
        footer={<AdBanner place="/cards/history" rows={history.data?.length} />}
        empty={
          <EmptyState icon="cards" title="Henüz açılım yok" message="Çektiğin her kart burada saklanır.">
            <Button label="Günün kartını çek" onPress={() => router.push('/cards/daily')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.md, padding: space.md },
  cards: { width: 86 },
});
