import { randomUUID } from 'expo-crypto';
import { type StoreApi, createStore } from 'zustand';

import { type Draft, type DraftWithSettings, createDraft } from '@/domain/draft/draft';
import { INITIAL_SEND_DEFAULTS } from '@/domain/models/account';

/** Only `draft` is saved; the rest describes work in this run of the app. */
export interface DraftState extends DraftWithSettings {
  /** While `draft` is this very object, the browser tab that wrote it does the rendering. */
  draftFromOtherTab: Draft | null;
  /** False until the saved draft has been read. */
  isLoaded: boolean;
  hasSaveFailed: boolean;
  /** The uploaded fraction of each file, by file id. */
  uploadProgress: Record<string, number>;
  /** Why a render step last failed, by its key. */
  renderErrors: Record<string, unknown>;
  isSending: boolean;
  sendError: unknown;
  /** True when a send, in this run or an earlier one, ended without the server's acceptance. */
  hasUnconfirmedSend: boolean;
  /** The id of the last draft that the server accepted. */
  sentDraftId: string | null;
}

export type DraftStore = StoreApi<DraftState>;

export function createDraftStore(): DraftStore {
  return createStore<DraftState>(() => ({
    draft: createDraft(randomUUID()),
    defaults: INITIAL_SEND_DEFAULTS,
    language: 'en',
    draftFromOtherTab: null,
    isLoaded: false,
    hasSaveFailed: false,
    uploadProgress: {},
    renderErrors: {},
    isSending: false,
    sendError: null,
    hasUnconfirmedSend: false,
    sentDraftId: null,
  }));
}

export function changeDraft(store: DraftStore, change: (draft: Draft) => Draft): void {
  store.setState(({ draft }) => ({ draft: change(draft) }));
}

/** Makes the renderer try every failed step again, in this browser tab. */
export function retryRendering(store: DraftStore): void {
  store.setState({ renderErrors: {}, draftFromOtherTab: null });
}
