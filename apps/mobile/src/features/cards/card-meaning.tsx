import { capitalize, type DrawnCard } from '@ruya/core';
import type { ReactNode } from 'react';
import { Column, Label, Rise, Row, Text } from '@/ui';
import { CardPicture } from './card-picture';

/** It waits for the card to turn past its edge. */
const AFTER_FLIP_MS = 350;

/** A card that stands `alone` is already large above it. */
export function CardMeaning({ card, alone }: { card: DrawnCard; alone: boolean }): ReactNode {
  return (
    <Rise delay={AFTER_FLIP_MS} testID="card-meaning">
      <Column>
        <Row gap="lg">
          {!alone && <CardPicture cardId={card.cardId} width={54} />}
          <Column grow gap="xs">
            <Label center={alone}>{card.position}</Label>
            <Text variant={alone ? 'title' : 'heading'} tone="goldLight" center={alone}>
              {card.name}
            </Text>
            <Text variant="caption" tone="muted" center={alone}>
              {card.keywords.map(capitalize).join(' · ')}
            </Text>
          </Column>
        </Row>
        {card.positionNote && (
          <Text variant="caption" tone="faint">
            {card.positionNote}
          </Text>
        )}
        <Text variant="reading">{card.meaning}</Text>
      </Column>
    </Rise>
  );
}
