import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import { JobDetailScreen } from '@/components/deferred/screens';

export default function JobRoute(): ReactNode {
  const { faxId } = useLocalSearchParams<{ faxId: string }>();
  return <JobDetailScreen key={faxId} faxId={faxId} />;
}
