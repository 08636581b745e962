import { formatDate, plainDateSchema, type Sign, signOf, ZODIAC } from '@ruya/core';
import { type ReactNode, useState } from 'react';
import {
  Button,
  Card,
  Column,
  Icon,
  Medallion,
  Rise,
  Row,
  Sheet,
  SignGlyph,
  SignGrid,
  space,
  Text,
} from '@/ui';

interface SignCardProps {
  birthDate: string;
  override: Sign | null;
  onOverride: (sign: Sign | null) => void;
}

/** The sign that her birth date gives, as soon as the date is whole; a tap picks another. */
export function SignCard({ birthDate, override, onOverride }: SignCardProps): ReactNode {
  const [choosing, setChoosing] = useState(false);
  if (!plainDateSchema.safeParse(birthDate).success) return null;
  const born = signOf(birthDate);
  const sign = override ?? born;
  const choose = (chosen: Sign): void => {
    setChoosing(false);
    onOverride(chosen === born ? null : chosen);
  };
  return (
    <Rise>
      <Card
        aria-label={`Burcun ${ZODIAC[sign].name}. Değiştir`}
        onPress={() => setChoosing(true)}
        style={{ padding: space.sm, paddingRight: space.lg }}
      >
        <Row gap="sm">
          <Medallion size={84}>
            <SignGlyph sign={sign} size={26} />
          </Medallion>
          <Column grow gap="xs">
            <Text variant="subheading" tone="goldLight">{`Burcun ${ZODIAC[sign].name}`}</Text>
            <Text variant="caption" tone="muted">
              {override ? 'Kendi seçimin' : formatDate(birthDate)}
            </Text>
          </Column>
          <Icon name="down" size={18} tone="muted" />
        </Row>
      </Card>
      {choosing && (
        <Sheet title="Burcunu seç" onClose={() => setChoosing(false)}>
          <SignGrid label="Burcun" value={sign} onChange={choose} />
          {override && (
            <Button variant="quiet" label="Doğum tarihime göre olsun" onPress={() => choose(born)} />
          )}
        </Sheet>
      )}
    </Rise>
  );
}
