import { hasErrorCode, isTransientError } from '@/domain/api/errors';
import { findCover } from '@/domain/draft/cover';
import type { DraftPage, DraftSource } from '@/domain/draft/draft';
import { COVER_SOURCE_ID, findFinalPage, findPendingKey } from '@/domain/draft/render-keys';
import type { Page } from '@/domain/models/document';

import type { DraftState } from './draft-store';

export type PageStatus = 'ready' | 'blank' | 'uploading' | 'preparing' | 'waiting' | 'failed';

/** What Compose shows of one page. */
export interface PageView {
  /** The draft page's id, or COVER_SOURCE_ID. */
  id: string;
  /** From 1, counting the cover. */
  pageNumber: number;
  /** Null for the cover. */
  source: DraftSource | null;
  /** The page as it will be sent; undefined until it is rendered. */
  page: Page | undefined;
  status: PageStatus;
  /** From 0 to 1; undefined when no upload has started. */
  uploadProgress: number | undefined;
  /** The last failure that the user should be told of. */
  error: unknown;
}

type PageFacts = Omit<PageView, 'pageNumber' | 'status'>;

function getPageStatus(
  { page, error, uploadProgress = 1 }: PageFacts,
  isOnline: boolean,
): PageStatus {
  if (page) return page.isBlank ? 'blank' : 'ready';
  if (error) return isTransientError(error) ? 'waiting' : 'failed';
  if (!isOnline) return 'waiting';
  return uploadProgress < 1 ? 'uploading' : 'preparing';
}

function getPageFacts(
  { draft, renderErrors, uploadProgress }: DraftState,
  page: DraftPage,
): PageFacts {
  const source = draft.sources[page.sourceId];
  const pendingKey = findPendingKey(draft, page);
  return {
    id: page.id,
    source,
    page: findFinalPage(draft, page),
    uploadProgress: 'file' in source ? uploadProgress[source.file.id] : undefined,
    error: pendingKey ? renderErrors[pendingKey] : undefined,
  };
}

/** Returns the pages in sending order, the cover first. */
export function listPageViews(state: DraftState, isOnline: boolean): PageView[] {
  const allFacts = state.draft.pages.map((page) => getPageFacts(state, page));
  const cover = findCover(state);
  if (cover) {
    const error = state.renderErrors[cover.key];
    allFacts.unshift({
      id: COVER_SOURCE_ID,
      source: null,
      page: cover.page,
      uploadProgress: undefined,
      error,
    });
  }
  return allFacts.map((facts, index) => ({
    ...facts,
    pageNumber: index + 1,
    status: getPageStatus(facts, isOnline),
    // The offline banner already explains a lost connection.
    error: !isOnline && hasErrorCode(facts.error, 'offline', 'timeout') ? undefined : facts.error,
  }));
}

/** Returns the view of `pageId`, or else the first one. */
export function selectPageView(
  views: PageView[],
  pageId: string | undefined,
): PageView | undefined {
  return views.find(({ id }) => id === pageId) ?? views.at(0);
}
