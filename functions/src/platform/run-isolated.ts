import type { LogFields, Logger } from './server-context';

/** Logs a failure of `task` instead of throwing it. For work that the next sweep retries. */
export async function runIsolated(
  logger: Logger,
  failureMessage: string,
  fields: LogFields,
  task: () => Promise<unknown>,
): Promise<void> {
  try {
    await task();
  } catch (error) {
    logger.error(failureMessage, { ...fields, error: (error as Error).stack ?? String(error) });
  }
}
