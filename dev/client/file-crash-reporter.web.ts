import { createStore, set } from 'idb-keyval';

import type { CrashReporter } from '@/services/crash-reporter';

const database = createStore('hoopoe-crash-reports', 'reports');

/** A browser has no file system, so each error is an IndexedDB record keyed by its time. */
export const fileCrashReporter: CrashReporter = {
  reportError(error) {
    set(new Date().toISOString(), error.stack ?? error.message, database).catch(console.warn);
  },
};
