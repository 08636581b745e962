import {
  dayNumber,
  DREAM_TONE_NAMES,
  DREAM_TONES,
  type DreamTone,
  MONTH_NAMES,
  type Patterns,
  type ToneCounts,
} from '@ruya/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Rect } from 'react-native-svg';
import { arch, Canvas, colors, radius, Row, space, Text, Touchable } from '@/ui';
import { daysOf, type Selection } from './selection';
import { TONE_COLORS, tonesInWords, totalOf } from './tones';

/** The dome is ornament and stays empty, so that each tone's area is true to its count. */
const PILLAR = { width: 32, dome: 18, lowest: 6, highest: 130 };

/** A period is named by its beginning: a week by its day, and a longer one by its month and year. */
function labelOf(from: string, isWeek: boolean): string {
  const month = MONTH_NAMES[Number(from.slice(5, 7)) - 1]?.slice(0, 3);
  return isWeek ? `${Number(from.slice(8))}\n${month}` : `${month}\n${from.slice(0, 4)}`;
}

function Pillar({ tones, most }: { tones: ToneCounts; most: number }): ReactNode {
  const total = totalOf(tones);
  const height = Math.max(PILLAR.lowest, Math.round((PILLAR.highest * total) / most));
  const unit = height / total;
  const tops = { bright: 0, neutral: tones.bright * unit, dark: (tones.bright + tones.neutral) * unit };
  const { width, dome } = PILLAR;
  return (
    <Canvas box={[width, dome + height]} width={width}>
      {({ foil }) => (
        <>
          {DREAM_TONES.map((tone) => (
            <Rect
              key={tone}
              x={0.5}
              y={dome + tops[tone]}
              width={width - 1}
              height={tones[tone] * unit}
              fill={tone === 'bright' ? foil : TONE_COLORS[tone]}
            />
          ))}
          <Path
            d={arch(0.5, 0.5, width - 1, dome + height)}
            fill="none"
            stroke={colors.gold}
            strokeWidth={0.7}
          />
        </>
      )}
    </Canvas>
  );
}

interface ToneChartProps {
  periods: Patterns['periods'];
  onPress: (selection: Selection) => void;
}

/** An arcade with an arch for each period, as tall as its dreams are many. */
export function ToneChart({ periods, onPress }: ToneChartProps): ReactNode {
  const most = Math.max(...periods.map(({ tones }) => totalOf(tones)));
  const isWeek = periods.every(({ from, to }) => dayNumber(to) - dayNumber(from) < 7);
  const countOf = (tone: DreamTone): number => periods.reduce((sum, { tones }) => sum + tones[tone], 0);
  return (
    <>
      <View style={styles.arcade}>
        {periods.map(({ from, to, tones }) => {
          const total = totalOf(tones);
          return (
            <Touchable
              key={from}
              aria-label={`${daysOf({ from, to })}: ${tonesInWords(tones) || 'rüya yok'}`}
              disabled={total === 0}
              onPress={() => onPress({ from, to })}
              style={styles.period}
            >
              <Text variant="caption" tone={total ? 'text' : 'faint'} maxFontSizeMultiplier={1.3}>
                {total}
              </Text>
              {total > 0 && <Pillar tones={tones} most={most} />}
              <Text variant="caption" tone="muted" center maxFontSizeMultiplier={1.3} style={styles.label}>
                {labelOf(from, isWeek)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Row wrap center>
        {DREAM_TONES.map((tone) => (
          <Touchable
            key={tone}
            disabled={countOf(tone) === 0}
            onPress={() => onPress({ tone })}
            style={styles.key}
          >
            <View style={[styles.swatch, { backgroundColor: TONE_COLORS[tone] }]} />
            <Text variant="caption">{`${DREAM_TONE_NAMES[tone]} ${countOf(tone)}`}</Text>
          </Touchable>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  arcade: { flexDirection: 'row', alignItems: 'flex-end' },
  period: { flex: 1, alignItems: 'center' },
  label: { alignSelf: 'stretch', paddingTop: space.xs, borderTopWidth: 1, borderColor: colors.goldDeep },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: space.xs },
  swatch: { width: 12, height: 12, borderRadius: radius.round, borderWidth: 0.7, borderColor: colors.gold },
});
