import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { useStore } from 'zustand';

import { DraftContext, type DraftContextValue } from '@/contexts/draft-context';
import { useSession } from '@/contexts/session-context';
import { createDraftActions } from '@/services/drafts/draft-actions';
import { startDraftStorage } from '@/services/drafts/draft-storage';
import { createDraftStore } from '@/services/drafts/draft-store';

/** Holds the account's draft above every screen, so uploads go on while Compose is closed. */
export function DraftProvider({ children }: PropsWithChildren): ReactNode {
  const session = useSession();
  const [value] = useState((): DraftContextValue => {
    const store = createDraftStore();
    return { store, actions: createDraftActions(session, store) };
  });
  const isLoaded = useStore(value.store, (state) => state.isLoaded);

  useEffect(() => startDraftStorage(session, value.store), [session, value]);

  return <DraftContext value={value}>{isLoaded && children}</DraftContext>;
}
