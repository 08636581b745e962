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
        {action && <View style={styles.action}>{action}</View>}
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
  heading: { flexShrink: 1 },
  // A quiet button's words end where the cards do.
  action: { marginRight: -space.md },
  rule: { flex: 1, height: 1, marginLeft: space.xs, marginTop: space.xs, backgroundColor: colors.line },
});
