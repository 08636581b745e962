import type { LatestTestResults } from '@ruya/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, COLUMN, GUTTER, Row, Section, space, Text, Touchable } from '@/ui';
import { Artwork } from './artwork';
import { PER_SHELF, type Shelf } from './shelves';

export function TestShelf({
  shelf,
  latest,
}: {
  shelf: Shelf;
  latest: LatestTestResults['items'];
}): ReactNode {
  const page = Math.min(useWindowDimensions().width, COLUMN) - 2 * GUTTER;
  const width = (page - space.lg) / PER_SHELF;
  const tiles = (
    <Row gap="lg" style={styles.shelf}>
      {shelf.tests.map(({ id, title, art, questionCount }, place) => {
        const result = latest.find(({ testId }) => testId === id);
        return (
          // Keyed by place, so that a recycled row keeps its drawings.
          <Touchable
            key={place}
            testID="test-tile"
            style={{ width }}
            onPress={() => router.push(`/test/${id}`)}
          >
            <Column center gap="xs">
              <Artwork art={art} width={width} />
              <Text variant="subheading" center style={styles.title}>
                {title}
              </Text>
              <Text variant="caption" tone={result ? 'gold' : 'muted'} center>
                {result ? `Sonucun: ${result.title}` : `${questionCount} soru`}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
  return shelf.heading ? <Section title={shelf.heading}>{tiles}</Section> : tiles;
}

const styles = StyleSheet.create({
  shelf: { alignItems: 'flex-start', paddingBottom: space.xl },
  title: { marginTop: space.xs, fontSize: 20, lineHeight: 23 },
});
