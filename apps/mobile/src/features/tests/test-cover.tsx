import type { Test } from '@ruya/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, Card, Column, Label, MenuRow, Notice, Screen, Text } from '@/ui';
import { Artwork } from './artwork';
import { useLatestResults } from './queries';
import type { Answers } from './use-answers';

interface TestCoverProps {
  test: Test;
  answers: Answers;
  onStart: () => void;
}

export function TestCover({ test, answers, onStart }: TestCoverProps): ReactNode {
  const latest = useLatestResults().find(({ testId }) => testId === test.id);
  const { height } = useWindowDimensions();
  const startAnew = (): void => {
    answers.clear();
    onStart();
  };
  const footer = answers.sheet ? (
    <>
      <Button label="Kaldığım yerden devam et" onPress={onStart} />
      <Button variant="quiet" label="Baştan başla" onPress={startAnew} />
    </>
  ) : (
    <Button label={latest ? 'Yeniden çöz' : 'Teste başla'} onPress={startAnew} />
  );
  return (
    <Screen back footer={footer}>
      {answers.outdated && (
        <Notice message="Sen yanıtlarken bu testin soruları değişti. Sonucun doğru çıksın diye baştan başlıyoruz." />
      )}
      <Column center>
        <Artwork art={test.art} width={Math.min(250, height * 0.4 - 90)} />
      </Column>
      <Column center gap="sm">
        <Label>{`${test.questionCount} soru`}</Label>
        <Text variant="title" center>
          {test.title}
        </Text>
        <Text variant="reading" tone="muted" center>
          {test.intro}
        </Text>
      </Column>
      {latest && (
        <Card>
          <MenuRow
            icon="sparkle"
            label={latest.title}
            hint="Son sonucun"
            onPress={() => router.push(`/results/${latest.id}`)}
          />
        </Card>
      )}
    </Screen>
  );
}
