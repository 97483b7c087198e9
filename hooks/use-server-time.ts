import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/domain/limits';
import { getServerTime, subscribeToClockCorrections } from '@/services/server-clock';

/** The current time by the server's clock, updated every `intervalMs`. */
export function useServerTime(intervalMs = MINUTE_MS): number {
  const [serverTime, setServerTime] = useState(getServerTime);

  useEffect(() => {
    const updateTime = (): void => setServerTime(getServerTime());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = subscribeToClockCorrections(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return serverTime;
}
