import type { ReactNode } from 'react';
import { Ornament } from './art/ornament';
import { Card } from './card';
import { Rise } from './motion';
import { Text } from './text';

export function Affirmation({ children }: { children: string }): ReactNode {
  return (
    <Rise>
      <Card gilded>
        <Text variant="heading" tone="gold" center>
          Olumlama
        </Text>
        <Ornament />
        <Text variant="quote" tone="goldLight" center selectable>
          {children}
        </Text>
      </Card>
    </Rise>
  );
}
