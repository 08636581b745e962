import { capitalize, SPREAD_NAMES } from '@ruya/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, Column, Icon, Label, Row, Text } from '@/ui';
import { CardPicture } from './card-picture';
import { useDailyReading } from './queries';

/** Face down until she has drawn today's card. */
export function DailyCardTile(): ReactNode {
  const card = useDailyReading().data?.cards[0];
  return (
    <Card testID="daily-card" onPress={() => router.push('/cards/daily')}>
      <Row gap="lg">
        <CardPicture cardId={card?.cardId} width={84} />
        <Column grow gap="xs">
          <Label>{SPREAD_NAMES.daily}</Label>
          <Text variant="subheading">{card?.name ?? 'Kartın seni bekliyor'}</Text>
          <Text variant="caption" tone="muted">
            {card?.keywords.map(capitalize).join(' · ') ?? 'Çek, bugün sana eşlik etsin'}
          </Text>
        </Column>
        <Icon name="forward" size={16} tone="faint" />
      </Row>
    </Card>
  );
}
