import type { Page } from '../models/document';
import type { Draft, DraftPage } from './draft';

// A page is rendered in up to three steps: its source, its edit, and a turn made after the edit.
// A step's key names all of its input, so a late response can never overwrite a newer page.

export const COVER_SOURCE_ID = 'cover';

export function getSourceIdOfKey(key: string): string {
  return key.slice(0, key.indexOf('/'));
}

export function getBaseKey(
  page: Pick<DraftPage, 'sourceId' | 'sourcePageIndex' | 'rotation'>,
): string {
  return `${page.sourceId}/${page.sourcePageIndex}/${page.rotation}`;
}

export function getAnnotatedKey(page: DraftPage): string {
  return page.edit ? `${getBaseKey(page)}/${page.edit.overlay.id}` : getBaseKey(page);
}

export function getFinalKey(page: DraftPage): string {
  const annotatedKey = getAnnotatedKey(page);
  return page.edit?.rotation ? `${annotatedKey}/${page.edit.rotation}` : annotatedKey;
}

/** Returns the server's page without the edit, or undefined until it is rendered. */
export function findBasePage(draft: Draft, page: DraftPage): Page | undefined {
  return draft.renderedPages[getBaseKey(page)];
}

/** Returns the page exactly as it will be sent, or undefined until it is rendered. */
export function findFinalPage(draft: Draft, page: DraftPage): Page | undefined {
  return draft.renderedPages[getFinalKey(page)];
}

/** Returns the key of the page's next step, or undefined when the page is ready. */
export function findPendingKey(draft: Draft, page: DraftPage): string | undefined {
  if (findFinalPage(draft, page)) return undefined;
  const keys = [getBaseKey(page), getAnnotatedKey(page), getFinalKey(page)];
  return keys.find((key) => !(key in draft.renderedPages));
}

export function clearRenderedPages(draft: Draft): Draft {
  return { ...draft, renderedPages: {}, firstRenderedAt: null };
}

export function filterRenderedPages(
  draft: Draft,
  shouldKeep: (key: string, page: Page) => boolean,
): Draft {
  const entries = Object.entries(draft.renderedPages).filter(([key, page]) =>
    shouldKeep(key, page),
  );
  return { ...draft, renderedPages: Object.fromEntries(entries) };
}
