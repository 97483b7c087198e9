import type { SubscribeToOtherTabs } from './other-tabs';

export const subscribeToOtherTabs: SubscribeToOtherTabs = (keySuffix, listener) => {
  function handleStorageEvent(event: StorageEvent): void {
    if (event.key?.endsWith(keySuffix)) listener();
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
};
