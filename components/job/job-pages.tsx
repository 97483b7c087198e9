import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { router } from 'expo-router';

import { PageImage } from '@/components/pages/page-image';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import type { SentFax } from '@/domain/models/fax';

interface JobPagesProps {
  fax: SentFax;
}

export function JobPages({ fax }: JobPagesProps): ReactNode {
  const { t } = useLocale();
  return (
    // A horizontal FlatList would render the wrong pages in Persian: it assumes the system's direction.
    <ScrollView horizontal style={styles.list}>
      {fax.document.pages.map((page, index) => (
        <Touchable
          // The same page can appear twice in a document.
          key={index}
          aria-label={t('common.pageNumber', { number: index + 1 })}
          onPress={() =>
            router.push({
              pathname: '/fax/[faxId]',
              params: { faxId: fax.entry.id, page: index + 1 },
            })
          }
          style={styles.tile}
        >
          <PageImage apiPath={page.thumbnailUrl} style={styles.page} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, margin: -SPACE.xxs },
  tile: { padding: SPACE.xxs, borderRadius: 2 * RADIUS.page, outlineOffset: -2 },
  page: { width: 88 },
});
