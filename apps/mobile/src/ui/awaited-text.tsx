import { type AwaitedState, type Sign, ZODIAC } from '@ruya/core';
import type { ReactNode } from 'react';
import { match } from 'ts-pattern';
import type { Retry } from '@/api/awaited-record';
import { useOnline } from '@/api/online';
import { Section } from './card';
import { Notice } from './notice';
import { PlaceInLine } from './place-in-line';
import { RetryButtons } from './retry-buttons';
import { LoadingState } from './states';
import { Text } from './text';

interface AwaitedTextProps {
  record: AwaitedState & { signAtTime: Sign };
  text: string | null;
  /** What she is told if the model fails. */
  failure: string;
  retry: Retry;
}

/** The text for her sign of a spread or a mood: the wait for it, its failure, or its paragraphs. */
export function AwaitedText({
  record: { status, line, signAtTime },
  text,
  failure,
  retry,
}: AwaitedTextProps): ReactNode {
  const online = useOnline();
  const waiting = line?.ahead ? 'Yorumun sırasını bekliyor' : 'Yorumun yazılıyor';
  return (
    <Section icon="sparkle" title={`${ZODIAC[signAtTime].name} için yorum`}>
      {match(status)
        .with('pending', () => (
          <>
            <LoadingState label={online ? waiting : 'Bağlantı yok'} />
            <PlaceInLine line={line} retry={retry} />
          </>
        ))
        .with('failed', () => (
          <>
            <Notice message={failure} />
            <RetryButtons retry={retry} />
          </>
        ))
        .with('ready', 'blocked', () =>
          text?.split('\n\n').map((paragraph, at) => (
            <Text key={at} variant="reading" selectable>
              {paragraph}
            </Text>
          )),
        )
        .exhaustive()}
    </Section>
  );
}
