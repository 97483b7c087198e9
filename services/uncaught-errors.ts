import { Platform } from 'react-native';

import type { CrashReporter } from './crash-reporter';

/** Forwards the errors that no error boundary sees, such as those in event handlers. */
export function reportUncaughtErrors(crashReporter: CrashReporter): void {
  function reportValue(value: unknown): void {
    crashReporter.reportError(value instanceof Error ? value : new Error(String(value)));
  }

  if (Platform.OS === 'web') {
    addEventListener('error', (event) => reportValue(event.error ?? event.message));
    addEventListener('unhandledrejection', (event) => reportValue(event.reason));
    return;
  }
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    reportValue(error);
    defaultHandler(error, isFatal);
  });
}
