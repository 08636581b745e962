import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Wash } from './art/canvas';
import { Card } from './card';
import { Column, Row, useLargeText } from './layout';
import { Text } from './text';
import { colors, space } from './tokens';

interface ArtCardProps {
  art: ReactNode;
  title: string;
  hint: string;
  onPress: () => void;
}

/** A lit doorway to another screen: a drawing over its name. */
export function ArtCard({ art, title, hint, onPress }: ArtCardProps): ReactNode {
  const stacked = useLargeText();
  return (
    <Card style={[styles.card, !stacked && styles.share]} onPress={onPress}>
      <Wash from={colors.raised} to={colors.surface} />
      <View style={styles.art}>{art}</View>
      <Column gap="xs">
        <Text variant="subheading" center style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" tone="muted" center>
          {hint}
        </Text>
      </Column>
    </Card>
  );
}

/** `ArtCard`s side by side, or one under another where the text is large. */
export function ArtCards({ children }: { children: ReactNode }): ReactNode {
  return useLargeText() ? <Column>{children}</Column> : <Row style={styles.row}>{children}</Row>;
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  card: { gap: space.xs, paddingTop: space.md, paddingHorizontal: space.sm },
  share: { flex: 1 },
  art: { height: 108, alignItems: 'center', justifyContent: 'center' },
  title: { fontSize: 20, lineHeight: 23 },
});
