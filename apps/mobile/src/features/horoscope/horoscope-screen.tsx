import { horoscopeParamsSchema, type Sign, ZODIAC } from '@ruya/core';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useProfile } from '@/api';
import { Icon, Loaded, Row, Screen, Segmented, SignGlyph, SignSheet, space, Text, Touchable } from '@/ui';
import { useHoroscope } from './queries';
import { Reading } from './reading';

const PERIOD_OPTIONS = [
  { value: 'daily', label: 'Günlük' },
  { value: 'weekly', label: 'Haftalık' },
] as const;

function SignSelector({ sign, onChange }: { sign: Sign; onChange: (sign: Sign) => void }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Burç: ${ZODIAC[sign].name}`}
        onPress={() => setOpen(true)}
        style={{ justifyContent: 'center', paddingHorizontal: space.md }}
      >
        <Row gap="sm">
          <SignGlyph sign={sign} />
          <Text variant="strong" tone="goldLight">
            {ZODIAC[sign].name}
          </Text>
          <Icon name="down" size={16} tone="muted" />
        </Row>
      </Touchable>
      {open && <SignSheet label="Burç seç" value={sign} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}

/** `/horoscope?sign=leo&period=weekly`; by default her own sign's day. */
export function HoroscopeScreen(): ReactNode {
  const params = useLocalSearchParams();
  const { shape } = horoscopeParamsSchema;
  const sign = shape.sign.catch(useProfile().sign).parse(params.sign);
  const period = shape.period.catch('daily').parse(params.period);
  const query = useHoroscope(sign, period);
  return (
    <Screen
      back
      title="Burçlar"
      actions={<SignSelector sign={sign} onChange={(chosen) => router.setParams({ sign: chosen })} />}
    >
      <Segmented
        label="Dönem"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={(chosen) => router.setParams({ period: chosen })}
      />
      <Loaded query={query}>{(horoscope) => <Reading horoscope={horoscope} />}</Loaded>
    </Screen>
  );
}
