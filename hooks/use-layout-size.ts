import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/imaging/image';

/** Returns a view's size, null until it has one, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // On the web, a screen under another one is measured as 0 x 0.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }
  return [size, handleLayout];
}
