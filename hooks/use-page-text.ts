import { useEffect, useEffectEvent, useState } from 'react';

import { useDraft, useDraftActions } from '@/contexts/draft-context';
import { type Draft, findPageSource } from '@/domain/draft/draft';
import { COVER_SOURCE_ID } from '@/domain/draft/render-keys';

function getPageText(draft: Draft, pageId: string): string {
  if (pageId === COVER_SOURCE_ID) return draft.coverText;
  const source = findPageSource(draft, pageId);
  return source?.kind === 'text' ? source.text : '';
}

/** Shorter text drops its later pages, so the text is addressed by the earliest one. */
function findEarliestPageId(draft: Draft, pageId: string): string {
  const sourceId = findPageSource(draft, pageId)?.id;
  const pages = draft.pages.filter((page) => page.sourceId === sourceId);
  return pages.sort((a, b) => a.sourcePageIndex - b.sourcePageIndex).at(0)?.id ?? pageId;
}

/** The text of a text page or the cover, and the setter that saves each change to the draft. */
export function usePageText(openedPageId: string): [string, (text: string) => void] {
  const draft = useDraft();
  const { setFields, setPageText } = useDraftActions();
  const [pageId] = useState(() => findEarliestPageId(draft, openedPageId));
  // Blank text removes the page, so it is held here until the screen closes. Retyping keeps the index.
  const [blankText, setBlankText] = useState<string | null>(null);

  const saveBlankText = useEffectEvent(() => {
    if (blankText !== null) setPageText(pageId, blankText);
  });
  useEffect(() => () => saveBlankText(), []);

  function changeText(text: string): void {
    if (pageId === COVER_SOURCE_ID) {
      setFields({ hasCover: true, coverText: text });
    } else if (text.trim() === '') {
      setBlankText(text);
    } else {
      setBlankText(null);
      setPageText(pageId, text);
    }
  }

  return [blankText ?? getPageText(draft, pageId), changeText];
}
