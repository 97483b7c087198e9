// The entry point of a render worker. It is bundled separately from the server.
import { ApiError } from '@/domain/api/errors';

import { type TaskName, tasks } from './tasks';

export interface TaskRequest {
  name: TaskName;
  taskArguments: unknown[];
  /** One shared element, which the worker sets to the epoch time at which it starts the task. */
  startedAt: Float64Array;
}

/** Structured clone drops the fields of a thrown error, so an ApiError travels as a value. */
export type TaskResponse =
  { result: unknown } | { apiError: Pick<ApiError, 'code' | 'message' | 'details'> };

export async function handleTask({
  name,
  taskArguments,
  startedAt,
}: TaskRequest): Promise<TaskResponse> {
  startedAt[0] = Date.now();
  const runTask = tasks[name] as (...taskArguments: unknown[]) => unknown;
  try {
    return { result: await runTask(...taskArguments) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { apiError: { code: error.code, message: error.message, details: error.details } };
  }
}
