import type { ReactNode } from 'react';

import { FaxNumberCard } from '@/components/account/fax-number-card';
import { FaxListScreen } from '@/components/archive/fax-list-screen';

export default function InboxLayout(): ReactNode {
  return <FaxListScreen tab="inbox" header={<FaxNumberCard />} />;
}
