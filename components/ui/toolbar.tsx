import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/contexts/color-scheme-context';

import { IconCircle, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const MAX_LABEL_FONT_SCALE = 1.2;

export interface ToolbarAction {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  onPress(): void;
}

interface ToolbarProps {
  /** Five fit on the narrowest screen. */
  actions: ToolbarAction[];
}

/** A row of labelled icon buttons. */
export function Toolbar({ actions }: ToolbarProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.toolbar}>
      {actions.map(
        ({ icon, label, isDestructive, isDisabled, isBusy, accessibilityLabel, onPress }) => (
          <Touchable
            key={icon}
            aria-label={accessibilityLabel ?? label}
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            onPress={() => onPress()}
            style={[styles.action, isDisabled && styles.disabled]}
          >
            {isBusy ? (
              <ActivityIndicator aria-hidden color={colors.moss} style={styles.spinner} />
            ) : (
              <IconCircle name={icon} isDestructive={isDestructive} />
            )}
            <Text variant="caption" isCentered maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {label}
            </Text>
          </Touchable>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'center' },
  action: {
    flex: 1,
    maxWidth: 112,
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.card,
  },
  spinner: { height: SPACE.xxxl },
  disabled: { opacity: DISABLED_OPACITY },
});
