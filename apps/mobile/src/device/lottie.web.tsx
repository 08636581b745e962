import { type ComponentType, lazy, type ReactNode, Suspense } from 'react';
import type { LottieProps } from './types';

// The player outweighs the rest of the app, so it is fetched at first use; offline, the still stays.
const Player = lazy<ComponentType<LottieProps>>(() =>
  import('./lottie-web-player').catch(() => ({ default: ({ still }: LottieProps) => still })),
);

export function Lottie(props: LottieProps): ReactNode {
  return (
    <Suspense fallback={props.still}>
      <Player {...props} />
    </Suspense>
  );
}
