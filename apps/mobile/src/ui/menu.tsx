import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Label, Text } from './text';
import { colors, radius, space } from './tokens';
import { Touchable } from './touchable';

interface RowWordsProps {
  icon?: IconName;
  label: string;
  hint?: string;
  danger?: boolean;
}

/** The badge and words of a menu's row or a switch. */
export function RowWords({ icon, label, hint, danger }: RowWordsProps): ReactNode {
  return (
    <Row grow>
      {icon && (
        <View style={[styles.badge, danger && styles.dangerBadge]}>
          <Icon name={icon} tone={danger ? 'danger' : 'gold'} size={20} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="strong" tone={danger ? 'danger' : 'text'}>
          {label}
        </Text>
        {hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </View>
    </Row>
  );
}

/** A row that leads somewhere. Several stand together in a `Menu`. */
export function MenuRow({ onPress, ...words }: RowWordsProps & { onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowWords {...words} />
      <Icon name="forward" tone="faint" size={16} />
    </Touchable>
  );
}

export function Menu({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Label role="heading" aria-level={2} style={styles.title}>
        {title}
      </Label>
      <Card>{children}</Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { paddingLeft: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  badge: {
    padding: 9,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  dangerBadge: { backgroundColor: colors.dangerWash, borderColor: colors.dangerWash },
  words: { flex: 1 },
});
