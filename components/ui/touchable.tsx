import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { useColors } from '@/contexts/color-scheme-context';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** A flat pressable surface that is tinted while pressed or hovered. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed, hovered }) => [
        style,
        (pressed || hovered) && !props.disabled && { backgroundColor: colors.pressed },
      ]}
    />
  );
}
