import type { Draft, DraftSource } from '@/domain/draft/draft';

export interface ScannedPage {
  id: string;
  /** The index in `draft.pages`. */
  index: number;
  /** The number in the fax, which counts the cover. */
  pageNumber: number;
  source: Extract<DraftSource, { kind: 'photo' }>;
}

export function getPageNumber(draft: Draft, pageId: string): number {
  return draft.pages.findIndex(({ id }) => id === pageId) + (draft.hasCover ? 2 : 1);
}

/** The draft's pages that come from photos, in sending order. */
export function listScannedPages(draft: Draft): ScannedPage[] {
  return draft.pages.flatMap(({ id, sourceId }, index) => {
    const source = draft.sources[sourceId];
    return source.kind === 'photo'
      ? { id, index, pageNumber: getPageNumber(draft, id), source }
      : [];
  });
}
