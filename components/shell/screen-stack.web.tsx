import type { PropsWithChildren, ReactNode } from 'react';

import { Stack, useIsFocused } from 'expo-router';

function StackScene({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return (
    <div
      inert={!isFocused}
      style={{ display: 'contents', visibility: isFocused ? undefined : 'hidden' }}
    >
      {children}
    </div>
  );
}

/**
 * A covered screen keeps its layout. By default it would get `display: none`, where a virtualised
 * list measures its rows as empty, loads every page and loses its scroll position.
 */
export function ScreenStack(): ReactNode {
  return (
    <Stack
      screenOptions={{ headerShown: false, presentation: 'transparentModal' }}
      screenLayout={({ children }) => <StackScene>{children}</StackScene>}
    />
  );
}
