import { mean } from "simple-statistics";

// More dots than this merge into a line on a phone.
const MAX_POINT_COUNT = 24;

/**
 * Reduces `{ at, value }` `readings`, oldest first, to at most MAX_POINT_COUNT
 * points. `aggregateValues` combines the values in each equal span of time.
 */
export const buildTrendPoints = (readings, aggregateValues) => {
  if (readings.length === 0) return [];
  const startAt = readings[0].at;
  const bucketSpanMs = (readings.at(-1).at + 1 - startAt) / MAX_POINT_COUNT;
  const buckets = Array.from({ length: MAX_POINT_COUNT }, () => []);
  for (const reading of readings) {
    buckets[Math.floor((reading.at - startAt) / bucketSpanMs)].push(reading);
  }
  return buckets
    .filter((bucket) => bucket.length > 0)
    .map((bucket) => ({
      at: Math.round(mean(bucket.map(({ at }) => at))),
      value: aggregateValues(bucket.map(({ value }) => value)),
    }));
};
