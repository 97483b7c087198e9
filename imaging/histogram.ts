/** Returns the level below which `fraction` of `levels` lie, or 0 if there are none. */
export function getPercentile(levels: ArrayLike<number>, fraction: number): number {
  const counts = new Uint32Array(256);
  for (let index = levels.length - 1; index >= 0; index--) counts[levels[index]]++;
  let remainingCount = levels.length * fraction;
  return counts.findIndex((count) => (remainingCount -= count) <= 0);
}
