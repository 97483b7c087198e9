import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { router } from 'expo-router';

import { ActionMenu, type MenuAction } from '@/components/ui/action-menu';
import { DirectionView } from '@/components/ui/direction-view';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/layout';
import { useDraftActions } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import { showToast } from '@/hooks/use-toast-store';
import type { ScannedPage } from '@/services/scanner/scanned-pages';

import { SCAN_TILE_HEIGHT, ScanTile } from './scan-tile';

interface ScanStripProps {
  pages: ScannedPage[];
  blurredSourceIds: string[];
  retakePageId?: string;
  onRetake(pageId: string): void;
}

/** The scanned pages. Tapping one offers to adjust, retake, move or delete it. */
export function ScanStrip({
  pages,
  blurredSourceIds,
  retakePageId,
  onRetake,
}: ScanStripProps): ReactNode {
  const { t } = useLocale();
  const { movePage, removePage } = useDraftActions();
  const scrollViewRef = useRef<ScrollView>(null);
  // The page outlives `isVisible`, so that the menu keeps its content while it closes.
  const [menu, setMenu] = useState<{ page: ScannedPage; isVisible: boolean } | null>(null);

  function listActions({ id, index }: ScannedPage): MenuAction[] {
    const previousPage = pages.findLast((page) => page.index < index);
    const nextPage = pages.find((page) => page.index > index);
    return [
      {
        title: t('scanner.adjust'),
        icon: 'crop',
        onPress: () => router.push({ pathname: '/compose/adjust', params: { pageId: id } }),
      },
      { title: t('scanner.retake'), icon: 'photo-camera', onPress: () => onRetake(id) },
      {
        title: t('scanner.moveEarlier'),
        icon: 'arrow-upward',
        disabled: !previousPage,
        onPress: () => movePage(id, previousPage?.index ?? index),
      },
      {
        title: t('scanner.moveLater'),
        icon: 'arrow-downward',
        disabled: !nextPage,
        onPress: () => movePage(id, nextPage?.index ?? index),
      },
      {
        title: t('common.delete'),
        icon: 'delete-outline',
        isDestructive: true,
        onPress() {
          const undoRemoval = removePage(id);
          showToast({
            message: t('scanner.deleted'),
            action: { label: t('common.undo'), onPress: undoRemoval },
          });
        },
      },
    ];
  }

  return (
    <View style={styles.strip}>
      {pages.length === 0 ? (
        <Text color="secondInk" isCentered>
          {t('scanner.hint')}
        </Text>
      ) : (
        // `scrollToEnd` reaches the newest page only in a left-to-right scroll view.
        <DirectionView direction="ltr">
          <ScrollView
            ref={scrollViewRef}
            horizontal
            contentContainerStyle={styles.tiles}
            onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
          >
            {pages.map((page) => (
              <ScanTile
                key={page.id}
                page={page}
                isBlurred={blurredSourceIds.includes(page.source.id)}
                isSelected={page.id === retakePageId}
                onPress={() => setMenu({ page, isVisible: true })}
              />
            ))}
          </ScrollView>
        </DirectionView>
      )}
      {menu && (
        <ActionMenu
          isVisible={menu.isVisible}
          title={t('common.pageNumber', { number: menu.page.pageNumber })}
          actions={listActions(menu.page)}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: SCAN_TILE_HEIGHT + 2 * SPACE.xxs, justifyContent: 'center' },
  tiles: { gap: SPACE.xs, padding: SPACE.xxs },
});
