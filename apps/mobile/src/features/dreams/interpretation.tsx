import { capitalize, type Dream, type SymbolMeaning, ZODIAC } from '@ruya/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Affirmation,
  Column,
  Icon,
  type IconName,
  Label,
  Rise,
  Row,
  Section,
  SignGlyph,
  space,
  Text,
  Touchable,
} from '@/ui';

function Part({ title, icon, children }: { title: string; icon: IconName; children: ReactNode }): ReactNode {
  return (
    <Rise>
      <Section title={title} icon={icon}>
        {children}
      </Section>
    </Rise>
  );
}

function Prose({ children }: { children: string }): ReactNode {
  return (
    <Text variant="reading" selectable>
      {children}
    </Text>
  );
}

function SymbolEntry({ id, symbol, meaning }: SymbolMeaning): ReactNode {
  return (
    <Column gap="xs">
      <Touchable role="link" onPress={() => router.push(`/symbols/${id}`)} style={styles.symbol}>
        <Icon name="sparkle" size={12} filled />
        <Text variant="subheading" tone="gold" style={styles.name}>
          {capitalize(symbol)}
        </Text>
        <Icon name="forward" size={14} tone="faint" />
      </Touchable>
      <Prose>{meaning}</Prose>
    </Column>
  );
}

/** The five sections. While the dream is pending, those that are already whole. */
export function Interpretation({ dream }: { dream: Dream }): ReactNode {
  const { summary, symbols, psychMessage, guidance, affirmation, signAtTime } = dream;
  return (
    <>
      {summary && (
        <Part title="Özet" icon="moon">
          <Prose>{summary}</Prose>
        </Part>
      )}
      {(symbols.length > 0 || dream.status === 'ready') && (
        <Part title="Semboller" icon="key">
          {symbols.map((entry) => (
            <SymbolEntry key={entry.id} {...entry} />
          ))}
          {symbols.length === 0 && (
            <Text tone="muted">
              Bu rüyada sözlüğümüzdeki sembollerin hiçbiri geçmiyor; yorum, rüyanın bıraktığı duyguya
              dayanıyor.
            </Text>
          )}
        </Part>
      )}
      {psychMessage && (
        <Part title="Psikolojik mesaj" icon="eye">
          <Prose>{psychMessage}</Prose>
        </Part>
      )}
      {guidance && (
        <Part title="Mistik rehberlik" icon="compass">
          <Row gap="sm">
            <SignGlyph sign={signAtTime} size={16} />
            <Label>{`${ZODIAC[signAtTime].name} burcu için`}</Label>
          </Row>
          <Prose>{guidance}</Prose>
        </Part>
      )}
      {affirmation && <Affirmation>{affirmation}</Affirmation>}
    </>
  );
}

const styles = StyleSheet.create({
  symbol: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: -space.sm },
  name: { flexShrink: 1 },
});
