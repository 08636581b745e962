import { formatDay, MOOD_NAMES, type MoodEntry, type PlainDate } from '@ruya/core';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AdBanner } from '@/features/ads';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Label,
  MoodEmblem,
  PagedList,
  Row,
  Screen,
  space,
  Text,
  useToday,
} from '@/ui';
import { MoodMonth } from './mood-month';
import { useMoodHistory } from './queries';

function EntryRow({ entry: { id, mood, moodDate, note, affirmation } }: { entry: MoodEntry }): ReactNode {
  return (
    <Card testID="mood-row" style={styles.row} onPress={() => router.push(`/mood/${id}`)}>
      <Row>
        <MoodEmblem mood={mood} size={56} />
        <Column grow gap="xs">
          <Label>{formatDay(moodDate)}</Label>
          <Text variant="subheading">{MOOD_NAMES[mood]}</Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {note?.replaceAll('\n\n', ' · ') ?? affirmation}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function HistoryScreen(): ReactNode {
  const thisMonth = useToday().slice(0, 7);
  const [{ month, day }, setShown] = useState({ month: thisMonth, day: null as PlainDate | null });
  const history = useMoodHistory(month);
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = history;

  // The day that she tapped may lie in a page that has not been fetched yet.
  const seeking = day !== null && hasNextPage && (data?.at(-1)?.moodDate ?? day) >= day;
  useEffect(() => {
    if (seeking && !isFetching && !isError) void fetchNextPage();
  }, [seeking, isFetching, isError, fetchNextPage]);

  const ofDay = data?.filter(({ moodDate }) => moodDate === day) ?? [];
  const otherwise = seeking ? undefined : data;
  const entries = ofDay.length > 0 ? ofDay : otherwise;
  return (
    <Screen back title="Ruh hâli geçmişin" scroll={false}>
      <PagedList
        // One day's entries have no next page.
        pages={{ ...history, hasNextPage: hasNextPage && !day }}
        rows={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <EntryRow entry={item} />}
        header={<MoodMonth month={month} day={day} onChange={(month, day) => setShown({ month, day })} />}
        footer={<AdBanner place="/mood/history" rows={entries?.length} />}
        empty={
          <EmptyState
            art={<MoodEmblem mood="peaceful" size={72} />}
            title="Bu ayda kayıt yok"
            message="Seçtiğin her ruh hâli takvimde kendi gününe yerleşir."
          >
            <Button label="Bugün nasılsın?" onPress={() => router.navigate('/mood')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: space.md, padding: space.md } });
