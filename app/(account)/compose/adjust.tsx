import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import { AdjustScreen } from '@/components/scanner/adjust-screen';
import { ColorSchemeContext } from '@/contexts/color-scheme-context';

export default function AdjustRoute(): ReactNode {
  const { pageId } = useLocalSearchParams<{ pageId: string }>();
  return (
    <ColorSchemeContext value="dark">
      <AdjustScreen pageId={pageId} />
    </ColorSchemeContext>
  );
}
