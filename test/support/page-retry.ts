import { hasErrorCode } from '@/domain/api/errors';

const MAX_ATTEMPT_COUNT = 3;

/** Repeats a render that found no free worker, as the app does. */
export async function retryWhileBusy<Result>(render: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await render();
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || !hasErrorCode(error, 'server_busy')) throw error;
    }
  }
}
