import { ApiError } from '@/domain/api/errors';

import type { CaptureOverlay } from './overlay-capture.types';

export const captureOverlay: CaptureOverlay = async (viewRef, storeOverlay) => {
  // The library includes html2canvas, which is too large for the first screen's bundle.
  const { captureRef } = await import('react-native-view-shot').catch((error: unknown) => {
    throw new ApiError('offline', `Loading react-native-view-shot failed: ${String(error)}`);
  });
  await storeOverlay(await captureRef(viewRef, { format: 'png', result: 'data-uri' }));
};
