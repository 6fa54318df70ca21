/**
 * Returns the clock of one app process on top of the virtual `clock`. While
 * timers are stopped, time passes and no timeout fires, as on Android in the
 * background. The overdue ones fire when timers resume. As on the phone, a
 * forward jump of the wall time looks like sleep and advances monotonic time.
 */
export const createPausableClock = (clock) => {
  const overdueTimers = new Set();
  let areTimersStopped = false;
  let totalSleepMs = 0;

  const startTimeout = (callback, delayMs) => {
    const timer = { callback };
    const cancel = clock.startTimeout(() => {
      if (areTimersStopped) overdueTimers.add(timer);
      else callback();
    }, delayMs);
    return () => {
      cancel();
      overdueTimers.delete(timer);
    };
  };

  const setTimersStopped = (value) => {
    areTimersStopped = value;
    if (areTimersStopped) return;
    for (const timer of overdueTimers) {
      overdueTimers.delete(timer);
      timer.callback();
    }
  };

  return {
    ...clock,
    startTimeout,
    setTimersStopped,
    getMonotonicMs: () => clock.getMonotonicMs() + totalSleepMs,
    jumpWallTime: (offsetMs) => {
      clock.jumpWallTime(offsetMs);
      totalSleepMs += Math.max(offsetMs, 0);
    },
  };
};
