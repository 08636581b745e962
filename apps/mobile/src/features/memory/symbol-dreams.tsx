import type { ReactNode } from 'react';
import { DreamRow } from '@/features/dreams/dream-row';
import { useArchive } from '@/features/dreams/queries';
import { openSelection } from '@/features/patterns/selection';
import { Button, Section } from '@/ui';

const SHOWN = 3;

/** On a symbol's page: her latest dreams with it. */
export function SymbolDreams({ symbol }: { symbol: string }): ReactNode {
  const { data = [], isPlaceholderData } = useArchive({ symbol });
  if (data.length === 0 || isPlaceholderData) return null;
  return (
    <Section
      title="Senin rüyalarında"
      icon="journal"
      action={
        data.length > SHOWN && (
          <Button variant="quiet" label="Tümü" onPress={() => openSelection({ symbol })} />
        )
      }
    >
      {data.slice(0, SHOWN).map((dream) => (
        <DreamRow key={dream.id} dream={dream} symbol={symbol} />
      ))}
    </Section>
  );
}
