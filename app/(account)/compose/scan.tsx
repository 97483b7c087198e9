import type { ReactNode } from 'react';

import { router, useLocalSearchParams } from 'expo-router';

import { ScannerScreen } from '@/components/deferred/screens';
import { ColorSchemeContext } from '@/contexts/color-scheme-context';

export default function ScanRoute(): ReactNode {
  const { retakePageId } = useLocalSearchParams<{ retakePageId?: string }>();
  return (
    <ColorSchemeContext value="dark">
      <ScannerScreen
        retakePageId={retakePageId}
        onRetakeChange={(pageId) => router.setParams({ retakePageId: pageId })}
      />
    </ColorSchemeContext>
  );
}
