import { type DrawnCard, formatDate, type Reading } from '@ruya/core';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { nudge } from '@/device/haptics';
import { Button, Card, Column, Disclaimer, Label, Ornament, Rise, Sheet, Text } from '@/ui';
import { CardMeaning } from './card-meaning';
import { CARD_RATIO, CardPicture } from './card-picture';
import { useReading } from './queries';
import { ReadingText } from './reading-text';
import { Table } from './table';

function Conclusion({ reading }: { reading: Reading }): ReactNode {
  return (
    <Rise delay={500}>
      <Column gap="xl">
        <Ornament />
        <ReadingText reading={reading} />
        <Card gilded>
          <Label center>Kendine sor</Label>
          <Text variant="quote" tone="goldLight" center>
            {reading.question}
          </Text>
        </Card>
        <Text variant="caption" tone="muted" center>
          {formatDate(reading.readingDate)}
          {reading.spread === 'daily' && ' · Günün kartı gece yarısı yenilenir'}
        </Text>
      </Column>
    </Rise>
  );
}

/** The cards on the table, and the meaning of each once it is turned. A `fresh` draw lies face down. */
export function ReadingView({ known, fresh = false }: { known: Reading; fresh?: boolean }): ReactNode {
  const reading = useReading(known.id, known).data ?? known;
  const { cards } = reading;
  const [hidden, setHidden] = useState(() => (fresh ? cards.map((_, place) => place) : []));
  const [heldUp, holdUp] = useState<DrawnCard>();
  const { width, height } = useWindowDimensions();

  const leaveHidden = (places: number[]): void => {
    nudge();
    setHidden(places);
  };
  const touch = (place: number): void =>
    hidden.includes(place) ? leaveHidden(hidden.filter((other) => other !== place)) : holdUp(cards[place]);

  return (
    <>
      <Table reading={reading} hidden={hidden} onTouch={touch} />
      {hidden.length > 0 && (
        <Column gap="xs" center>
          <Text variant="quote" tone="goldLight" center>
            {cards.length > 1 ? 'Kartlara birer birer dokun.' : 'Hazır olduğunda karta dokun.'}
          </Text>
          {hidden.length > 1 && (
            <Button variant="quiet" label="Hepsini çevir" onPress={() => leaveHidden([])} />
          )}
        </Column>
      )}
      {cards.map(
        (card, place) =>
          !hidden.includes(place) && <CardMeaning key={card.cardId} card={card} alone={cards.length === 1} />,
      )}
      {hidden.length === 0 && <Conclusion reading={reading} />}
      {hidden.length < cards.length && (
        <Disclaimer
          writer={hidden.length === 0 ? reading.writer : null}
          subject={{ kind: 'reading', id: reading.id }}
        />
      )}
      {heldUp && (
        <Sheet title={heldUp.name} onClose={() => holdUp(undefined)}>
          <Column center>
            <CardPicture cardId={heldUp.cardId} width={Math.min(width - 64, (height * 0.64) / CARD_RATIO)} />
          </Column>
        </Sheet>
      )}
    </>
  );
}
