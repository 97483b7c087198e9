import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PageImage } from '@/components/pages/page-image';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ColorName } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import type { PageStatus, PageView } from '@/services/drafts/page-views';
import { localizeDigits } from '@/utils/format-number';

import { PendingPage } from './pending-page';

export const TILE_PADDING = 6;

const CAPTION_COLORS: Partial<Record<PageStatus, ColorName>> = { blank: 'waiting', failed: 'bad' };

interface PageTileProps {
  view: PageView;
  isSelected: boolean;
  onPress(): void;
}

export function PageTile({ view, isSelected, onPress }: PageTileProps): ReactNode {
  const styles = useStyles();
  const { t, language } = useLocale();
  const { pageNumber, source, page, status } = view;
  const coverLabel = source ? null : t('compose.pages.cover');
  const statusLabel = status === 'ready' ? null : t(`compose.pages.status.${status}`);
  const labels = [t('common.pageNumber', { number: pageNumber }), coverLabel, statusLabel];
  const pageStyle = [styles.page, isSelected && styles.selectedPage];

  return (
    <Touchable
      aria-label={labels.filter(Boolean).join(t('common.separator'))}
      aria-current={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      {page ? (
        <PageImage apiPath={page.thumbnailUrl} style={pageStyle} />
      ) : (
        <PendingPage view={view} style={pageStyle} />
      )}
      <Text
        variant="caption"
        color={CAPTION_COLORS[status] ?? 'secondInk'}
        isCentered
        numberOfLines={1}
      >
        {statusLabel ?? coverLabel ?? localizeDigits(pageNumber, language)}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    tile: {
      width: '25%',
      maxWidth: 115,
      gap: SPACE.xxs,
      padding: TILE_PADDING,
      borderRadius: SPACE.xs,
    },
    page: { width: '100%', boxShadow: `0 1px 4px ${colors.shadow}` },
    selectedPage: { borderColor: colors.moss, boxShadow: `0 0 0 2px ${colors.moss}` },
  }),
);
