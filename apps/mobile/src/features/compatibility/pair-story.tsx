import { type Compatibility, ZODIAC } from '@ruya/core';
import type { ReactNode } from 'react';
import { StoryText } from '@/features/story';
import { Column, Icon, Row } from '@/ui';
import { Gauge } from './gauge';
import { SignMedal } from './sign-seat';

export function PairStory({ pair: { signA, signB, score, headline } }: { pair: Compatibility }): ReactNode {
  return (
    <Column gap="xs">
      <Row center gap="sm">
        <SignMedal sign={signA} size={116} />
        <Icon name="heart" size={20} filled />
        <SignMedal sign={signB} size={116} />
      </Row>
      <StoryText variant="title">{`${ZODIAC[signA].name} ve ${ZODIAC[signB].name}`}</StoryText>
      <Gauge score={score} width={250} />
      <StoryText variant="quote" tone="goldLight">
        {headline}
      </StoryText>
    </Column>
  );
}
