import { availableParallelism } from 'node:os';

import pLimit, { type LimitFunction } from 'p-limit';

import { MAX_WORKERS_PER_FILE, QUEUE_TIMEOUT_MS } from './render-limits';
import type { TaskArguments, TaskName, TaskResult } from './tasks';
import type { TimeoutSignalFactory, WorkerPool } from './worker-pool';

export interface RendererOptions {
  /** The absolute path of the bundle of `worker.ts`. */
  workerPath: string;
  /** The pool has one more. Defaults to the number of cores, up to MAX_WORKERS_PER_FILE. */
  workersPerFile?: number;
  /** Times the wait for a worker, and each task. Defaults to `AbortSignal.timeout`. */
  createTimeoutSignal?: TimeoutSignalFactory;
}

export interface TaskOptions {
  /** The tasks of one file never occupy every worker. */
  fileId?: string;
  /** The task is refused if this aborts before it starts. Defaults to QUEUE_TIMEOUT_MS from now. */
  queueSignal?: AbortSignal;
}

/** Runs all decoding of untrusted input, and all other pixel work, in worker threads. */
export interface Renderer {
  runTask<Name extends TaskName>(
    name: Name,
    taskArguments: TaskArguments<Name>,
    options?: TaskOptions,
  ): Promise<TaskResult<Name>>;
  /** Creates a `queueSignal` for several tasks to share. */
  createTimeoutSignal: TimeoutSignalFactory;
  close(): Promise<void>;
}

/** Loads no image library and starts no thread until the first task. */
export function createRenderer({
  workerPath,
  workersPerFile = Math.min(availableParallelism(), MAX_WORKERS_PER_FILE),
  createTimeoutSignal = (timeoutMs) => AbortSignal.timeout(timeoutMs),
}: RendererOptions): Renderer {
  const limitersByFileId = new Map<string, { limit: LimitFunction; taskCount: number }>();
  let poolPromise: Promise<WorkerPool> | null = null;

  async function startPool(): Promise<WorkerPool> {
    const { createWorkerPool } = await import('./worker-pool');
    return createWorkerPool(workerPath, workersPerFile + 1, createTimeoutSignal);
  }

  async function limitFileTasks(fileId: string, run: () => Promise<unknown>): Promise<unknown> {
    const limiter = limitersByFileId.get(fileId) ?? { limit: pLimit(workersPerFile), taskCount: 0 };
    limitersByFileId.set(fileId, limiter);
    limiter.taskCount += 1;
    try {
      return await limiter.limit(run);
    } finally {
      limiter.taskCount -= 1;
      if (limiter.taskCount === 0) limitersByFileId.delete(fileId);
    }
  }

  return {
    async runTask(
      name,
      taskArguments,
      { fileId, queueSignal = createTimeoutSignal(QUEUE_TIMEOUT_MS) } = {},
    ) {
      const pool = await (poolPromise ??= startPool());
      const run = (): Promise<unknown> => pool.runTask({ name, taskArguments }, queueSignal);
      return (await (fileId ? limitFileTasks(fileId, run) : run())) as TaskResult<typeof name>;
    },
    createTimeoutSignal,
    async close() {
      await (await poolPromise)?.close();
    },
  };
}
