import { MINUTE_MS, SECOND_MS } from '@/domain/limits';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/**
 * Returns a function that requests a run of `task`. Runs never overlap, requests made during a run
 * cause one more run, and a failed run is repeated with exponential backoff until `signal` aborts.
 */
export function createBackgroundTask(signal: AbortSignal, task: () => Promise<void>): () => void {
  let isRunning = false;
  let isRequested = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested && !signal.aborted) {
      isRequested = false;
      clearTimeout(retryTimer);
      try {
        await task();
        retryDelayMs = FIRST_RETRY_DELAY_MS;
      } catch {
        if (!signal.aborted) retryTimer = setTimeout(requestRun, retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      }
    }
    isRunning = false;
  }

  function requestRun(): void {
    isRequested = true;
    if (!isRunning) void runWhileRequested();
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  return requestRun;
}
