import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { openSettings } from 'expo-linking';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useLocale } from '@/contexts/locale-context';

interface NoCameraStateProps {
  reason: 'denied' | 'unavailable';
  onRetry(): void;
  onChooseFile(): void;
}

export function NoCameraState({ reason, onRetry, onChooseFile }: NoCameraStateProps): ReactNode {
  const { t } = useLocale();
  const retryAction = { label: t('common.retry'), icon: 'refresh', onPress: onRetry } as const;
  const fileAction = {
    label: t('scanner.chooseFile'),
    icon: 'attach-file',
    onPress: onChooseFile,
  } as const;
  const settingsAction = {
    label: t('common.openSettings'),
    icon: 'settings',
    onPress: openSettings,
  } as const;

  if (reason === 'unavailable') {
    return (
      <>
        <EmptyState
          icon="no-photography"
          title={t('scanner.unavailable.title')}
          message={t('scanner.unavailable.message')}
          action={fileAction}
        />
        <Button variant="plain" {...retryAction} />
      </>
    );
  }

  // A page cannot open its browser's settings, so the message says where they are.
  const isWeb = Platform.OS === 'web';
  return (
    <>
      <EmptyState
        icon="no-photography"
        title={t('scanner.denied.title')}
        message={t(isWeb ? 'scanner.denied.webMessage' : 'scanner.denied.message')}
        action={isWeb ? retryAction : settingsAction}
      />
      <Button variant="plain" {...fileAction} />
    </>
  );
}
