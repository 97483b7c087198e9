import { setTimeout as sleep } from 'node:timers/promises';

import type { Functions } from 'firebase-admin/functions';

import type { WakeUp, WakeUpQueue } from './wake-up-queue';

/** The name under which an entry point must export the task-queue function. */
const WAKE_UP_FUNCTION_NAME = 'wakeUp';
/** An early wake-up does nothing, so a task must not run ahead of the handler's clock. */
const CLOCK_SKEW_MARGIN_MS = 100;
/** The Admin SDK sets no timeout, and a stalled request would hold up a submission or a call. */
const ENQUEUE_TIMEOUT_MS = 5000;

async function rejectAfterTimeout(): Promise<never> {
  await sleep(ENQUEUE_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`Cloud Tasks did not answer within ${ENQUEUE_TIMEOUT_MS} ms`);
}

/**
 * Tasks get no id. Cloud Tasks refuses an id for up to a day after its task has run, which would
 * block the replacement of an early wake-up, and a duplicate wake-up is harmless.
 */
export function createCloudTasksQueue(functions: Functions, region: string): WakeUpQueue {
  const queue = functions.taskQueue<WakeUp>(
    `locations/${region}/functions/${WAKE_UP_FUNCTION_NAME}`,
  );
  return {
    enqueueWakeUp(wakeUp, dueAt) {
      const scheduleTime = new Date(dueAt + CLOCK_SKEW_MARGIN_MS);
      return Promise.race([queue.enqueue(wakeUp, { scheduleTime }), rejectAfterTimeout()]);
    },
  };
}
