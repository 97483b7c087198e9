import { File, Paths } from 'expo-file-system';

import type { CrashReporter } from '@/services/crash-reporter';

/** Appends each error to crash-reports.log in the app's document directory. */
export const fileCrashReporter: CrashReporter = {
  reportError(error) {
    try {
      // The write is synchronous, because a fatal error ends the process.
      const line = `${new Date().toISOString()} ${error.stack ?? error.message}\n`;
      new File(Paths.document, 'crash-reports.log').write(line, { append: true });
    } catch (writeError) {
      console.warn('Writing crash-reports.log failed', writeError);
    }
  },
};
