import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Image } from 'expo-image';

import { Icon } from '@/components/ui/icon';
import { FAX_PAPER_COLOR } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { FAX_PAGE_ASPECT_RATIO } from '@/domain/fax-page';
import { useFileUri } from '@/hooks/use-file-uri';

interface PageImageProps {
  /** A page's `imageUrl` or `thumbnailUrl`. Null shows an empty frame. */
  apiPath: string | null;
  /** Omit for a decorative thumbnail. */
  label?: string;
  aspectRatio?: number;
  /** Decodes every pixel, so that the page stays sharp when a transform enlarges it. */
  isZoomable?: boolean;
  /** Sets the width or the height; the other follows from `aspectRatio`. */
  style: StyleProp<ViewStyle>;
}

/** A fax page from the file cache, drawn at its physical proportions. */
export function PageImage({
  apiPath,
  label = '',
  aspectRatio = FAX_PAGE_ASPECT_RATIO,
  isZoomable = false,
  style,
}: PageImageProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const { data: uri, isError } = useFileUri(apiPath);
  return (
    <View style={[styles.frame, !!uri && styles.paper, { aspectRatio }, style]}>
      {!!uri && (
        <Image
          source={{ uri }}
          recyclingKey={apiPath}
          accessible={label !== ''}
          accessibilityLabel={label}
          // Fax pixels are not square, so the frame's ratio decides the shape.
          contentFit="fill"
          allowDownscaling={!isZoomable}
          // A browser would otherwise start dragging the image instead of the page.
          draggable={false}
          // A second copy on disk would outlive sign-out.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {isError && (
        <View role="img" aria-label={t('common.pageUnavailable')}>
          <Icon name="cloud-off" size={20} color="secondInk" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.page,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.divider,
    },
    paper: { backgroundColor: FAX_PAPER_COLOR },
  }),
);
