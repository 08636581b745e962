import { type Reading, readingSchema, ZODIAC } from '@ruya/core';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { match } from 'ts-pattern';
import { api, useOnline } from '@/api';
import { LoadingState, Section, Text, Unwritten } from '@/ui';
import { showReading } from './queries';

/** What the cards say together, for her sign. */
export function ReadingText({ reading }: { reading: Reading }): ReactNode {
  const online = useOnline();
  const client = useQueryClient();
  const retry = async (writer?: 'lexicon'): Promise<void> =>
    showReading(client, await api.post(`/readings/${reading.id}/retry`, readingSchema, { writer }));
  return (
    <Section icon="sparkle" title={`${ZODIAC[reading.signAtTime].name} için yorum`}>
      {match(reading.status)
        .with('pending', () => <LoadingState label={online ? 'Yorumun yazılıyor' : 'Bağlantı yok'} />)
        .with('failed', 'blocked', () => (
          <Unwritten
            message="Yorum bu kez hazırlanamadı. Kartların aynı kalır; yeniden deneyebilirsin."
            retry={retry}
          />
        ))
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
