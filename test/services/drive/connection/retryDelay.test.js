import { getRetryDelayMs } from "../../../../src/services/drive/connection/retryDelay";

const TRIP_FAILURE = {
  outcome: "connectionFailed",
  attemptDurationMs: 0,
  isRecording: true,
};

test("doubles from 1 s to 8 s during a trip", () => {
  const delaysMs = [1, 2, 3, 4, 5000].map((failureCount) =>
    getRetryDelayMs({ ...TRIP_FAILURE, failureCount }),
  );

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 8000]);
});

test("is 0 during a trip after the native timeout of 10 s", () => {
  expect(
    getRetryDelayMs({
      ...TRIP_FAILURE,
      failureCount: 20,
      attemptDurationMs: 10_000,
    }),
  ).toBe(0);
});

test.each([
  [1, 5000],
  [100, 30_000],
])("after %i checks of a parked car is %i ms", (failureCount, expectedMs) => {
  const failure = {
    outcome: "ignitionOff",
    attemptDurationMs: 3000,
    isRecording: false,
    failureCount,
  };

  expect(getRetryDelayMs(failure)).toBe(expectedMs);
});
