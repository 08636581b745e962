import { formatDate, MOOD_NAMES, type MoodEntry, moodEntrySchema } from '@ruya/core';
import type { ReactNode } from 'react';
import { useRetry } from '@/api';
import {
  Affirmation,
  AwaitedText,
  Card,
  Column,
  CrisisHelp,
  Disclaimer,
  Label,
  Medallion,
  MoodEmblem,
  Rise,
  Section,
  Text,
} from '@/ui';
import { Crystal } from './crystal';
import { showMood } from './queries';

function Interpretation({ entry }: { entry: MoodEntry }): ReactNode {
  const retry = useRetry(`/moods/${entry.id}`, moodEntrySchema, showMood);
  return (
    <AwaitedText
      record={entry}
      text={entry.interpretation}
      failure="Yorum bu kez hazırlanamadı. Kaydın duruyor; yeniden deneyebilirsin."
      retry={retry}
    />
  );
}

function CrystalPart({ entry: { crystal, crystalLook, crystalMeaning } }: { entry: MoodEntry }): ReactNode {
  return (
    <Section icon="crystal" title="Kristalin">
      <Column center gap="sm">
        {crystalLook && <Crystal look={crystalLook} size={220} />}
        <Text variant="title" tone="goldLight" center aria-level={3}>
          {crystal}
        </Text>
        <Text variant="reading" center>
          {crystalMeaning}
        </Text>
        <Text variant="caption" tone="faint" center>
          Kristal yalnızca bir simgedir, şifa vermez. Edinmen de gerekmez; aklında tutman yeter.
        </Text>
      </Column>
    </Section>
  );
}

/** After a crisis note the help comes first. A reading that she had been given before it stays below. */
export function EntryView({ entry }: { entry: MoodEntry }): ReactNode {
  const { id, mood, moodDate, note, status, interpretation, affirmation, writer } = entry;
  return (
    <>
      {status === 'blocked' ? (
        <CrisisHelp />
      ) : (
        <Rise>
          <Column center gap="xs">
            <Medallion size={176}>
              <MoodEmblem mood={mood} size={96} />
            </Medallion>
            <Text variant="title" center>
              {MOOD_NAMES[mood]}
            </Text>
            <Label center>{formatDate(moodDate)}</Label>
          </Column>
        </Rise>
      )}
      {note && (
        <Card>
          <Label tone="muted">Notun</Label>
          <Text selectable>{note}</Text>
        </Card>
      )}
      {(status !== 'blocked' || interpretation) && (
        <>
          <Interpretation entry={entry} />
          {affirmation && <Affirmation>{affirmation}</Affirmation>}
          <CrystalPart entry={entry} />
          <Disclaimer writer={writer} subject={interpretation ? { kind: 'mood', id } : undefined} />
        </>
      )}
    </>
  );
}
