import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SCREEN_GUTTER, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { navigateBack } from '@/services/navigation';

import { IconButton } from './icon-button';
import { Text } from './text';

const EXIT_BUTTONS = {
  back: { icon: 'arrow-back', labelKey: 'common.back' },
  close: { icon: 'close', labelKey: 'common.close' },
} as const;

const MAX_TITLE_FONT_SCALE = 1.4;

export interface HeaderProps {
  title: string;
  /** `tab` has a large title. `back` and `close` centre the title after that button. */
  variant: 'tab' | keyof typeof EXIT_BUTTONS;
  /** Replaces the default navigation of the back or close button. */
  onExit?(): void;
  /** Icon buttons at the end. */
  actions?: ReactNode;
}

export function Header({ title, variant, onExit = navigateBack, actions }: HeaderProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const isTab = variant === 'tab';
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && (
        <View style={styles.side}>
          <IconButton
            icon={EXIT_BUTTONS[variant].icon}
            label={t(EXIT_BUTTONS[variant].labelKey)}
            color="moss"
            onPress={onExit}
          />
        </View>
      )}
      <Text
        role="heading"
        aria-level={1}
        variant={isTab ? 'headline' : 'title'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.actions, !actions && styles.spacer]}>{actions}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 68,
      paddingHorizontal: SPACE.xs,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
    tabHeader: { paddingStart: SCREEN_GUTTER },
    title: { flexShrink: 1 },
    side: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, minWidth: MIN_TARGET_SIZE },
    actions: { justifyContent: 'flex-end' },
    // Balances the exit button, which keeps the title centred.
    spacer: { width: MIN_TARGET_SIZE },
  }),
);
