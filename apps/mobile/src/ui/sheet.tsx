import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView } from '@/device/keyboard';
import { Button, IconButton } from './button';
import { CoveredModal } from './covered';
import { Column, Row } from './layout';
import { Rise } from './motion';
import { FailureNotice } from './notice';
import { Text } from './text';
import { colors, COLUMN, GUTTER, space } from './tokens';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel that rises over the screen. It is open while it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <CoveredModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.xl }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Rise style={styles.panel}>
          <Row style={styles.top}>
            <Text variant="heading" tone="goldLight" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Kapat" tone="muted" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled">
            <Column gap="lg" style={[styles.content, { paddingBottom: insets.bottom + space.xl }]}>
              {children}
            </Column>
          </ScrollView>
        </Rise>
      </KeyboardAvoidingView>
    </CoveredModal>
  );
}

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  message: string;
  confirmLabel: string;
  /** A mutation: the sheet runs it, and shows its wait and its failure. */
  action: { mutate: () => void; isPending: boolean; error: Error | null };
  disabled?: boolean;
  children?: ReactNode;
}

/** Asks before something that can't be undone. */
export function ConfirmSheet({
  message,
  confirmLabel,
  action,
  disabled,
  children,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      <Text tone="muted">{message}</Text>
      {children}
      <FailureNotice error={action.error} />
      <Column gap="xs">
        <Button
          variant="danger"
          label={confirmLabel}
          disabled={disabled}
          busy={action.isPending}
          onPress={() => action.mutate()}
        />
        <Button variant="quiet" label="Vazgeç" onPress={sheet.onClose} />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  panel: {
    width: '100%',
    maxWidth: COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  top: { paddingLeft: GUTTER, paddingRight: space.sm, paddingTop: space.md },
  title: { flex: 1 },
  content: { paddingHorizontal: GUTTER, paddingTop: space.sm },
});
