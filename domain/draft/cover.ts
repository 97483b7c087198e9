import { MAX_PAGE_COUNT } from '../limits';
import type { Page } from '../models/document';
import type { PageSource } from '../models/page-source';
import { type DraftWithSettings, countPages } from './draft';
import { resolveRecipients } from './draft-recipients';
import { COVER_SOURCE_ID } from './render-keys';

export interface Cover {
  key: string;
  source: PageSource;
  /** Undefined until a cover with exactly this content is rendered. */
  page: Page | undefined;
}

/** The cover names the recipients and the page count, so it changes whenever they do. */
export function findCover({ draft, defaults, language }: DraftWithSettings): Cover | null {
  if (!draft.hasCover) return null;
  const source: PageSource = {
    kind: 'cover',
    text: draft.coverText,
    recipients: resolveRecipients(draft, defaults.defaultCountry).numbers,
    totalPageCount: Math.min(countPages(draft), MAX_PAGE_COUNT),
    language,
  };
  const key = `${COVER_SOURCE_ID}/${JSON.stringify(source)}`;
  return { key, source, page: draft.renderedPages[key] };
}
