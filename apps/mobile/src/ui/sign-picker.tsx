import { type Sign, SIGNS, ZODIAC } from '@ruya/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, fieldStyles } from './field';
import { Icon, SignGlyph } from './icon';
import { Sheet } from './sheet';
import { Text } from './text';
import { colors, radius, space } from './tokens';
import { Touchable } from './touchable';

interface SignPickerProps {
  label: string;
  value: Sign | null;
  onChange: (sign: Sign) => void;
  hint?: string;
}

export function SignGrid({ label, value, onChange }: SignPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {SIGNS.map((sign) => (
        <Touchable
          key={sign}
          role="radio"
          aria-checked={sign === value}
          onPress={() => onChange(sign)}
          style={[styles.sign, sign === value && styles.chosen]}
        >
          <SignGlyph sign={sign} size={32} />
          <Text tone={sign === value ? 'goldLight' : 'text'}>{ZODIAC[sign].name}</Text>
        </Touchable>
      ))}
    </View>
  );
}

/** The twelve in a sheet, which closes when she has chosen. */
export function SignSheet({
  onChange,
  onClose,
  ...grid
}: SignPickerProps & { onClose: () => void }): ReactNode {
  const choose = (sign: Sign): void => {
    onClose();
    onChange(sign);
  };
  return (
    <Sheet title={grid.label} onClose={onClose}>
      <SignGrid {...grid} onChange={choose} />
    </Sheet>
  );
}

/** A field that shows the sign, and opens the twelve in a sheet. */
export function SignPicker({ label, value, onChange, hint }: SignPickerProps): ReactNode {
  const [open, setOpen] = useState(false);
  const name = value ? ZODIAC[value].name : 'Burç seç';
  return (
    <Field label={label} hint={hint}>
      <Touchable aria-label={`${label}: ${name}`} onPress={() => setOpen(true)} style={fieldStyles.well}>
        {value && <SignGlyph sign={value} size={24} />}
        <Text variant="reading" tone={value ? 'text' : 'faint'} style={styles.name}>
          {name}
        </Text>
        <Icon name="down" size={18} tone="muted" />
      </Touchable>
      {open && <SignSheet label={label} value={value} onChange={onChange} onClose={() => setOpen(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  sign: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
  chosen: { borderColor: colors.gold, backgroundColor: colors.raised },
  name: { flex: 1 },
});
