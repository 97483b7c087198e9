import type { ReactNode } from 'react';

import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useLocale } from '@/contexts/locale-context';

/** Replaces a screen whose link names a page that the draft does not have. */
export function MissingPageScreen({ title }: { title: string }): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title={title} variant="close">
      <EmptyState
        icon="find-in-page"
        title={t('editor.missingPage.title')}
        message={t('editor.missingPage.message')}
        action={{
          label: t('editor.missingPage.action'),
          onPress: () => router.dismissTo('/compose'),
        }}
      />
    </Screen>
  );
}
