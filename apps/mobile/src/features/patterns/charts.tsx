import { DREAM_TONES, FEELING_NAMES, MOOD_NAMES, type Patterns } from '@ruya/core';
import type { ReactNode } from 'react';
import { colors, Column, Label, MoodEmblem, Section, Text } from '@/ui';
import { BarRow } from './bar-row';
import { Constellation } from './constellation';
import { openSelection, type Selection } from './selection';
import { ToneChart } from './tone-chart';
import { TONE_COLORS, tonesInWords, totalOf } from './tones';

/** With fewer dreams a chart would show chance, and look like a finding. */
const FEWEST = { tones: 5, ofMood: 3 };
const MOST_FEELINGS = 5;

interface ChartProps {
  patterns: Patterns;
}

const open = ({ from, to }: Patterns, selection: Selection): void =>
  openSelection({ from, to, ...selection });

export function RecurringSymbols({ patterns }: ChartProps): ReactNode {
  return (
    <Section title="Tekrar eden semboller" icon="constellation">
      {patterns.symbols.length > 0 ? (
        <Constellation symbols={patterns.symbols} onPress={(symbol) => open(patterns, { symbol })} />
      ) : (
        <Text tone="muted">
          Henüz tekrar eden bir sembol yok. İki rüyanda geçen her sembol burada bir yıldız olur.
        </Text>
      )}
    </Section>
  );
}

export function Feelings({ patterns }: ChartProps): ReactNode {
  const { periods, feelings } = patterns;
  const toned = periods.reduce((sum, { tones }) => sum + totalOf(tones), 0);
  return (
    <Section title="Rüyalarının havası" icon="heart">
      {toned < FEWEST.tones ? (
        <Text tone="muted">{`Zaman içindeki değişimi göstermek için en az ${FEWEST.tones} rüya gerekiyor; bu dönemde ${toned} tane var.`}</Text>
      ) : (
        <>
          <Text variant="caption" tone="muted">
            Yazdığın duygulardan, duygu yazmadıysan sembollerden edindiğimiz bir izlenim.
          </Text>
          <ToneChart periods={periods} onPress={(selection) => open(patterns, selection)} />
        </>
      )}
      {feelings.length > 0 && (
        <Column gap="xs">
          <Label>Adını koyduğun duygular</Label>
          {feelings.slice(0, MOST_FEELINGS).map(({ feeling, count }) => (
            <BarRow
              key={feeling}
              label={FEELING_NAMES[feeling]}
              figure={`${count} rüya`}
              parts={[
                { color: colors.goldDeep, share: count / Math.max(FEWEST.tones, feelings[0]?.count ?? 0) },
              ]}
              onPress={() => open(patterns, { feeling })}
            />
          ))}
        </Column>
      )}
    </Section>
  );
}

export function MoodsBesideDreams({ patterns }: ChartProps): ReactNode {
  const shown = patterns.moods.filter(({ tones }) => totalOf(tones) > 0);
  const isThin = shown.some(({ tones }) => totalOf(tones) < FEWEST.ofMood);
  const most = Math.max(FEWEST.ofMood, ...shown.map(({ tones }) => totalOf(tones)));
  return (
    <Section title="Ruh hâlin ve rüyaların" icon="sun">
      {shown.length === 0 ? (
        <Text tone="muted">
          Rüyanı yazdığın gün ruh hâlini de seçersen, ikisini burada yan yana görürsün.
        </Text>
      ) : (
        <Column gap="xs">
          {shown.map(({ mood, tones }) => (
            <BarRow
              key={mood}
              emblem={<MoodEmblem mood={mood} size={36} />}
              label={`${MOOD_NAMES[mood]} günler`}
              figure={tonesInWords(tones)}
              parts={DREAM_TONES.map((tone) => ({ color: TONE_COLORS[tone], share: tones[tone] / most }))}
              onPress={() => open(patterns, { mood })}
            />
          ))}
          <Text variant="caption" tone="muted">
            {`Aynı güne düşmeleri, birinin ötekine yol açtığını göstermez.${isThin ? ' Bir iki rüyadan sonuç çıkarmak için de henüz erken.' : ''}`}
          </Text>
        </Column>
      )}
    </Section>
  );
}
