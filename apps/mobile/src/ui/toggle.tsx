import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { RowWords } from './menu';
import { Text } from './text';
import { colors, radius, space } from './tokens';
import { Touchable } from './touchable';

interface ToggleProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  /** A `checkbox` gives consent; a `switch` turns something on. */
  role?: 'switch' | 'checkbox';
  disabled?: boolean;
}

export function Toggle({
  label,
  hint,
  icon,
  value,
  onChange,
  role = 'switch',
  disabled,
}: ToggleProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {role === 'checkbox' && (
        <View style={[styles.box, value && styles.on]}>
          {value && <Icon name="check" tone="onGold" size={18} />}
        </View>
      )}
      {role === 'switch' ? (
        <RowWords icon={icon} label={label} hint={hint} />
      ) : (
        <View style={styles.words}>
          <Text>{label}</Text>
          {hint && (
            <Text variant="caption" tone="muted">
              {hint}
            </Text>
          )}
        </View>
      )}
      {role === 'switch' && (
        <View style={[styles.track, value && styles.on, value && styles.slid]}>
          <View style={[styles.knob, value && styles.darkKnob]}>
            {value && <Icon name="sparkle" size={12} filled />}
          </View>
        </View>
      )}
    </Touchable>
  );
}

const outlined = { borderWidth: 1, borderColor: colors.edge, backgroundColor: colors.well };
const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  box: { ...outlined, ...centered, width: 26, height: 26, borderRadius: radius.sm },
  track: { ...outlined, width: 52, padding: 3, borderRadius: radius.round },
  on: { borderColor: colors.gold, backgroundColor: colors.gold },
  slid: { alignItems: 'flex-end' },
  knob: { ...centered, width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.faint },
  darkKnob: { backgroundColor: colors.onGold },
});
