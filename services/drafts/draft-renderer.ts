import { onlineManager } from '@tanstack/react-query';
import pLimit from 'p-limit';

import type { CallResponse } from '@/domain/api/calls';
import { ApiError, hasErrorCode, isTransientError } from '@/domain/api/errors';
import { type Draft, type DraftSource, listFileIds } from '@/domain/draft/draft';
import { findRefusalCause, refuseFile } from '@/domain/draft/refusals';
import {
  COVER_SOURCE_ID,
  clearRenderedPages,
  filterRenderedPages,
} from '@/domain/draft/render-keys';
import {
  type RenderStep,
  applyRenderResult,
  listPendingKeys,
  planRenderSteps,
} from '@/domain/draft/render-steps';
import { DAY_MS, MAX_PARALLEL_RENDER_CALLS, SECOND_MS } from '@/domain/limits';

import type { ApiClient } from '../api/api-client';
import { getServerTime } from '../server-clock';
import type { Session } from '../session';
import { createUploader } from '../uploads/uploader';
import { type DraftStore, changeDraft } from './draft-store';

const TYPING_DEBOUNCE_MS = 500;
const MIN_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
/** The server deletes a page that no fax uses after 7 days. */
const RENDERED_PAGE_LIFETIME_MS = 6 * DAY_MS;

/** A submitted draft keeps its page ids, by which the accepted fax is recognised. */
function hasExpiredPages({ firstRenderedAt, wasSubmitted }: Draft): boolean {
  if (firstRenderedAt === null || wasSubmitted) return false;
  return getServerTime() - firstRenderedAt > RENDERED_PAGE_LIFETIME_MS;
}

async function callServer(api: ApiClient, step: RenderStep): Promise<CallResponse<'renderPages'>> {
  if (step.call === 'renderPages') return api.call('renderPages', step.request);
  const { page } = await api.call('annotatePage', step.request);
  return { sourcePageCount: 1, pages: [page] };
}

/**
 * Uploads and renders whatever the draft lacks, after each change of the store. Returns the
 * function that stops it.
 */
export function startDraftRenderer({ api, draftFiles }: Session, store: DraftStore): () => void {
  const limitCalls = pLimit(MAX_PARALLEL_RENDER_CALLS);
  const runningKeys = new Set<string>();
  const failureCountByKey = new Map<string, number>();
  const timers = new Set<ReturnType<typeof setTimeout>>();
  let isStopped = false;

  const uploader = createUploader({
    api,
    files: draftFiles,
    isFileNeeded: (fileId) => !isStopped && listFileIds(store.getState().draft).includes(fileId),
    onProgress: (fileId, fraction) =>
      store.setState(({ uploadProgress }) => ({
        uploadProgress: { ...uploadProgress, [fileId]: fraction },
      })),
  });

  function runAfterDelay(delayMs: number, task: () => void): void {
    const timer = setTimeout(() => {
      timers.delete(timer);
      task();
    }, delayMs);
    timers.add(timer);
  }

  function findSource(step: RenderStep): DraftSource | undefined {
    return store.getState().draft.sources[step.sourceId];
  }

  function isStepNeeded(step: RenderStep): boolean {
    return !isStopped && listPendingKeys(store.getState()).some((key) => step.keys.includes(key));
  }

  /** A step with an error is not planned again until the error is cleared with null. */
  function setStepError({ keys }: RenderStep, error: unknown): void {
    const renderErrors = { ...store.getState().renderErrors };
    for (const key of keys) {
      if (error === null) delete renderErrors[key];
      else renderErrors[key] = error;
    }
    store.setState({ renderErrors });
  }

  /** Invalidates the upload or page that has expired on the server, so that it is recreated. */
  function invalidateExpiredInput({ details }: ApiError): void {
    if (details.uploadId) uploader.invalidateUpload(String(details.uploadId));
    changeDraft(store, (draft) =>
      filterRenderedPages(draft, (_key, { id }) => id !== details.pageId),
    );
  }

  function handleStepError(step: RenderStep, error: unknown): void {
    const source = findSource(step);
    const cause = findRefusalCause(error);
    if (cause && source?.kind === 'file' && !source.isCounted) {
      changeDraft(store, (draft) => refuseFile(draft, source, cause));
      return;
    }

    const isExpired = hasErrorCode(error, 'upload_missing', 'page_missing');
    if (isExpired && source?.kind === 'page' && source.page.id === error.details.pageId) {
      // A carried-over page has no file on the device from which to make it again.
      setStepError(step, new ApiError('not_found', error.message));
      return;
    }

    const earlierFailureCount = failureCountByKey.get(step.keys[0]) ?? 0;
    failureCountByKey.set(step.keys[0], earlierFailureCount + 1);
    if (isExpired) invalidateExpiredInput(error);
    // Expiry is routine, so its first occurrence is retried at once and not shown.
    if (isExpired && earlierFailureCount === 0) return;

    setStepError(step, error);
    if (isExpired || isTransientError(error)) {
      const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** earlierFailureCount, MAX_RETRY_DELAY_MS);
      runAfterDelay(delayMs, () => setStepError(step, null));
    }
  }

  async function runStep(step: RenderStep): Promise<void> {
    try {
      if (step.file) await uploader.uploadFile(step.file);
      const result = await limitCalls(() => (isStepNeeded(step) ? callServer(api, step) : null));
      if (!result || !isStepNeeded(step)) return;
      failureCountByKey.delete(step.keys[0]);
      changeDraft(store, (draft) => applyRenderResult(draft, step, result, getServerTime()));
      // A step that is still needed would otherwise be planned again without end.
      if (result.pages.length === 0) throw new Error(`No page was rendered for ${step.keys[0]}`);
    } catch (error) {
      if (isStepNeeded(step)) handleStepError(step, error);
    } finally {
      step.keys.forEach((key) => runningKeys.delete(key));
      startSteps();
    }
  }

  function startSteps(): void {
    const state = store.getState();
    const { draft, isLoaded, draftFromOtherTab, renderErrors } = state;
    if (isStopped || !isLoaded || draft === draftFromOtherTab || !onlineManager.isOnline()) return;
    if (hasExpiredPages(draft)) {
      changeDraft(store, clearRenderedPages);
      return;
    }

    const skippedKeys = new Set([...runningKeys, ...Object.keys(renderErrors)]);
    for (const step of planRenderSteps(state, skippedKeys)) {
      step.keys.forEach((key) => runningKeys.add(key));
      // Each keystroke plans a step. After the delay, only the last one is still needed.
      const isTyped = step.sourceId === COVER_SOURCE_ID || findSource(step)?.kind === 'text';
      if (isTyped) runAfterDelay(TYPING_DEBOUNCE_MS, () => void runStep(step));
      else void runStep(step);
    }
  }

  const unsubscribe = store.subscribe(startSteps);
  startSteps();

  return () => {
    isStopped = true;
    unsubscribe();
    timers.forEach((timer) => clearTimeout(timer));
  };
}
