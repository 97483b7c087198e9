import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { LoadingState } from '@/components/ui/loading-state';
import { DISABLED_OPACITY, PRESS_SCALE, RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { playHaptic } from '@/services/haptics';

import { CameraPreview } from './camera-preview';
import type { CameraFeatures, CameraHandle } from './camera-preview.types';

const SHUTTER_SIZE = 76;

interface CameraPanelProps extends PropsWithChildren {
  isCapturing: boolean;
  /** Shown over the preview, so that it never resizes the picture. */
  notice: ReactNode;
  doneButton: ReactNode;
  onShutter(takePhoto: CameraHandle['takePhoto']): void;
  onError(): void;
}

/** The live preview, with `children` above the torch and shutter. */
export function CameraPanel({
  isCapturing,
  notice,
  doneButton,
  onShutter,
  onError,
  children,
}: CameraPanelProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useLocale();
  const { width, height } = useWindowDimensions();
  const cameraRef = useRef<CameraHandle>(null);
  const [features, setFeatures] = useState<CameraFeatures | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isLandscape = width > height;

  function releaseShutter(): void {
    // The button stays enabled during a capture, because disabling it would drop keyboard focus.
    if (isCapturing || !cameraRef.current) return;
    playHaptic('press');
    onShutter(cameraRef.current.takePhoto);
  }

  return (
    <View style={[styles.panel, isLandscape && styles.landscapePanel]}>
      <View style={styles.preview}>
        {!features && <LoadingState />}
        <CameraPreview
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onReady={setFeatures}
          onError={onError}
        />
        <View style={styles.notice}>{notice}</View>
      </View>
      <View style={[styles.controls, isLandscape && styles.sideControls]}>
        {children}
        <View style={styles.shutterRow}>
          <View style={styles.start}>
            {features?.hasTorch && (
              <IconButton
                icon={isTorchOn ? 'flashlight-on' : 'flashlight-off'}
                color={isTorchOn ? 'waiting' : 'ink'}
                label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )}
          </View>
          <Pressable
            role="button"
            aria-label={t('scanner.shutter')}
            aria-busy={isCapturing}
            disabled={!features}
            onPress={releaseShutter}
            style={({ pressed }) => [
              styles.shutter,
              pressed && styles.pressed,
              !features && styles.disabled,
            ]}
          >
            <View style={styles.shutterCore}>
              {isCapturing && <ActivityIndicator aria-hidden color={colors.paper} />}
            </View>
          </Pressable>
          <View style={styles.end}>{doneButton}</View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    panel: { flex: 1, gap: SPACE.sm, padding: SPACE.md },
    landscapePanel: { flexDirection: 'row', gap: SPACE.xl },
    preview: { flex: 1 },
    notice: { position: 'absolute', top: 0, start: 0, end: 0 },
    controls: { gap: SPACE.sm },
    sideControls: { width: 300, justifyContent: 'center' },
    shutterRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
    start: { flex: 1, alignItems: 'flex-start' },
    end: { flex: 1, alignItems: 'flex-end' },
    shutter: {
      width: SHUTTER_SIZE,
      height: SHUTTER_SIZE,
      padding: SPACE.xxs,
      borderRadius: RADIUS.pill,
      borderWidth: 3,
      borderColor: colors.moss,
    },
    shutterCore: {
      flex: 1,
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.ink,
    },
    pressed: { transform: [{ scale: PRESS_SCALE }] },
    disabled: { opacity: DISABLED_OPACITY },
  }),
);
