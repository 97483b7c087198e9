import type { ReactNode } from 'react';

import { ComposeScreen } from '@/components/deferred/screens';

export default function ComposeRoute(): ReactNode {
  return <ComposeScreen />;
}
