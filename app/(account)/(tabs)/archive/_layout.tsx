import type { ReactNode } from 'react';

import { FaxListScreen } from '@/components/archive/fax-list-screen';

export default function ArchiveLayout(): ReactNode {
  return <FaxListScreen tab="archive" />;
}
