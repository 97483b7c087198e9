// Reanimated arrives in the deferred chunk. Until then these draw the same views without motion.
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type {
  FadeInViewProps,
  PulseProps,
  ScalingPressableProps,
} from '@/components/ui/animated-views';
import { PRESS_SCALE } from '@/constants/layout';

import { useChunkStore } from './chunk-loader';

export function Pulse(props: PulseProps): ReactNode {
  const chunk = useChunkStore((state) => state.chunk);
  return chunk ? <chunk.Pulse {...props} /> : <View {...props} />;
}

export function FadeInView(props: FadeInViewProps): ReactNode {
  // Chosen once, because a change of component would drop the focus and a press in progress.
  const [{ chunk }] = useState(useChunkStore.getState);
  return chunk ? (
    <chunk.FadeInView {...props} />
  ) : (
    <View style={props.style}>{props.children}</View>
  );
}

export function ScalingPressable(props: ScalingPressableProps): ReactNode {
  const [{ chunk }] = useState(useChunkStore.getState);
  if (chunk) return <chunk.ScalingPressable {...props} />;
  return <Pressable {...props} style={({ pressed }) => [props.style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: PRESS_SCALE }] },
});
