// Smaller changes of the offset between the two system clocks are read jitter.
const MIN_OFFSET_CHANGE_MS = 100;

/**
 * Returns the clock that services use in place of Date and setTimeout.
 *
 * - `getTimeMs()` is epoch time, which can jump.
 * - `getMonotonicMs()` measures intervals and never decreases.
 * - `getUtcOffsetMin(atMs)` is the local offset at `atMs`, positive east of UTC.
 * - `startTimeout(callback, delayMs)` returns `cancel()`. Android runs no
 *   timeout while the app is in the background.
 */
export const createClock = () => {
  let lastOffsetMs = Date.now() - performance.now();
  let totalSleepMs = 0;

  // performance.now() stops while the phone sleeps, which would hide a gap in a
  // trip. The time that the wall clock gains on it is therefore added.
  const getMonotonicMs = () => {
    const uptimeMs = performance.now();
    const offsetChangeMs = Date.now() - uptimeMs - lastOffsetMs;
    if (Math.abs(offsetChangeMs) >= MIN_OFFSET_CHANGE_MS) {
      lastOffsetMs += offsetChangeMs;
      totalSleepMs += Math.max(offsetChangeMs, 0);
    }
    return Math.round(uptimeMs + totalSleepMs);
  };

  return {
    getTimeMs: () => Date.now(),
    getMonotonicMs,
    getUtcOffsetMin: (atMs) => 0 - new Date(atMs).getTimezoneOffset(),
    startTimeout: (callback, delayMs) => {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
  };
};
