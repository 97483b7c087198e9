import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/row';
import { Stepper } from '@/components/ui/stepper';
import { SwitchRow } from '@/components/ui/switch-row';
import { SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import {
  MAX_RETRY_ATTEMPTS,
  MAX_RETRY_INTERVAL_MIN,
  MIN_RETRY_ATTEMPTS,
  MIN_RETRY_INTERVAL_MIN,
} from '@/domain/limits';
import type { SendOptions } from '@/domain/models/account';
import { localizeDigits } from '@/utils/format-number';

const RETRY_STEPPERS = [
  {
    name: 'retryAttempts',
    labelKey: 'compose.options.tries',
    steps: [MIN_RETRY_ATTEMPTS, 2, 3, 4, MAX_RETRY_ATTEMPTS],
  },
  {
    name: 'retryIntervalMin',
    labelKey: 'compose.options.interval',
    steps: [MIN_RETRY_INTERVAL_MIN, 10, 15, 20, 30, 45, 60, 90, MAX_RETRY_INTERVAL_MIN],
  },
] as const;

interface SendOptionProps {
  options: SendOptions;
  onChange(changes: Partial<SendOptions>): void;
}

export function RetryOption({ options, onChange }: SendOptionProps): ReactNode {
  const { t, language } = useLocale();
  const { retryEnabled, retryAttempts, retryIntervalMin } = options;
  return (
    <View>
      <SwitchRow
        icon="replay"
        title={t('compose.options.retry')}
        detail={
          retryEnabled
            ? t('compose.options.retryOn', { count: retryAttempts, minutes: retryIntervalMin })
            : t('compose.options.retryOff')
        }
        value={retryEnabled}
        onValueChange={(isOn) => onChange({ retryEnabled: isOn })}
      />
      {retryEnabled &&
        RETRY_STEPPERS.map(({ name, labelKey, steps }) => (
          <Row
            key={name}
            title={t(labelKey)}
            style={styles.stepperRow}
            trailing={
              <Stepper
                label={t(labelKey)}
                steps={steps}
                value={options[name]}
                valueLabel={localizeDigits(options[name], language)}
                onValueChange={(value) => onChange({ [name]: value })}
              />
            }
          />
        ))}
    </View>
  );
}

export function TelefaxOption({ options, onChange }: SendOptionProps): ReactNode {
  const { t } = useLocale();
  return (
    <SwitchRow
      icon="record-voice-over"
      title={t('compose.options.telefax')}
      detail={t('compose.options.telefaxDescription')}
      value={options.telefaxMode}
      onValueChange={(telefaxMode) => onChange({ telefaxMode })}
    />
  );
}

const styles = StyleSheet.create({
  stepperRow: { paddingTop: 0, paddingBottom: SPACE.sm },
});
