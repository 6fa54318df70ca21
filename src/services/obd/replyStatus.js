const MAX_ATTEMPT_COUNT = 3;
const MAX_REFUSAL_COUNT = 2;

/** Returns true when the reply was too long or too fast for the adapter. */
export const isTruncated = (status) =>
  status === "incomplete" || status === "bufferFull";

/** Returns true when `status` proves that an ECU is powered. */
export const hasEcuAnswered = (status) =>
  status === "ok" || status === "negativeResponse" || isTruncated(status);

/** Returns true when the car or the adapter declined the request, as opposed to a transmission fault. */
export const isRefusal = (status) =>
  ["noData", "negativeResponse", "unknownCommand"].includes(status);

/**
 * Calls `sendAttempt` until its result has the status "ok" and returns the
 * last result. A refusal is repeated once, because one miss does not prove a
 * request unsupported.
 */
export const retryUntilOk = async (sendAttempt) => {
  let refusalCount = 0;
  for (let attemptCount = 1; ; attemptCount += 1) {
    const result = await sendAttempt();
    refusalCount += isRefusal(result.status) ? 1 : 0;
    if (
      result.status === "ok" ||
      refusalCount === MAX_REFUSAL_COUNT ||
      attemptCount === MAX_ATTEMPT_COUNT
    ) {
      return result;
    }
  }
};
