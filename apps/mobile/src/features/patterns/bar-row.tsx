import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Meter, Row, space, Text, Touchable } from '@/ui';

interface BarRowProps {
  label: string;
  figure: string;
  emblem?: ReactNode;
  /** From the left; each `share` is of the whole width. */
  parts: { color: string; share: number }[];
  onPress: () => void;
}

export function BarRow({ label, figure, emblem, parts, onPress }: BarRowProps): ReactNode {
  return (
    <Touchable aria-label={`${label}, ${figure}`} onPress={onPress} style={styles.row}>
      {emblem}
      <Column grow gap="xs">
        <Row gap="sm">
          <Column grow>
            <Text variant="strong">{label}</Text>
          </Column>
          <Text variant="caption" tone="muted" style={styles.figure}>
            {figure}
          </Text>
          <Icon name="forward" size={12} tone="faint" />
        </Row>
        <Meter parts={parts} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  figure: { flexShrink: 1, maxWidth: '60%', textAlign: 'right' },
});
