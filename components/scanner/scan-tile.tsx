import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Image } from 'expo-image';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { FAX_PAPER_COLOR } from '@/constants/colors';
import { PRESS_SCALE, RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { FAX_PAGE_ASPECT_RATIO } from '@/domain/fax-page';
import { useDraftFileUri } from '@/hooks/use-draft-images';
import type { ScannedPage } from '@/services/scanner/scanned-pages';
import { localizeDigits } from '@/utils/format-number';

export const SCAN_TILE_HEIGHT = 76;

interface ScanTileProps {
  page: ScannedPage;
  isBlurred: boolean;
  isSelected: boolean;
  onPress(): void;
}

/** Shows the photo at once, and the cleaned page when it is ready. */
export function ScanTile({
  page: { source, pageNumber },
  isBlurred,
  isSelected,
  onPress,
}: ScanTileProps): ReactNode {
  const styles = useStyles();
  const { t, language } = useLocale();
  const uri = useDraftFileUri(source.previewFileId ?? source.file.id);
  return (
    <Pressable
      role="button"
      aria-label={t(isBlurred ? 'scanner.blurredTile' : 'scanner.tile', { number: pageNumber })}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.tile,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      {!!uri && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          contentFit="contain"
          cachePolicy="memory"
          style={styles.image}
        />
      )}
      <View style={styles.badge}>
        {isBlurred && <Icon name="warning-amber" size={14} color="waiting" />}
        <Text variant="caption" isCentered maxFontSizeMultiplier={1.3}>
          {localizeDigits(pageNumber, language)}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    tile: {
      width: SCAN_TILE_HEIGHT * FAX_PAGE_ASPECT_RATIO,
      height: SCAN_TILE_HEIGHT,
      alignItems: 'flex-end',
      justifyContent: 'flex-end',
      borderRadius: RADIUS.page,
      backgroundColor: FAX_PAPER_COLOR,
    },
    selected: { boxShadow: `0 0 0 3px ${colors.clay}` },
    pressed: { transform: [{ scale: PRESS_SCALE }] },
    image: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.page },
    badge: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      minWidth: SPACE.lg,
      minHeight: SPACE.lg,
      margin: 2,
      paddingHorizontal: SPACE.xxs,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.paper,
    },
  }),
);
