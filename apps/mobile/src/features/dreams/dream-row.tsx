import { type Dream, formatDate, MONTH_NAMES, upperCase } from '@ruya/core';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { match } from 'ts-pattern';
import { arch, Canvas, Card, colors, Column, fonts, Row, space, sparkle, Text } from '@/ui';
import { titleOf } from './dream-title';

/** The day of the dream, in a small arch. */
export function DateNiche({ date }: { date: string }): ReactNode {
  return (
    <View style={styles.niche}>
      <Canvas box={[56, 76]}>
        {({ foil }) => (
          <>
            <Path d={arch(1, 1, 54, 74)} fill={colors.raised} stroke={foil} strokeWidth={0.9} />
            <Path d={sparkle(28, 16, 4.5)} fill={colors.gold} />
          </>
        )}
      </Canvas>
      <Text variant="subheading" tone="goldLight" allowFontScaling={false} style={styles.day}>
        {Number(date.slice(8))}
      </Text>
      <Text tone="muted" allowFontScaling={false} style={styles.month}>
        {upperCase(MONTH_NAMES[Number(date.slice(5, 7)) - 1]?.slice(0, 3) ?? '')}
      </Text>
    </View>
  );
}

export const DreamRow = memo(function DreamRow({ dream }: { dream: Dream }): ReactNode {
  const note = match(dream.status)
    .with('pending', () => 'Yorumlanıyor…')
    .with('failed', () => 'Yorumlanamadı')
    .with('ready', 'blocked', () => null)
    .exhaustive();
  return (
    <Card
      testID="dream-row"
      aria-label={`${titleOf(dream)}, ${formatDate(dream.dreamDate)}. ${note ?? ''}`}
      style={styles.card}
      onPress={() => router.push(`/dream/${dream.id}`)}
    >
      <Row gap="lg">
        <DateNiche date={dream.dreamDate} />
        <Column grow gap="xs">
          <Text variant="subheading" numberOfLines={2}>
            {titleOf(dream)}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {dream.text.replace(/\s+/g, ' ')}
          </Text>
          {note && (
            <Text variant="caption" tone={dream.status === 'failed' ? 'danger' : 'gold'}>
              {note}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 14 },
  niche: { width: 56, height: 76, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: space.sm },
  day: { fontSize: 27, lineHeight: 29 },
  month: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14, letterSpacing: 1 },
});
