import type { CallRequest, CallResponse } from '../api/calls';
import { getItemBox } from '../editor/items';
import { MAX_RENDER_BATCH_SIZE } from '../limits';
import { annotationSchema } from '../models/document';
import type { PageSource } from '../models/page-source';
import { findCover } from './cover';
import type { Draft, DraftFile, DraftPage, DraftSource, DraftWithSettings } from './draft';
import { findLimitError } from './draft-limits';
import { setSourcePageCount } from './page-changes';
import { findRefusalCause, refuseFile } from './refusals';
import {
  COVER_SOURCE_ID,
  filterRenderedPages,
  findBasePage,
  findPendingKey,
  getAnnotatedKey,
  getBaseKey,
  getFinalKey,
  getSourceIdOfKey,
} from './render-keys';

/** One API call that brings pages closer to being ready. */
export type RenderStep = {
  sourceId: string;
  /** The key of each requested page, in the order of the response. */
  keys: string[];
  /** Must be uploaded before the call. */
  file: DraftFile | null;
} & (
  | { call: 'renderPages'; request: CallRequest<'renderPages'> }
  | { call: 'annotatePage'; request: CallRequest<'annotatePage'> }
);

function convertToPageSource(source: DraftSource): PageSource {
  switch (source.kind) {
    case 'file':
      return { kind: 'file', uploadId: source.file.id };
    case 'photo':
      return { kind: 'photo', uploadId: source.file.id, adjustment: source.adjustment };
    case 'text':
      return { kind: 'text', text: source.text };
    case 'page':
      return { kind: 'page', pageId: source.page.id };
  }
}

/** Requests `page` together with the pages that follow it in its source and are in `openKeys`. */
function planSourceStep(draft: Draft, page: DraftPage, openKeys: Set<string>): RenderStep {
  const { sourceId, rotation, sourcePageIndex: firstPageIndex } = page;
  const source = draft.sources[sourceId];
  const keys: string[] = [];
  while (keys.length < MAX_RENDER_BATCH_SIZE) {
    const key = getBaseKey({ sourceId, rotation, sourcePageIndex: firstPageIndex + keys.length });
    if (!openKeys.has(key)) break;
    keys.push(key);
  }
  return {
    sourceId,
    keys,
    file: 'file' in source ? source.file : null,
    call: 'renderPages',
    request: {
      source: convertToPageSource(source),
      rotation,
      firstPageIndex,
      pageLimit: keys.length,
    },
  };
}

function planPageStep(draft: Draft, page: DraftPage, openKeys: Set<string>): RenderStep {
  const { sourceId, edit } = page;
  const basePage = findBasePage(draft, page);
  if (!basePage || !edit) return planSourceStep(draft, page, openKeys);

  const annotatedKey = getAnnotatedKey(page);
  if (annotatedKey in draft.renderedPages) {
    const source: PageSource = { kind: 'page', pageId: draft.renderedPages[annotatedKey].id };
    const request = { source, rotation: edit.rotation };
    return { sourceId, keys: [getFinalKey(page)], file: null, call: 'renderPages', request };
  }
  // Parsing drops each signature's drawing, which the server does not need.
  const annotations = edit.items.map((item) =>
    annotationSchema.parse({ ...item, ...getItemBox(item, 0) }),
  );
  const request = { pageId: basePage.id, overlayUploadId: edit.overlay.id, annotations };
  return { sourceId, keys: [annotatedKey], file: edit.overlay, call: 'annotatePage', request };
}

/** Returns the key of the next step of each page that is not ready, the cover included. */
export function listPendingKeys(state: DraftWithSettings): string[] {
  const cover = findCover(state);
  const pageKeys = state.draft.pages.flatMap((page) => findPendingKey(state.draft, page) ?? []);
  return cover && !cover.page ? [cover.key, ...pageKeys] : pageKeys;
}

/** Returns the steps that can start now, in page order. Keys in `skippedKeys` are left out. */
export function planRenderSteps(state: DraftWithSettings, skippedKeys: Set<string>): RenderStep[] {
  const openKeys = new Set(listPendingKeys(state).filter((key) => !skippedKeys.has(key)));
  const steps: RenderStep[] = [];
  for (const page of state.draft.pages) {
    const key = findPendingKey(state.draft, page);
    if (!key || !openKeys.has(key)) continue;
    const step = planPageStep(state.draft, page, openKeys);
    step.keys.forEach((plannedKey) => openKeys.delete(plannedKey));
    steps.push(step);
  }
  const cover = findCover(state);
  if (cover && openKeys.has(cover.key)) {
    const request = { source: cover.source };
    steps.push({
      sourceId: COVER_SOURCE_ID,
      keys: [cover.key],
      file: null,
      call: 'renderPages',
      request,
    });
  }
  return steps;
}

/** Stores a step's pages. A file whose page count takes the fax over the limit is refused. */
export function applyRenderResult(
  draft: Draft,
  { sourceId, keys }: RenderStep,
  { pages, sourcePageCount }: CallResponse<'renderPages'>,
  now: number,
): Draft {
  const source: DraftSource | undefined = draft.sources[sourceId];
  const countedDraft = setSourcePageCount(draft, sourceId, sourcePageCount);
  if (source?.kind === 'file' && !source.isCounted) {
    const cause = findRefusalCause(findLimitError(countedDraft));
    if (cause) return refuseFile(draft, source, cause);
  }
  const { renderedPages } = filterRenderedPages(
    countedDraft,
    // A new cover replaces the earlier ones.
    (key) => sourceId !== COVER_SOURCE_ID || getSourceIdOfKey(key) !== COVER_SOURCE_ID,
  );
  const addedPages = Object.fromEntries(pages.map((page, index) => [keys[index], page]));
  return {
    ...countedDraft,
    renderedPages: { ...renderedPages, ...addedPages },
    firstRenderedAt: draft.firstRenderedAt ?? now,
  };
}
