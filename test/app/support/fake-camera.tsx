import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createPermissionHook } from 'expo';

import type { GreyImage } from '@/imaging/image';
import { resizeImage, shrinkImage } from '@/imaging/resize';

import { writePhotoFile } from './fake-image-manipulator';

// Stands in for expo-camera.

const PHOTO_SIZE = { width: 750, height: 1000 };

/** A dark desk with a printed sheet that spans 10% to 90% of each axis. */
export const SHARP_PHOTO: GreyImage = {
  ...PHOTO_SIZE,
  pixels: new Uint8Array(PHOTO_SIZE.width * PHOTO_SIZE.height).map((_, index) => {
    const x = index % PHOTO_SIZE.width;
    const y = (index - x) / PHOTO_SIZE.width;
    if (x < 75 || x >= 675 || y < 100 || y >= 900) return 70;
    const isPrint = x > 150 && x < 600 && y > 200 && y < 600 && x % 17 < 4 && y % 29 < 9;
    return isPrint ? 20 : 230;
  }),
};
export const BLURRED_PHOTO = resizeImage(shrinkImage(SHARP_PHOTO, 5), PHOTO_SIZE);

export const fakeCamera = { isGranted: true, photo: SHARP_PHOTO };

async function readPermission() {
  const { isGranted } = fakeCamera;
  return {
    granted: isGranted,
    status: isGranted ? 'granted' : 'denied',
    canAskAgain: false,
    expires: 'never',
  } as never;
}

export const useCameraPermissions = createPermissionHook({
  getMethod: readPermission,
  requestMethod: readPermission,
});

export function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: writePhotoFile(fakeCamera.photo) }),
  }));
  return <View testID="camera" {...props} />;
}
