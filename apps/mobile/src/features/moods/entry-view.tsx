import { formatDate, MOOD_NAMES, type MoodEntry, moodEntrySchema, ZODIAC } from '@ruya/core';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { match } from 'ts-pattern';
import { api, useOnline } from '@/api';
import {
  Affirmation,
  Card,
  Column,
  CrisisHelp,
  Disclaimer,
  Label,
  LoadingState,
  Medallion,
  MoodEmblem,
  Rise,
  Section,
  Text,
  Unwritten,
} from '@/ui';
import { Crystal } from './crystal';
import { showMood } from './queries';

function Interpretation({
  entry: { id, status, interpretation, signAtTime },
}: {
  entry: MoodEntry;
}): ReactNode {
  const client = useQueryClient();
  const online = useOnline();
  const retry = async (writer?: 'lexicon'): Promise<void> =>
    showMood(client, await api.post(`/moods/${id}/retry`, moodEntrySchema, { writer }));
  return (
    <Section icon="sparkle" title={`${ZODIAC[signAtTime].name} için yorum`}>
      {match(status)
        .with('pending', () => <LoadingState label={online ? 'Yorumun yazılıyor' : 'Bağlantı yok'} />)
        .with('failed', () => (
          <Unwritten
            message="Yorum bu kez hazırlanamadı. Kaydın duruyor; yeniden deneyebilirsin."
            retry={retry}
          />
        ))
        .with('ready', 'blocked', () =>
          interpretation?.split('\n\n').map((paragraph) => (
            <Text key={paragraph} variant="reading" selectable>
              {paragraph}
            </Text>
          )),
        )
        .exhaustive()}
    </Section>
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
