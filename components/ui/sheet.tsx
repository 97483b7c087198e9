import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SCREEN_GUTTER, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';

import { FeedbackHost } from './feedback-host';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Text } from './text';

interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose(): void;
  /** iOS and web: called once the sheet has left the screen. */
  onDismiss?(): void;
  /** `scroll` fits and pads its content. `fill` gives a tall, unpadded area for a virtualised list. */
  layout?: 'scroll' | 'fill';
  /** Buttons that stay visible below the content. */
  footer?: ReactNode;
}

/** A bottom sheet on phones, and a centred panel on wide screens. */
export function Sheet({
  isVisible,
  title,
  onClose,
  onDismiss,
  layout = 'scroll',
  footer,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      placement={isWide ? 'center' : 'bottom'}
      onClose={onClose}
      onDismiss={onDismiss}
    >
      <View
        style={[
          styles.panel,
          isWide ? styles.centeredPanel : { paddingBottom: insets.bottom },
          layout === 'fill' && styles.tallPanel,
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" aria-level={2} variant="title" style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {layout === 'fill' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {!!footer && <View style={styles.content}>{footer}</View>}
      </View>
      {isVisible && <FeedbackHost />}
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    panel: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 560,
      overflow: 'hidden',
      borderTopStartRadius: RADIUS.overlay,
      borderTopEndRadius: RADIUS.overlay,
      backgroundColor: colors.paper,
    },
    centeredPanel: { borderRadius: RADIUS.overlay },
    tallPanel: { height: 680 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: SPACE.xs,
      paddingStart: SCREEN_GUTTER,
      paddingEnd: SPACE.xs,
    },
    fill: { flex: 1 },
    content: {
      gap: SPACE.md,
      paddingTop: SPACE.xxs,
      paddingBottom: SCREEN_GUTTER,
      paddingHorizontal: SCREEN_GUTTER,
    },
  }),
);
