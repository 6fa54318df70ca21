/**
 * Returns the due date and odometer that the driver set for `part`. Both are
 * null once `lastService`, which may be null, is later than that entry.
 */
export const getActiveOverrides = (part, lastService) => {
  const { dueDateOverride, dueOdometerOverrideMi, dueOverrideSetAt } = part;
  return lastService !== null && lastService.at >= dueOverrideSetAt
    ? { dueDateOverride: null, dueOdometerOverrideMi: null }
    : { dueDateOverride, dueOdometerOverrideMi };
};
