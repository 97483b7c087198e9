import type { ReactNode } from 'react';

import { FaxListScreen } from '@/components/archive/fax-list-screen';

export default function SentLayout(): ReactNode {
  return <FaxListScreen tab="sent" />;
}
