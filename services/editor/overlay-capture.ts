import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { CaptureOverlay } from './overlay-capture.types';

export const captureOverlay: CaptureOverlay = async (viewRef, storeOverlay) => {
  // The default method on iOS returns a blank image for a view that is large or not visible.
  const capture = await captureRef(viewRef, { format: 'png', useRenderInContext: true });
  try {
    // iOS returns a bare path.
    await storeOverlay(capture.startsWith('/') ? `file://${capture}` : capture);
  } finally {
    releaseCapture(capture);
  }
};
