import type { ReactNode } from 'react';
import { DailyCardTile } from '@/features/cards/daily-card-tile';
import { TodayCard } from '@/features/horoscope/today-card';
import { MoodCard } from '@/features/moods/mood-card';
import { UnsentDreams } from '@/features/outbox/unsent-dreams';
import { PatternsCard } from '@/features/patterns/patterns-card';
import { Screen } from '@/ui';
import { Greeting } from './greeting';
import { DictionaryCard, RecentDreams, WriteCard } from './journal-cards';

export function HomeScreen(): ReactNode {
  return (
    <Screen>
      <Greeting />
      <WriteCard />
      <UnsentDreams />
      <TodayCard />
      <DailyCardTile />
      <MoodCard />
      <RecentDreams />
      <PatternsCard />
      <DictionaryCard />
    </Screen>
  );
}
