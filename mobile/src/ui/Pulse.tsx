import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

const CYCLE_MS = 2000;
const FADE_AND_RETURN = { inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] };

/** Fades a skeleton in and out, so that loading does not look frozen. The loop runs off the JavaScript thread. */
export function Pulse({ children }: { children: ReactNode }): ReactNode {
  const [phase] = useState(() => new Animated.Value(0));
  useEffect(() => {
    let isShown = true;
    const loop = Animated.loop(Animated.timing(phase, { toValue: 1, duration: CYCLE_MS, useNativeDriver: true }));
    void AccessibilityInfo.isReduceMotionEnabled().then((isStill) => isShown && !isStill && loop.start());
    return () => {
      isShown = false;
      loop.stop();
    };
  }, [phase]);
  return <Animated.View style={{ gap: 12, opacity: phase.interpolate(FADE_AND_RETURN) }}>{children}</Animated.View>;
}
