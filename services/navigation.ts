import { type Href, router } from 'expo-router';

import type { PushMessage } from './push-channel';

/** Goes back, or to `fallback` when the screen was opened directly by a link or a reload. */
export function navigateBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** The Fax Viewer for a received fax, and Job Detail for a sent one. */
export function getFaxEventPath({
  event,
  faxId,
}: Pick<PushMessage, 'event' | 'faxId'>): `/${'fax' | 'job'}/${string}` {
  return `/${event === 'received' ? 'fax' : 'job'}/${encodeURIComponent(faxId)}`;
}
