import { captureRef } from 'react-native-view-shot';

import type { CaptureOverlay } from './overlay-capture.types';

export const captureOverlay: CaptureOverlay = async (viewRef, storeOverlay) => {
  await storeOverlay(await captureRef(viewRef, { format: 'png', result: 'data-uri' }));
};
