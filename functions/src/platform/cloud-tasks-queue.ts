import type { Functions } from 'firebase-admin/functions';

import type { WakeUp, WakeUpQueue } from './wake-up-queue';

/** The name under which an entry point must export the task-queue function. */
const WAKE_UP_FUNCTION_NAME = 'wakeUp';
/** An early wake-up does nothing, so a task must not run ahead of the handler's clock. */
const CLOCK_SKEW_MARGIN_MS = 100;

/**
 * Tasks get no id. Cloud Tasks refuses an id for up to a day after its task has run, which would
 * block the replacement of an early wake-up, and a duplicate wake-up is harmless.
 */
export function createCloudTasksQueue(functions: Functions, region: string): WakeUpQueue {
  const queue = functions.taskQueue<WakeUp>(
    `locations/${region}/functions/${WAKE_UP_FUNCTION_NAME}`,
  );
  return {
    enqueueWakeUp: (wakeUp, dueAt) =>
      queue.enqueue(wakeUp, { scheduleTime: new Date(dueAt + CLOCK_SKEW_MARGIN_MS) }),
  };
}
