import { type Dream, formatMonth } from '@ruya/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, PagedList, space } from '@/ui';
import { DreamRow } from './dream-row';

interface Entry {
  dream: Dream;
  opensMonth: boolean;
  symbol?: string;
}

function entriesOf(dreams: Dream[], symbol?: string): Entry[] {
  return dreams.map((dream, i) => ({
    dream,
    symbol,
    opensMonth: dream.dreamDate.slice(0, 7) !== dreams[i - 1]?.dreamDate.slice(0, 7),
  }));
}

function renderEntry({ item: { dream, opensMonth, symbol } }: { item: Entry }): ReactElement {
  return (
    <View style={styles.entry}>
      {opensMonth && <Label style={styles.month}>{formatMonth(dream.dreamDate)}</Label>}
      <DreamRow dream={dream} symbol={symbol} />
    </View>
  );
}

interface DreamListProps {
  archive: UseInfiniteQueryResult<Dream[]>;
  /** The id of a symbol to light in each row. */
  symbol?: string;
  header?: ReactElement | null;
  /** Once it is known that there is no dream to list. */
  empty: ReactNode;
}

/** Dreams under their months, fetched as she scrolls. */
export function DreamList({ archive, symbol, header, empty }: DreamListProps): ReactNode {
  const entries = useMemo(() => archive.data && entriesOf(archive.data, symbol), [archive.data, symbol]);
  return (
    <PagedList
      pages={archive}
      rows={entries}
      keyExtractor={({ dream }) => dream.id}
      renderItem={renderEntry}
      header={header}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({
  entry: { paddingBottom: space.md },
  month: { paddingTop: space.sm, paddingBottom: space.md },
});
