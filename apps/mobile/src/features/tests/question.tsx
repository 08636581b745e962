import type { Test } from '@ruya/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, Column, Icon, Label, Meter, radius, Rise, Row, space, Text, Touchable } from '@/ui';

export function Progress({ at, count }: { at: number; count: number }): ReactNode {
  const words = `Soru ${at + 1} / ${count}`;
  return (
    <Column
      accessible
      gap="sm"
      role="progressbar"
      aria-label={words}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={at + 1}
    >
      <Label>{words}</Label>
      <Meter parts={[{ share: (at + 1) / count }]} />
    </Column>
  );
}

interface QuestionProps {
  question: Test['questions'][number];
  chosen: number | undefined;
  onChoose: (option: number) => void;
}

export function Question({ question: { text, options }, chosen, onChoose }: QuestionProps): ReactNode {
  return (
    <Rise style={styles.question}>
      <Text variant="heading" tone="goldLight">
        {text}
      </Text>
      <Column role="radiogroup" aria-label={text}>
        {options.map(({ label }, at) => (
          <Touchable
            key={at}
            role="radio"
            aria-checked={at === chosen}
            onPress={() => onChoose(at)}
            style={[styles.option, at === chosen && styles.chosen]}
          >
            <Row>
              <Icon name="sparkle" size={18} tone={at === chosen ? 'gold' : 'faint'} filled={at === chosen} />
              <Column grow>
                <Text tone={at === chosen ? 'goldLight' : 'text'}>{label}</Text>
              </Column>
            </Row>
          </Touchable>
        ))}
      </Column>
    </Rise>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.lg },
  option: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.gold, backgroundColor: colors.raised },
});
