import type { ReactNode } from 'react';
import { TodayCard } from '@/features/horoscope/today-card';
import { Screen } from '@/ui';
import { Greeting } from './greeting';
import { DictionaryCard, RecentDreams, WriteCard } from './journal-cards';

export function HomeScreen(): ReactNode {
  return (
    <Screen>
      <Greeting />
      <WriteCard />
      <TodayCard />
      <RecentDreams />
      <DictionaryCard />
    </Screen>
  );
}
