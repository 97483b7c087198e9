import { Platform, type View } from 'react-native';

import { captureRef, releaseCapture } from 'react-native-view-shot';

/** Captures a view as a PNG of its own size, which exists until `storeOverlay` has finished. */
export async function captureOverlay(
  viewRef: { current: View | null },
  storeOverlay: (uri: string) => Promise<void>,
): Promise<void> {
  const capture = await captureRef(viewRef, {
    format: 'png',
    result: Platform.OS === 'web' ? 'data-uri' : 'tmpfile',
    // The default method on iOS returns a blank image for a view that is large or not visible.
    useRenderInContext: true,
  });
  try {
    // iOS returns a bare path.
    await storeOverlay(capture.startsWith('/') ? `file://${capture}` : capture);
  } finally {
    releaseCapture(capture);
  }
}
