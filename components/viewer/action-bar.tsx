import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CONTENT_COLUMN_STYLE, MIN_TARGET_SIZE, RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/contexts/color-scheme-context';

const ICON_SIZE = 24;

export interface BarAction {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onPress(): void;
}

/** Labelled icons in a row, which wraps under large text. */
export function ActionBar({ actions }: { actions: BarAction[] }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.bar}>
      {actions.map(({ icon, label, accessibilityLabel, isDestructive, isBusy, onPress }) => (
        <Touchable
          key={icon}
          aria-label={accessibilityLabel ?? label}
          aria-busy={isBusy}
          disabled={isBusy}
          onPress={() => onPress()}
          style={styles.action}
        >
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.moss} style={styles.spinner} />
          ) : (
            <Icon name={icon} size={ICON_SIZE} color={isDestructive ? 'bad' : 'moss'} />
          )}
          <Text variant="caption" color={isDestructive ? 'bad' : 'good'}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...CONTENT_COLUMN_STYLE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.xxs,
    minWidth: MIN_TARGET_SIZE + SPACE.xs,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.xxs,
    borderRadius: RADIUS.card,
  },
  spinner: { height: ICON_SIZE },
});
