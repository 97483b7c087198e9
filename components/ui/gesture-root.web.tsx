import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** In a browser gestures need no root view, so their library stays out of the first screen. */
export function GestureRoot({ children }: PropsWithChildren): ReactNode {
  return <View style={{ flex: 1 }}>{children}</View>;
}
