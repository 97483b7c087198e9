import type { ReactNode } from 'react';

import Constants from 'expo-constants';

import { FaxNumberCard } from '@/components/account/fax-number-card';
import { SavedSignatures } from '@/components/signatures/saved-signatures';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/contexts/locale-context';
import { localizeDigits } from '@/utils/format-number';

import { AccountSection } from './account-section';
import { AppSection } from './app-section';
import { SendingSection } from './sending-section';

export function SettingsScreen(): ReactNode {
  const { t, language } = useLocale();
  return (
    <Screen variant="tab" title={t('common.tabs.settings')}>
      <FaxNumberCard />
      <SendingSection />
      <Section title={t('settings.signatures')}>
        <SavedSignatures />
      </Section>
      <AppSection />
      <AccountSection />
      <Text variant="detail" color="secondInk" isCentered>
        {t('settings.version', {
          version: localizeDigits(Constants.expoConfig?.version ?? '', language),
        })}
      </Text>
    </Screen>
  );
}
