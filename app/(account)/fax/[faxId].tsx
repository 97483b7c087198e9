import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import { FaxViewerScreen } from '@/components/deferred/screens';

export default function FaxRoute(): ReactNode {
  const { faxId } = useLocalSearchParams<{ faxId: string }>();
  return <FaxViewerScreen key={faxId} faxId={faxId} />;
}
