import type { Clock } from '@/functions/src/platform/server-context';

/** A clock that moves only when a test moves it. */
export class ManualClock implements Clock {
  private time: number;

  constructor(startTime = Date.UTC(2027, 0, 10, 6)) {
    this.time = startTime;
  }

  now(): number {
    return this.time;
  }

  advanceBy(durationMs: number): void {
    this.time += durationMs;
  }
}
