import { type Reading, readingSchema, ZODIAC } from '@ruya/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { match } from 'ts-pattern';
import { api, useOnline } from '@/api';
import { Button, FailureNotice, LoadingState, Notice, Section, Text } from '@/ui';
import { showReading } from './queries';

function Unwritten({ id }: Pick<Reading, 'id'>): ReactNode {
  const client = useQueryClient();
  const retry = useMutation({
    mutationFn: (writer?: 'lexicon') => api.post(`/readings/${id}/retry`, readingSchema, { writer }),
    onSuccess: (reading) => showReading(client, reading),
  });
  return (
    <>
      <Notice message="Yorum bu kez hazırlanamadı. Kartların aynı kalır; yeniden deneyebilirsin." />
      <FailureNotice error={retry.error} />
      <Button
        icon="retry"
        label="Tekrar dene"
        busy={retry.isPending && !retry.variables}
        onPress={() => retry.mutate(undefined)}
      />
      <Button
        variant="outline"
        icon="book"
        label="Sözlüğe göre yorumla"
        busy={retry.isPending && Boolean(retry.variables)}
        onPress={() => retry.mutate('lexicon')}
      />
    </>
  );
}

/** What the cards say together, for her sign. */
export function ReadingText({ reading }: { reading: Reading }): ReactNode {
  const online = useOnline();
  return (
    <Section icon="sparkle" title={`${ZODIAC[reading.signAtTime].name} için yorum`}>
      {match(reading.status)
        .with('pending', () => <LoadingState label={online ? 'Yorumun yazılıyor' : 'Bağlantı yok'} />)
        .with('failed', 'blocked', () => <Unwritten id={reading.id} />)
        .with('ready', () =>
          reading.text?.split('\n\n').map((paragraph, at) => (
            <Text key={at} variant="reading">
              {paragraph}
            </Text>
          )),
        )
        .exhaustive()}
    </Section>
  );
}
