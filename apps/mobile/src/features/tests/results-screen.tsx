import type { TestResult } from '@ruya/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AdBanner } from '@/features/ads';
import { Button, Card, Column, EmptyState, Label, PagedList, Row, Screen, space, Text } from '@/ui';
import { Artwork } from './artwork';
import { useResults } from './queries';
import { dateOf } from './result-screen';

function ResultRow({ result }: { result: TestResult }): ReactNode {
  return (
    <Card testID="result-row" style={styles.row} onPress={() => router.push(`/results/${result.id}`)}>
      <Row gap="lg">
        <Artwork art={result.art} width={68} />
        <Column grow gap="xs">
          <Label>{dateOf(result)}</Label>
          <Text variant="subheading">{result.title}</Text>
          <Text variant="caption" tone="muted">
            {result.testTitle}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function ResultsScreen(): ReactNode {
  const results = useResults();
  return (
    <Screen back title="Sonuçların" scroll={false}>
      <PagedList
        pages={results}
        rows={results.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ResultRow result={item} />}
        footer={<AdBanner place="/results" rows={results.data?.length} />}
        empty={
          <EmptyState
            icon="crystal"
            title="Henüz sonuç yok"
            message="Çözdüğün her testin sonucu burada saklanır."
          >
            <Button label="Bir test seç" onPress={() => router.dismissTo('/tests')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: space.md, padding: space.md } });
