import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/layout';
import { useColors } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';

import { DirectionView } from './direction-view';
import { GestureRoot } from './gesture-root';

interface OverlayProps extends PropsWithChildren {
  isVisible: boolean;
  label: string;
  placement: 'bottom' | 'center';
  /** Called for the scrim, Escape and Android's back button. */
  onClose(): void;
  /** iOS and web: called once the overlay has left the screen. */
  onDismiss?(): void;
}

/** The modal layer under Sheet and Dialog. */
export function Overlay({
  isVisible,
  label,
  placement,
  onClose,
  onDismiss,
  children,
}: OverlayProps): ReactNode {
  const colors = useColors();
  const { direction } = useLocale();
  const insets = useSafeAreaInsets();
  // On the web, the end of a fade-out would take the focus from a field clicked meanwhile.
  const shouldSkipFade = Platform.OS === 'web' && !isVisible;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isVisible}
      // A fade moves nothing, so it also suits reduced motion.
      animationType={shouldSkipFade ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureRoot>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.fill, { backgroundColor: colors.scrim }]}
        >
          <DirectionView
            direction={direction}
            onAccessibilityEscape={onClose}
            style={[styles.fill, styles[placement], { paddingTop: insets.top + SPACE.xl }]}
          >
            <View
              style={StyleSheet.absoluteFill}
              onStartShouldSetResponder={() => true}
              onResponderRelease={onClose}
            />
            {children}
          </DirectionView>
        </KeyboardAvoidingView>
      </GestureRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  center: { alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
});
