// Read at load time, so that Jest's fake timers do not replace them.
const { setImmediate, setTimeout } = globalThis;

const DEFAULT_START_TIME_MS = Date.UTC(2027, 0, 6, 17);
// Limits that turn a hang in `runUntilSettled` into an error.
const MAX_VIRTUAL_WAIT_MS = 24 * 60 * 60 * 1000;
const MAX_IO_POLL_COUNT = 2000;
const IO_POLL_INTERVAL_MS = 5;

// The microtask queue is empty by the time an immediate runs.
const waitForImmediate = () => new Promise((resolve) => setImmediate(resolve));

/**
 * Returns a platform clock whose time moves only in `advance` and
 * `runUntilSettled`. Timers run in due order, and all promise chains settle
 * between two timers. Outside Node, pass a `flushPromises` that resolves in a
 * later macrotask.
 */
export const createVirtualClock = ({
  startTimeMs = DEFAULT_START_TIME_MS,
  utcOffsetMin = 0,
  flushPromises = waitForImmediate,
} = {}) => {
  const sortedTimers = [];
  let monotonicMs = 0;
  let wallOffsetMs = startTimeMs;
  let currentUtcOffsetMin = utcOffsetMin;

  const startTimeout = (callback, delayMs) => {
    const timer = { callback, dueMs: monotonicMs + Math.max(delayMs || 0, 0) };
    const previousIndex = sortedTimers.findLastIndex(
      ({ dueMs }) => dueMs <= timer.dueMs,
    );
    sortedTimers.splice(previousIndex + 1, 0, timer);
    return () => {
      const index = sortedTimers.indexOf(timer);
      if (index >= 0) sortedTimers.splice(index, 1);
    };
  };

  const runNextTimer = () => {
    const { callback, dueMs } = sortedTimers.shift();
    monotonicMs = Math.max(monotonicMs, dueMs);
    callback();
    return flushPromises();
  };

  const advance = async (durationMs) => {
    const endMs = monotonicMs + durationMs;
    await flushPromises();
    while (sortedTimers[0]?.dueMs <= endMs) await runNextTimer();
    monotonicMs = Math.max(monotonicMs, endMs);
  };

  /** Runs timers until `promise` settles, and returns its result. */
  const runUntilSettled = async (promise) => {
    const limitMs = monotonicMs + MAX_VIRTUAL_WAIT_MS;
    let isSettled = false;
    let ioPollCount = 0;
    Promise.allSettled([promise]).then(() => (isSettled = true));
    await flushPromises();
    while (!isSettled) {
      if (monotonicMs > limitMs || ioPollCount > MAX_IO_POLL_COUNT) {
        throw new Error(
          `promise is still pending at monotonicMs ${monotonicMs}, with ${sortedTimers.length} timers left`,
        );
      }
      if (sortedTimers.length > 0) {
        await runNextTimer();
      } else {
        ioPollCount += 1;
        await new Promise((resolve) =>
          setTimeout(resolve, IO_POLL_INTERVAL_MS),
        );
      }
    }
    return promise;
  };

  return {
    getTimeMs: () => Math.floor(wallOffsetMs + monotonicMs),
    getMonotonicMs: () => monotonicMs,
    getUtcOffsetMin: () => currentUtcOffsetMin,
    startTimeout,
    advance,
    runUntilSettled,
    /**
     * Shifts the wall time by `offsetMs`. Monotonic time and timers are unaffected,
     * because the simulated car runs on them. createPausableClock adds the phone's
     * view, in which a forward jump counts as sleep.
     */
    jumpWallTime: (offsetMs) => {
      wallOffsetMs += offsetMs;
    },
    setUtcOffsetMin: (offsetMin) => {
      currentUtcOffsetMin = offsetMin;
    },
  };
};
