import { type Sign, SIGNS, ZODIAC } from '@ruya/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SignGlyph } from './icon';
import { Sheet } from './sheet';
import { Text } from './text';
import { colors, radius, space } from './tokens';
import { Touchable } from './touchable';

interface SignPickerProps {
  label: string;
  value: Sign | null;
  onChange: (sign: Sign) => void;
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
});
