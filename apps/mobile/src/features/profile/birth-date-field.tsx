import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Column, Field, Row, TextField } from '@/ui';

interface BirthDateFieldProps {
  /** `YYYY-MM-DD`, or as much of it as she has typed. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

const PARTS = [
  { name: 'day', label: 'Gün', digits: 2 },
  { name: 'month', label: 'Ay', digits: 2 },
  { name: 'year', label: 'Yıl', digits: 4 },
] as const;

/** Typed, since no calendar reaches 1985 as quickly; and never a `Date`, so no time zone can shift it. */
export function BirthDateField({ value, onChange, error }: BirthDateFieldProps): ReactNode {
  const [parts, setParts] = useState(() => {
    const [year = '', month = '', day = ''] = value.split('-');
    return { year, month, day };
  });
  const inputs = useRef<(TextInput | null)[]>([]);

  return (
    <Field label="Doğum tarihin" error={error}>
      <Row gap="sm">
        {PARTS.map(({ name, label, digits }, i) => (
          <Column key={name} style={{ flex: digits + 2 }}>
            <TextField
              ref={(input) => void (inputs.current[i] = input)}
              hideLabel
              label={label}
              placeholder={label}
              inputMode="numeric"
              maxLength={digits}
              style={styles.part}
              value={parts[name]}
              onChangeText={(typed) => {
                const next = { ...parts, [name]: typed.replace(/\D/g, '') };
                setParts(next);
                onChange(`${next.year}-${next.month.padStart(2, '0')}-${next.day.padStart(2, '0')}`);
                if (next[name].length === digits) inputs.current[i + 1]?.focus();
              }}
            />
          </Column>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ part: { textAlign: 'center' } });
