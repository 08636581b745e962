import { type ReactNode, useDeferredValue } from 'react';
import { DailyCardTile } from '@/features/cards/daily-card-tile';
import { TodayCard } from '@/features/horoscope/today-card';
import { MoodCard } from '@/features/moods/mood-card';
import { UnsentDreams } from '@/features/outbox/unsent-dreams';
import { PatternsCard } from '@/features/patterns/patterns-card';
import { ArtCards, Disclaimer, Screen, Section } from '@/ui';
import { Greeting } from './greeting';
import { DictionaryCard, RecentDreams, WriteCard } from './journal-cards';

export function HomeScreen(): ReactNode {
  // She may have come to write a dream that is fading. The rest follows, and gives way to her tap.
  const opened = useDeferredValue(true, false);
  return (
    <Screen>
      <Greeting />
      <WriteCard />
      <UnsentDreams />
      {opened && (
        <>
          <RecentDreams />
          <Section title="Bugün senin için">
            <TodayCard />
            <DailyCardTile />
            <MoodCard />
          </Section>
          <Section title="Sembollerin peşinde">
            <ArtCards>
              <PatternsCard />
              <DictionaryCard />
            </ArtCards>
          </Section>
          <Disclaimer />
        </>
      )}
    </Screen>
  );
}
