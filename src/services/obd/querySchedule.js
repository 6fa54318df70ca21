/**
 * Returns `takeDueQueries({ nowMs, conditions }, maxCount)`, which returns the
 * due `queries` whose condition holds, earliest deadline first, and schedules
 * their next run. Every query starts due.
 */
export const createQuerySchedule = (queries) => {
  const entries = queries.map((query) => ({ query, dueMs: 0 }));

  return ({ nowMs, conditions }, maxCount) => {
    const dueEntries = entries
      .filter(
        ({ query, dueMs }) => dueMs <= nowMs && conditions[query.condition],
      )
      .sort((first, second) => first.dueMs - second.dueMs)
      .slice(0, maxCount);
    for (const entry of dueEntries) {
      // A delay shorter than the interval is made up, so the mean rate holds.
      const { intervalMs } = entry.query;
      const isOnSchedule = nowMs - entry.dueMs < intervalMs;
      entry.dueMs = (isOnSchedule ? entry.dueMs : nowMs) + intervalMs;
    }
    return dueEntries.map(({ query }) => query);
  };
};
