import { capitalize, type SymbolHeading, type SymbolIndex, upperCase } from '@ruya/core';
import { router } from 'expo-router';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Chip,
  ChipRail,
  colors,
  Column,
  EmptyState,
  Icon,
  List,
  Loaded,
  pageStyle,
  Screen,
  SearchField,
  space,
  Text,
  Touchable,
} from '@/ui';
import { useSymbolIndex } from './queries';
import { symbolSearch } from './search';

const initialOf = (heading?: SymbolHeading): string => upperCase(heading?.name[0] ?? '');

function SymbolRow({ heading, initial }: { heading: SymbolHeading; initial: string | null }): ReactNode {
  return (
    <Touchable role="link" onPress={() => router.push(`/symbols/${heading.id}`)} style={styles.row}>
      {initial !== null && (
        <Text aria-hidden variant="subheading" tone="gold" allowFontScaling={false} style={styles.initial}>
          {initial}
        </Text>
      )}
      <Column grow style={styles.words}>
        <Text variant="subheading">{capitalize(heading.name)}</Text>
        <Text variant="caption" tone="muted">
          {capitalize(heading.essence)}
        </Text>
      </Column>
      <Icon name="forward" size={16} tone="faint" />
    </Touchable>
  );
}

function Dictionary({ index }: { index: SymbolIndex }): ReactNode {
  const [typed, setTyped] = useState('');
  const [group, setGroup] = useState<string>();
  const query = useDeferredValue(typed.trim());
  const search = useMemo(() => symbolSearch(index.items), [index]);
  const shown = useMemo(
    () => (query ? search(query) : index.items.filter((item) => !group || item.group === group)),
    [index, search, query, group],
  );
  const marginLetter = (i: number): string =>
    initialOf(shown[i]) === initialOf(shown[i - 1]) ? '' : initialOf(shown[i]);

  return (
    <>
      <Column style={[pageStyle, styles.filters]}>
        <SearchField
          label="Sembol ara"
          placeholder={`${index.items.length} sembol içinde ara`}
          value={typed}
          onChangeText={setTyped}
        />
        {!query && (
          <ChipRail label="Konu">
            <Chip label="Tümü" selected={!group} onPress={() => setGroup(undefined)} />
            {index.groups.map(({ id, name }) => (
              <Chip key={id} label={name} selected={id === group} onPress={() => setGroup(id)} />
            ))}
          </ChipRail>
        )}
      </Column>
      <List
        key={`${group} ${query}`}
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index: i }) => (
          <SymbolRow heading={item} initial={query ? null : marginLetter(i)} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="Sözlükte bulamadık"
            message="Sözcüğün yalın hâlini ya da yakın anlamlısını dene."
          />
        }
      />
    </>
  );
}

export function DictionaryScreen(): ReactNode {
  return (
    <Screen back title="Rüya Sözlüğü" scroll={false}>
      <Loaded query={useSymbolIndex()}>{(index) => <Dictionary index={index} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingVertical: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  initial: { width: 36, fontSize: 38, lineHeight: 46, textAlign: 'center' },
  words: { gap: 0 },
});
