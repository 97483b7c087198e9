import pLimit from 'p-limit';
import { Piscina } from 'piscina';

// sharp must be loaded in the main thread first, so that libvips outlives every worker.
import 'sharp';

import { ApiError } from '@/domain/api/errors';
import { MINUTE_MS } from '@/domain/limits';

import { MAX_QUEUED_TASK_COUNT, TASK_TIMEOUT_MS } from './render-limits';
import type { TaskRequest, TaskResponse } from './worker';

const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

type Task = Omit<TaskRequest, 'startedAt'>;

export type TimeoutSignalFactory = (timeoutMs: number) => AbortSignal;

export interface WorkerPool {
  /** Rejects with `server_busy` when no worker is free before `queueSignal` aborts. */
  runTask(task: Task, queueSignal: AbortSignal): Promise<unknown>;
  close(): Promise<void>;
}

export function createWorkerPool(
  workerPath: string,
  workerCount: number,
  createTimeoutSignal: TimeoutSignalFactory,
): WorkerPool {
  // On macOS, Pango would otherwise use Core Text, which ignores the bundled fonts.
  process.env.PANGOCAIRO_BACKEND = 'fontconfig';
  const piscina = new Piscina<TaskRequest, TaskResponse>({
    filename: workerPath,
    name: 'handleTask',
    minThreads: 0,
    maxThreads: workerCount,
    idleTimeout: IDLE_TIMEOUT_MS,
    // A worker that blocks between tasks cannot free the buffers of the last one.
    atomics: 'disabled',
    // A small young generation makes V8 free discarded page buffers sooner.
    resourceLimits: { maxYoungGenerationSizeMb: 3 },
  });
  // Tasks queue here and not in piscina, so that TASK_TIMEOUT_MS excludes the wait.
  const limitConcurrency = pLimit(workerCount);

  async function runWithTimeout(task: Task): Promise<unknown> {
    const startedAt = new Float64Array(new SharedArrayBuffer(Float64Array.BYTES_PER_ELEMENT));
    const signal = createTimeoutSignal(TASK_TIMEOUT_MS);
    try {
      const response = await piscina.run({ ...task, startedAt }, { signal });
      if ('result' in response) return response.result;
      const { code, message, details } = response.apiError;
      throw new ApiError(code, message, details);
    } catch (error) {
      if (!signal.aborted) throw error;
      if (startedAt[0] === 0 || Date.now() - startedAt[0] < TASK_TIMEOUT_MS / 2) {
        throw new ApiError('server_busy', 'The render worker took too long to start');
      }
      throw new ApiError('render_timeout', `${task.name} exceeded ${TASK_TIMEOUT_MS} ms`);
    }
  }

  return {
    async runTask(task, queueSignal) {
      if (limitConcurrency.pendingCount >= MAX_QUEUED_TASK_COUNT) {
        throw new ApiError('server_busy', `${MAX_QUEUED_TASK_COUNT} render tasks are queued`);
      }
      return limitConcurrency(() => {
        if (queueSignal.aborted) throw new ApiError('server_busy', 'No render worker became free');
        return runWithTimeout(task);
      });
    },
    close: () => piscina.destroy(),
  };
}
