import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { getPageAspectRatio } from '@/domain/fax-page';
import type { Rotation } from '@/domain/models/primitives';
import { useFileUri } from '@/hooks/use-file-uri';

import { type PageSelectionProps, PageStrip } from './page-strip';
import { ZoomablePage } from './zoomable-page';

interface PageViewerProps extends PageSelectionProps {
  rotation?: Rotation;
}

/** Fills its parent with the zoomable page at `pageIndex`, and a strip of all pages. */
export function PageViewer({ rotation, ...selection }: PageViewerProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const { pages, pageIndex, onPageIndexChange } = selection;
  const { width, height } = useWindowDimensions();
  // Height is what limits the page in landscape, so the strip moves beside it.
  const isLandscape = width > height;
  const page = pages[pageIndex];
  const { isPending, error, refetch } = useFileUri(page.imageUrl);

  function stepPage(step: number): void {
    if (pages[pageIndex + step]) onPageIndexChange(pageIndex + step);
  }

  return (
    <View style={[styles.fill, styles.backdrop, isLandscape && styles.row]}>
      <View style={styles.fill}>
        <ZoomablePage
          apiPath={page.imageUrl}
          label={t('viewer.pagePosition', { number: pageIndex + 1, total: pages.length })}
          aspectRatio={getPageAspectRatio(page)}
          rotation={rotation}
          onPageStep={stepPage}
        />
        {(isPending || error) && (
          <View style={[StyleSheet.absoluteFill, error && styles.backdrop]}>
            {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <LoadingState />}
          </View>
        )}
      </View>
      {pages.length > 1 && (
        <PageStrip key={String(isLandscape)} {...selection} isVertical={isLandscape} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    fill: { flex: 1 },
    row: { flexDirection: 'row' },
    backdrop: { backgroundColor: colors.divider },
  }),
);
