import { formatDay, turkeyInstant, WEEKDAY_NAMES, weekdayOf } from '@ruya/core';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useProfile } from '@/api';
import { Column, Label, space, Text, useToday } from '@/ui';

const GREETINGS = [
  ['22:00', 'İyi geceler'],
  ['18:00', 'İyi akşamlar'],
  ['12:00', 'İyi günler'],
  ['05:00', 'Günaydın'],
] as const;

export function Greeting(): ReactNode {
  const { displayName } = useProfile();
  const today = useToday();
  useIsFocused(); // Greets by the hour each time she comes back.
  const greeting = GREETINGS.find(([from]) => turkeyInstant(today, from) <= new Date())?.[1] ?? 'İyi geceler';
  return (
    <Column gap="xs" style={{ paddingTop: space.md }}>
      <Label>{`${formatDay(today)} · ${WEEKDAY_NAMES[weekdayOf(today)]}`}</Label>
      <Text variant="title">{`${greeting}, ${displayName}`}</Text>
    </Column>
  );
}
