import { type ReactNode, useRef } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';

import { Text } from '@/components/ui/text';
import { CONTENT_COLUMN_STYLE, LARGE_CONTROL_HEIGHT, SPACE } from '@/constants/layout';
import { useColors } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import type { Entry } from '@/domain/models/entry';
import type { EntryList } from '@/hooks/use-entry-list';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { useServerTime } from '@/hooks/use-server-time';
import { isLiveJob } from '@/services/archive/list-filters';

import { FaxRow } from './fax-row';
import { useSelectedFaxId } from './list-detail-layout';
import { ListFooter } from './list-footer';
import { type ListItem, flattenSections, groupByDate, groupLiveJobs } from './list-items';
import { ROW_FOCUS_PROPS } from './row-focus';

type ListTab = 'inbox' | 'sent' | 'archive';

const PATHNAME_BY_TAB = { inbox: '/', sent: '/sent', archive: '/archive' } as const;

export interface FaxListProps {
  tab: ListTab;
  list: EntryList;
  /** Scrolls away above the rows. */
  header?: ReactNode;
  emptyState: ReactNode;
}

export function FaxList({ tab, list, header, emptyState }: FaxListProps): ReactNode {
  const colors = useColors();
  const locale = useLocale();
  const now = useServerTime();
  const isWide = useIsWideLayout();
  const selectedFaxId = useSelectedFaxId();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);

  const { entries, cachedEntries } = list;
  const sections =
    tab === 'sent'
      ? [
          ...groupLiveJobs(cachedEntries, locale),
          ...groupByDate(
            entries.filter((entry) => !isLiveJob(entry)),
            now,
            locale,
          ),
        ]
      : groupByDate(entries, now, locale);

  function openFax({ id, direction }: Entry): void {
    if (!isWide) router.navigate(direction === 'sent' ? `/job/${id}` : `/fax/${id}`);
    else if (id !== selectedFaxId)
      router.push({ pathname: PATHNAME_BY_TAB[tab], params: { fax: id } });
  }

  function renderContent(item: ListItem): ReactNode {
    switch (item.type) {
      case 'header':
        return <View style={header ? styles.header : styles.emptyHeader}>{header}</View>;
      case 'title':
        return (
          <Text role="heading" aria-level={2} variant="section" color="moss" style={styles.title}>
            {item.title}
          </Text>
        );
      case 'row':
        return (
          <FaxRow
            {...item.row}
            isSelected={item.row.entry.id === selectedFaxId}
            isDirectionShown={tab === 'archive'}
            onPress={openFax}
          />
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      {...ROW_FOCUS_PROPS}
      testID={`${tab}-list`}
      data={flattenSections(sections)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => <View style={styles.column}>{renderContent(item)}</View>}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListFooterComponent={
        <ListFooter list={list} hasRows={sections.length > 0} emptyState={emptyState} />
      }
      ListFooterComponentStyle={[styles.column, styles.footer]}
      refreshControl={
        <RefreshControl
          refreshing={list.isRefreshing}
          onRefresh={list.refresh}
          tintColor={colors.moss}
          colors={[colors.moss]}
          progressBackgroundColor={colors.raised}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  column: CONTENT_COLUMN_STYLE,
  header: { paddingTop: SPACE.md },
  emptyHeader: { height: SPACE.xxs },
  title: { paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  // The bottom padding clears the floating button.
  footer: { flexGrow: 1, paddingTop: SPACE.md, paddingBottom: LARGE_CONTROL_HEIGHT + SPACE.xxl },
});
