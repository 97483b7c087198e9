import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import { AdjustScreen } from '@/components/deferred/screens';
import { ColorSchemeContext } from '@/contexts/color-scheme-context';

export default function AdjustRoute(): ReactNode {
  const { pageId } = useLocalSearchParams<{ pageId: string }>();
  return (
    <ColorSchemeContext value="dark">
      <AdjustScreen pageId={pageId} />
    </ColorSchemeContext>
  );
}
