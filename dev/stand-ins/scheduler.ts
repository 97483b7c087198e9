import pLimit from 'p-limit';

import { MINUTE_MS } from '@/domain/limits';
import type { Clock } from '@/functions/src/platform/server-context';
import type { WakeUp, WakeUpQueue } from '@/functions/src/platform/wake-up-queue';
import type { FakeCarrier } from '@/test/carrier/fake-carrier';

import { getFunctionUrl } from '../addresses';

const TICK_INTERVAL_MS = 200;

export interface Scheduler extends WakeUpQueue {
  start(): void;
  stop(): void;
}

/**
 * Calls the emulated functions as Cloud Tasks, Cloud Scheduler and a carrier would. The emulators
 * cannot: the Tasks emulator ignores schedule times, and `onSchedule` needs the Pub/Sub emulator.
 */
export function createScheduler(basePort: number, clock: Clock, carrier: FakeCarrier): Scheduler {
  const pendingWakeUps = new Set<{ wakeUp: WakeUp; dueAt: number }>();
  const runningJobs = new Set<() => Promise<void>>();
  // The emulator starts a process for each concurrent request, so wake-ups go one at a time.
  const runInSequence = pLimit(1);
  let nextSweepAt = 0;
  let timer: NodeJS.Timeout | undefined;

  async function invokeFunction(functionName: string, body: unknown): Promise<void> {
    const response = await fetch(getFunctionUrl(basePort, functionName), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    await response.text();
    if (!response.ok) throw new Error(`${functionName} returned status ${response.status}`);
  }

  async function runSweepIfDue(): Promise<void> {
    if (clock.now() < nextSweepAt) return;
    nextSweepAt = clock.now() + MINUTE_MS;
    // The emulator serves a scheduled function under its name plus "-0".
    await invokeFunction('sweep-0', {});
  }

  function postCarrierCallbacks(): Promise<void> {
    return carrier.postCallbacks(getFunctionUrl(basePort, 'carrier'));
  }

  /** Starts `job` unless it is still running. A failure is only logged: the next sweep repairs it. */
  function startJob(job: () => Promise<void>): void {
    if (runningJobs.has(job)) return;
    runningJobs.add(job);
    job()
      .catch((error: unknown) => timer && console.warn(`Scheduler: ${String(error)}`))
      .finally(() => runningJobs.delete(job));
  }

  function runDueJobs(): void {
    for (const pending of pendingWakeUps) {
      if (pending.dueAt > clock.now()) continue;
      pendingWakeUps.delete(pending);
      startJob(() => runInSequence(invokeFunction, 'wakeUp', { data: pending.wakeUp }));
    }
    startJob(postCarrierCallbacks);
    startJob(runSweepIfDue);
  }

  return {
    async enqueueWakeUp(wakeUp, dueAt) {
      pendingWakeUps.add({ wakeUp, dueAt });
    },
    start() {
      timer = setInterval(runDueJobs, TICK_INTERVAL_MS);
    },
    stop() {
      clearInterval(timer);
      timer = undefined;
    },
  };
}
