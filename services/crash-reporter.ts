/** Records unexpected errors. An entry point may hand one in. */
export interface CrashReporter {
  /** Must not throw. */
  reportError(error: Error): void;
}
