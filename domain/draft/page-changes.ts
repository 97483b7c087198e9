import type { Page } from '../models/document';
import type { Rotation } from '../models/primitives';
import { type Draft, type DraftPage, type DraftSource, type PageEdit, findPage } from './draft';
import type { PageRange } from './page-range';
import { COVER_SOURCE_ID, filterRenderedPages, getBaseKey, getSourceIdOfKey } from './render-keys';

export function addRotations(first: Rotation, second: Rotation): Rotation {
  return ((first + second) % 360) as Rotation;
}

function insertPages(pages: DraftPage[], index: number, added: DraftPage[]): DraftPage[] {
  return [...pages.slice(0, index), ...added, ...pages.slice(index)];
}

function changePage(draft: Draft, pageId: string, change: (page: DraftPage) => DraftPage): Draft {
  return { ...draft, pages: draft.pages.map((page) => (page.id === pageId ? change(page) : page)) };
}

/** Sets the pages, and drops the sources and rendered pages that none of them uses. */
function setPages(draft: Draft, pages: DraftPage[]): Draft {
  const sources = Object.fromEntries(
    pages.map(({ sourceId }) => [sourceId, draft.sources[sourceId]]),
  );
  return filterRenderedPages({ ...draft, sources, pages }, (key) => {
    const sourceId = getSourceIdOfKey(key);
    return sourceId === COVER_SOURCE_ID || sourceId in sources;
  });
}

/** Appends the first page of `source`. */
export function addSource(draft: Draft, source: DraftSource, pageId = source.id): Draft {
  return {
    ...draft,
    sources: { ...draft.sources, [source.id]: source },
    pages: [
      ...draft.pages,
      { id: pageId, sourceId: source.id, sourcePageIndex: 0, rotation: 0, edit: null },
    ],
  };
}

/** Appends a page that the server already has, ready to send. */
export function addCarriedPage(draft: Draft, id: string, page: Page): Draft {
  const key = getBaseKey({ sourceId: id, sourcePageIndex: 0, rotation: 0 });
  return {
    ...addSource(draft, { kind: 'page', id, isCounted: true, page }),
    renderedPages: { ...draft.renderedPages, [key]: page },
  };
}

/** Gives the pages of `sourceId` new content. They keep their ids, order, rotations and edits. */
export function replaceSource(draft: Draft, sourceId: string, source: DraftSource): Draft {
  return setPages(
    { ...draft, sources: { ...draft.sources, [source.id]: source } },
    draft.pages.map((page) =>
      page.sourceId === sourceId ? { ...page, sourceId: source.id } : page,
    ),
  );
}

export function removeSource(draft: Draft, sourceId: string): Draft {
  const pages = draft.pages.filter((page) => page.sourceId !== sourceId);
  return setPages(draft, pages);
}

/**
 * Sets the text behind `pageId`, which is appended if it is new. `sourceId` becomes the id
 * of the changed source. Blank text removes its pages.
 */
export function setPageText(draft: Draft, pageId: string, sourceId: string, text: string): Draft {
  const page = findPage(draft, pageId);
  if (page && draft.sources[page.sourceId].kind !== 'text') return draft;
  if (text.trim() === '') return page ? removeSource(draft, page.sourceId) : draft;
  const source: DraftSource = { kind: 'text', id: sourceId, isCounted: false, text };
  if (!page) return addSource(draft, source, pageId);

  const changedDraft = replaceSource(draft, page.sourceId, source);
  const hasFirstPage = changedDraft.pages.some(
    (other) => other.sourceId === sourceId && other.sourcePageIndex === 0,
  );
  // Only a text's first page outlasts every page count, so `pageId` replaces a removed one.
  return hasFirstPage
    ? changedDraft
    : changePage(changedDraft, pageId, (changed) => ({ ...changed, sourcePageIndex: 0 }));
}

/** Lists each page of a newly counted source. A missing page follows the one before it. */
export function setSourcePageCount(draft: Draft, sourceId: string, pageCount: number): Draft {
  const source: DraftSource | undefined = draft.sources[sourceId];
  if (!source || source.isCounted) return draft;

  let pages = draft.pages;
  let nextIndex = pages.findIndex((page) => page.sourceId === sourceId);
  for (let sourcePageIndex = 0; sourcePageIndex < pageCount; sourcePageIndex++) {
    const index = pages.findIndex(
      (page) => page.sourceId === sourceId && page.sourcePageIndex === sourcePageIndex,
    );
    if (index === -1) {
      const id = `${sourceId}-${sourcePageIndex}`;
      const page: DraftPage = { id, sourceId, sourcePageIndex, rotation: 0, edit: null };
      pages = insertPages(pages, nextIndex, [page]);
    }
    nextIndex = (index === -1 ? nextIndex : index) + 1;
  }
  return {
    ...draft,
    sources: { ...draft.sources, [sourceId]: { ...source, isCounted: true } },
    pages: pages.filter((page) => page.sourceId !== sourceId || page.sourcePageIndex < pageCount),
  };
}

/** `toIndex` is the page's index afterwards, clamped to the list. */
export function movePage(draft: Draft, pageId: string, toIndex: number): Draft {
  const page = findPage(draft, pageId);
  if (!page) return draft;
  const otherPages = draft.pages.filter(({ id }) => id !== pageId);
  return { ...draft, pages: insertPages(otherPages, Math.max(0, toIndex), [page]) };
}

/** Turns a page a quarter clockwise. */
export function rotatePage(draft: Draft, pageId: string): Draft {
  return changePage(draft, pageId, (page) =>
    page.edit
      ? { ...page, edit: { ...page.edit, rotation: addRotations(page.edit.rotation, 90) } }
      : { ...page, rotation: addRotations(page.rotation, 90) },
  );
}

/** Sets or removes a page's edit. The page stays turned as it was. */
export function setPageEdit(
  draft: Draft,
  pageId: string,
  edit: Omit<PageEdit, 'rotation'> | null,
): Draft {
  return changePage(draft, pageId, (page) => {
    const rotation = page.edit?.rotation ?? 0;
    return edit
      ? { ...page, edit: { ...edit, rotation } }
      : { ...page, edit: null, rotation: addRotations(page.rotation, rotation) };
  });
}

/** Removes a page's rotation and edit. */
export function resetPage(draft: Draft, pageId: string): Draft {
  return changePage(draft, pageId, (page) => ({ ...page, rotation: 0, edit: null }));
}

export function removePage(draft: Draft, pageId: string): Draft {
  const pages = draft.pages.filter(({ id }) => id !== pageId);
  return setPages(draft, pages);
}

export function keepPageRange(draft: Draft, { first, last }: PageRange): Draft {
  return setPages(draft, draft.pages.slice(first - 1, last));
}

/** Undoes `removePage(previous, pageId)`, and keeps the changes made since. */
export function restorePage(draft: Draft, previous: Draft, pageId: string): Draft {
  const page = findPage(previous, pageId);
  if (!page || draft.id !== previous.id || findPage(draft, pageId)) return draft;
  const { renderedPages } = filterRenderedPages(
    previous,
    (key) => getSourceIdOfKey(key) === page.sourceId,
  );
  return {
    ...draft,
    sources: { [page.sourceId]: previous.sources[page.sourceId], ...draft.sources },
    renderedPages: { ...renderedPages, ...draft.renderedPages },
    pages: insertPages(draft.pages, previous.pages.indexOf(page), [page]),
  };
}
