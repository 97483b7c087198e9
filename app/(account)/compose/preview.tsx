import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import { PreviewScreen } from '@/components/compose/preview-screen';

export default function PreviewRoute(): ReactNode {
  const { pageId } = useLocalSearchParams<{ pageId?: string }>();
  return <PreviewScreen pageId={pageId} />;
}
