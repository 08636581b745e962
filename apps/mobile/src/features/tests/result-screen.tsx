import { formatDate, type TestResult, turkeyDay } from '@ruya/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ShareStory, StoryText } from '@/features/story';
import { Button, Column, Disclaimer, Label, Loaded, Ornament, Rise, Screen, Text } from '@/ui';
import { Artwork } from './artwork';
import { Blend } from './blend';
import { useResult, useTests } from './queries';

export const dateOf = ({ takenAt }: TestResult): string => formatDate(turkeyDay(new Date(takenAt)));

function ResultStory({ result: { testTitle, art, title, motto, text } }: { result: TestResult }): ReactNode {
  return (
    <Column center gap="sm">
      <StoryText tone="muted">{testTitle}</StoryText>
      <Artwork art={art} width={140} />
      <StoryText variant="title" tone="goldLight">
        {title}
      </StoryText>
      {motto && (
        <StoryText variant="quote" tone="gold">
          {motto}
        </StoryText>
      )}
      <StoryText variant="caption">{text}</StoryText>
    </Column>
  );
}

function Outcome({ result }: { result: TestResult }): ReactNode {
  const { height } = useWindowDimensions();
  const isOffered = useTests().data?.items.some(({ id }) => id === result.testId);
  return (
    <>
      <Rise>
        <Column center gap="sm">
          <Artwork art={result.art} width={Math.min(190, height * 0.23)} />
          <Text tone="muted" center>
            {result.testTitle}
          </Text>
          <Text variant="title" tone="goldLight" center>
            {result.title}
          </Text>
          {result.motto && (
            <Text variant="quote" tone="gold" center>
              {result.motto}
            </Text>
          )}
        </Column>
      </Rise>
      <Text variant="reading">{result.text}</Text>
      <Blend blend={result.blend} />
      <Column gap="xs">
        <Button variant="outline" label="Başka bir test seç" onPress={() => router.dismissTo('/tests')} />
        {isOffered && (
          <Button
            variant="quiet"
            icon="retry"
            label="Bu testi yeniden çöz"
            onPress={() => router.replace(`/test/${result.testId}`)}
          />
        )}
      </Column>
      <Ornament />
      <Label center>{dateOf(result)}</Label>
      <Disclaimer subject={{ kind: 'test_result', id: result.id }} />
    </>
  );
}

export function ResultScreen(): ReactNode {
  const query = useResult(useLocalSearchParams<{ id: string }>().id);
  const share = query.data && (
    <ShareStory>
      <ResultStory result={query.data} />
    </ShareStory>
  );
  return (
    <Screen back title="Sonucun" footer={share}>
      <Loaded query={query}>{(result) => <Outcome result={result} />}</Loaded>
    </Screen>
  );
}
