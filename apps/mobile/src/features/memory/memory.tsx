import { type Dream, formatDate, listOf } from '@ruya/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DreamRow } from '@/features/dreams/dream-row';
import { openSelection } from '@/features/patterns/selection';
import { colors, Column, Icon, Rise, Row, Section, space, Text, Touchable, useToday } from '@/ui';
import { useMemory } from './queries';
import { echoSentence } from './wording';

/** What recurs in this dream, each leading to all her dreams with it. */
export function Echoes({ dream }: { dream: Dream }): ReactNode {
  const today = useToday();
  const echoes = useMemory(dream)?.echoes ?? [];
  if (echoes.length === 0) return null;
  return (
    <Section title="Tanıdık izler" icon="constellation">
      <Rise style={styles.margin}>
        {echoes.map((echo) => (
          <Touchable key={echo.id} role="link" onPress={() => openSelection({ symbol: echo.id })}>
            <Row>
              <Column grow gap="xs">
                <Text variant="quote" tone="goldLight" style={styles.sentence}>
                  {echoSentence(echo, dream.dreamDate, today)}
                </Text>
                <Text variant="caption" tone="muted">
                  {`Bir önceki: ${formatDate(echo.lastSeen)}`}
                </Text>
              </Column>
              <Icon name="forward" size={16} tone="faint" />
            </Row>
          </Touchable>
        ))}
      </Rise>
    </Section>
  );
}

export function SimilarDreams({ dream }: { dream: Dream }): ReactNode {
  const similar = useMemory(dream)?.similar ?? [];
  if (similar.length === 0) return null;
  return (
    <Section title="Benzer rüyaların" icon="journal">
      {similar.map(({ dream: earlier, shared }) => (
        <DreamRow
          key={earlier.id}
          dream={earlier}
          remark={`İkisinde de ${listOf(shared.slice(0, 3).map(({ symbol }) => symbol))} var`}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  margin: { gap: space.md, paddingLeft: space.lg, borderLeftWidth: 1, borderColor: colors.goldDeep },
  sentence: { fontSize: 21, lineHeight: 26 },
});
