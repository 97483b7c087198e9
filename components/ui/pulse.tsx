import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.4;

interface PulseProps {
  style: StyleProp<ViewStyle>;
}

/** A shape that fades in and out. Reanimated keeps it still when the system reduces motion. */
export function Pulse({ style }: PulseProps): ReactNode {
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return <Animated.View style={[style, opacityStyle]} />;
}
