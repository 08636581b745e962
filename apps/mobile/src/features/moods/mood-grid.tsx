import { type Mood, MOOD_NAMES, MOODS } from '@ruya/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { nudge } from '@/device/haptics';
import { colors, fonts, MoodEmblem, radius, space, Text, Touchable, useLargeText } from '@/ui';

interface MoodGridProps {
  size: number;
  /** Given, the moods are the options of one choice; left out, each is a button. */
  value?: Mood | null;
  onPick: (mood: Mood) => void;
}

export function MoodGrid({ size, value, onPick }: MoodGridProps): ReactNode {
  const { width } = useWindowDimensions();
  const largeText = useLargeText();
  const isChoice = value !== undefined;
  return (
    <View
      role={isChoice ? 'radiogroup' : undefined}
      aria-label={isChoice ? 'Ruh hâlin' : undefined}
      style={styles.grid}
    >
      {MOODS.map((mood) => (
        <Touchable
          key={mood}
          role={isChoice ? 'radio' : 'button'}
          aria-checked={isChoice ? mood === value : undefined}
          style={[styles.mood, { width: largeText ? '50%' : '25%' }, mood === value && styles.chosen]}
          onPress={() => {
            nudge();
            onPick(mood);
          }}
        >
          <MoodEmblem mood={mood} size={Math.min(size, width / 5.6)} />
          <Text variant="caption" tone={mood === value ? 'goldLight' : 'muted'} style={styles.name}>
            {MOOD_NAMES[mood]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  mood: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.gold, backgroundColor: colors.raised },
  name: { fontFamily: fonts.bold },
});
