import { capitalize } from '@ruya/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DreamList } from '@/features/dreams/dream-list';
import { useArchive } from '@/features/dreams/queries';
import { Button, EmptyState, IconButton, Screen, Text } from '@/ui';
import { daysOf, selectionSchema, subjectOf } from './selection';

export function SelectionScreen(): ReactNode {
  const selection = selectionSchema.safeParse(useLocalSearchParams()).data ?? {};
  const archive = useArchive(selection);
  const { symbol } = selection;
  const name = archive.data?.[0]?.found.find(({ id }) => id === symbol)?.symbol;
  const subject = name ? capitalize(name) : subjectOf(selection);
  const days = daysOf(selection);
  const isOneNight = !subject && selection.from === selection.to;
  return (
    <Screen
      back
      scroll={false}
      title={subject ?? ((isOneNight && days) || 'Rüyaların')}
      actions={
        symbol && (
          <IconButton
            icon="book"
            label="Sözlükteki anlamı"
            onPress={() => router.push(`/symbols/${symbol}`)}
          />
        )
      }
    >
      <DreamList
        archive={archive}
        symbol={symbol}
        header={
          days && !isOneNight ? (
            <Text variant="caption" tone="muted">
              {days}
            </Text>
          ) : null
        }
        empty={
          <EmptyState title="Burada rüya yok" message="Silinmiş ya da değişmiş olabilir.">
            <Button variant="outline" label="Bütün rüyaların" onPress={() => router.navigate('/dreams')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
