import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewProps } from 'react-native';

const useNativeDriver = Platform.OS !== 'web';

export function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => enabled && setReduced(true));
    const watcher = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => watcher?.remove();
  }, []);
  return reduced;
}

/** Runs from 0 to 1 once, or over and over. Under "reduce motion" it rests at 1. */
export function useProgress(duration: number, { loop = false, delay = 0 } = {}): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  const reduced = useReducedMotion();
  useEffect(() => {
    if (reduced) return progress.setValue(1);
    const easing = loop ? Easing.linear : Easing.out(Easing.cubic);
    const run = Animated.timing(progress, { toValue: 1, duration, delay, easing, useNativeDriver });
    const animation = loop ? Animated.loop(run) : run;
    animation.start();
    return () => animation.stop();
  }, [progress, reduced, duration, loop, delay]);
  return progress;
}

/** Fades its children in as they rise into place. */
export function Rise({ delay = 0, style, ...props }: ViewProps & { delay?: number }): ReactNode {
  const progress = useProgress(450, { delay });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [16, 0] });
  return <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]} {...props} />;
}

export function Turning({ period, children }: { period: number; children: ReactNode }): ReactNode {
  const rotate = useProgress(period, { loop: true }).interpolate({
    inputRange: [0, 1],
    outputRange: ['0deg', '360deg'],
  });
  return <Animated.View style={{ transform: [{ rotate }] }}>{children}</Animated.View>;
}
