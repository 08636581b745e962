import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Wash } from './art/canvas';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { colors, radius, space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface CardProps extends Pick<TouchableProps, 'onPress' | 'style' | 'children' | 'aria-label' | 'testID'> {
  /** A lit ground and a double gold frame, for what is to be treasured. */
  gilded?: boolean;
}

/** With `onPress` the whole card is a button. */
export function Card({ gilded, style, children, ...props }: CardProps): ReactNode {
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame style={[styles.card, gilded && styles.gilded, style]} {...props}>
      {gilded && <Wash from={colors.raised} to={colors.well} />}
      {gilded && <View style={styles.innerFrame} />}
      {children}
    </Frame>
  );
}

interface MenuRowProps {
  icon: IconName;
  label: string;
  hint?: string;
  danger?: boolean;
  onPress: () => void;
}

/** A row that leads somewhere. Several stand together in one `Card`. */
export function MenuRow({ icon, label, hint, danger, onPress }: MenuRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.menuRow}>
      <Row>
        <View style={[styles.badge, danger && styles.dangerBadge]}>
          <Icon name={icon} tone={danger ? 'danger' : 'gold'} size={20} />
        </View>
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
        <Icon name="forward" tone="faint" size={16} />
      </Row>
    </Touchable>
  );
}

interface SectionProps {
  title: string;
  icon?: IconName;
  /** At the end of the heading's line. */
  action?: ReactNode;
  children: ReactNode;
}

/** A heading with a rule running out from it, over its content. */
export function Section({ title, icon, action, children }: SectionProps): ReactNode {
  return (
    <Column>
      <Row gap="sm">
        {icon && <Icon name={icon} size={20} />}
        <Text variant="heading" tone="goldLight" style={styles.heading}>
          {title}
        </Text>
        <View style={styles.rule} />
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  gilded: { borderColor: colors.goldDeep, padding: space.xl },
  innerFrame: {
    position: 'absolute',
    inset: 5,
    borderRadius: radius.lg - 5,
    borderWidth: 1,
    borderColor: colors.line,
    pointerEvents: 'none',
  },
  menuRow: { justifyContent: 'center' },
  badge: { padding: 9, borderRadius: radius.round, backgroundColor: colors.goldWash },
  dangerBadge: { backgroundColor: colors.dangerWash },
  words: { flex: 1 },
  heading: { flexShrink: 1 },
  rule: { flex: 1, height: 1, marginLeft: space.xs, marginTop: space.xs, backgroundColor: colors.line },
});
