import { type Dream, formatDate, MONTH_NAMES, upperCase } from '@ruya/core';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Path } from 'react-native-svg';
import { match } from 'ts-pattern';
import { Cover } from '@/features/pictures/cover';
import { arch, Canvas, Card, colors, Column, fonts, Icon, Row, space, sparkle, Text } from '@/ui';
import { titleOf } from './dream-title';
import { excerptOf } from './passages';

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

interface DreamRowProps {
  dream: Dream;
  /** The id of a symbol whose passage is shown. Otherwise it is that of her search, or the beginning. */
  symbol?: string;
  remark?: string;
}

export const DreamRow = memo(function DreamRow({ dream, symbol, remark }: DreamRowProps): ReactNode {
  const marks = symbol ? dream.found.filter(({ id }) => id === symbol) : (dream.matches ?? []);
  const { width, fontScale } = useWindowDimensions();
  const hasRoom = width / fontScale > 340;
  const excerpt = excerptOf(dream.text, marks);
  const note = match(dream.status)
    .with('pending', () => 'Yorumlanıyor…')
    .with('failed', () => (dream.errorCode ? 'Yorumlanamadı' : 'Henüz yorumlanmadı'))
    .with('ready', 'blocked', () => remark)
    .exhaustive();
  return (
    <Card
      testID="dream-row"
      aria-label={`${titleOf(dream)}, ${formatDate(dream.dreamDate)}. ${dream.favorite ? 'Favori. ' : ''}${note ?? ''}`}
      style={styles.card}
      onPress={() => router.push(`/dream/${dream.id}`)}
    >
      <Row gap="lg">
        <DateNiche date={dream.dreamDate} />
        <Column grow gap="xs">
          <Row gap="sm">
            <Text variant="subheading" numberOfLines={2} style={styles.title}>
              {titleOf(dream)}
            </Text>
            {dream.favorite && <Icon name="heart" size={16} filled />}
          </Row>
          <Text variant="caption" tone="muted" numberOfLines={marks.length > 0 ? 3 : 2}>
            {excerpt.map(({ text, mark }) =>
              mark ? (
                <Text key={mark.start} testID="match" variant="caption" tone="goldLight" style={styles.match}>
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
          {note && (
            <Text variant="caption" tone={dream.errorCode ? 'danger' : 'gold'}>
              {note}
            </Text>
          )}
        </Column>
        {dream.cover && hasRoom && <Cover image={dream.cover} />}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  title: { flex: 1 },
  match: { fontFamily: fonts.bold, backgroundColor: colors.goldWash },
  card: { padding: 14 },
  niche: { width: 56, height: 76, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: space.sm },
  day: { fontSize: 27, lineHeight: 29 },
  month: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14, letterSpacing: 1 },
});
