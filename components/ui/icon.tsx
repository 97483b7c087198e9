import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

/** Icons that point along the reading direction, and so are mirrored in Persian. */
const DIRECTIONAL_ICONS = new Set<IconName>([
  'arrow-back',
  'arrow-forward',
  'chevron-left',
  'chevron-right',
  'forward',
  'logout',
  'notes',
  'redo',
  'reply',
  'send',
  'shortcut',
  'undo',
]);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the accessible label. */
export function Icon({ name, size = 22, color = 'moss' }: IconProps): ReactNode {
  const colors = useColors();
  const { direction } = useLocale();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICONS.has(name);
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const CIRCLE_SIZES = {
  small: { diameter: 40, iconSize: 22 },
  large: { diameter: 72, iconSize: 34 },
};

interface IconCircleProps {
  name: IconName;
  size?: keyof typeof CIRCLE_SIZES;
  isDestructive?: boolean;
}

export function IconCircle({ name, size = 'small', isDestructive }: IconCircleProps): ReactNode {
  const colors = useColors();
  const { diameter, iconSize } = CIRCLE_SIZES[size];
  const backgroundColor = isDestructive ? colors.badTint : colors.mossTint;
  return (
    <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}>
      <Icon name={name} size={iconSize} color={isDestructive ? 'bad' : 'moss'} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
