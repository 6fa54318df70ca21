import { SENSOR_POINTS_PER_TRAVEL_PCT } from "../../vehicle/glideThresholds";

// Every recorded car reads about 16% with the pedal released.
const TYPICAL_REST_PCT = 16;
// A value outside this range is a corrupt reply or a pressed pedal.
const MIN_REST_PCT = 8;
const MAX_REST_PCT = 20;
// One low outlier must not make a released pedal look pressed.
const MIN_REST_READING_COUNT = 3;
// A released sensor varies by up to two steps of 0.39%.
const DEAD_BAND_PCT = 0.8;

/**
 * Returns `calibratePedal(sensorPct)`, which subtracts the sensor's rest value:
 * the lowest plausible `sensorPct` that it has received repeatedly.
 */
export const createPedalCalibration = () => {
  const readingCounts = new Map();
  let restPct = null;

  const learnRestValue = (sensorPct) => {
    if (sensorPct < MIN_REST_PCT || sensorPct >= (restPct ?? MAX_REST_PCT))
      return;
    const readingCount = (readingCounts.get(sensorPct) ?? 0) + 1;
    readingCounts.set(sensorPct, readingCount);
    if (readingCount >= MIN_REST_READING_COUNT) restPct = sensorPct;
  };

  return (sensorPct) => {
    if (sensorPct === null) return null;
    learnRestValue(sensorPct);
    const pedalPct = sensorPct - (restPct ?? TYPICAL_REST_PCT);
    return pedalPct > DEAD_BAND_PCT ? pedalPct : 0;
  };
};

export const convertTravelToSensorPoints = (travelPct) =>
  travelPct === null ? null : travelPct * SENSOR_POINTS_PER_TRAVEL_PCT;
