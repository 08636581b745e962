import { type DreamCalendar as Days, formatDate, MOON_PHASE_NAMES, moonOn, type PlainDate } from '@ruya/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  colors,
  FailureNotice,
  fonts,
  MonthCalendar,
  Moon,
  radius,
  Section,
  Text,
  Touchable,
  useToday,
} from '@/ui';
import { useDreamCalendar } from './queries';
import { openSelection } from './selection';
import { TONE_COLORS } from './tones';

function Night({ date, dreamt }: { date: PlainDate; dreamt?: Days['days'][number] }): ReactNode {
  const { angle, phase } = moonOn(date);
  const Frame = dreamt ? Touchable : View;
  return (
    <Frame
      accessible
      role={dreamt ? 'button' : 'img'}
      aria-label={`${formatDate(date)}, ${MOON_PHASE_NAMES[phase]}${dreamt ? `, ${dreamt.count} rüya` : ''}`}
      {...(dreamt && { onPress: () => openSelection({ from: date, to: date }) })}
      style={styles.night}
    >
      <View style={[styles.niche, dreamt && styles.lit]}>
        <View style={!dreamt && styles.dim}>
          <Moon angle={angle} size={20} />
        </View>
        <Text
          variant="caption"
          tone={dreamt ? 'goldLight' : 'faint'}
          maxFontSizeMultiplier={1.4}
          style={dreamt && styles.bold}
        >
          {Number(date.slice(8))}
        </Text>
        <View style={[styles.sill, dreamt?.tone && { backgroundColor: TONE_COLORS[dreamt.tone] }]} />
      </View>
    </Frame>
  );
}

/** A month of Moons. A night with a dream is a lit window, whose sill has the colour of the dream's tone. */
export function DreamCalendar(): ReactNode {
  const lastMonth = useToday().slice(0, 7);
  const [month, setMonth] = useState(lastMonth);
  const { data, error } = useDreamCalendar(month);
  return (
    <Section title="Ay ve gecelerin" icon="moon">
      <MonthCalendar
        month={month}
        lastMonth={lastMonth}
        onMonthChange={setMonth}
        renderDay={(date) => <Night date={date} dreamt={data?.days.find((day) => day.date === date)} />}
      />
      {data ? (
        <Text variant="caption" tone="muted" center>
          {data.days.length > 0
            ? `Bu ayın ${data.days.length} gecesi defterinde. Okumak için ışıklı bir güne dokun.`
            : 'Defterinde bu aya ait rüya yok.'}
        </Text>
      ) : (
        <FailureNotice error={error} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  night: { paddingVertical: 3, alignItems: 'center' },
  niche: {
    width: 36,
    alignItems: 'center',
    paddingTop: 7,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.sm / 2,
    borderTopLeftRadius: 18,
    borderTopRightRadius: 18,
    overflow: 'hidden',
  },
  lit: { borderColor: colors.goldDeep, backgroundColor: colors.dusk },
  dim: { opacity: 0.55 },
  bold: { fontFamily: fonts.bold },
  sill: { alignSelf: 'stretch', height: 4 },
});
