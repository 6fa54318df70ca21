/**
 * Returns a scheduler whose callbacks are due at monotonic timestamps of
 * `clock`. Android stops JavaScript timers in the background, so every event
 * handler also calls `runDueCallbacks`.
 */
export const createDeadlineScheduler = (clock) => {
  const pendingDeadlines = new Set();

  const cancelDeadline = (deadline) => {
    pendingDeadlines.delete(deadline);
    deadline.cancelTimer();
  };

  const runDeadline = (deadline) => {
    if (pendingDeadlines.has(deadline)) {
      cancelDeadline(deadline);
      deadline.callback();
    }
  };

  /** Calls `callback` once after `delayMs`. Returns a function that cancels it. */
  const schedule = (callback, delayMs) => {
    const deadline = {
      callback,
      dueMs: clock.getMonotonicMs() + delayMs,
      cancelTimer: clock.startTimeout(() => runDeadline(deadline), delayMs),
    };
    pendingDeadlines.add(deadline);
    return () => cancelDeadline(deadline);
  };

  const runDueCallbacks = () => {
    const nowMs = clock.getMonotonicMs();
    [...pendingDeadlines]
      .filter((deadline) => deadline.dueMs <= nowMs)
      .sort((first, second) => first.dueMs - second.dueMs)
      .forEach(runDeadline);
  };

  return { schedule, runDueCallbacks };
};
