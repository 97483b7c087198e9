import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, RADIUS, SPACE } from '@/constants/layout';

import { IconCircle, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const MAX_LABEL_FONT_SCALE = 1.2;

export interface ToolbarAction {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

interface ToolbarProps {
  /** Five fit on the narrowest screen. */
  actions: ToolbarAction[];
}

/** A row of labelled icon buttons. */
export function Toolbar({ actions }: ToolbarProps): ReactNode {
  return (
    <View style={styles.toolbar}>
      {actions.map(({ icon, label, isDestructive, isDisabled, onPress }) => (
        <Touchable
          key={icon}
          aria-label={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={[styles.action, isDisabled && styles.disabled]}
        >
          <IconCircle name={icon} isDestructive={isDestructive} />
          <Text variant="caption" isCentered maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {label}
          </Text>
        </Touchable>
      ))}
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
  disabled: { opacity: DISABLED_OPACITY },
});
