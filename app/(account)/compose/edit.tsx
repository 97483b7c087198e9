import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import { PageEditorScreen } from '@/components/deferred/screens';

export default function EditRoute(): ReactNode {
  const { pageId } = useLocalSearchParams<{ pageId: string }>();
  return <PageEditorScreen pageId={pageId} />;
}
