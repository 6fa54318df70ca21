// `pedalPct` is in points of the OBD pedal sensor above its rest value. The
// sensor reads about 16% released and 75% at full travel.
export const SENSOR_POINTS_PER_TRAVEL_PCT = 0.59;

// The `pedalPct` below which the engine can stay off.
const RECORDED_THRESHOLDS = [
  { model: "Prius", family: "gen2", thresholdPct: 12 },
  { model: "Prius v", family: "gen3", thresholdPct: 11 },
  { model: "Prius c", family: "gen3", thresholdPct: 9 },
  { model: "Yaris Hybrid", family: "gen3", thresholdPct: 10 },
];

const FAMILY_THRESHOLDS_PCT = { gen2: 12, gen3: 11, tnga: 11, standard: 11 };

/**
 * Returns `{ thresholdPct, isEstimate }`. A model without a recorded pedal trace
 * takes the threshold of its `family`, as an estimate.
 */
export const getGlideThreshold = ({ model, family }) => {
  const recorded = RECORDED_THRESHOLDS.find(
    (entry) => entry.model === model && entry.family === family,
  );
  return {
    thresholdPct: recorded?.thresholdPct ?? FAMILY_THRESHOLDS_PCT[family],
    isEstimate: !recorded,
  };
};
