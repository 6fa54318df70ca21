import { createVirtualClock } from "../../dev/fakes/virtualClock";
import { createPausableClock } from "../../dev/faults/pausableClock";
import { createClock } from "../../src/platform/clock";

const HOUR_MS = 3_600_000;

const setSystemClocks = ({ wallMs, uptimeMs }) => {
  jest.spyOn(Date, "now").mockReturnValue(wallMs);
  jest.spyOn(performance, "now").mockReturnValue(uptimeMs);
};

afterEach(() => jest.restoreAllMocks());

test.each([
  ["follows uptime despite wall clock jitter", 1003, 1000, 1000],
  ["ignores a backward wall clock jump", -HOUR_MS, 1000, 1000],
  ["includes time asleep", HOUR_MS, 1000, HOUR_MS],
])("getMonotonicMs %s", (_, wallMs, uptimeMs, expectedMs) => {
  setSystemClocks({ wallMs: 0, uptimeMs: 0 });
  const clock = createClock();

  setSystemClocks({ wallMs, uptimeMs });

  expect(clock.getMonotonicMs()).toBe(expectedMs);
});

test.each([HOUR_MS, -HOUR_MS])(
  "the clock of the fault drives agrees on a wall clock jump of %i ms",
  (offsetMs) => {
    setSystemClocks({ wallMs: 0, uptimeMs: 0 });
    const clock = createClock();
    const faultClock = createPausableClock(createVirtualClock());

    setSystemClocks({ wallMs: offsetMs, uptimeMs: 0 });
    faultClock.jumpWallTime(offsetMs);

    expect(faultClock.getMonotonicMs()).toBe(clock.getMonotonicMs());
  },
);

test("getMonotonicMs accumulates sleeps shorter than the jitter limit", () => {
  setSystemClocks({ wallMs: 0, uptimeMs: 0 });
  const clock = createClock();

  for (let count = 1; count <= 10; count += 1) {
    setSystemClocks({ wallMs: count * 100, uptimeMs: count * 50 });
    clock.getMonotonicMs();
  }

  expect(clock.getMonotonicMs()).toBe(1000);
});

test.each([
  [300, -300],
  [0, 0],
])(
  "getUtcOffsetMin converts a getTimezoneOffset of %i to %i",
  (offsetMin, expectedMin) => {
    jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(offsetMin);

    expect(createClock().getUtcOffsetMin(0)).toBe(expectedMin);
  },
);
