/**
 * Returns `takeDueQueries({ nowMs, conditions }, maxCount)`, which returns the
 * due `queries` whose condition holds and schedules their next run. Every query
 * starts due. The one that is latest relative to its interval comes first, so a
 * slow adapter stretches all intervals and starves none.
 */
export const createQuerySchedule = (queries) => {
  let entries = null;

  return ({ nowMs, conditions }, maxCount) => {
    entries ??= queries.map((query) => ({ query, dueMs: nowMs }));
    const getDelayRatio = ({ query, dueMs }) =>
      (nowMs - dueMs) / query.intervalMs;
    const dueEntries = entries
      .filter(
        ({ query, dueMs }) => dueMs <= nowMs && conditions[query.condition],
      )
      .sort((first, second) => getDelayRatio(second) - getDelayRatio(first))
      .slice(0, maxCount);
    for (const entry of dueEntries) {
      // A delay shorter than the interval is made up, so the mean rate holds.
      const startMs = getDelayRatio(entry) < 1 ? entry.dueMs : nowMs;
      entry.dueMs = startMs + entry.query.intervalMs;
    }
    return dueEntries.map(({ query }) => query);
  };
};
