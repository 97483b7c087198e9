import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ZoomablePage } from '@/components/pages/zoomable-page';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useDraftActions } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import { FAX_PAGE_ASPECT_RATIO } from '@/domain/fax-page';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { usePageViews } from '@/hooks/use-page-views';
import { showToast } from '@/hooks/use-toast-store';
import { fitSize } from '@/imaging/resize';
import { type PageView, selectPageView } from '@/services/drafts/page-views';
import { getErrorMessage } from '@/utils/error-message';

import { PageToolbar } from './page-toolbar';
import { PendingPage } from './pending-page';

function PendingPreview({ view }: { view: PageView }): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const { retryRendering } = useDraftActions();
  const [size, handleLayout] = useLayoutSize();
  return (
    <>
      {view.status === 'waiting' && (
        <Banner isFullWidth icon="cloud-off" message={t('compose.preview.waiting')} />
      )}
      {view.status === 'failed' && (
        <Banner
          isFullWidth
          variant="error"
          message={getErrorMessage(t, view.error)}
          action={{ label: t('common.retry'), onPress: retryRendering }}
        />
      )}
      <View onLayout={handleLayout} style={styles.pendingArea}>
        {size && (
          <PendingPage view={view} style={{ width: fitSize(FAX_PAGE_ASPECT_RATIO, size).width }} />
        )}
      </View>
    </>
  );
}

interface DraftPreviewProps {
  /** The first page shows when this is not one of the draft's. */
  pageId: string | undefined;
  onPageIdChange(pageId: string): void;
  hasToolbar?: boolean;
}

/** Fills its parent with one page exactly as it will arrive, and the actions on it. */
export function DraftPreview({
  pageId,
  onPageIdChange,
  hasToolbar = true,
}: DraftPreviewProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const { removePage, removeCover } = useDraftActions();
  const views = usePageViews();
  const view = selectPageView(views, pageId);

  if (!view) {
    return (
      <View style={styles.stage}>
        <EmptyState
          icon="description"
          title={t('compose.preview.empty.title')}
          message={t('compose.preview.empty.message')}
        />
      </View>
    );
  }

  const { id, source, page, pageNumber } = view;
  const position = t('compose.preview.position', { number: pageNumber, total: views.length });
  const isLast = pageNumber === views.length;

  function stepPage(step: number): void {
    const nextView = views[pageNumber - 1 + step];
    if (nextView) onPageIdChange(nextView.id);
  }

  function removeCurrentPage(): void {
    stepPage(isLast ? -1 : 1);
    const undoRemoval = source ? removePage(id) : removeCover();
    showToast({
      message: t('compose.preview.removed', { number: pageNumber }),
      action: { label: t('common.undo'), onPress: undoRemoval },
    });
  }

  return (
    <>
      <View style={styles.stage}>
        {page ? (
          <ZoomablePage apiPath={page.imageUrl} label={position} onPageStep={stepPage} />
        ) : (
          <PendingPreview view={view} />
        )}
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label={t('compose.preview.previous')}
            isDisabled={pageNumber === 1}
            onPress={() => stepPage(-1)}
          />
          <Text variant="detailStrong" isCentered aria-live="polite" style={styles.position}>
            {position}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('compose.preview.next')}
            isDisabled={isLast}
            onPress={() => stepPage(1)}
          />
        </View>
      </View>
      {hasToolbar && (
        <View style={styles.toolbar}>
          <PageToolbar view={view} onRemove={removeCurrentPage} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    stage: { flex: 1, backgroundColor: colors.divider },
    pendingArea: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: SPACE.sm },
    pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
    position: { minWidth: 120 },
    toolbar: { paddingVertical: SPACE.xs },
  }),
);
