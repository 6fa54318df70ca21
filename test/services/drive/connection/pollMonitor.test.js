import { createPollMonitor } from "../../../../src/services/drive/connection/pollMonitor";

const repeatStatuses = (statuses, count) => Array(count).fill(statuses).flat();

/** Returns the first stop reason for readings with `statuses`, one a second. */
const findStopReason = (statuses, { isDriving = false } = {}) => {
  const checkReading = createPollMonitor(() => isDriving);
  const reasons = ["ok", ...statuses].map((status, second) =>
    checkReading({ status, monotonicMs: second * 1000 }),
  );
  return reasons.find(Boolean) ?? null;
};

test.each(["noEcu", "busError"])(
  "10 s of %s in a stopped car is ignition-off",
  (status) => {
    expect(findStopReason(repeatStatuses([status], 10))).toBe("ignitionOff");
  },
);

test("one good reading restarts the 10 s", () => {
  const silence = repeatStatuses(["noEcu"], 9);

  expect(findStopReason([...silence, "ok", ...silence])).toBeNull();
});

test("timeouts are not ignition-off", () => {
  expect(findStopReason(repeatStatuses(["failed"], 60))).toBeNull();
});

test("frequent bus errors while driving stop polling", () => {
  const statuses = repeatStatuses(["busError", "ok", "ok"], 12);

  expect(findStopReason(statuses, { isDriving: true })).toBe("busError");
});

test("one bus error in 20 readings does not stop polling", () => {
  const statuses = repeatStatuses(
    ["busError", ...repeatStatuses(["ok"], 19)],
    50,
  );

  expect(findStopReason(statuses, { isDriving: true })).toBeNull();
});
