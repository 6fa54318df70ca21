import { getAppServices } from "../../src/services/appServices";
import { createFaultyOpener } from "./faultyDisk";
import { createPausableClock } from "./pausableClock";

/**
 * Launches the app's services on the fake platform `phone`, whose storage
 * outlives the process. `createAdapterLink(clock)` returns the process's link.
 * Resolves to `{ services, appClock, kill }`. After `kill()`, the
 * process gets no event and causes no effect, so it cannot clean up.
 */
export const launchAppProcess = async ({
  phone,
  createAdapterLink,
  shouldFailWrite,
}) => {
  const clock = createPausableClock(phone.clock);
  const link = createAdapterLink(clock);
  let isAlive = true;

  const guardCallback =
    (callback) =>
    (...parameters) =>
      isAlive ? callback(...parameters) : new Promise(() => {});

  const services = await getAppServices({
    ...phone,
    clock,
    adapterLink: {
      startScan: link.startScan,
      connect: guardCallback(link.connect),
      write: guardCallback(link.write),
      disconnect: guardCallback(link.disconnect),
    },
    appState: {
      ...phone.appState,
      subscribe: (listener) =>
        phone.appState.subscribe(guardCallback(listener)),
    },
    location: {
      startUpdates: guardCallback((onFixes) =>
        phone.location.startUpdates(guardCallback(onFixes)),
      ),
      stopUpdates: guardCallback(phone.location.stopUpdates),
    },
    openDatabase: createFaultyOpener(phone.openDatabase, {
      shouldFailWrite,
      isAlive: () => isAlive,
    }),
  });

  const kill = () => {
    isAlive = false;
    clock.setTimersStopped(true);
    // The system closes the Bluetooth connections of a dead process.
    link.disconnect();
  };

  return { services, appClock: clock, kill };
};
