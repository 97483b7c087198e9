import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { createSpaceKeyProps } from '@/components/ui/space-key';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { localizeDigits } from '@/utils/format-number';

const MAX_BADGE_COUNT = 99;
const MAX_LABEL_FONT_SCALE = 1.3;

interface TabButtonProps {
  label: string;
  icon: IconName;
  badgeCount: number;
  isSelected: boolean;
  onPress(): void;
  style: StyleProp<ViewStyle>;
}

export function TabButton({
  label,
  icon,
  badgeCount,
  isSelected,
  onPress,
  style,
}: TabButtonProps): ReactNode {
  const styles = useStyles();
  const { t, language } = useLocale();
  const color = isSelected ? 'good' : 'secondInk';
  const badgeText = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount;
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0 ? t('common.tabWithBadge', { name: label, number: badgeCount }) : label
      }
      {...createSpaceKeyProps(onPress)}
      onPress={onPress}
      style={[styles.tab, style]}
    >
      {({ pressed, hovered }) => (
        <>
          <View
            style={[
              styles.pill,
              (pressed || hovered) && styles.pressedPill,
              isSelected && styles.selectedPill,
            ]}
          >
            <Icon name={icon} size={24} color={color} />
            {badgeCount > 0 && (
              <View style={styles.badge}>
                <Text variant="caption" color="onMoss" isCentered maxFontSizeMultiplier={1}>
                  {localizeDigits(badgeText, language)}
                </Text>
              </View>
            )}
          </View>
          <Text
            variant="caption"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {label}
          </Text>
        </>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    tab: {
      height: 80,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.xxs,
      borderRadius: RADIUS.card,
      outlineOffset: -SPACE.xxs,
    },
    pill: {
      width: 64,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.card,
      backgroundColor: colors.raised,
    },
    pressedPill: { backgroundColor: colors.divider },
    selectedPill: { backgroundColor: colors.goodTint },
    badge: {
      position: 'absolute',
      top: -SPACE.xxs,
      start: 36,
      minWidth: 18,
      height: 18,
      justifyContent: 'center',
      paddingHorizontal: SPACE.xxs,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.bad,
    },
  }),
);
