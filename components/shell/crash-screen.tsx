import { type ReactNode, useEffect } from 'react';

import { type ErrorBoundaryProps, router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';

/** Replaces screens that threw while rendering. The draft is on disk, so the way back restores it. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocale();
  const { crashReporter } = useServices();
  useEffect(() => crashReporter?.reportError(error), [crashReporter, error]);

  function returnToInbox(): void {
    router.replace('/');
    void retry();
  }

  return (
    <EmptyState
      icon="healing"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.goToInbox'), onPress: returnToInbox }}
    />
  );
}
