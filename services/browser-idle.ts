import { Platform } from 'react-native';

const MAX_DELAY_MS = 2000;

/** Lets a browser draw pending screens before it evaluates a large script. Phones do not wait. */
export async function waitForBrowserIdle(): Promise<void> {
  if (Platform.OS !== 'web') return;
  await new Promise((resolve) => {
    // Safari has no requestIdleCallback.
    if (typeof requestIdleCallback === 'undefined') setTimeout(resolve);
    else requestIdleCallback(resolve, { timeout: MAX_DELAY_MS });
  });
}
