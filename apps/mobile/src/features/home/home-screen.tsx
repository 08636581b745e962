import type { ReactNode } from 'react';
import { Screen } from '@/ui';
import { Greeting } from './greeting';
import { DictionaryCard, RecentDreams, WriteCard } from './journal-cards';

export function HomeScreen(): ReactNode {
  return (
    <Screen>
      <Greeting />
      <WriteCard />
      <RecentDreams />
      <DictionaryCard />
    </Screen>
  );
}
