import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { signOut } from '@/api';
import { Button, Column, Icon, Medallion, Notice, Screen, Text } from '@/ui';
import { keptLockKey } from './lock-key';
import type { LockState } from './use-lock';

type LockScreenProps = LockState & { userId: string };

function WayIn({ userId, answer, unlock }: LockScreenProps): ReactNode {
  const [stuck, setStuck] = useState(false);
  const turnOff = (): void => keptLockKey(userId).remove();
  // Anyone may press this, so it spares what she has not sent, and lifts the lock only once she is signed out.
  const leaving = useMutation({ mutationFn: () => signOut({ keepDrafts: true }).then(turnOff) });

  // Removing a device's passcode takes that passcode, which is all that the lock would have asked for.
  if (answer === 'no-passcode')
    return (
      <>
        <Notice message="Cihazının ekran kilidi kaldırılmış. Yeniden kurunca defterini de Profil’den kilitleyebilirsin." />
        <Button label="Kilitsiz devam et" onPress={turnOff} />
      </>
    );
  if (stuck)
    return (
      <>
        <Notice message="Çıkış yapıp hesabınla yeniden girebilirsin. Kilit kalkar; rüyaların ve taslakların yerinde durur." />
        <Button
          variant="outline"
          label="Çıkış yap"
          busy={leaving.isPending}
          onPress={() => leaving.mutate()}
        />
        <Button variant="quiet" label="Vazgeç" onPress={() => setStuck(false)} />
      </>
    );
  return (
    <>
      <Button icon="key" label="Kilidi aç" onPress={unlock} />
      <Button variant="quiet" label="Açamıyorum" onPress={() => setStuck(true)} />
    </>
  );
}

export function LockScreen(props: LockScreenProps): ReactNode {
  return (
    <Screen>
      <Column center gap="sm" style={styles.middle}>
        <Medallion size={176}>
          <Icon name="lock" size={52} />
        </Medallion>
        <Text variant="title" tone="goldLight" center>
          Defterin kilitli
        </Text>
        <Text variant="quote" tone="muted" center>
          Rüyaların yalnızca sana açılır.
        </Text>
      </Column>
      <Column gap="sm">{props.locked && <WayIn {...props} />}</Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });
