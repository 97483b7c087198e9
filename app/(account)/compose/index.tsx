import type { ReactNode } from 'react';

import { ComposeScreen } from '@/components/compose/compose-screen';

export default function ComposeRoute(): ReactNode {
  return <ComposeScreen />;
}
