import type { PatternRange, Patterns } from '@ruya/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button, Disclaimer, EmptyState, Loaded, Screen, Segmented, Text } from '@/ui';
import { Feelings, MoodsBesideDreams, RecurringSymbols } from './charts';
import { DreamCalendar } from './dream-calendar';
import { usePatterns } from './queries';

const RANGES = [
  { value: 'weeks', label: '6 hafta' },
  { value: 'months', label: '6 ay' },
  { value: 'all', label: 'Tümü' },
] as const;
const FEWEST_DREAMS = 3;

function TooFew({ dreams, isAll }: { dreams: number; isAll: boolean }): ReactNode {
  const sofar = `${isAll ? 'Defterinde' : 'Bu dönemde'} ${dreams > 0 ? `${dreams} rüya var` : 'rüya yok'}.`;
  return (
    <EmptyState
      icon="constellation"
      title="Harita için henüz erken"
      message={`${sofar} Nelerin tekrar ettiğini görebilmek için en az ${FEWEST_DREAMS} rüya gerekiyor.`}
    >
      <Button icon="quill" label="Bir rüya yaz" onPress={() => router.push('/dream/new')} />
    </EmptyState>
  );
}

function Charts({ patterns, isAll }: { patterns: Patterns; isAll: boolean }): ReactNode {
  const enough = patterns.dreams >= FEWEST_DREAMS;
  return (
    <>
      {enough ? (
        <>
          <Text
            variant="quote"
            tone="goldLight"
            center
          >{`${patterns.nights} gecede ${patterns.dreams} rüya`}</Text>
          <RecurringSymbols patterns={patterns} />
          <Feelings patterns={patterns} />
        </>
      ) : (
        <TooFew dreams={patterns.dreams} isAll={isAll} />
      )}
      <DreamCalendar />
      {enough && <MoodsBesideDreams patterns={patterns} />}
      {enough && <Disclaimer />}
    </>
  );
}

export function PatternsScreen(): ReactNode {
  const [range, setRange] = useState<PatternRange>('all');
  return (
    <Screen back title="Rüya haritan">
      <Segmented label="Dönem" options={RANGES} value={range} onChange={setRange} />
      <Loaded query={usePatterns(range)}>
        {(patterns) => <Charts patterns={patterns} isAll={range === 'all'} />}
      </Loaded>
    </Screen>
  );
}
