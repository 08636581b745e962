import type { Test } from '@ruya/core';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { countAction } from '@/features/ads';
import { Button, Column, FailureNotice, Row, Screen, Text } from '@/ui';
import { Artwork } from './artwork';
import { useSendAnswers } from './queries';
import { Progress, Question } from './question';
import type { Answers } from './use-answers';

/** Long enough to see her choice, and for the second tap of a double tap not to answer the next question. */
const PAUSE_MS = 350;
const TALL_SCREEN = 700;

interface TestRunProps {
  test: Test;
  answers: Answers;
  onLeave: () => void;
}

export function TestRun({ test, answers, onLeave }: TestRunProps): ReactNode {
  const { sheet } = answers;
  const last = test.questions.length - 1;
  const [{ at, moving }, setPlace] = useState({
    at: Math.min(sheet?.answers.length ?? 0, last),
    moving: false,
  });
  const sending = useSendAnswers(test.id);
  const isTall = useWindowDimensions().height >= TALL_SCREEN;
  const question = test.questions[at];

  useEffect(() => {
    if (!moving) return;
    const timer = setTimeout(() => setPlace({ at: at + 1, moving: false }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [at, moving]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(question?.text ?? ''), [question]);

  function choose(option: number): void {
    if (sending.isPending) return;
    answers.choose(at, option);
    setPlace({ at, moving: at < last });
  }

  function send(): void {
    if (!sheet) return;
    sending.mutate(sheet, {
      onSuccess({ id }) {
        answers.clear();
        countAction();
        router.replace(`/results/${id}`);
      },
    });
  }

  const footer = at === last && sheet?.answers[last] !== undefined && (
    <>
      <FailureNotice error={sending.error} />
      <Button label="Sonucumu göster" busy={sending.isPending} onPress={send} />
    </>
  );
  return (
    // A new page for each question, so that it opens at its top.
    <Screen key={at} back={onLeave} footer={footer}>
      <Row gap="lg">
        {isTall && <Artwork art={test.art} width={72} />}
        <Column grow gap="sm">
          {isTall && <Text variant="subheading">{test.title}</Text>}
          <Progress at={at} count={last + 1} />
        </Column>
      </Row>
      {question && <Question question={question} chosen={sheet?.answers[at]} onChoose={choose} />}
      {at > 0 && (
        <Button
          variant="quiet"
          icon="back"
          label="Önceki soru"
          disabled={sending.isPending}
          onPress={() => setPlace({ at: at - 1, moving: false })}
        />
      )}
    </Screen>
  );
}
