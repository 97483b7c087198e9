import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { IconCircle } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { OUTLINE_WIDTH, RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useDraftActions } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { showToast } from '@/hooks/use-toast-store';

import { PageGrid, type PageGridProps } from './page-grid';
import { PageNotices } from './page-notices';

function NoPages(): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const isDesktopBrowser = useIsWideLayout() && Platform.OS === 'web';
  return (
    <View style={styles.noPages}>
      <IconCircle name="note-add" />
      <Text variant="detail" color="secondInk" style={styles.noPagesText}>
        {t('compose.pages.empty')}
        {isDesktopBrowser && ` ${t('compose.pages.dropHint')}`}
      </Text>
    </View>
  );
}

export function PagesSection(props: PageGridProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const { pickFiles } = useDraftActions();
  const hasPages = props.views.length > 0;
  const buttonProps = { variant: 'tonal', size: 'compact', style: styles.button } as const;

  return (
    <Section title={t('compose.pages.title')} note={hasPages ? t('compose.pages.note') : undefined}>
      {hasPages ? <PageGrid {...props} /> : <NoPages />}
      <View style={styles.buttons}>
        <Button
          {...buttonProps}
          icon="document-scanner"
          label={t('compose.pages.scan')}
          onPress={() => router.navigate('/compose/scan')}
        />
        <Button
          {...buttonProps}
          icon="attach-file"
          label={t('compose.pages.file')}
          onPress={() =>
            pickFiles().catch(() => showToast({ message: t('compose.pages.pickFailed') }))
          }
        />
        <Button
          {...buttonProps}
          icon="notes"
          label={t('compose.pages.text')}
          onPress={() =>
            router.navigate({ pathname: '/compose/text', params: { pageId: randomUUID() } })
          }
        />
      </View>
      <PageNotices views={props.views} />
    </Section>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    noPages: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      paddingVertical: SPACE.lg,
      paddingHorizontal: SPACE.md,
      borderRadius: RADIUS.card,
      borderWidth: OUTLINE_WIDTH,
      borderStyle: 'dashed',
      borderColor: colors.border,
    },
    noPagesText: { flex: 1 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
    button: { flexGrow: 1, paddingHorizontal: SPACE.xs },
  }),
);
