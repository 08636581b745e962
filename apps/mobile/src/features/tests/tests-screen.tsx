import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AdBanner } from '@/features/ads';
import { Button, Chip, ChipRail, EmptyState, List, Loaded, pageStyle, Screen, space } from '@/ui';
import { useLatestResults, useResults, useTests } from './queries';
import { shelvesOf } from './shelves';
import { TestShelf } from './test-shelf';

export function TestsScreen(): ReactNode {
  const tests = useTests();
  const latest = useLatestResults();
  // Fetched here, so that her newest results can be read offline.
  useResults();
  const [picked, setPicked] = useState<string | null>(null);
  const groups = tests.data?.groups ?? [];
  const group = groups.some(({ id }) => id === picked) ? picked : null;
  const toResults = (
    <Button variant="quiet" icon="journal" label="Sonuçların" onPress={() => router.push('/results')} />
  );
  return (
    <Screen title="Testler" scroll={false} actions={toResults}>
      {groups.length > 1 && (
        <View style={[pageStyle, styles.groups]}>
          <ChipRail label="Test grupları">
            {[{ id: null, name: 'Tümü' }, ...groups].map(({ id, name }) => (
              <Chip key={name} label={name} selected={id === group} onPress={() => setPicked(id)} />
            ))}
          </ChipRail>
        </View>
      )}
      <List
        key={group}
        data={tests.data ? shelvesOf(tests.data, group) : []}
        extraData={latest}
        getItemType={({ heading }) => (heading ? 'first' : 'later')}
        renderItem={({ item }) => <TestShelf shelf={item} latest={latest} />}
        ListFooterComponent={<AdBanner place="/tests" rows={tests.data?.items.length} />}
        ListEmptyComponent={
          <Loaded query={tests}>
            {() => (
              <EmptyState icon="crystal" title="Şu an test yok" message="Daha sonra yeniden uğrar mısın?" />
            )}
          </Loaded>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ groups: { paddingBottom: space.sm } });
