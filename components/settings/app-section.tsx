import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useLocale } from '@/contexts/locale-context';
import { MEGABYTE } from '@/domain/limits';
import { appearanceSchema, useAppearanceStore } from '@/hooks/use-appearance-store';
import { requestConfirmation } from '@/hooks/use-dialog-store';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOfflineStorage } from '@/hooks/use-offline-storage';
import { usePreferences } from '@/hooks/use-preferences';
import { usePushRegistration } from '@/hooks/use-push-registration';
import { showErrorToast, showToast } from '@/hooks/use-toast-store';

import { ChoiceSetting } from './choice-setting';

function NotificationsRow(): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const { updatePreferences } = usePreferences();
  const mode = usePushRegistration();
  return (
    <SwitchRow
      icon="notifications"
      title={t('settings.notifications.title')}
      detail={t(`settings.notifications.${mode}`)}
      value={mode !== 'off'}
      onValueChange={(notificationsEnabled) =>
        isOnline
          ? updatePreferences({ notificationsEnabled })
          : showToast({ message: t('errors.offline') })
      }
    />
  );
}

function StorageRow(): ReactNode {
  const { t } = useLocale();
  const { byteCount, clear, isClearing } = useOfflineStorage();
  // Rounded up to a tenth, so that any stored fax shows as more than zero.
  const megabytes = Math.ceil(((byteCount ?? 0) / MEGABYTE) * 10) / 10;

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.storage.clearTitle'),
      message: t('settings.storage.clearMessage'),
      confirmLabel: t('common.clear'),
    });
    if (isConfirmed) await clear().catch(showErrorToast);
  }

  return (
    <Row
      icon="offline-pin"
      title={t('settings.storage.title')}
      detail={
        byteCount === undefined ? t('common.loading') : t('settings.storage.used', { megabytes })
      }
      disabled={isClearing}
      onPress={confirmClearing}
    />
  );
}

export function AppSection(): ReactNode {
  const { t } = useLocale();
  const { choices, updateChoices } = useAppearanceStore();
  return (
    <Section title={t('settings.app')}>
      <Card>
        <NotificationsRow />
        <ChoiceSetting
          icon="translate"
          title={t('settings.language.title')}
          value={choices.language}
          options={appearanceSchema.shape.language.options}
          getLabel={(language) => t(`settings.language.${language}`)}
          onChange={(language) => updateChoices({ language }).catch(showErrorToast)}
        />
        <ChoiceSetting
          icon="contrast"
          title={t('settings.colorScheme.title')}
          value={choices.colorScheme}
          options={appearanceSchema.shape.colorScheme.options}
          getLabel={(colorScheme) => t(`settings.colorScheme.${colorScheme}`)}
          onChange={(colorScheme) => updateChoices({ colorScheme }).catch(showErrorToast)}
        />
        <StorageRow />
      </Card>
    </Section>
  );
}
