import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from '@/ui';
import { CardPicture } from './card-picture';

const FLIP_MS = 700;

interface FlipCardProps {
  cardId: number;
  width: number;
  faceUp: boolean;
}

/** Both sides are always there, so the face has loaded by the time she turns it. */
export function FlipCard({ cardId, width, faceUp }: FlipCardProps): ReactNode {
  const [turn] = useState(() => new Animated.Value(Number(faceUp)));
  const reducedMotion = useReducedMotion();
  useEffect(() => {
    if (reducedMotion) return turn.setValue(Number(faceUp));
    const flip = Animated.timing(turn, {
      toValue: Number(faceUp),
      duration: FLIP_MS,
      easing: Easing.inOut(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    flip.start();
    return () => flip.stop();
  }, [turn, faceUp, reducedMotion]);

  // The sides change places when the card is edge-on.
  const inputRange = [0, 0.499, 0.5, 1];
  const rotateY = turn.interpolate({ inputRange, outputRange: ['0deg', '90deg', '-90deg', '0deg'] });
  const scale = turn.interpolate({ inputRange, outputRange: [1, 1.1, 1.1, 1] });
  const opacity = turn.interpolate({ inputRange, outputRange: [0, 0, 1, 1] });
  return (
    <Animated.View style={{ transform: [{ perspective: 900 }, { rotateY }, { scale }] }}>
      <CardPicture width={width} />
      <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
        <CardPicture cardId={cardId} width={width} />
      </Animated.View>
    </Animated.View>
  );
}
