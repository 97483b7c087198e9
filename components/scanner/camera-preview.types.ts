import type { Ref } from 'react';

export interface CameraHandle {
  /** Resolves to the URI of a temporary, unmirrored JPEG. */
  takePhoto(): Promise<string>;
}

export interface CameraFeatures {
  hasTorch: boolean;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady(features: CameraFeatures): void;
  onError(): void;
}
