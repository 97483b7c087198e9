import { randomUUID } from 'expo-crypto';

import { type Draft, createDraft, draftSchema } from '@/domain/draft/draft';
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
    if (store.getState().hasSaveFailed) store.setState({ hasSaveFailed: false });
  } catch {
    store.setState({ hasSaveFailed: true });
  }
}

/** Discards the draft and its files, and starts the one that `createNext` makes for a new id. */
export function replaceDraft(
  { draftFiles }: Session,
  store: DraftStore,
  createNext: (id: string) => Draft = createDraft,
): Draft {
  const draft = createNext(randomUUID());
  store.setState({
    draft,
    uploadProgress: {},
    renderErrors: {},
    sendError: null,
    hasUnconfirmedSend: false,
  });
  deleteUnusedFiles(draftFiles, store, 0).catch(ignoreError);
  return draft;
}

/** Loads the saved draft, then saves each change. Returns the function that stops it. */
export function startDraftStorage(session: Session, store: DraftStore): () => void {
  async function loadDraft(): Promise<void> {
    const storedDraft = await session.values.readValue(DRAFT_KEY, draftSchema);
    store.setState(({ draft }) => ({ draft: storedDraft ?? draft, isLoaded: true }));
    await deleteUnusedFiles(session.draftFiles, store, UNUSED_FILE_LIFETIME_MS);
  }

  async function loadDraftFromOtherTab(): Promise<void> {
    const draft = await session.values.readValue(DRAFT_KEY, draftSchema);
    if (draft) store.setState({ draft, draftFromOtherTab: draft, sendError: null });
  }

  const unsubscribeFromStore = store.subscribe(({ draft, draftFromOtherTab }, previous) => {
    const isLocalChange = draft !== previous.draft && draft !== draftFromOtherTab;
    if (previous.isLoaded && isLocalChange) void saveDraft(session, store);
  });
  const unsubscribeFromTabs = subscribeToOtherTabs(DRAFT_KEY, () => void loadDraftFromOtherTab());
  loadDraft().catch(ignoreError);

  return () => {
    unsubscribeFromStore();
    unsubscribeFromTabs();
  };
}
