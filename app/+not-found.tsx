import type { ReactNode } from 'react';

import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useLocale } from '@/contexts/locale-context';

export default function NotFoundRoute(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen variant="back" title={t('common.notFound.title')}>
      <EmptyState
        icon="explore-off"
        title={t('common.notFound.heading')}
        message={t('common.notFound.message')}
        action={{ label: t('common.goToInbox'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
