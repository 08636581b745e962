import { type Reading, readingSchema, type Spread } from '@ruya/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { type Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { api } from '@/api';
import { nudge } from '@/device/haptics';
import { Lottie } from '@/device/lottie';
import { countAction } from '@/features/ads';
import { Button, Column, FailureNotice, Label, Text, Touchable, useProgress, useReducedMotion } from '@/ui';
import { CardFan } from './card-fan';
import { showReading } from './queries';
import { SHUFFLE, SHUFFLE_SECONDS } from './shuffle-animation';
import { lookOf } from './spreads';

const FACE_DOWN = Array.from({ length: 5 }, () => undefined);
const pause = (seconds: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, seconds * 1000));

function Fan({ size, shuffle }: { size: number; shuffle?: Animated.Value }): ReactNode {
  return (
    <View style={[styles.middle, { width: size, height: size }]}>
      <CardFan cardIds={FACE_DOWN} width={size * 0.38} shuffle={shuffle} />
    </View>
  );
}

/** The web's Lottie player may take longer to load than a shuffle lasts. */
function RifflingFan({ size }: { size: number }): ReactNode {
  return <Fan size={size} shuffle={useProgress(SHUFFLE_SECONDS * 1000, { loop: true })} />;
}

/** Before the draw: the deck, which is shuffled while the server draws. */
export function Deck({
  spread,
  onDrawn,
}: {
  spread: Spread;
  onDrawn: (reading: Reading) => void;
}): ReactNode {
  const client = useQueryClient();
  const reducedMotion = useReducedMotion();
  const { width, height } = useWindowDimensions();
  const mutationKey = ['draw', spread];
  const draw = useMutation({
    mutationKey,
    async mutationFn() {
      const drawn = api.post('/readings', readingSchema, { spread });
      return (await Promise.all([drawn, reducedMotion || pause(SHUFFLE_SECONDS)]))[0];
    },
    onSuccess(reading) {
      nudge();
      countAction();
      onDrawn(reading);
      showReading(client, reading);
    },
  });
  const shuffle = (): void => {
    // `draw.isPending` turns a moment later than a second tap can come.
    if (client.isMutating({ mutationKey })) return;
    nudge();
    draw.mutate();
  };

  const size = Math.min(width - 40, height * 0.42, 380);
  const { hint, invitation } = lookOf(spread);
  return (
    <Column gap="lg" style={styles.deck}>
      <Column center>
        <Touchable aria-label="Deste" onPress={shuffle}>
          {draw.isPending && !reducedMotion ? (
            <Lottie source={SHUFFLE} size={size} still={<RifflingFan size={size} />} />
          ) : (
            <Fan size={size} />
          )}
        </Touchable>
        <Label center>{hint}</Label>
        <Text variant="quote" tone="goldLight" center>
          {invitation}
        </Text>
      </Column>
      <FailureNotice error={draw.error} />
      <Button
        icon="cards"
        label={spread === 'daily' ? 'Kartımı çek' : 'Kartlarımı çek'}
        busy={draw.isPending}
        onPress={shuffle}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  deck: { flexGrow: 1, justifyContent: 'center' },
  middle: { alignItems: 'center', justifyContent: 'center' },
});
