import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useDraftActions } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import { useFileDrop } from '@/hooks/use-file-drop';

/** Attaches dropped and pasted files, and covers the screen while files are dragged over it. */
export function DropOverlay(): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const isDragging = useFileDrop(useDraftActions().attachFiles);
  if (!isDragging) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View style={styles.target}>
        <IconCircle name="file-upload" size="large" />
        <Text variant="title">{t('compose.pages.dropNow')}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    scrim: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.scrim,
      pointerEvents: 'none',
    },
    target: {
      alignItems: 'center',
      gap: SPACE.md,
      padding: SPACE.xxxl,
      borderRadius: RADIUS.overlay,
      backgroundColor: colors.paper,
    },
  }),
);
