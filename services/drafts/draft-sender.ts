import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { JobContent } from '@/domain/api/delivery-calls';
import { hasErrorCode } from '@/domain/api/errors';
import { type Conflict, type Draft, conflictSchema } from '@/domain/draft/draft';
import { buildJobContent, getJobContent, matchesJobContent } from '@/domain/draft/draft-job';
import { clearRenderedPages } from '@/domain/draft/render-keys';
import { listPendingKeys } from '@/domain/draft/render-steps';
import type { SentEntry } from '@/domain/models/entry';
import type { SentFax } from '@/domain/models/fax';

import { getServerTime } from '../server-clock';
import type { Session } from '../session';
import { replaceDraft, saveDraft } from './draft-storage';
import { type DraftState, type DraftStore, changeDraft } from './draft-store';

/** No method rejects: a failure is reported through `sendError` or the draft's `conflict`. */
export interface DraftSender {
  /** Does nothing while Send is blocked or a send is in progress. */
  sendDraft(): Promise<void>;
  /** After `version_conflict`, saves this edit over the one made on another device. */
  overwriteJob(): Promise<void>;
  /** Asks whether a send that got no answer was accepted. It never sends anything. */
  checkUnconfirmedSend(): Promise<void>;
}

function isRendering(state: DraftState): boolean {
  const pendingKeys = listPendingKeys(state);
  const hasError = pendingKeys.some((key) => key in state.renderErrors);
  return pendingKeys.length > 0 && !hasError && onlineManager.isOnline();
}

/** Resolves once every page is rendered again, or rendering has failed. */
function renderPagesAgain(store: DraftStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe((state) => {
      if (isRendering(state)) return;
      unsubscribe();
      resolve();
    });
    changeDraft(store, clearRenderedPages);
  });
}

/** Keeps the user's content as the draft of a new fax. */
function detachDraft(draft: Draft, conflict: Conflict): Draft {
  return { ...draft, id: randomUUID(), editedJob: null, wasSubmitted: false, conflict };
}

export function createDraftSender(
  session: Session,
  store: DraftStore,
  onAccepted: (entry: SentEntry) => void,
): DraftSender {
  const { api } = session;

  function isCurrentDraft({ id }: Draft): boolean {
    return store.getState().draft.id === id;
  }

  async function submitContent({ editedJob }: Draft, content: JobContent): Promise<SentEntry> {
    const { entry } = editedJob
      ? await api.call('updateJob', { ...content, version: editedJob.version })
      : await api.call('submitFax', content);
    return entry;
  }

  async function submitWithRecovery(draft: Draft, content: JobContent): Promise<SentEntry> {
    try {
      return await submitContent(draft, content);
    } catch (error) {
      if (!hasErrorCode(error, 'page_missing') || !isCurrentDraft(draft)) throw error;
      await renderPagesAgain(store);
      // A page's id derives from its pixels, so only the pages as previewed can match.
      if (!matchesJobContent(store.getState(), content)) throw error;
      return submitContent(draft, content);
    }
  }

  function completeSend(sentDraft: Draft, content: JobContent, entry: SentEntry): void {
    onAccepted(entry);
    if (!isCurrentDraft(sentDraft)) return;
    const { draft } = store.getState();
    if (matchesJobContent(store.getState(), content)) {
      replaceDraft(session, store);
      store.setState({ sentDraftId: sentDraft.id });
    } else if (draft.editedJob) {
      // Changes made during the request remain an edit of the job's new version.
      const editedJob = { ...draft.editedJob, version: draft.editedJob.version + 1 };
      store.setState({ draft: { ...draft, editedJob } });
    } else {
      store.setState({ draft: detachDraft(draft, 'already_submitted'), sendError: null });
    }
  }

  function reportFailure(error: unknown): void {
    const conflict = conflictSchema.options.find((code) => hasErrorCode(error, code));
    if (conflict) changeDraft(store, (draft) => detachDraft(draft, conflict));
    else store.setState({ sendError: error });
    store.setState({ hasUnconfirmedSend: true });
  }

  async function sendDraft(): Promise<void> {
    const state = store.getState();
    const content = buildJobContent(state, getServerTime());
    if (state.isSending || !content) return;

    const draft = { ...state.draft, wasSubmitted: true };
    store.setState({ draft, isSending: true, sendError: null, hasUnconfirmedSend: false });
    try {
      // A restart before the answer must find `wasSubmitted`.
      await saveDraft(session, store);
      completeSend(draft, content, await submitWithRecovery(draft, content));
    } catch (error) {
      if (isCurrentDraft(draft)) reportFailure(error);
    } finally {
      store.setState({ isSending: false });
    }
  }

  async function overwriteJob(): Promise<void> {
    const { draft } = store.getState();
    if (!draft.editedJob) return;
    const { faxId } = draft.editedJob;
    try {
      const { fax } = await api.call('getFax', { faxId });
      if (fax.direction !== 'sent' || !isCurrentDraft(draft)) return;
      const editedJob = { faxId, version: fax.version, scheduledAt: fax.scheduledAt };
      changeDraft(store, (current) => ({ ...current, editedJob }));
      await sendDraft();
    } catch (error) {
      if (isCurrentDraft(draft)) reportFailure(error);
    }
  }

  /** On any failure the draft keeps its id, so sending it again still makes at most one fax. */
  async function findAcceptedFax({ id, editedJob }: Draft): Promise<SentFax | null> {
    // An edit's job exists whether or not the edit was accepted.
    if (editedJob) return null;
    const response = await api.call('getFax', { faxId: id }).catch(() => null);
    return response?.fax.direction === 'sent' ? response.fax : null;
  }

  async function checkUnconfirmedSend(): Promise<void> {
    const { draft, isSending } = store.getState();
    if (!draft.wasSubmitted || isSending) return;
    const fax = await findAcceptedFax(draft);
    if (store.getState().isSending || !isCurrentDraft(draft)) return;
    if (fax) completeSend(draft, getJobContent(fax), fax.entry);
    else store.setState({ hasUnconfirmedSend: true });
  }

  return { sendDraft, overwriteJob, checkUnconfirmedSend };
}
