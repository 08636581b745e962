import { DREAM_TEXT, hasCrisisWording, newDreamSchema, textLength } from '@ruya/core';
import type { ReactNode } from 'react';
import { Column, CrisisHelp, HelpForUnsendable, Notice, Row, Text, useSettled, WRITING_PAUSE_MS } from '@/ui';

/** Under the field, once she pauses on a text too short or long to send. Crisis wording gets help even then. */
export function LengthNudge({ text }: { text: string }): ReactNode {
  const paused = useSettled(text, WRITING_PAUSE_MS);
  const isShort = (each: string): boolean => each.trim() !== '' && textLength(each) < DREAM_TEXT.min;
  if (textLength(text) > DREAM_TEXT.max) return <HelpForUnsendable text={text} />;
  if (!isShort(text) || !isShort(paused)) return null;
  if (hasCrisisWording(paused)) return <CrisisHelp />;
  return (
    <Notice icon="sparkle" message="Biraz daha anlatır mısın? Neredeydin, yanında kim vardı, ne hissettin?" />
  );
}

/** Above "Yorumla": why the text can't be sent yet, or that it is safe; and its length. */
export function TextStatus({ text, saved }: { text: string; saved: boolean }): ReactNode {
  const length = textLength(text);
  const problem = newDreamSchema.shape.text.safeParse(text).error?.issues[0]?.message;
  const alarming = !saved || (problem !== undefined && length >= DREAM_TEXT.min);
  return (
    <Row>
      <Column grow>
        <Text variant="caption" tone={alarming ? 'danger' : 'muted'} aria-live="polite">
          {problem ?? (saved ? 'Taslağın kaydedildi' : 'Cihazda yer yok; taslak kaydedilemedi')}
        </Text>
      </Column>
      <Text
        variant="caption"
        tone={length > DREAM_TEXT.max ? 'danger' : 'faint'}
      >{`${length} / ${DREAM_TEXT.max}`}</Text>
    </Row>
  );
}
