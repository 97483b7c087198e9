import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/contexts/locale-context';
import { MAX_PAGE_COUNT } from '@/domain/limits';
import type { PageView } from '@/services/drafts/page-views';

import { PageTile, TILE_PADDING } from './page-tile';

const COLLAPSED_TILE_COUNT = 8;
/** The grid is not virtualised, and a forwarded fax can have any number of pages. */
const MAX_EXPANDED_TILE_COUNT = 2 * MAX_PAGE_COUNT;

export interface PageGridProps {
  views: PageView[];
  selectedPageId: string | undefined;
  onOpenPage(pageId: string): void;
}

export function PageGrid({ views, selectedPageId, onOpenPage }: PageGridProps): ReactNode {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const canExpand = views.length > COLLAPSED_TILE_COUNT && views.length <= MAX_EXPANDED_TILE_COUNT;
  const visibleViews = canExpand && isExpanded ? views : views.slice(0, COLLAPSED_TILE_COUNT);

  return (
    <View>
      <View style={styles.grid}>
        {visibleViews.map((view) => (
          <PageTile
            key={view.id}
            view={view}
            isSelected={view.id === selectedPageId}
            onPress={() => onOpenPage(view.id)}
          />
        ))}
      </View>
      {canExpand && (
        <Button
          variant="plain"
          icon={isExpanded ? 'expand-less' : 'expand-more'}
          label={
            isExpanded
              ? t('compose.pages.showFewer')
              : t('compose.pages.showAll', { total: views.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {selectedPageId === undefined && (
        <Text variant="detail" color="secondInk">
          {t('compose.pages.hint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -TILE_PADDING,
    marginHorizontal: -TILE_PADDING,
  },
});
