import { type ReactNode, useState } from 'react';

import { CountryPicker } from '@/components/compose/country-picker';
import { RetryOption, TelefaxOption } from '@/components/compose/send-option-rows';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { type Locale, useLocale } from '@/contexts/locale-context';
import type { SendDefaults, SendOptions } from '@/domain/models/account';
import { useSaveSendDefaults, useSendDefaults } from '@/hooks/use-send-defaults';
import { showErrorToast, showToast } from '@/hooks/use-toast-store';
import { getCountryName } from '@/utils/countries';
import { getErrorMessage } from '@/utils/error-message';

function summarizeOptions({ t }: Locale, options: SendOptions): string {
  const retrySummary = options.retryEnabled
    ? t('compose.options.retryOn', {
        count: options.retryAttempts,
        minutes: options.retryIntervalMin,
      })
    : t('settings.noRetry');
  return options.telefaxMode
    ? [retrySummary, t('compose.options.telefax')].join(t('common.separator'))
    : retrySummary;
}

interface DefaultsRowsProps {
  defaults: SendDefaults;
  /** Called before editing, because another device may have changed the defaults. */
  onEditStart(): void;
}

function DefaultsRows({ defaults, onEditStart }: DefaultsRowsProps): ReactNode {
  const locale = useLocale();
  const { t, language } = locale;
  const { mutate, isPending } = useSaveSendDefaults();
  const [openSheet, setOpenSheet] = useState<'country' | 'options' | null>(null);
  const [optionChanges, setOptionChanges] = useState<Partial<SendOptions>>({});
  const optionProps = {
    options: { ...defaults, ...optionChanges },
    onChange: (changes: Partial<SendOptions>): void =>
      setOptionChanges({ ...optionChanges, ...changes }),
  };

  function startEditing(sheet: typeof openSheet): void {
    onEditStart();
    setOptionChanges({});
    setOpenSheet(sheet);
  }

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function saveChanges(changes: Partial<SendDefaults>): void {
    mutate(
      { ...defaults, ...changes },
      {
        onSuccess() {
          closeSheet();
          showToast({ message: t('settings.defaultsSaved') });
        },
        onError: showErrorToast,
      },
    );
  }

  return (
    <>
      <Card>
        <Row
          icon="public"
          title={t('settings.defaultCountry')}
          detail={getCountryName(defaults.defaultCountry, language)}
          onPress={() => startEditing('country')}
        />
        <Row
          icon="tune"
          title={t('settings.defaults')}
          detail={summarizeOptions(locale, defaults)}
          onPress={() => startEditing('options')}
        />
      </Card>
      <CountryPicker
        isVisible={openSheet === 'country'}
        country={defaults.defaultCountry}
        onClose={closeSheet}
        onPick={(defaultCountry) => saveChanges({ defaultCountry })}
      />
      <Sheet
        isVisible={openSheet === 'options'}
        title={t('settings.defaults')}
        onClose={closeSheet}
        footer={
          <Button
            size="large"
            label={t('common.save')}
            isBusy={isPending}
            onPress={() => saveChanges(optionChanges)}
          />
        }
      >
        <Text color="secondInk">{t('settings.defaultsDetail')}</Text>
        <Card>
          <RetryOption {...optionProps} />
          <TelefaxOption {...optionProps} />
        </Card>
      </Sheet>
    </>
  );
}

export function SendingSection(): ReactNode {
  const { t } = useLocale();
  const { data: defaults, error, isPaused, refetch } = useSendDefaults();
  const waitingMessage = t(isPaused ? 'errors.offline' : 'common.loading');
  return (
    <Section title={t('settings.sending')}>
      {defaults ? (
        <DefaultsRows defaults={defaults} onEditStart={() => void refetch()} />
      ) : (
        <Card>
          <Row
            icon="tune"
            title={t('settings.defaults')}
            detail={error ? getErrorMessage(t, error) : waitingMessage}
            onPress={() => void refetch()}
          />
        </Card>
      )}
    </Section>
  );
}
