import { formatDay, type Horoscope, moonOn, ZODIAC } from '@ruya/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { failureOf, useProfile } from '@/api';
import { Card, Column, Icon, Label, Medallion, Moon, Row, Text, useToday } from '@/ui';
import { isOutdated, useHoroscope } from './queries';
import { moonLabel } from './wording';

/** The first sentence only says where the Moon is, which a card draws. */
const withoutOpening = (general: string): string => general.replace(/^.*?\. /, '');

/** What a card says of her day: the horoscope, or why there is none yet. */
export function useTodayTeaser(): { label: string; title: string; text: string; horoscope?: Horoscope } {
  const { sign } = useProfile();
  const today = useToday();
  const { data: horoscope, error } = useHoroscope(sign, 'daily');
  const day = horoscope && isOutdated(horoscope, today) ? formatDay(horoscope.periodStart) : 'Bugün';
  const waiting = error ? failureOf(error).message : 'Gökyüzüne bakıyoruz…';
  return {
    horoscope,
    label: `${ZODIAC[sign].name} · ${day}`,
    title: horoscope?.parts.title ?? 'Günün burç yorumu',
    text: horoscope ? withoutOpening(horoscope.parts.general) : waiting,
  };
}

/** On Home. */
export function TodayCard(): ReactNode {
  const { label, title, text, horoscope } = useTodayTeaser();
  const today = useToday();
  const moon = horoscope?.sky.moon ?? moonOn(today);
  return (
    <Card testID="today-horoscope" onPress={() => router.push('/horoscope')}>
      <Row>
        <Medallion size={88}>
          <Moon angle={moon.angle} size={48} />
        </Medallion>
        <Column gap="xs" grow>
          <Label>{label}</Label>
          <Text variant="subheading">{title}</Text>
        </Column>
      </Row>
      <Text tone="muted" numberOfLines={3}>
        {text}
      </Text>
      <Row>
        <Text variant="caption" tone="gold" style={{ flex: 1 }}>
          {moonLabel(moon)}
        </Text>
        <Icon name="forward" size={16} />
      </Row>
    </Card>
  );
}
