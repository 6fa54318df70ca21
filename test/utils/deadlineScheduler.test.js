import { createVirtualClock } from "../../dev/fakes/virtualClock";
import { createDeadlineScheduler } from "../../src/utils/deadlineScheduler";

describe("createDeadlineScheduler", () => {
  test("runs a callback once when both its timer and an event are due", async () => {
    const clock = createVirtualClock();
    const deadlines = createDeadlineScheduler(clock);
    const callback = jest.fn();
    deadlines.schedule(callback, 1000);

    await clock.advance(1000);
    deadlines.runDueCallbacks();

    expect(callback).toHaveBeenCalledTimes(1);
  });

  test("runs only the due callbacks, in order, while timers are stopped", async () => {
    const clock = createVirtualClock();
    const deadlines = createDeadlineScheduler({
      ...clock,
      startTimeout: () => () => {},
    });
    const elapsedDelaysMs = [];
    for (const delayMs of [3000, 2000, 1000]) {
      deadlines.schedule(() => elapsedDelaysMs.push(delayMs), delayMs);
    }

    await clock.advance(2000);
    deadlines.runDueCallbacks();

    expect(elapsedDelaysMs).toEqual([1000, 2000]);
  });

  test("does not run a cancelled callback", async () => {
    const clock = createVirtualClock();
    const deadlines = createDeadlineScheduler(clock);
    const callback = jest.fn();
    const cancel = deadlines.schedule(callback, 1000);

    cancel();
    await clock.advance(1000);
    deadlines.runDueCallbacks();

    expect(callback).not.toHaveBeenCalled();
  });
});
