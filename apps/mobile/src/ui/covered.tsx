import { createContext, type ReactNode, use, useEffect, useState } from 'react';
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

const DISMISSAL_MS = 150;
let modalsOpen = 0;

/** iOS refuses to present a modal while it is still dismissing another, and never tries again. */
function useItsTurn(): boolean {
  const [waiting, setWaiting] = useState(() => Platform.OS === 'ios' && modalsOpen > 0);
  useEffect(() => {
    modalsOpen += 1;
    const timer = waiting ? setTimeout(() => setWaiting(false), DISMISSAL_MS) : undefined;
    return () => {
      modalsOpen -= 1;
      clearTimeout(timer);
    };
  }, [waiting]);
  return !waiting;
}

/** The app's `Modal`. A modal is drawn above everything, the lock screen too, so it carries its own copy. */
export function CoveredModal({ children, ...props }: ModalProps): ReactNode {
  const hidden = Boolean(use(Cover));
  const visible = useItsTurn();
  return (
    <Modal
      visible={visible}
      {...props}
      {...(hidden && { 'aria-label': 'Kilit', onRequestClose: () => undefined })}
    >
      <Covered>{children}</Covered>
    </Modal>
  );
}

const styles = StyleSheet.create({
  filled: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none', ...(Platform.OS === 'web' && { visibility: 'hidden' }) },
});
