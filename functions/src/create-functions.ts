import { type HttpsFunction, onRequest } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { type ScheduleFunction, onSchedule } from 'firebase-functions/scheduler';
import { type TaskQueueFunction, onTaskDispatched } from 'firebase-functions/tasks';

import { createCarrierApp } from './carrier/carrier-app';
import { handleWakeUp } from './delivery/wake-up';
import { createApiApp } from './http/api-app';
import type { ServerContext } from './platform/server-context';
import type { WakeUp } from './platform/wake-up-queue';
import { runSweep } from './sweep';

/** An entry point exports each function under this name. */
export interface CloudFunctions {
  api: HttpsFunction;
  carrier: HttpsFunction;
  wakeUp: TaskQueueFunction<WakeUp>;
  sweep: ScheduleFunction;
}

/** For functions that convert incoming faxes in worker threads. */
const CONVERTER_RESOURCES = { memory: '2GiB', cpu: 2 } as const;
const WAKE_UP_CONCURRENCY = 50;
const WAKE_UP_MAX_INSTANCES = 20;

function memoizeResult<Result>(createResult: () => Result): () => Result {
  let result: Result | undefined;
  return () => (result ??= createResult());
}

/**
 * `createContext` runs once per instance, on its first request, because the Firebase CLI loads an
 * entry point without its settings and secrets in order to list the functions.
 */
export function createFunctions(
  createContext: () => ServerContext,
  deployOptions: Pick<GlobalOptions, 'region' | 'secrets'> = {},
): CloudFunctions {
  const getContext = memoizeResult(createContext);
  const getApiApp = memoizeResult(() => createApiApp(getContext()));
  const getCarrierApp = memoizeResult(() => createCarrierApp(getContext()));
  // Both apps authenticate requests themselves, and the API answers CORS from its own settings.
  const httpOptions = { ...deployOptions, invoker: 'public', cors: false, timeoutSeconds: 120 };

  return {
    api: onRequest(
      // Rendering is CPU-bound, so a low concurrency adds instances before requests queue up.
      { ...httpOptions, memory: '4GiB', cpu: 4, concurrency: 24, maxInstances: 50 },
      (request, response) => void getApiApp()(request, response),
    ),
    carrier: onRequest(
      { ...httpOptions, ...CONVERTER_RESOURCES, concurrency: 20, maxInstances: 20 },
      (request, response) => void getCarrierApp()(request, response),
    ),
    wakeUp: onTaskDispatched<WakeUp>(
      {
        ...deployOptions,
        memory: '512MiB',
        cpu: 1,
        timeoutSeconds: 120,
        concurrency: WAKE_UP_CONCURRENCY,
        maxInstances: WAKE_UP_MAX_INSTANCES,
        // Retries cover the time until the next sweep.
        retryConfig: { maxAttempts: 5, minBackoffSeconds: 1, maxBackoffSeconds: 20 },
        rateLimits: {
          maxConcurrentDispatches: WAKE_UP_CONCURRENCY * WAKE_UP_MAX_INSTANCES,
          maxDispatchesPerSecond: 500,
        },
      },
      ({ data }) => handleWakeUp(getContext(), data),
    ),
    sweep: onSchedule(
      {
        ...deployOptions,
        ...CONVERTER_RESOURCES,
        schedule: '* * * * *',
        timeoutSeconds: 300,
        maxInstances: 2,
      },
      () => runSweep(getContext()),
    ),
  };
}
