import { lowerCase, type Mood, MOOD_NAMES } from '@ruya/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useProfile } from '@/api';
import { Card, Column, IconButton, Label, Row, space, Text, useToday } from '@/ui';
import { openMoodDraft, saveMoodDraft } from './draft';
import { MoodGrid } from './mood-grid';
import { useMoodCalendar } from './queries';

export function HistoryButton(): ReactNode {
  return <IconButton icon="calendar" label="Ruh hâli geçmişi" onPress={() => router.push('/mood/history')} />;
}

/** On Home. Her pick travels in the draft, so that no address holds it. */
export function MoodCard(): ReactNode {
  const userId = useProfile().id;
  const today = useToday();
  const logged = useMoodCalendar(today.slice(0, 7)).data?.items.filter(({ moodDate }) => moodDate === today);
  const pick = (mood: Mood): void => {
    saveMoodDraft(userId, { ...openMoodDraft(userId), mood });
    router.push('/mood');
  };
  return (
    <Card style={{ paddingHorizontal: space.sm, paddingBottom: space.sm, gap: space.xs }}>
      <Row style={{ paddingLeft: space.sm }}>
        <Column grow gap="xs">
          <Label>Ruh hâlin</Label>
          <Text variant="subheading">Bugün nasılsın?</Text>
          {!!logged?.length && (
            <Text variant="caption" tone="muted">
              {`Bugün: ${lowerCase(logged.map(({ mood }) => MOOD_NAMES[mood]).join(', '))}`}
            </Text>
          )}
        </Column>
        <HistoryButton />
      </Row>
      <MoodGrid size={52} onPick={pick} />
    </Card>
  );
}
