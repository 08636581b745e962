import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useOnline } from '@/api';
import { SERVER_ADDRESS } from '@/device/server-address';
import { colors, Icon } from '@/ui';

export const CARD_RATIO = 1.7;

interface CardPictureProps {
  /** A card's id. Without one, the back. */
  cardId?: number;
  width: number;
}

/** The card's name is always written beside it, so to a screen reader it is decoration. */
export function CardPicture({ cardId, width }: CardPictureProps): ReactNode {
  const uri = `${SERVER_ADDRESS}/api/card-faces/${cardId ?? 'back'}`;
  const online = useOnline();
  // A picture that failed is asked for again when the connection returns.
  const [failed, setFailed] = useState(false);
  return (
    <View
      aria-hidden
      style={[styles.card, { width, height: width * CARD_RATIO, borderRadius: width * 0.06 }]}
    >
      <Icon name="sparkle" size={width * 0.3} />
      <Image
        key={String(failed && online)}
        source={{ uri }}
        onError={() => setFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const FAN_TURN = 11;

/** Cards held in a fan. */
export function CardFan({ cardIds, width }: { cardIds: (number | undefined)[]; width: number }): ReactNode {
  const middle = (cardIds.length - 1) / 2;
  return (
    <View
      style={[
        styles.fan,
        { width: width * (1 + middle * 0.85), height: width * (CARD_RATIO + middle * 0.14) },
      ]}
    >
      {cardIds.map((cardId, at) => {
        const pivot = width * 1.4;
        const transform = [
          { translateY: pivot },
          { rotate: `${(at - middle) * FAN_TURN}deg` },
          { translateY: -pivot },
        ];
        return (
          <View
            key={at}
            style={[styles.fanned, { transform, zIndex: Math.round(9 - Math.abs(at - middle)) }]}
          >
            <CardPicture cardId={cardId} width={width} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.raised,
    boxShadow: `0 4px 14px ${colors.scrim}`,
  },
  fan: { alignItems: 'center' },
  fanned: { position: 'absolute' },
});
