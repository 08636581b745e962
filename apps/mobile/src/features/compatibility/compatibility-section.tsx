import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useProfile } from '@/api';
import { Card, Column, Icon, Row, Section, Text } from '@/ui';
import { SignMedal } from './sign-seat';

/** In the "Burç ve Kart" tab. */
export function CompatibilitySection(): ReactNode {
  const { sign } = useProfile();
  return (
    <Section title="Aşk uyumu">
      <Card testID="compatibility" onPress={() => router.push('/compatibility')}>
        <Row center gap="sm">
          <SignMedal sign={sign} size={96} />
          <Icon name="heart" size={18} filled />
          <SignMedal sign={null} size={96} />
        </Row>
        <Column gap="xs">
          <Text variant="subheading" center>
            Sen ve o
          </Text>
          <Text variant="caption" tone="muted" center>
            Onun burcunu seç; nerede buluşup nerede ayrıştığınızı oku.
          </Text>
        </Column>
      </Card>
    </Section>
  );
}
