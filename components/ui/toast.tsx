import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FadeInView } from '@/components/deferred/animations';
import { MIN_TARGET_SIZE, RADIUS, SCREEN_GUTTER, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useToastStore } from '@/hooks/use-toast-store';

import { Text } from './text';
import { Touchable } from './touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears the tab bar with the floating button above it, and a screen's footer. */
const BOTTOM_OFFSET = 164;

/** Shows the message passed to `showToast`. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, hideToast } = useToastStore();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  function runAction(): void {
    hideToast();
    toast?.action?.onPress();
  }

  return (
    <View role="status" style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      {toast && (
        <FadeInView style={styles.toast}>
          <Text color="paper" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable onPress={runAction} style={styles.action}>
              <Text variant="label" color="sand">
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </FadeInView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      start: SCREEN_GUTTER,
      end: SCREEN_GUTTER,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      maxWidth: 480,
      borderRadius: RADIUS.card,
      backgroundColor: colors.ink,
      boxShadow: `0 6px 20px ${colors.shadow}`,
    },
    message: { flexShrink: 1, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md },
    action: {
      minHeight: MIN_TARGET_SIZE,
      justifyContent: 'center',
      paddingHorizontal: SPACE.md,
      borderRadius: RADIUS.card,
    },
  }),
);
