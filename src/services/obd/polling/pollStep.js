import { readParameters } from "../readers/parameterReader";

// Two round trips of a slow adapter. A longer interval means a retry or a
// resynchronization, after which a current no longer belongs to a voltage.
const MAX_BACK_TO_BACK_INTERVAL_MS = 600;

// A negative response gives no value, but proves that the ECU is on.
const READING_STATUSES = {
  ok: "ok",
  negativeResponse: "ok",
  noData: "noEcu",
  unableToConnect: "noEcu",
  busError: "busError",
};

const clearValues = (values) =>
  Object.fromEntries(Object.keys(values).map((signal) => [signal, null]));

/**
 * Sends a step's `requests`, each a list of parameters, back to back and
 * resolves to one reading. The `optionalSignals` are left out when null,
 * because their main source is another request. `onResult` receives the result
 * of each request.
 */
export const runPollStep = async (
  { session, clock },
  { requests, optionalSignals = [], onResult },
) => {
  let reading = {
    status: "failed",
    monotonicMs: clock.getMonotonicMs(),
    values: {},
  };
  for (const parameters of requests) {
    const result = await readParameters(session, parameters);
    onResult?.(result);
    const { status, values } = result;
    const monotonicMs = clock.getMonotonicMs();
    const isBackToBack =
      monotonicMs - reading.monotonicMs <= MAX_BACK_TO_BACK_INTERVAL_MS;
    const earlierValues = isBackToBack
      ? reading.values
      : clearValues(reading.values);
    reading = {
      status:
        reading.status === "ok" ? "ok" : (READING_STATUSES[status] ?? "failed"),
      monotonicMs,
      values: { ...earlierValues, ...values },
    };
  }
  for (const signal of optionalSignals) {
    if (reading.values[signal] === null) {
      delete reading.values[signal];
    }
  }
  return reading;
};
