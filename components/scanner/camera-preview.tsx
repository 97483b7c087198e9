import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { CameraView } from 'expo-camera';

import { RADIUS } from '@/constants/layout';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { fitSize } from '@/imaging/resize';

import type { CameraPreviewProps } from './camera-preview.types';

/** iOS crops a photo to its preview, so any other shape would waste the sensor. */
const SENSOR_ASPECT_RATIO = 4 / 3;

export function CameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  const [bounds, handleLayout] = useLayoutSize();
  const windowSize = useWindowDimensions();
  const isLandscape = windowSize.width > windowSize.height;
  const size = fitSize(
    isLandscape ? SENSOR_ASPECT_RATIO : 1 / SENSOR_ASPECT_RATIO,
    bounds ?? windowSize,
  );

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({ quality: 0.9 });
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return picture.uri;
    },
  }));

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <View style={[styles.frame, size]}>
        <CameraView
          ref={cameraRef}
          facing="back"
          enableTorch={isTorchOn}
          // expo-camera cannot tell whether a torch exists, and ignores the request if none does.
          onCameraReady={() => onReady({ hasTorch: true })}
          onMountError={onError}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  frame: { overflow: 'hidden', borderRadius: RADIUS.card },
});
