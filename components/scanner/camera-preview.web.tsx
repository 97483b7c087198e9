import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createCanvasContext, exportCanvas } from '@/services/scanner/canvas';
import { ignoreError } from '@/utils/ignore-error';

import type { CameraPreviewProps } from './camera-preview.types';

// On the web expo-camera asks for no resolution, so browsers give 640 x 480, which is too coarse
// for print. It also crops its preview, and mirrors it on a laptop.
const VIDEO_CONSTRAINTS: MediaTrackConstraints = {
  facingMode: { ideal: 'environment' },
  width: { ideal: 3200 },
  height: { ideal: 2400 },
};

export function CameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack | null>(null);
  const hasTorch = track !== null && 'torch' in track.getSettings();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;
    const pendingStream = navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS });
    pendingStream.then(
      (stream) => {
        if (!isMounted || !videoRef.current) return;
        const [videoTrack] = stream.getVideoTracks();
        videoTrack.addEventListener('ended', () => reportError());
        videoRef.current.srcObject = stream;
        setTrack(videoTrack);
      },
      () => isMounted && reportError(),
    );
    return () => {
      isMounted = false;
      pendingStream.then((stream) => stream.getVideoTracks()[0].stop(), ignoreError);
    };
  }, []);

  useEffect(() => {
    if (!hasTorch) return;
    const torchConstraint = { torch: isTorchOn } as MediaTrackConstraintSet;
    track.applyConstraints({ advanced: [torchConstraint] }).catch(ignoreError);
  }, [track, hasTorch, isTorchOn]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = videoRef.current;
      if (!video) throw new Error('The camera preview is not mounted');
      const context = createCanvasContext({ width: video.videoWidth, height: video.videoHeight });
      context.drawImage(video, 0, 0);
      return URL.createObjectURL(await exportCanvas(context.canvas, 'image/jpeg', 0.95));
    },
  }));

  return (
    <View style={styles.container}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        aria-hidden
        onLoadedData={() => onReady({ hasTorch })}
        style={{ maxWidth: '100%', maxHeight: '100%', borderRadius: RADIUS.card }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
