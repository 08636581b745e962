import { createContext, type ReactNode, use } from 'react';
import { Modal, type ModalProps, Platform, StyleSheet, View } from 'react-native';

/** What stands in front of the journal now, such as the lock screen. */
export const Cover = createContext<ReactNode>(null);

/** Behind a cover its children keep their state, but can't be seen, heard, tapped or tabbed to. */
export function Covered({ children }: { children: ReactNode }): ReactNode {
  const cover = use(Cover);
  const hidden = Boolean(cover);
  return (
    <View style={styles.filled}>
      <View
        collapsable={false}
        aria-hidden={hidden || undefined}
        style={[styles.filled, hidden && styles.hidden]}
      >
        {children}
      </View>
      {hidden && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </View>
  );
}

/** The app's `Modal`. A modal is drawn above everything, the lock screen too, so it carries its own copy. */
export function CoveredModal({ children, ...props }: ModalProps): ReactNode {
  const hidden = Boolean(use(Cover));
  return (
    <Modal {...props} {...(hidden && { 'aria-label': 'Kilit', onRequestClose: () => undefined })}>
      <Covered>{children}</Covered>
    </Modal>
  );
}

const styles = StyleSheet.create({
  filled: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none', ...(Platform.OS === 'web' && { visibility: 'hidden' }) },
});
