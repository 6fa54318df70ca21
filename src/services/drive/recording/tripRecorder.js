import { getModelProfile } from "../../vehicle/modelTable";
import { NO_TRIP_STATE, updateLiveState } from "../liveStore";
import { createActiveTrip, NO_DATA_TIMEOUT_MS } from "./activeTrip";
import { selectLiveSignals } from "./liveSignals";
import { getMotion, isAtDrivingSpeed } from "./motion";
import { createSampleAssembler } from "./sampleAssembler";

const REFRESH_INTERVAL_MS = 1000;

/**
 * Turns readings into live state, and starts and ends trips. `location`,
 * `tripStorage` and `onTripEnded(reason)` are optional: the demo has none.
 */
export const createTripRecorder = ({
  clock,
  deadlines,
  liveStore,
  location,
  tripStorage,
  onTripEnded,
}) => {
  let car = null;
  let isCarAttached = false;
  let assembler = createSampleAssembler();
  let lastSpeedMs = -Infinity;
  let trip = null;
  let tripWriter = null;
  // False from End or an idle timeout until the next ignition-on or Start.
  let shouldStartWhileStopped = true;
  let isRefreshScheduled = false;

  const takeSnapshot = () => {
    const nowMs = clock.getMonotonicMs();
    const signals = assembler.getLiveSignals(nowMs);
    const fix = location?.getFix() ?? null;
    return { nowMs, signals, fix, motion: getMotion(signals.speedKmh, fix) };
  };

  const getImpairment = ({ nowMs, motion }) => {
    if (tripStorage?.hasFailedWrite()) return "storageFailed";
    if (trip === null) return null;
    if (trip.isInGap(nowMs)) return "noCarData";
    return location?.isUnavailable(motion) ? "locationUnavailable" : null;
  };

  const publishState = (snapshot) =>
    updateLiveState(liveStore, {
      carId: isCarAttached || trip !== null ? car.id : null,
      impairment: getImpairment(snapshot),
      ...selectLiveSignals(snapshot),
      ...(trip?.getLiveState() ?? NO_TRIP_STATE),
    });

  const beginTrip = (startMs) => {
    trip = createActiveTrip({ profile: getModelProfile(car), startMs });
    tripWriter = tripStorage?.openTripWriter(car, trip.getProgress);
  };

  const finishTrip = (reason) => {
    if (reason === "manual") trip.setEndTime(clock.getMonotonicMs());
    const saving = tripWriter?.finish();
    trip = null;
    tripWriter = null;
    shouldStartWhileStopped = reason !== "manual" && reason !== "idle";
    onTripEnded?.(reason);
    publishState(takeSnapshot());
    return saving;
  };

  const recordSample = (snapshot, reading) => {
    const sample = trip.update(snapshot, reading);
    if (reading) tripWriter?.addReading(reading);
    tripWriter?.addSample(assembler.maskFailedSignals(sample));
  };

  // Values must also expire, and gaps be logged, while no reading arrives.
  const scheduleRefresh = () => {
    if (isRefreshScheduled || (!isCarAttached && trip === null)) return;
    isRefreshScheduled = true;
    deadlines.schedule(() => {
      isRefreshScheduled = false;
      update(null);
    }, REFRESH_INTERVAL_MS);
  };

  const update = (reading) => {
    const timeoutReason = trip?.getTimeoutReason(clock.getMonotonicMs());
    if (timeoutReason) finishTrip(timeoutReason);
    const snapshot = takeSnapshot();
    if (isCarAttached && Number.isFinite(reading?.values.speedKmh)) {
      lastSpeedMs = snapshot.nowMs;
      const shouldStart =
        shouldStartWhileStopped || snapshot.signals.speedKmh > 0;
      if (trip === null && shouldStart) beginTrip(snapshot.nowMs);
    }
    if (trip !== null) recordSample(snapshot, reading);
    scheduleRefresh();
    publishState(snapshot);
  };

  const attachCar = (connectedCar) => {
    const isOtherCar = connectedCar.id !== car?.id;
    if (trip !== null && isOtherCar) finishTrip("carChanged");
    // The ignition may have been switched off and on while disconnected.
    const wasLongAbsent =
      clock.getMonotonicMs() - lastSpeedMs >= NO_DATA_TIMEOUT_MS;
    shouldStartWhileStopped ||= isOtherCar || wasLongAbsent;
    if (isOtherCar) assembler = createSampleAssembler();
    car = connectedCar;
    isCarAttached = true;
    const { glidePedalThresholdPct } = getModelProfile(car);
    updateLiveState(liveStore, { carId: car.id, glidePedalThresholdPct });
  };

  const detachCar = () => {
    isCarAttached = false;
    assembler.clearValues();
    trip?.markLinkLost();
    update(null);
  };

  const isMoving = () => takeSnapshot().motion === "moving";

  return {
    attachCar,
    detachCar,
    addReading: (reading) => {
      if (!isCarAttached) return;
      assembler.addReading(reading);
      update(reading);
    },
    refresh: () => update(null),
    handleIgnitionOff: () => {
      if (trip !== null) finishTrip("ignitionOff");
      shouldStartWhileStopped = true;
      detachCar();
    },
    /** Starts a trip now, or with the next connection. */
    startTripIfStopped: () => {
      if (trip !== null || isMoving()) return;
      shouldStartWhileStopped = true;
      if (isCarAttached) beginTrip(clock.getMonotonicMs());
      update(null);
    },
    /** Resolves after the first attempt to save the trip. */
    endTrip: async (reason) => {
      if (trip !== null) await finishTrip(reason);
    },
    endTripIfStopped: async () => {
      if (trip !== null && !isMoving()) await finishTrip("manual");
    },
    isRecording: () => trip !== null,
    isMoving,
    isDriving: () => {
      const { signals, fix } = takeSnapshot();
      return isAtDrivingSpeed(signals.speedKmh, fix);
    },
  };
};
