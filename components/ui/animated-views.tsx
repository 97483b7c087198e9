// Import these through components/deferred/animations, which keeps Reanimated out of the
// website's first screen.
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import Animated, {
  FadeIn,
  FadeInUp,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { PRESS_SCALE, SHORT_ANIMATION_MS } from '@/constants/layout';

const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.4;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PulseProps {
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

export interface FadeInViewProps extends PropsWithChildren {
  /** Also slides down into place. */
  isFromTop?: boolean;
  style: StyleProp<ViewStyle>;
}

export function FadeInView({ isFromTop = false, ...viewProps }: FadeInViewProps): ReactNode {
  const entering = isFromTop ? FadeInUp : FadeIn.duration(SHORT_ANIMATION_MS);
  return <Animated.View entering={entering} {...viewProps} />;
}

export interface ScalingPressableProps extends Omit<PressableProps, 'onPressIn' | 'onPressOut'> {
  style: StyleProp<ViewStyle>;
}

/** Shrinks while it is pressed. */
export function ScalingPressable({ style, ...pressableProps }: ScalingPressableProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      {...pressableProps}
      onPressIn={() => scale.set(withTiming(PRESS_SCALE, { duration: SHORT_ANIMATION_MS }))}
      onPressOut={() => scale.set(withTiming(1, { duration: SHORT_ANIMATION_MS }))}
      style={[style, scaleStyle]}
    />
  );
}
