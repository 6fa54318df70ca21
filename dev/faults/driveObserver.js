/**
 * Records what the app received and showed in a fault drive, independently of
 * its recorder. Each element of `trips` is one period of `isRecording`:
 * `{ startAt, startAppMs, endMs, readings, warningCount, hasEndedNormally,
 * wasKilled, hadWriteFailed, hasClosingFailed }`. Its readings are those with a
 * speed. A reading gains the simulator's time `atMs`, its `vehicleIndex`, and
 * the `linkLossCount` so far.
 */
export const createDriveObserver = (clock) => {
  const trips = [];
  const readings = [];
  const unexpectedErrors = [];
  const conditionStartsMs = {};
  let openTrip = null;
  let vehicleIndex = 0;
  let linkLossCount = 0;
  let lastEventMs = 0;

  const recordEvent = () => {
    lastEventMs = clock.getMonotonicMs();
  };

  const setCondition = (name, isActive) => {
    if (isActive) conditionStartsMs[name] ??= clock.getMonotonicMs();
    else delete conditionStartsMs[name];
  };

  // The fake BleManager calls `disconnect` however a connection ends.
  const observeLink = (link) => ({
    ...link,
    connect: (deviceId, { onText, onDisconnect }) =>
      link.connect(deviceId, {
        onDisconnect,
        onText: (text) => {
          recordEvent();
          onText(text);
        },
      }),
    disconnect: () => {
      linkLossCount += 1;
      recordEvent();
      setCondition("linkLost", true);
      return link.disconnect();
    },
  });

  const recordReading = (appReading) => {
    const atMs = clock.getMonotonicMs();
    const reading = { ...appReading, atMs, vehicleIndex, linkLossCount };
    readings.push(reading);
    if (!Number.isFinite(reading.values.speedKmh)) return;
    openTrip?.readings.push(reading);
    setCondition("linkLost", false);
    conditionStartsMs.noSpeed = atMs;
  };

  const closeTrip = ({ wasKilled = false, isIgnitionOff = false }) => {
    if (openTrip === null) return;
    const hadWriteFailed = "writeFailed" in conditionStartsMs;
    // At ignition-off, the only link loss is the app's own disconnect.
    const hasEndedNormally =
      isIgnitionOff &&
      linkLossCount === openTrip.readings.at(-1).linkLossCount + 1;
    const endMs = clock.getMonotonicMs();
    trips.push({
      ...openTrip,
      endMs,
      hasEndedNormally,
      wasKilled,
      hadWriteFailed,
    });
    openTrip = null;
  };

  const observeApp = ({ services: { drive, adapterLog }, appClock }) => {
    drive.subscribeToReadings(recordReading);
    drive.liveStore.subscribe(
      ({ isRecording, connectionStatus, cue }, previousState) => {
        if (!isRecording)
          return closeTrip({
            isIgnitionOff: connectionStatus === "ignitionOff",
          });
        openTrip ??= {
          startAt: appClock.getTimeMs(),
          startAppMs: appClock.getMonotonicMs(),
          readings: [],
          warningCount: 0,
        };
        if (cue === "hardBrake" && previousState.cue !== cue)
          openTrip.warningCount += 1;
      },
    );
    adapterLog.recordEvent = (text) => {
      if (text.startsWith("unexpected error")) unexpectedErrors.push(text);
    };
  };

  return {
    trips,
    readings,
    unexpectedErrors,
    conditionStartsMs,
    observeApp,
    observeLink,
    recordEvent,
    setCondition,
    getLastEventMs: () => lastEventMs,
    recordWriteResult: (hasFailed) => {
      setCondition("writeFailed", hasFailed);
      const lastTrip = trips.at(-1);
      if (hasFailed && lastTrip?.endMs === clock.getMonotonicMs()) {
        lastTrip.hasClosingFailed = true;
      }
    },
    recordKill: () => {
      closeTrip({ wasKilled: true });
      setCondition("writeFailed", false);
    },
    setVehicleIndex: (index) => {
      vehicleIndex = index;
    },
  };
};
