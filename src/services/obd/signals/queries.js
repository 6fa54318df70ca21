// A failing block shows only in bursts of high discharge that last a few
// seconds. Just under 1 s, so that delays leave the mean rate at 1 Hz.
export const BATTERY_INTERVAL_MS = 950;
// For a coaching signal that needs a header change.
export const FAST_INTERVAL_MS = 700;
// For gauges on the Drive screen.
export const GAUGE_INTERVAL_MS = 3000;
// For values that are summed or averaged over a trip.
export const SLOW_INTERVAL_MS = 15_000;
// For values that are stored once per trip.
export const RARE_INTERVAL_MS = 45_000;
// For requests that take a dozen commands.
export const TIRE_INTERVAL_MS = 300_000;

/**
 * Returns a query, which reads the `parameters` of one ECU together every
 * `intervalMs` while `condition`, a name from pollConditions.js, holds.
 */
export const defineQuery = (parameters, intervalMs, condition = "always") => ({
  parameters,
  intervalMs,
  condition,
});
