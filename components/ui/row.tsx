import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, LARGE_CONTROL_HEIGHT, SPACE } from '@/constants/layout';

import { Icon, IconCircle, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface RowProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Defaults to a chevron when the row is pressable. Pass null for nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function Row({
  title,
  detail,
  icon,
  isDestructive,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="secondInk" />,
  style,
  ...touchableProps
}: RowProps): ReactNode {
  const content = (
    <>
      {icon && <IconCircle name={icon} isDestructive={isDestructive} />}
      <View style={styles.texts}>
        <Text variant="label" color={isDestructive ? 'bad' : 'ink'}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="detail" color="secondInk">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      {...touchableProps}
      onPress={() => onPress()}
      style={[styles.row, touchableProps.disabled && styles.disabled, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: LARGE_CONTROL_HEIGHT,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    // Keeps the browser's focus ring inside the card that clips the row.
    outlineOffset: -3,
  },
  texts: { flex: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
