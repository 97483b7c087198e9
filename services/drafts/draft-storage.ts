import { draftSchema } from '@/domain/draft/draft';
import { HOUR_MS } from '@/domain/limits';
import { ignoreError } from '@/utils/ignore-error';

import type { Session } from '../session';
import { deleteUnusedFiles } from './draft-files';
import type { DraftStore } from './draft-store';
import { subscribeToOtherTabs } from './other-tabs';

const DRAFT_KEY = 'drafts/current';
/** A newer unused file may belong to an import or an undo in another browser tab. */
const UNUSED_FILE_LIFETIME_MS = HOUR_MS;

/** Never rejects: a failure is reported through `hasSaveFailed`. */
export async function saveDraft({ values }: Session, store: DraftStore): Promise<void> {
  try {
    await values.writeValue(DRAFT_KEY, store.getState().draft);
    store.setState({ hasSaveFailed: false });
  } catch {
    store.setState({ hasSaveFailed: true });
  }
}

/** Loads the saved draft, then saves each change. Returns the function that stops it. */
export function startDraftStorage(session: Session, store: DraftStore): () => void {
  let isApplyingStoredDraft = false;

  async function loadDraft(): Promise<void> {
    const storedDraft = await session.values.readValue(DRAFT_KEY, draftSchema);
    isApplyingStoredDraft = true;
    store.setState(({ draft }) => ({ draft: storedDraft ?? draft, isLoaded: true }));
    isApplyingStoredDraft = false;
  }

  function deleteOldFiles(): Promise<void> {
    // File times come from the device's clock, so the server's is not used here.
    const modifiedBefore = Date.now() - UNUSED_FILE_LIFETIME_MS;
    return deleteUnusedFiles(session.draftFiles, () => store.getState().draft, modifiedBefore);
  }

  const unsubscribeFromStore = store.subscribe((state, previous) => {
    if (state.draft !== previous.draft && !isApplyingStoredDraft) void saveDraft(session, store);
  });
  const unsubscribeFromTabs = subscribeToOtherTabs(DRAFT_KEY, () => void loadDraft());
  loadDraft().then(deleteOldFiles).catch(ignoreError);

  return () => {
    unsubscribeFromStore();
    unsubscribeFromTabs();
  };
}
