import { type Spread, SPREAD_NAMES, SPREADS } from '@ruya/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, colors, Column, Icon, radius, Row, Screen, Section, space, Text } from '@/ui';
import { CardPicture } from './card-picture';
import { DailyCardTile } from './daily-card-tile';
import { lookOf } from './spreads';

const MINIATURE = 36;

/** The backs of its cards, laid as the spread lays them. */
function SpreadTile({ spread }: { spread: Spread }): ReactNode {
  const { icon, hint, drops } = lookOf(spread);
  return (
    <Card onPress={() => router.push(`/cards/${spread}`)}>
      <Row gap="lg">
        <View style={styles.shape}>
          {drops.map((drop, place) => (
            <View
              key={place}
              style={[
                styles.miniature,
                {
                  marginTop: drop * MINIATURE,
                  zIndex: place % 2,
                  transform: [{ rotate: `${(place - 1) * 8}deg` }],
                },
              ]}
            >
              <CardPicture width={MINIATURE} />
            </View>
          ))}
          <View style={styles.seal}>
            <Icon name={icon} size={14} filled />
          </View>
        </View>
        <Column grow gap="xs">
          <Text variant="subheading">{SPREAD_NAMES[spread]}</Text>
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        </Column>
        <Icon name="forward" size={16} tone="faint" />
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
  shape: { width: 84, flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'center' },
  miniature: { marginHorizontal: -space.sm },
  seal: {
    position: 'absolute',
    left: 29,
    bottom: -space.sm,
    zIndex: 2,
    padding: 5,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.goldDeep,
    backgroundColor: colors.well,
  },
});
