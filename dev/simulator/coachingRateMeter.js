import { sum } from "simple-statistics";
import { MS_PER_SECOND } from "../../src/utils/units";

// Each coaching signal of a drive, and the names under which a reading carries it.
const READING_NAMES = {
  speedKmh: ["speedKmh"],
  rpm: ["rpm"],
  pedalPct: ["pedalTravelPct", "pedalSensorPct"],
  fuelRateLph: ["fuelRateLph"],
};

/**
 * Counts the readings taken while `drive` plays. `getRateHz()` is the lowest mean
 * refresh rate, outside outages, among the coaching signals that `drive` has.
 */
export const createCoachingRateMeter = (drive) => {
  const firstState = drive.getStateAt(0);
  const counters = Object.entries(READING_NAMES)
    .filter(([signal]) => Number.isFinite(firstState[signal]))
    .map(([, names]) => ({ names, readingCount: 0 }));
  const outageMs = sum(
    (drive.outages ?? []).map(({ startMs, endMs }) => endMs - startMs),
  );

  const addReading = ({ values }) => {
    for (const counter of counters) {
      if (counter.names.some((name) => Number.isFinite(values[name]))) {
        counter.readingCount += 1;
      }
    }
  };

  const getRateHz = () =>
    Math.min(...counters.map(({ readingCount }) => readingCount)) /
    ((drive.durationMs - outageMs) / MS_PER_SECOND);

  return { addReading, getRateHz };
};
