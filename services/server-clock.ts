/** Differences below this are network latency, not a wrong clock. */
const MIN_CORRECTION_MS = 5000;

let offsetMs = 0;
const listeners = new Set<() => void>();

/** The current time by the server's clock, in epoch milliseconds. Use it instead of Date.now(). */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}

/** Returns a getter for this moment's server time, which follows corrections that arrive later. */
export function markServerTime(): () => number {
  const deviceTime = Date.now();
  return () => deviceTime + offsetMs;
}

export function recordServerTime(serverTime: number): void {
  if (Math.abs(serverTime - getServerTime()) < MIN_CORRECTION_MS) return;
  offsetMs = serverTime - Date.now();
  listeners.forEach((listener) => listener());
}

export function subscribeToClockCorrections(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
