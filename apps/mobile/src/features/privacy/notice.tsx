import { controllerSchema } from '@ruya/core';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { KEEP_OFFLINE, send } from '@/api';
import { Button, Card, Column, FailureNotice, Label, Screen, Section, Sheet, Text } from '@/ui';
import { NOTICE_OPENING, NOTICE_PARTS, type NoticePart } from './notice-text';

/** Who runs this server, as its settings say. */
export function Controller(): ReactNode {
  const { data, error } = useQuery({
    queryKey: ['controller'],
    queryFn: () => send({ method: 'GET', path: '/privacy', reply: controllerSchema }),
    meta: KEEP_OFFLINE,
  });
  const details = data && [data.address, data.email, data.hosting && `Sunucular: ${data.hosting}`];
  return (
    <Card>
      <Label>Veri sorumlusu</Label>
      {data ? (
        <Column gap="xs">
          <Text variant="strong" selectable>
            {data.name ?? 'Bu sunucuyu işleten kişi ya da kuruluş. Adını henüz buraya eklememiş.'}
          </Text>
          {details?.filter(Boolean).map((detail) => (
            <Text key={detail} tone="muted" selectable>
              {detail}
            </Text>
          ))}
        </Column>
      ) : error ? (
        <FailureNotice error={error} />
      ) : (
        <Text tone="muted">Yükleniyor</Text>
      )}
    </Card>
  );
}

function Part({ title, passages }: NoticePart): ReactNode {
  return (
    <Section title={title}>
      {passages.map((passage, at) => (
        <Column key={at} gap="xs">
          {typeof passage !== 'string' && <Text variant="strong">{passage[0]}</Text>}
          <Text tone="muted">{typeof passage === 'string' ? passage : passage[1]}</Text>
        </Column>
      ))}
    </Section>
  );
}

function NoticeText(): ReactNode {
  return (
    <Column gap="xl">
      <Text variant="reading">{NOTICE_OPENING}</Text>
      <Controller />
      {NOTICE_PARTS.map((part) => (
        <Part key={part.title} {...part} />
      ))}
    </Column>
  );
}

const TITLE = 'Aydınlatma metni';

/** At `/privacy`, open to anyone. */
export function NoticeScreen(): ReactNode {
  return (
    <Screen back title={TITLE}>
      <NoticeText />
    </Screen>
  );
}

/** A sheet, so that a half-filled form stays behind it. */
export function PrivacySheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title={TITLE} onClose={onClose}>
      <NoticeText />
      <Button variant="outline" label="Tamam" onPress={onClose} />
    </Sheet>
  );
}

export function PrivacyLink(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="quiet" label="Aydınlatma metnini oku" onPress={() => setOpen(true)} />
      {open && <PrivacySheet onClose={() => setOpen(false)} />}
    </>
  );
}
