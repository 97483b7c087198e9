import { useDraftState } from '@/contexts/draft-context';
import { type PageView, listPageViews } from '@/services/drafts/page-views';

import { useIsOnline } from './use-is-online';

export function usePageViews(): PageView[] {
  const state = useDraftState((draftState) => draftState);
  return listPageViews(state, useIsOnline());
}
