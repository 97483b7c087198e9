import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import type { Locale } from '@/contexts/locale-context';

interface DirectionViewProps extends ViewProps {
  direction: Locale['direction'];
}

/**
 * Sets the layout direction of its subtree, with no app restart. Use `ltr` around page coordinates
 * and number entry, which Persian does not mirror.
 */
export function DirectionView({ direction, style, ...props }: DirectionViewProps): ReactNode {
  // react-native-web resolves start and end from the `dir` attribute, and Yoga from the style.
  const directionProps =
    Platform.OS === 'web' ? { dir: direction, style } : { style: [style, { direction }] };
  return <View {...props} {...directionProps} />;
}
