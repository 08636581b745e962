import LottieView from 'lottie-react-native';
import type { ReactNode } from 'react';
import type { LottieProps } from './types';

export function Lottie({ source, size, loop = true }: LottieProps): ReactNode {
  return <LottieView source={source} autoPlay loop={loop} style={{ width: size, height: size }} />;
}
