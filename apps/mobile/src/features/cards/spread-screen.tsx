import { type Reading, type Spread, SPREAD_NAMES, spreadSchema } from '@ruya/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { LoadingState, Screen, useToday } from '@/ui';
import { Deck } from './deck';
import { useDailyReading } from './queries';
import { ReadingView } from './reading-view';

function Draw({ spread, earlier }: { spread: Spread; earlier?: Reading | null }): ReactNode {
  const [drawn, setDrawn] = useState<Reading>();
  const reading = drawn ?? earlier;
  if (!reading) return <Deck spread={spread} onDrawn={setDrawn} />;
  return <ReadingView known={reading} fresh={Boolean(drawn)} />;
}

/** Today's card lies open once it is drawn; at midnight the deck returns. */
function DailyDraw(): ReactNode {
  const { data, isLoading } = useDailyReading();
  const today = useToday();
  return isLoading ? <LoadingState /> : <Draw key={today} spread="daily" earlier={data} />;
}

export function SpreadScreen(): ReactNode {
  const { data: spread } = spreadSchema.safeParse(useLocalSearchParams().spread);
  if (!spread) return <Redirect href="/cards" />;
  return (
    <Screen key={spread} back title={SPREAD_NAMES[spread]}>
      {spread === 'daily' ? <DailyDraw /> : <Draw spread={spread} />}
    </Screen>
  );
}
