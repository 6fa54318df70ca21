// Percent of pedal above its rest value, below which the engine can stop.
const RECORDED_THRESHOLDS = [
  { model: "Prius", family: "gen2", thresholdPct: 20 },
  { model: "Prius v", family: "gen3", thresholdPct: 20 },
  { model: "Prius c", family: "gen3", thresholdPct: 10 },
  { model: "Yaris Hybrid", family: "gen3", thresholdPct: 20 },
];

const FAMILY_THRESHOLDS_PCT = { gen2: 20, gen3: 20, tnga: 20, standard: 20 };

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
