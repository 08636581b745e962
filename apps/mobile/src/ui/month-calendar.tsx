import { addDays, dayNumber, formatMonth, monthBounds, type PlainDate, weekdayOf } from '@ruya/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { TOUCH } from './tokens';

const WEEKDAYS = ['Pzt', 'Sal', 'Çar', 'Per', 'Cum', 'Cmt', 'Paz'];

interface MonthCalendarProps {
  /** `YYYY-MM` */
  month: string;
  lastMonth: string;
  onMonthChange: (month: string) => void;
  renderDay: (date: PlainDate) => ReactNode;
}

/** A month from Monday to Sunday. It works on plain dates, so the phone's time zone can't shift one. */
export function MonthCalendar({ month, lastMonth, onMonthChange, renderDay }: MonthCalendarProps): ReactNode {
  const { first, next } = monthBounds(month);
  const days = Array.from({ length: dayNumber(next) - dayNumber(first) }, (_, i) => addDays(first, i));
  const isLast = month >= lastMonth;
  return (
    <Column gap="xs">
      <Row>
        <IconButton
          icon="back"
          label="Önceki ay"
          onPress={() => onMonthChange(addDays(first, -1).slice(0, 7))}
        />
        <Text variant="subheading" center style={styles.month}>
          {formatMonth(month)}
        </Text>
        <IconButton
          icon="forward"
          label="Sonraki ay"
          disabled={isLast}
          style={isLast && styles.unavailable}
          onPress={() => onMonthChange(next.slice(0, 7))}
        />
      </Row>
      <View style={styles.grid}>
        {WEEKDAYS.map((name) => (
          <Text
            key={name}
            variant="caption"
            tone="faint"
            center
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {name}
          </Text>
        ))}
        {WEEKDAYS.slice(0, weekdayOf(first)).map((name) => (
          <View key={`before ${name}`} style={styles.day} />
        ))}
        {days.map((date) => (
          <View key={date} style={styles.day}>
            {renderDay(date)}
          </View>
        ))}
      </View>
    </Column>
  );
}

const SEVENTH = '14.28%';

const styles = StyleSheet.create({
  month: { flex: 1 },
  unavailable: { opacity: 0.3 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: SEVENTH },
  day: { width: SEVENTH, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
