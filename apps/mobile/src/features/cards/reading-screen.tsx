import { SPREAD_NAMES } from '@ruya/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded, Screen } from '@/ui';
import { useHistory, useReading } from './queries';
import { ReadingView } from './reading-view';

/** A reading from her history. */
export function ReadingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const listed = useHistory().data?.find((reading) => reading.id === id);
  const query = useReading(id, listed);
  return (
    <Screen back title={query.data ? SPREAD_NAMES[query.data.spread] : 'Açılım'}>
      <Loaded query={query}>{(reading) => <ReadingView known={reading} />}</Loaded>
    </Screen>
  );
}
