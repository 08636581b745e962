import type { Compatibility, CompatibilityFactor } from '@ruya/core';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { countAction } from '@/features/ads';
import { ShareStory } from '@/features/story';
import { Card, Column, Disclaimer, Label, Meter, Rise, Row, Section, space, Text } from '@/ui';
import { Gauge } from './gauge';
import { PairStory } from './pair-story';

const FACTOR_NAMES: Record<CompatibilityFactor, string> = {
  element: 'Element',
  planet: 'Gezegen',
  modality: 'Nitelik',
  aspect: 'Açı',
};

function FactorCard({ pair, factor }: { pair: Compatibility; factor: CompatibilityFactor }): ReactNode {
  const { title, points } = pair.factors[factor];
  return (
    <Card testID={`${factor}-note`}>
      <Row>
        <Column grow gap="xs">
          <Label>{FACTOR_NAMES[factor]}</Label>
          <Text variant="subheading">{title}</Text>
        </Column>
        <Text variant="subheading" tone="goldLight">
          {points}
          <Text variant="caption" tone="muted">
            {' puan'}
          </Text>
        </Text>
      </Row>
      <Meter parts={[{ share: points / 100 }]} />
      <Text>{pair[`${factor}Note`]}</Text>
    </Card>
  );
}

export function PairReading({ pair }: { pair: Compatibility }): ReactNode {
  useEffect(countAction, [pair.signA, pair.signB]);
  return (
    <Rise style={styles.reading}>
      <Column gap="xs">
        <Gauge score={pair.score} width={240} />
        <Text variant="quote" tone="goldLight" center>
          {pair.headline}
        </Text>
      </Column>
      <Section icon="heart" title="Aşkta siz">
        <Text variant="reading">{pair.loveText}</Text>
      </Section>
      <ShareStory>
        <PairStory pair={pair} />
      </ShareStory>
      <Section icon="compass" title="Puanın ardında">
        {(Object.keys(FACTOR_NAMES) as CompatibilityFactor[]).map((factor) => (
          <FactorCard key={factor} pair={pair} factor={factor} />
        ))}
      </Section>
      <Text tone="muted" center>
        Puan iki burcu anlatır; iki insanın hikâyesi ise hiçbir puana sığmaz.
      </Text>
      <Disclaimer subject={{ kind: 'compatibility', signA: pair.signA, signB: pair.signB }} />
    </Rise>
  );
}

const styles = StyleSheet.create({
  reading: { gap: space.xl },
});
