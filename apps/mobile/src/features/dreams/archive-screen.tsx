import { type Dream, formatMonth } from '@ruya/core';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOutbox } from '@/features/outbox/outbox';
import { UnsentDreams } from '@/features/outbox/unsent-dreams';
import {
  Button,
  Chip,
  ChipRail,
  Column,
  EmptyState,
  IconButton,
  JournalScene,
  Label,
  List,
  Loaded,
  LoadingState,
  pageStyle,
  Screen,
  SearchField,
  space,
  useSettled,
} from '@/ui';
import { DreamRow } from './dream-row';
import { useArchive, useDreamMonths } from './queries';

const SEARCH_PAUSE_MS = 200;

interface Entry {
  dream: Dream;
  opensMonth: boolean;
}

const writeDream = (): void => router.push('/dream/new');

function entriesOf(dreams: Dream[] = []): Entry[] {
  return dreams.map((dream, i) => ({
    dream,
    opensMonth: dream.dreamDate.slice(0, 7) !== dreams[i - 1]?.dreamDate.slice(0, 7),
  }));
}

function renderEntry({ item: { dream, opensMonth } }: { item: Entry }): ReactElement {
  return (
    <View style={styles.entry}>
      {opensMonth && <Label style={styles.month}>{formatMonth(dream.dreamDate)}</Label>}
      <DreamRow dream={dream} />
    </View>
  );
}

export function ArchiveScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const [chosenMonth, setMonth] = useState<string>();
  const query = useSettled(typed.trim(), SEARCH_PAUSE_MS) || undefined;
  const months = useDreamMonths().data?.items ?? [];
  // A month whose last dream she has deleted is no longer a choice.
  const month = months.find((each) => each.month === chosenMonth)?.month;
  const archive = useArchive({ query, month });
  const entries = useMemo(() => entriesOf(archive.data), [archive.data]);
  const filtered = Boolean(typed || query || month || archive.isPlaceholderData);
  const anyUnsent = useOutbox().length > 0;
  const blank = !filtered && entries.length === 0 && !anyUnsent;

  const actions = (
    <>
      <IconButton icon="book" label="Rüya Sözlüğü" onPress={() => router.push('/symbols')} />
      {!blank && <IconButton icon="quill" label="Yeni rüya" onPress={writeDream} />}
    </>
  );

  if (blank) {
    return (
      <Screen title="Rüyalar" actions={actions}>
        <Loaded query={archive}>
          {() => (
            <EmptyState
              art={<JournalScene width={210} />}
              title="Henüz rüya yok"
              message="İlk sayfa seni bekliyor. Küçük bir ayrıntı bile yeter."
            >
              <Button icon="quill" label="İlk rüyanı yaz" onPress={writeDream} />
            </EmptyState>
          )}
        </Loaded>
      </Screen>
    );
  }

  return (
    <Screen title="Rüyalar" actions={actions} scroll={false}>
      <Column style={[pageStyle, styles.filters]}>
        <SearchField label="Rüyalarında ara" value={typed} onChangeText={setTyped} />
        <ChipRail label="Ay">
          <Chip label="Tümü" selected={!month} onPress={() => setMonth(undefined)} />
          {months.map((each) => (
            <Chip
              key={each.month}
              label={formatMonth(each.month)}
              selected={each.month === month}
              onPress={() => setMonth(each.month)}
            />
          ))}
        </ChipRail>
      </Column>
      <List
        key={`${month} ${query}`}
        data={entries}
        keyExtractor={({ dream }) => dream.id}
        renderItem={renderEntry}
        onEndReached={() => archive.hasNextPage && archive.fetchNextPage({ cancelRefetch: false })}
        onEndReachedThreshold={1}
        ListHeaderComponent={filtered ? null : <UnsentDreams style={styles.entry} />}
        ListFooterComponent={archive.isFetchingNextPage ? <LoadingState /> : null}
        ListEmptyComponent={
          <Loaded query={archive}>
            {() =>
              filtered && (
                <EmptyState
                  icon="search"
                  title="Böyle bir rüya bulamadık"
                  message="Başka bir sözcükle ya da başka bir ayda ara."
                />
              )
            }
          </Loaded>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingVertical: space.xs },
  entry: { paddingBottom: space.md },
  month: { paddingTop: space.sm, paddingBottom: space.md },
});
