import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { useStore } from 'zustand';

import { useArchive } from '@/contexts/archive-context';
import { DraftContext, type DraftContextValue } from '@/contexts/draft-context';
import { LOCALES, useLocale } from '@/contexts/locale-context';
import { useSession } from '@/contexts/session-context';
import { INITIAL_SEND_DEFAULTS } from '@/domain/models/account';
import { recordRecentRecipients } from '@/hooks/use-recent-recipients';
import { useSendDefaults } from '@/hooks/use-send-defaults';
import { showToast } from '@/hooks/use-toast-store';
import { createDraftActions } from '@/services/drafts/draft-actions';
import { startDraftServices } from '@/services/drafts/draft-services';
import { createDraftStore } from '@/services/drafts/draft-store';
import { playHaptic } from '@/services/haptics';

/** Holds the account's draft above every screen, so uploads go on while Compose is closed. */
export function DraftProvider({ children }: PropsWithChildren): ReactNode {
  const session = useSession();
  const archive = useArchive();
  const { language } = useLocale();
  const defaults = useSendDefaults().data ?? INITIAL_SEND_DEFAULTS;

  const [value] = useState((): DraftContextValue => {
    const store = createDraftStore();
    const actions = createDraftActions(session, store, (entry) => {
      const { t } = LOCALES[store.getState().language];
      archive.putEntry(entry);
      recordRecentRecipients(session, entry.numbers);
      playHaptic('success');
      showToast({
        message: t(entry.status === 'scheduled' ? 'compose.send.scheduled' : 'compose.send.queued'),
      });
    });
    return { store, actions };
  });
  const { store, actions } = value;
  const isLoaded = useStore(store, (state) => state.isLoaded);

  useEffect(() => store.setState({ defaults, language }), [store, defaults, language]);
  useEffect(() => startDraftServices(session, store, actions), [session, store, actions]);

  return <DraftContext value={value}>{isLoaded && children}</DraftContext>;
}
