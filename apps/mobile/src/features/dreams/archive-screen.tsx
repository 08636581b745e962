import { formatMonth } from '@ruya/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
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
  Loaded,
  pageStyle,
  Screen,
  SearchField,
  space,
  useSettled,
} from '@/ui';
import { DreamList } from './dream-list';
import { useArchive, useDreamMonths } from './queries';

const SEARCH_PAUSE_MS = 200;
const FAVORITES = 'favorites';

const NO_MATCH = {
  icon: 'search',
  title: 'Böyle bir rüya bulamadık',
  message: 'Başka bir sözcükle ya da başka bir ayda ara.',
} as const;
const NO_FAVORITE = {
  icon: 'heart',
  title: 'Henüz favorin yok',
  message: 'Unutmak istemediğin bir rüyanın sayfasındaki kalbe dokun.',
} as const;

const writeDream = (): void => router.push('/dream/new');

export function ArchiveScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const [shelf, setShelf] = useState<string>();
  const query = useSettled(typed.trim(), SEARCH_PAUSE_MS) || undefined;
  const months = useDreamMonths().data?.items ?? [];
  // A month whose last dream she has deleted is no longer a choice.
  const month = months.find((each) => each.month === shelf)?.month;
  const favorite = shelf === FAVORITES || undefined;
  const archive = useArchive({ query, month, favorite });
  const filtered = Boolean(typed || query || month || favorite || archive.isPlaceholderData);
  const anyUnsent = useOutbox().length > 0;
  const blank = !filtered && !archive.data?.length && !anyUnsent;

  const actions = (
    <>
      {!blank && (
        <IconButton icon="constellation" label="Rüya haritan" onPress={() => router.push('/patterns')} />
      )}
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
        <ChipRail label="Gösterilen rüyalar">
          <Chip label="Tümü" selected={!month && !favorite} onPress={() => setShelf(undefined)} />
          <Chip
            icon="heart"
            label="Favoriler"
            selected={Boolean(favorite)}
            onPress={() => setShelf(FAVORITES)}
          />
          {months.map((each) => (
            <Chip
              key={each.month}
              label={formatMonth(each.month)}
              selected={each.month === month}
              onPress={() => setShelf(each.month)}
            />
          ))}
        </ChipRail>
      </Column>
      <DreamList
        key={`${month} ${favorite} ${query}`}
        archive={archive}
        header={filtered ? null : <UnsentDreams style={styles.unsent} />}
        empty={filtered && <EmptyState {...(favorite && !query ? NO_FAVORITE : NO_MATCH)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingVertical: space.xs },
  unsent: { paddingBottom: space.md },
});
