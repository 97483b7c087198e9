import type { ReactNode } from 'react';

import { Redirect, useLocalSearchParams } from 'expo-router';

import { TextScreen } from '@/components/deferred/screens';
import { idSchema } from '@/domain/models/primitives';

export default function TextRoute(): ReactNode {
  const { data: pageId } = idSchema.safeParse(useLocalSearchParams().pageId);
  return pageId ? <TextScreen key={pageId} pageId={pageId} /> : <Redirect href="/compose" />;
}
