import { formatDay, type Mood, MOOD_NAMES, type PlainDate } from '@ruya/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  colors,
  MonthCalendar,
  moodColors,
  MoodEmblem,
  radius,
  space,
  Text,
  Touchable,
  useToday,
} from '@/ui';
import { useMoodCalendar } from './queries';

interface DayProps {
  date: PlainDate;
  moods: Mood[];
  selected: boolean;
  onPress: () => void;
}

/** The day's last mood as an emblem, and those before it as dots. */
function Day({ date, moods, selected, onPress }: DayProps): ReactNode {
  const last = moods.at(-1);
  const isToday = date === useToday();
  const number = (
    <Text variant="caption" tone={isToday ? 'gold' : last ? 'text' : 'faint'} maxFontSizeMultiplier={1.3}>
      {Number(date.slice(8))}
    </Text>
  );
  if (!last)
    return (
      <View style={styles.day}>
        {number}
        <View style={styles.empty} />
      </View>
    );
  return (
    <Touchable
      aria-label={`${formatDay(date)}: ${moods.map((mood) => MOOD_NAMES[mood]).join(', ')}`}
      style={[styles.day, selected && styles.selected]}
      onPress={onPress}
    >
      {number}
      <MoodEmblem mood={last} size={EMBLEM} />
      <View style={styles.dots}>
        {moods.slice(-5, -1).map((mood) => (
          <View key={mood} style={[styles.dot, { backgroundColor: moodColors[mood] }]} />
        ))}
      </View>
    </Touchable>
  );
}

interface MoodMonthProps {
  month: string;
  day: PlainDate | null;
  onChange: (month: string, day: PlainDate | null) => void;
}

export function MoodMonth({ month, day, onChange }: MoodMonthProps): ReactNode {
  const items = useMoodCalendar(month).data?.items ?? [];
  return (
    <Card style={styles.card}>
      <MonthCalendar
        month={month}
        lastMonth={useToday().slice(0, 7)}
        onMonthChange={(next) => onChange(next, null)}
        renderDay={(date) => (
          <Day
            date={date}
            moods={items.filter(({ moodDate }) => moodDate === date).map(({ mood }) => mood)}
            selected={date === day}
            onPress={() => onChange(month, date === day ? null : date)}
          />
        )}
      />
    </Card>
  );
}

const EMBLEM = 32;

const styles = StyleSheet.create({
  card: { padding: space.xs, marginBottom: space.lg },
  day: { alignItems: 'center', minHeight: 64, borderRadius: radius.md },
  selected: { backgroundColor: colors.violet },
  empty: { width: 4, height: 4, marginTop: EMBLEM / 2 - 2, borderRadius: 2, backgroundColor: colors.line },
  dots: { flexDirection: 'row', gap: 2, marginTop: 2 },
  dot: { width: 4, height: 4, borderRadius: 2 },
});
