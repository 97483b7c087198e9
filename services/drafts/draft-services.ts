import { focusManager, onlineManager } from '@tanstack/react-query';

import type { Session } from '../session';
import type { DraftActions } from './draft-actions';
import { startDraftRenderer } from './draft-renderer';
import { startDraftStorage } from './draft-storage';
import type { DraftStore } from './draft-store';

/** Starts all background work on the draft. Returns the function that stops it. */
export function startDraftServices(
  session: Session,
  store: DraftStore,
  actions: DraftActions,
): () => void {
  function resumeWork(): void {
    actions.retryRendering();
    void actions.checkUnconfirmedSend();
  }

  const stopFunctions = [
    store.subscribe((state, previous) => state.isLoaded && !previous.isLoaded && resumeWork()),
    onlineManager.subscribe((isOnline) => isOnline && resumeWork()),
    focusManager.subscribe((isFocused) => isFocused && resumeWork()),
    startDraftStorage(session, store),
    startDraftRenderer(session, store),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
