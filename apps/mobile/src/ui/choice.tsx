import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { colors, fonts, radius, space } from './tokens';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Given, the chip is one option of several; left out, it is a plain button. */
  selected?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, selected, onPress }: ChipProps): ReactNode {
  const tone = selected ? 'goldLight' : 'muted';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.chosen]}
    >
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <Text tone={tone} style={styles.chipLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface OptionsProps<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | null;
  onChange: (value: T) => void;
}

export function ChipGroup<T extends string>({ label, options, value, onChange }: OptionsProps<T>): ReactNode {
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/** Switches between two to four views of a screen. */
export function Segmented<T extends string>({ label, options, value, onChange }: OptionsProps<T>): ReactNode {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.chosen]}
        >
          <Text variant="strong" tone={option.value === value ? 'goldLight' : 'muted'} center>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chipLabel: { flexShrink: 1, fontFamily: fonts.bold, fontSize: 15 },
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: 26,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.gold, backgroundColor: colors.raised },
});
