import type { TestResult } from '@ruya/core';
import type { ReactNode } from 'react';
import { Column, Meter, Row, Section, Text } from '@/ui';

const SHOWN = 5;

/** How her answers fell among the outcomes. */
export function Blend({ blend }: Pick<TestResult, 'blend'>): ReactNode {
  if (blend.length < 2) return null;
  return (
    <Section title="Hamurunda neler var?">
      {blend.slice(0, SHOWN).map(({ title, percent }, at) => (
        <Column key={at} accessible gap="xs">
          <Row>
            <Column grow>
              <Text tone={at === 0 ? 'goldLight' : 'muted'}>{title}</Text>
            </Column>
            <Text tone={at === 0 ? 'goldLight' : 'muted'}>{`%${percent}`}</Text>
          </Row>
          <Meter parts={[{ share: percent / 100 }]} />
        </Column>
      ))}
    </Section>
  );
}
