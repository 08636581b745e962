import type { Reading } from '@ruya/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { COLUMN, Column, GUTTER, Label, Rise, Row, space, Touchable } from '@/ui';
import { CARD_RATIO } from './card-picture';
import { FlipCard } from './flip-card';
import { lookOf } from './spreads';

const DEAL_MS = 160;

interface TableProps {
  reading: Reading;
  /** The places of the cards that still lie face down. */
  hidden: number[];
  /** Turns a card that is face down, or holds up one that is not. */
  onTouch: (place: number) => void;
}

/** The drawn cards, laid out in their spread's shape. */
export function Table({ reading: { spread, cards }, hidden, onTouch }: TableProps): ReactNode {
  const screen = useWindowDimensions();
  const room = Math.min(screen.width, COLUMN) - 2 * GUTTER - (cards.length - 1) * space.sm;
  const width = Math.min(room / cards.length, (screen.height * 0.5) / CARD_RATIO, 260);
  return (
    <Row center gap="sm" style={styles.table}>
      {cards.map(({ cardId, position, name }, place) => {
        const faceUp = !hidden.includes(place);
        const drop = (lookOf(spread).drops[place] ?? 0) * width;
        return (
          <Rise key={cardId} delay={place * DEAL_MS} style={{ width, marginTop: drop }}>
            <Touchable
              aria-label={faceUp ? `${position}: ${name}, büyüt` : `${position}: kartı çevir`}
              onPress={() => onTouch(place)}
            >
              <Column center gap="sm">
                <FlipCard cardId={cardId} width={width} faceUp={faceUp} />
                {cards.length > 1 && <Label center>{position}</Label>}
              </Column>
            </Touchable>
          </Rise>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ table: { alignItems: 'flex-start' } });
