import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS, SCREEN_GUTTER, SPACE } from '@/constants/layout';
import { useColors } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { useAnnouncement } from '@/hooks/use-announcement';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

const VARIANTS = {
  notice: { text: 'ink', fill: 'sand', icon: 'info-outline', role: 'status' },
  warning: { text: 'waiting', fill: 'waitingTint', icon: 'warning-amber', role: 'status' },
  error: { text: 'bad', fill: 'badTint', icon: 'error-outline', role: 'alert' },
} as const satisfies Record<
  string,
  { text: ColorName; fill: ColorName; icon: IconName; role: string }
>;

interface BannerProps {
  message: string;
  /** Shown in bold before the message, as in "Offline · showing saved faxes". */
  title?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
  /** Spans the screen's width under a header, with square corners. */
  isFullWidth?: boolean;
}

export function Banner({
  message,
  title,
  variant = 'notice',
  icon,
  action,
  onDismiss,
  isFullWidth,
}: BannerProps): ReactNode {
  const colors = useColors();
  const { t } = useLocale();
  const { text, fill, role, icon: variantIcon } = VARIANTS[variant];
  useAnnouncement(role === 'alert' ? message : undefined);

  return (
    <View
      role={role}
      style={[styles.banner, isFullWidth && styles.fullWidth, { backgroundColor: colors[fill] }]}
    >
      <View style={styles.content}>
        <Icon name={icon ?? variantIcon} size={20} color={text} />
        <Text variant="detail" color={text} style={styles.message}>
          {!!title && (
            <Text variant="detailStrong" color={text}>
              {title}
            </Text>
          )}
          {!!title && t('common.separator')}
          {message}
        </Text>
      </View>
      {action && <Button variant="plain" size="compact" {...action} />}
      {onDismiss && (
        <IconButton icon="close" label={t('common.close')} color={text} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingStart: SPACE.md,
    paddingEnd: SPACE.xxs,
    borderRadius: RADIUS.card,
  },
  fullWidth: { paddingStart: SCREEN_GUTTER, borderRadius: 0 },
  // Below this basis the action wraps to a line of its own.
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 190,
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingEnd: SPACE.sm,
  },
  message: { flex: 1 },
});
