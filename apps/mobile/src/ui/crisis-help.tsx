import { CRISIS_HELP, hasCrisisWording } from '@ruya/core';
import { atom, useSetAtom } from 'jotai';
import { type ReactNode, useEffect, useMemo } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Card } from './card';
import { Icon } from './icon';
import { Column } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { colors, radius, space } from './tokens';
import { Touchable } from './touchable';
import { useSettled, WRITING_PAUSE_MS } from './use-settled';

/** A tablet may have no dialler; the number is there to read all the same. */
const dial = (number: string): Promise<unknown> => Linking.openURL(`tel:${number}`).catch(() => null);

/** How often it has been shown in this run. Ads watch it, and keep away. */
export const crisisHelpShownAtom = atom(0);

export function CrisisHelp(): ReactNode {
  const setShown = useSetAtom(crisisHelpShownAtom);
  useEffect(() => setShown((count) => count + 1), [setShown]);
  return (
    <Card gilded>
      <Column center gap="sm" role="alert">
        <Icon name="heart" size={34} />
        <Text variant="heading" tone="goldLight" center>
          {CRISIS_HELP.title}
        </Text>
        <Text center>{CRISIS_HELP.message}</Text>
      </Column>
      {CRISIS_HELP.lines.map(({ number, label }) => (
        <Touchable
          key={number}
          role="link"
          aria-label={`${number}, ${label}: ara`}
          onPress={() => dial(number)}
          style={styles.line}
        >
          <Icon name="phone" />
          <Text variant="subheading" tone="goldLight">
            {number}
          </Text>
          <Text variant="caption" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

/** Under a text that can't be sent as it is: crisis wording gets help all the same, once she pauses. */
export function HelpForUnsendable({ text }: { text: string }): ReactNode {
  const paused = useSettled(text, WRITING_PAUSE_MS);
  const inCrisis = useMemo(() => hasCrisisWording(paused), [paused]);
  return inCrisis && <CrisisHelp />;
}

/** Over a page whose text she has just tried to send. */
export function CrisisSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Bir dakika" onClose={onClose}>
      <CrisisHelp />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.goldDeep,
    backgroundColor: colors.goldWash,
  },
  label: { flex: 1 },
});
