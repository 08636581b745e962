import { type ReactNode, useState } from 'react';
import { Animated, Keyboard, StyleSheet } from 'react-native';
import { speech } from '@/device/speech';
import type { SpeechPlace } from '@/device/types';
import { Button, colors, Column, IconButton, radius, Row, Sheet, Text, useProgress } from '@/ui';
import type { Ending } from './dictate';
import { type DictatedField, useDictation } from './use-dictation';

const LISTENING: Record<SpeechPlace, string> = {
  device: 'Dinliyorum. Sesin bu cihazdan çıkmıyor.',
  service: 'Dinliyorum. Sesin internet üzerinden yazıya çevriliyor.',
  either: 'Dinliyorum. Sesin, yazıya çevrilmek üzere Apple’a gidebilir.',
};

const WARNINGS: Record<string, string> = {
  service:
    'Bu cihaz Türkçe konuşmayı kendi başına yazıya çeviremiyor. Sesin, telefonunun ya da tarayıcının konuşma hizmetine (örneğin Google’a ya da Apple’a) gönderilir.',
  either:
    'Telefonun Türkçe konuşmayı kendi başına yazıya çevirebiliyorsa sesin cihazda kalır; çeviremiyorsa Apple’a gönderilir.',
};

const ENDINGS: Record<Ending, string | null> = {
  stopped: null,
  silence: 'Bir süredir ses gelmediği için dinlemeyi bıraktım.',
  full: 'Sayfa doldu; dinlemeyi bıraktım.',
  denied: 'Mikrofon izni kapalı. Ayarlardan açıp yeniden deneyebilirsin.',
  offline: 'Konuşma hizmetine ulaşılamadı. Yazarak devam edebilirsin.',
  failed: 'Şu an seni duyamıyorum. Yeniden dene ya da yazarak devam et.',
};

function Ripple(): ReactNode {
  const progress = useProgress(1800, { loop: true });
  const over = (outputRange: number[]): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 1], outputRange });
  return (
    <Animated.View
      style={[styles.ripple, { opacity: over([0.5, 0]), transform: [{ scale: over([1, 1.4]) }] }]}
    />
  );
}

/** A microphone beside its child, the page's main button. Where the device has no dictation, the child alone. */
export function Dictation({ children, ...field }: DictatedField & { children: ReactNode }): ReactNode {
  const [available] = useState(speech.isAvailable);
  const { state, toggle, answer } = useDictation(field);
  if (!available) return children;
  const listening = state.step === 'listening';
  const note = listening
    ? LISTENING[state.place]
    : state.step === 'idle' && state.ending && ENDINGS[state.ending];
  return (
    <>
      {note && (
        <Text role="status" aria-live="polite" variant="caption" tone="goldLight">
          {note}
        </Text>
      )}
      <Row>
        <Column>
          {listening && <Ripple />}
          <IconButton
            icon={listening ? 'stop' : 'microphone'}
            label={listening ? 'Dinlemeyi bitir' : 'Sesle anlat'}
            filled={listening}
            disabled={field.busy}
            style={[styles.microphone, listening && styles.listening]}
            onPress={() => {
              Keyboard.dismiss();
              toggle();
            }}
          />
        </Column>
        <Column grow>{children}</Column>
      </Row>
      {state.step === 'asking' && (
        <Sheet title="Sesle anlatmadan önce" onClose={() => answer(false)}>
          <Text variant="reading">{`${WARNINGS[state.place]} Bize sesin değil, yalnızca kaydettiğin yazı ulaşır.`}</Text>
          <Column gap="xs">
            <Button icon="microphone" label="Tamam, dinle" onPress={() => answer(true)} />
            <Button variant="quiet" label="Yazarak anlatayım" onPress={() => answer(false)} />
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  microphone: { width: 52, height: 52, borderWidth: 1, borderColor: colors.goldDeep },
  listening: { borderColor: colors.gold, backgroundColor: colors.raised },
  ripple: { position: 'absolute', inset: 0, borderRadius: radius.round, backgroundColor: colors.gold },
});
