import { addDays, formatDate, formatDay, type PlainDate } from '@ruya/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, colors, MonthCalendar, radius, Row, Sheet, Text, Touchable, useToday } from '@/ui';

interface DreamDateFieldProps {
  value: PlainDate;
  onChange: (date: PlainDate) => void;
}

export function DreamDateField({ value, onChange }: DreamDateFieldProps): ReactNode {
  const today = useToday();
  const yesterday = addDays(today, -1);
  const earlier = value < yesterday;
  const [openMonth, setOpenMonth] = useState<string | null>(null);

  const renderDay = (date: PlainDate): ReactNode => (
    <Touchable
      aria-label={formatDate(date)}
      disabled={date > today}
      style={[styles.day, date === value && styles.chosen, date > today && styles.ahead]}
      onPress={() => {
        setOpenMonth(null);
        onChange(date);
      }}
    >
      <Text tone={date === value ? 'onGold' : 'text'}>{Number(date.slice(8))}</Text>
    </Touchable>
  );

  return (
    <Row wrap gap="sm" role="radiogroup" aria-label="Rüyanın tarihi">
      <Chip label="Bugün" selected={value === today} onPress={() => onChange(today)} />
      <Chip label="Dün" selected={value === yesterday} onPress={() => onChange(yesterday)} />
      <Chip
        icon="calendar"
        label={earlier ? formatDay(value) : 'Başka gün'}
        selected={earlier}
        onPress={() => setOpenMonth(value.slice(0, 7))}
      />
      {openMonth && (
        <Sheet title="Ne zaman gördün?" onClose={() => setOpenMonth(null)}>
          <MonthCalendar
            month={openMonth}
            lastMonth={today.slice(0, 7)}
            onMonthChange={setOpenMonth}
            renderDay={renderDay}
          />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  chosen: { backgroundColor: colors.gold },
  ahead: { opacity: 0.3 },
});
