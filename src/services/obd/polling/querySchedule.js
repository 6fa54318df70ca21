import { GAUGE_INTERVAL_MS } from "../signals/queries";

/** A query that has never run counts as frequent, so that a trip soon has every signal. */
const getDelayRatio = ({ query, dueMs, hasRun }, nowMs) =>
  (nowMs - dueMs) /
  (hasRun ? query.intervalMs : Math.min(query.intervalMs, GAUGE_INTERVAL_MS));

/**
 * Returns `takeDueQueries({ nowMs, conditions }, maxCount)`, which returns the
 * due `queries` whose condition holds and schedules their next run. Every query
 * starts due. The one that is latest relative to its interval comes first, so a
 * slow adapter stretches all intervals and starves none.
 */
export const createQuerySchedule = (queries) => {
  let entries = null;

  return ({ nowMs, conditions }, maxCount) => {
    entries ??= queries.map((query) => ({
      query,
      dueMs: nowMs,
      hasRun: false,
    }));
    const dueEntries = entries
      .filter(
        ({ query, dueMs }) => dueMs <= nowMs && conditions[query.condition],
      )
      .sort(
        (first, second) =>
          getDelayRatio(second, nowMs) - getDelayRatio(first, nowMs),
      )
      .slice(0, maxCount);
    for (const entry of dueEntries) {
      // A delay shorter than the interval is made up, so the mean rate holds.
      const startMs = getDelayRatio(entry, nowMs) < 1 ? entry.dueMs : nowMs;
      entry.dueMs = startMs + entry.query.intervalMs;
      entry.hasRun = true;
    }
    return dueEntries.map(({ query }) => query);
  };
};
