import { type Dream, formatDate, WEEKDAY_NAMES, weekdayOf } from '@ruya/core';
import type { ReactNode } from 'react';
import { Frontispiece } from '@/features/pictures/frontispiece';
import { Column, Label, Ornament, Text } from '@/ui';
import { titleOf } from './dream-title';

/** The head of a dream's page, under its newest picture where it has one. */
export function DreamHeading({ dream }: { dream: Dream }): ReactNode {
  return (
    <Column center gap="sm">
      {dream.status !== 'blocked' && <Frontispiece dreamId={dream.id} />}
      <Label center>{`${formatDate(dream.dreamDate)} · ${WEEKDAY_NAMES[weekdayOf(dream.dreamDate)]}`}</Label>
      <Text variant="title" center style={{ maxWidth: '100%' }}>
        {titleOf(dream)}
      </Text>
      <Ornament />
    </Column>
  );
}
