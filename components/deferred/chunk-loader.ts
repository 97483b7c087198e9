import { useEffect } from 'react';

import { create } from 'zustand';

import { ApiError } from '@/domain/api/errors';
import { useIsOnline } from '@/hooks/use-is-online';
import { waitForBrowserIdle } from '@/services/browser-idle';

export type DeferredChunk = typeof import('./chunk');

export const useChunkStore = create<{ chunk: DeferredChunk | null; error: ApiError | null }>(
  () => ({ chunk: null, error: null }),
);

/** Concurrent calls share one download. A call after a failure downloads again. */
export async function loadChunk(): Promise<void> {
  try {
    useChunkStore.setState({ chunk: await import('./chunk') });
  } catch (error) {
    const message = `Loading the deferred chunk failed: ${String(error)}`;
    useChunkStore.setState({ error: new ApiError('offline', message) });
  }
}

/** Downloads the chunk once the browser is idle, so that a screen never visited opens offline. */
export function ChunkPreloader(): null {
  const isOnline = useIsOnline();
  useEffect(() => {
    // Offline, the service worker answers. Without one, the next connection repeats the download.
    void waitForBrowserIdle().then(loadChunk);
  }, [isOnline]);
  return null;
}
