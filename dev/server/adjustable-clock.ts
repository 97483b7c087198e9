import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Clock } from '@/functions/src/platform/server-context';

export interface AdjustableClock extends Clock {
  advanceBy(durationMs: number): void;
}

/** The system time plus an offset. The offset is a file, because each function has its own process. */
export function createAdjustableClock(dataDirectory: string): AdjustableClock {
  const offsetPath = join(dataDirectory, 'clock-offset-ms');

  function readOffset(): number {
    return existsSync(offsetPath) ? Number(readFileSync(offsetPath, 'utf8')) : 0;
  }

  return {
    now: () => Date.now() + readOffset(),
    advanceBy(durationMs) {
      writeFileSync(`${offsetPath}.tmp`, String(readOffset() + Math.round(durationMs)));
      renameSync(`${offsetPath}.tmp`, offsetPath);
    },
  };
}
