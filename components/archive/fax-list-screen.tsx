import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { router } from 'expo-router';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { CONTENT_COLUMN_STYLE, SCREEN_GUTTER, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { getFiltersKey } from '@/domain/archive/paging';
import { type ArchiveFilters, MAX_SEARCH_LENGTH } from '@/domain/models/entry';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useEntryList } from '@/hooks/use-entry-list';
import { useIsOnline } from '@/hooks/use-is-online';

import { FaxList, type FaxListProps } from './fax-list';
import { FilterBar } from './filter-bar';
import { ListDetailLayout } from './list-detail-layout';

const SEARCH_DELAY_MS = 250;

const TAB_OPTIONS: Record<FaxListProps['tab'], { initialFilters: ArchiveFilters; icon: IconName }> =
  {
    inbox: { initialFilters: { direction: 'received' }, icon: 'inbox' },
    sent: { initialFilters: { direction: 'sent' }, icon: 'send' },
    archive: { initialFilters: {}, icon: 'inventory-2' },
  };

/** Inbox, Sent or Archive. */
export function FaxListScreen({ tab, header }: Pick<FaxListProps, 'tab' | 'header'>): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const { initialFilters, icon } = TAB_OPTIONS[tab];
  const [chosenFilters, setChosenFilters] = useState(initialFilters);
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearchOpen = searchText !== null;

  const search = useDebouncedValue(searchText ?? '', SEARCH_DELAY_MS);
  const filters = search ? { ...chosenFilters, search } : chosenFilters;
  const list = useEntryList(filters);
  const filtersKey = getFiltersKey(filters);
  const isFiltered = filtersKey !== getFiltersKey(initialFilters);

  function clearFilters(): void {
    setChosenFilters(initialFilters);
    setSearchText(null);
  }

  const actions = (
    <>
      {/* A browser has no pull to refresh. */}
      {Platform.OS === 'web' && (
        <IconButton
          icon="refresh"
          label={t('archive.refresh')}
          isDisabled={list.isRefreshing}
          onPress={list.refresh}
        />
      )}
      <IconButton
        icon={isSearchOpen ? 'search-off' : 'search'}
        label={t(isSearchOpen ? 'archive.search.close' : 'archive.search.open')}
        onPress={() => setSearchText(isSearchOpen ? null : '')}
      />
    </>
  );
  const emptyState = isFiltered ? (
    <EmptyState
      icon="search-off"
      title={t('archive.noMatches.title')}
      message={t(search ? 'archive.noMatches.searchHint' : 'archive.noMatches.filterHint')}
      action={{ label: t('archive.noMatches.action'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon={icon}
      title={t(`archive.empty.${tab}.title`)}
      message={t(`archive.empty.${tab}.message`)}
    />
  );

  return (
    <ListDetailLayout>
      <Screen variant="tab" layout="fill" title={t(`common.tabs.${tab}`)} actions={actions}>
        {!isOnline && (
          <Banner
            isFullWidth
            icon="cloud-off"
            title={t('job.offline')}
            message={t(isFiltered ? 'archive.offline.filtered' : 'archive.offline.unfiltered')}
          />
        )}
        {isSearchOpen && (
          <View style={styles.searchBar}>
            <SearchField
              autoFocus
              inputMode="tel"
              label={t('archive.search.label')}
              maxLength={MAX_SEARCH_LENGTH}
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
        )}
        {tab === 'archive' && <FilterBar filters={chosenFilters} onChange={setChosenFilters} />}
        {/* Before the list, so that a keyboard or screen reader reaches it without passing every row. */}
        {tab !== 'archive' && !isSearchOpen && (
          <Button
            size="large"
            icon="add"
            label={t('common.newFax')}
            onPress={() => router.navigate('/compose')}
            style={styles.floatingButton}
          />
        )}
        <FaxList
          key={filtersKey}
          tab={tab}
          list={list}
          header={!isSearchOpen && header}
          emptyState={emptyState}
        />
      </Screen>
    </ListDetailLayout>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    searchBar: { ...CONTENT_COLUMN_STYLE, paddingTop: SPACE.sm, paddingBottom: SPACE.xxs },
    floatingButton: {
      position: 'absolute',
      zIndex: 1,
      end: SCREEN_GUTTER,
      bottom: SPACE.md,
      boxShadow: `0 6px 16px ${colors.shadow}`,
    },
  }),
);
