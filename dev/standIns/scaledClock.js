import { createClock } from "../../src/platform/clock";
import { createVirtualClock } from "../fakes/virtualClock";

const TICK_INTERVAL_MS = 10;
// Real time beyond this in one tick is a stall. It moves only the wall time,
// so that a slow machine never accumulates a backlog of timers.
const MAX_TICK_DURATION_MS = 1000;

// Browsers delay a nested setTimeout by 4 ms. React Native has no MessageChannel.
const waitForMacrotask = () =>
  new Promise((resolve) => {
    if (!globalThis.MessageChannel) return setTimeout(resolve, 0);
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });

/**
 * Returns a clock that runs at `getTimeScale()` times real time. It advances a
 * virtual clock, so a slow render never causes an adapter timeout.
 */
export const createScaledClock = (getTimeScale) => {
  const realClock = createClock();
  const virtualClock = createVirtualClock({
    startTimeMs: realClock.getTimeMs(),
    flushPromises: waitForMacrotask,
  });
  let lastTickMs = realClock.getMonotonicMs();

  const runTick = async () => {
    const elapsedMs = realClock.getMonotonicMs() - lastTickMs;
    const tickMs = Math.min(elapsedMs, MAX_TICK_DURATION_MS);
    lastTickMs += elapsedMs;
    virtualClock.jumpWallTime(elapsedMs - tickMs);
    try {
      await virtualClock.advance(tickMs * getTimeScale());
    } finally {
      realClock.startTimeout(runTick, TICK_INTERVAL_MS);
    }
  };
  runTick();

  const { getTimeMs, getMonotonicMs, startTimeout } = virtualClock;
  return { ...realClock, getTimeMs, getMonotonicMs, startTimeout };
};
