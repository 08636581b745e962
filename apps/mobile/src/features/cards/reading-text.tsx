import { type Reading, readingSchema } from '@ruya/core';
import type { ReactNode } from 'react';
import { useRetry } from '@/api';
import { AwaitedText } from '@/ui';
import { showReading } from './queries';

/** What the cards say together, for her sign. */
export function ReadingText({ reading }: { reading: Reading }): ReactNode {
  const retry = useRetry(`/readings/${reading.id}`, readingSchema, showReading);
  return (
    <AwaitedText
      record={reading}
      text={reading.text}
      failure="Yorum bu kez hazırlanamadı. Kartların aynı kalır; yeniden deneyebilirsin."
      retry={retry}
    />
  );
}
