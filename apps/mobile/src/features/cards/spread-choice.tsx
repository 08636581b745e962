import { type Spread, SPREAD_NAMES, SPREADS } from '@ruya/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, colors, Column, Icon, Row, Screen, Section, space, Text } from '@/ui';
import { CARD_RATIO } from './card-picture';
import { DailyCardTile } from './daily-card-tile';
import { lookOf } from './spreads';

const MINIATURE = 24;

function SpreadTile({ spread }: { spread: Spread }): ReactNode {
  const { icon, hint, drops } = lookOf(spread);
  return (
    <Card onPress={() => router.push(`/cards/${spread}`)}>
      <Row gap="lg">
        <Row gap="xs" style={styles.shape}>
          {drops.map((drop, place) => (
            <View key={place} style={[styles.miniature, { marginTop: drop * MINIATURE }]}>
              <Icon name={icon} size={13} filled />
            </View>
          ))}
        </Row>
        <Column grow gap="xs">
          <Text variant="subheading">{SPREAD_NAMES[spread]}</Text>
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

/** In the "Burç ve Kart" tab. */
export function CardsSection(): ReactNode {
  return (
    <Section
      title="Kartlar"
      action={<Button variant="quiet" label="Açılımların" onPress={() => router.push('/cards/history')} />}
    >
      {SPREADS.map((spread) =>
        spread === 'daily' ? <DailyCardTile key={spread} /> : <SpreadTile key={spread} spread={spread} />,
      )}
    </Section>
  );
}

export function CardsScreen(): ReactNode {
  return (
    <Screen back title="Bir açılım seç">
      <CardsSection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  shape: { alignItems: 'flex-start' },
  miniature: {
    width: MINIATURE,
    height: MINIATURE * CARD_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.goldDeep,
    backgroundColor: colors.raised,
  },
});
