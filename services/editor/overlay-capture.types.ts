import type { View } from 'react-native';

/** Captures a view as a PNG of its own size, which exists until `storeOverlay` has finished. */
export type CaptureOverlay = (
  viewRef: { current: View | null },
  storeOverlay: (uri: string) => Promise<void>,
) => Promise<void>;
