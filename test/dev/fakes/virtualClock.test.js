import { createVirtualClock } from "../../../dev/fakes/virtualClock";

const waitForTimeout = (clock, delayMs) =>
  new Promise((resolve) => clock.startTimeout(resolve, delayMs));

test("runs timers in due order, and equal ones in creation order", async () => {
  const clock = createVirtualClock();
  const calls = [];
  clock.startTimeout(() => calls.push("third"), 20);
  clock.startTimeout(() => calls.push("first"), 10);
  clock.startTimeout(() => calls.push("second"), 10);
  clock.startTimeout(() => calls.push("not due"), 21);

  await clock.advance(20);

  expect(calls).toEqual(["first", "second", "third"]);
});

test("settles promise chains between timers", async () => {
  const clock = createVirtualClock();
  const tickTimesMs = [];
  const recordTicks = async () => {
    while (tickTimesMs.length < 3) {
      await waitForTimeout(clock, 100);
      tickTimesMs.push(await Promise.resolve(clock.getMonotonicMs()));
    }
  };
  recordTicks();

  await clock.advance(1000);

  expect(tickTimesMs).toEqual([100, 200, 300]);
});

test("does not run a cancelled timer", async () => {
  const clock = createVirtualClock();
  const callback = jest.fn();
  const cancelTimeout = clock.startTimeout(callback, 10);

  cancelTimeout();
  await clock.advance(10);

  expect(callback).not.toHaveBeenCalled();
});

test("runUntilSettled stops at the timer that settles the promise", async () => {
  const clock = createVirtualClock();
  clock.startTimeout(() => {}, 900);

  await clock.runUntilSettled(waitForTimeout(clock, 500));

  expect(clock.getMonotonicMs()).toBe(500);
});

test("runUntilSettled rejects when timers never settle the promise", async () => {
  const clock = createVirtualClock();
  const repeatHourly = () => clock.startTimeout(repeatHourly, 3_600_000);
  repeatHourly();

  await expect(clock.runUntilSettled(new Promise(() => {}))).rejects.toThrow(
    "still pending",
  );
});

test("jumpWallTime leaves monotonic time unchanged", () => {
  const clock = createVirtualClock({ startTimeMs: 5000 });

  clock.jumpWallTime(-2000);

  expect([clock.getTimeMs(), clock.getMonotonicMs()]).toEqual([3000, 0]);
});
