import type { ReactNode } from 'react';

import { FaxNumberCard } from '@/components/account/fax-number-card';
import { Screen } from '@/components/ui/screen';
import { useLocale } from '@/contexts/locale-context';

export default function InboxRoute(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen variant="tab" title={t('common.tabs.inbox')}>
      <FaxNumberCard />
    </Screen>
  );
}
