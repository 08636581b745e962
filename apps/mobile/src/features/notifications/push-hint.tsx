import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { match, P } from 'ts-pattern';
import { Button, Notice, Text } from '@/ui';
import { usePushState } from './push-state';

/** Under the switch on Profile: why the notification can't reach this device. */
export function PushHint(): ReactNode {
  return match(usePushState())
    .with('refused', () => (
      <Notice
        icon="bell"
        title="Bildirim izni kapalı"
        message="Günün burcunu almak istersen önce telefonunun ayarlarından izin ver, sonra bildirimi buradan aç."
      >
        <Button variant="outline" label="Ayarları aç" onPress={() => void Linking.openSettings()} />
      </Notice>
    ))
    .with('unavailable', () => (
      <Text variant="caption" tone="faint">
        Bildirim yalnızca telefon uygulamasına gelir. Burada günün yorumu Ana Sayfa’da seni bekler.
      </Text>
    ))
    .with('unregistered', () => (
      <Notice
        icon="bell"
        message="Bu telefonu bildirim için şu an kaydedemedik. Uygulamayı bir dahaki açışında yeniden deneriz."
      />
    ))
    .with(P.union('off', 'registered', undefined), () => null)
    .exhaustive();
}
