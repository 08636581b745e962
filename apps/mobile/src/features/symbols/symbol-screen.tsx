import { capitalize, type SymbolPage, upperCase } from '@ruya/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SymbolDreams } from '@/features/memory/symbol-dreams';
import {
  Card,
  Column,
  Disclaimer,
  Icon,
  IconButton,
  Label,
  Loaded,
  Medallion,
  Row,
  Screen,
  Section,
  Text,
} from '@/ui';
import { useSymbol } from './queries';

function SymbolArticle({ symbol }: { symbol: SymbolPage }): ReactNode {
  return (
    <>
      <Column center gap="xs">
        <Medallion size={140}>
          <Text aria-hidden variant="subheading" tone="gold" allowFontScaling={false} style={styles.initial}>
            {upperCase(symbol.name[0] ?? '')}
          </Text>
        </Medallion>
        <Text variant="title" center>
          {capitalize(symbol.name)}
        </Text>
        <Text variant="quote" tone="muted" center>
          {capitalize(symbol.essence)}
        </Text>
      </Column>
      <Section title="Gelenekte" icon="book">
        <Text variant="reading">{symbol.tradition}</Text>
      </Section>
      <Section title="İç dünyanda" icon="eye">
        <Text variant="reading">{symbol.inner}</Text>
      </Section>
      {symbol.readings.length > 0 && (
        <Section title="Nasıl gördüğüne göre" icon="moon">
          {symbol.readings.map((reading) => (
            <Row key={reading} style={styles.reading}>
              <Column style={styles.bullet}>
                <Icon name="sparkle" size={12} filled />
              </Column>
              <Column grow>
                <Text variant="reading">{reading}</Text>
              </Column>
            </Row>
          ))}
        </Section>
      )}
      <Card gilded>
        <Label center>Kendine sor</Label>
        <Text variant="quote" tone="goldLight" center>
          {symbol.question}
        </Text>
      </Card>
      <SymbolDreams symbol={symbol.id} />
      <Disclaimer />
    </>
  );
}

export function SymbolScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen
      back
      actions={<IconButton icon="book" label="Rüya Sözlüğü" onPress={() => router.push('/symbols')} />}
    >
      <Loaded query={useSymbol(id)}>{(symbol) => <SymbolArticle symbol={symbol} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  initial: { fontSize: 46, lineHeight: 58 },
  reading: { alignItems: 'flex-start' },
  bullet: { paddingTop: 8 },
});
