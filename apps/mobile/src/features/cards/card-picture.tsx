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

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.raised,
    boxShadow: `0 4px 14px ${colors.scrim}`,
  },
});
