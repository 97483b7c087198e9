import { type ReactNode, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { DirectionView } from '@/components/ui/direction-view';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { getPageAspectRatio } from '@/domain/fax-page';
import type { Page } from '@/domain/models/document';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { fitSize } from '@/imaging/resize';
import { localizeDigits } from '@/utils/format-number';

import { PageImage } from './page-image';

const ITEM_SIZE = { width: 64, height: 88 };
const MAX_NUMBER_FONT_SCALE = 1.3;
const THUMBNAIL_BOUNDS = { width: 40, height: 56 };

export interface PageSelectionProps {
  pages: Page[];
  pageIndex: number;
  onPageIndexChange(pageIndex: number): void;
}

interface PageStripProps extends PageSelectionProps {
  isVertical: boolean;
}

/** A row or column of thumbnails that keeps the current page in view. */
export function PageStrip({
  pages,
  pageIndex,
  onPageIndexChange,
  isVertical,
}: PageStripProps): ReactNode {
  const styles = useStyles();
  const { t, language } = useLocale();
  const listRef = useRef<FlatList<Page>>(null);
  const [stripSize, handleLayout] = useLayoutSize();
  const itemLength = isVertical ? ITEM_SIZE.height : ITEM_SIZE.width;

  useEffect(() => {
    if (stripSize) listRef.current?.scrollToIndex({ index: pageIndex, viewPosition: 0.5 });
  }, [pageIndex, stripSize]);

  return (
    // FlatList computes offsets from the system's direction, which the app's language does not set.
    <DirectionView direction="ltr">
      <FlatList
        ref={listRef}
        onLayout={handleLayout}
        horizontal={!isVertical}
        data={pages}
        extraData={pageIndex}
        keyExtractor={(_page, index) => String(index)}
        getItemLayout={(_pages, index) => ({
          index,
          length: itemLength,
          offset: index * itemLength,
        })}
        contentContainerStyle={styles.content}
        renderItem={({ item: page, index }) => (
          <Touchable
            aria-label={t('viewer.goToPage', { number: index + 1 })}
            aria-current={index === pageIndex}
            onPress={() => onPageIndexChange(index)}
            style={styles.item}
          >
            <View style={styles.thumbnailArea}>
              <PageImage
                apiPath={page.thumbnailUrl}
                aspectRatio={getPageAspectRatio(page)}
                style={[
                  { width: fitSize(getPageAspectRatio(page), THUMBNAIL_BOUNDS).width },
                  index === pageIndex && styles.current,
                ]}
              />
            </View>
            <Text
              variant="caption"
              maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
              color={index === pageIndex ? 'good' : 'secondInk'}
            >
              {localizeDigits(index + 1, language)}
            </Text>
          </Touchable>
        )}
      />
    </DirectionView>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center' },
    item: {
      ...ITEM_SIZE,
      justifyContent: 'center',
      alignItems: 'center',
      gap: SPACE.xxs,
      borderRadius: SPACE.xs,
      outlineOffset: -3,
    },
    thumbnailArea: { height: THUMBNAIL_BOUNDS.height, justifyContent: 'center' },
    current: { borderColor: colors.moss, boxShadow: `0 0 0 2px ${colors.moss}` },
  }),
);
