import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { CARD_RATIO, CardPicture } from './card-picture';

const DEGREES_APART = 11;

interface CardFanProps {
  cardIds: (number | undefined)[];
  width: number;
  /** As this runs from 0 to 1, the fan closes, opens the other way, and returns. */
  shuffle?: Animated.Value;
}

/** Cards held in a fan, the middle one on top. */
export function CardFan({ cardIds, width, shuffle }: CardFanProps): ReactNode {
  const middle = (cardIds.length - 1) / 2;
  const pivot = width * 1.4;
  const size = { width: width * (1 + middle * 0.85), height: width * (CARD_RATIO + middle * 0.14) };
  return (
    <View style={[styles.fan, size]}>
      {cardIds.map((cardId, at) => {
        const turn = (share: number): string => `${(at - middle) * DEGREES_APART * share}deg`;
        const rotate =
          shuffle?.interpolate({
            inputRange: [0, 0.1, 0.4, 0.6, 0.9, 1],
            outputRange: [1, 0.8, -1, -1, 0.8, 1].map(turn),
          }) ?? turn(1);
        const transform = [{ translateY: pivot }, { rotate }, { translateY: -pivot }];
        const zIndex = cardIds.length - Math.ceil(Math.abs(at - middle));
        return (
          <Animated.View key={at} style={[styles.card, { transform, zIndex }]}>
            <CardPicture cardId={cardId} width={width} />
          </Animated.View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ fan: { alignItems: 'center' }, card: { position: 'absolute' } });
