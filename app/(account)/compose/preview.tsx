import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import { PreviewScreen } from '@/components/deferred/screens';

export default function PreviewRoute(): ReactNode {
  const { pageId } = useLocalSearchParams<{ pageId?: string }>();
  return <PreviewScreen pageId={pageId} />;
}
