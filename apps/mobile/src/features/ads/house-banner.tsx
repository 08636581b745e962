import { seededRandom } from '@ruya/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, Column, Label, MenuRow, ReportButton, space, useToday } from '@/ui';

const HOUSE_ADS = [
  {
    href: '/compatibility',
    icon: 'heart',
    label: 'Aşk uyumu',
    hint: 'Aklındaki kişiyle burçlarınız ne diyor?',
  },
  { href: '/symbols', icon: 'book', label: 'Rüya Sözlüğü', hint: 'Aklında kalan o sembolün anlamına bak.' },
  { href: '/cards/daily', icon: 'cards', label: 'Günün kartı', hint: 'Bugün sana eşlik eden kartla tanış.' },
  {
    href: '/horoscope?period=weekly',
    icon: 'calendar',
    label: 'Haftalık yorum',
    hint: 'Bu hafta gökyüzünde neler oluyor?',
  },
] as const;

/** One of the app's own features, the same on one list all day. */
export function HouseBanner({ place }: { place: string }): ReactNode {
  const ad = HOUSE_ADS[Math.floor(seededRandom(place + useToday())() * HOUSE_ADS.length)];
  if (!ad) return null;
  const { href, ...row } = ad;
  return (
    <Column testID="house-banner" gap="xs" style={{ marginTop: space.lg }}>
      <Card style={{ gap: space.sm, backgroundColor: 'transparent' }}>
        <Label tone="muted">Tanıtım</Label>
        <MenuRow {...row} onPress={() => router.push(href)} />
      </Card>
      <ReportButton subject={{ kind: 'ad', id: `house ${href}` }} />
    </Column>
  );
}
