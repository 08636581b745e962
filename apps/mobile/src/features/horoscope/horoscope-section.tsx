import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useProfile } from '@/api';
import { Card, Column, Label, MenuRow, Text, ZodiacWheel } from '@/ui';
import { SkyWheel } from './sky-wheel';
import { useTodayTeaser } from './today-card';

const WHEEL = 196;

/** At the head of the "Burç ve Kart" tab. */
export function HoroscopeSection(): ReactNode {
  const { sign } = useProfile();
  const { label, title, text, horoscope } = useTodayTeaser();
  return (
    <Column>
      <Card gilded testID="daily-horoscope" onPress={() => router.push('/horoscope')}>
        <Column center gap="sm">
          {horoscope ? (
            <SkyWheel sign={sign} sky={horoscope.sky} size={WHEEL} />
          ) : (
            <ZodiacWheel sign={sign} size={WHEEL} />
          )}
          <Label center>{label}</Label>
          <Text variant="subheading" center>
            {title}
          </Text>
          <Text tone="muted" center numberOfLines={3}>
            {text}
          </Text>
          <Text variant="strong" tone="gold" center>
            Günün yorumunu oku
          </Text>
        </Column>
      </Card>
      <Card>
        <MenuRow
          icon="calendar"
          label="Haftalık yorum"
          hint="Aşk, iş ve haftanın dönüm günleri"
          onPress={() => router.push('/horoscope?period=weekly')}
        />
      </Card>
    </Column>
  );
}
