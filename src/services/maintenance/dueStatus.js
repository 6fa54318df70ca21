export const REMINDER_LEAD_DAYS = 14;
export const REMINDER_LEAD_MI = 500;
// The wear is an estimate, so the reminder leaves a wide margin to have the pads measured.
export const PAD_REMINDER_WEAR_PCT = 80;

/**
 * Returns "overdue", "dueSoon", "ok" or "unknown", by whichever of
 * `remainingDays`, `remainingMi` and `wearPct` comes first. Each may be null.
 */
export const getDueStatus = ({ remainingDays, remainingMi, wearPct }) => {
  if ([remainingDays, remainingMi, wearPct].every((value) => value === null))
    return "unknown";
  const dayCount = remainingDays ?? Infinity;
  const distanceMi = remainingMi ?? Infinity;
  if (dayCount < 0 || distanceMi < 0 || wearPct >= 100) return "overdue";
  return dayCount <= REMINDER_LEAD_DAYS ||
    distanceMi <= REMINDER_LEAD_MI ||
    wearPct >= PAD_REMINDER_WEAR_PCT
    ? "dueSoon"
    : "ok";
};

export const isServiceDue = ({ status }) =>
  status === "overdue" || status === "dueSoon";
