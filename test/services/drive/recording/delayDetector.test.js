import { createDelayDetector } from "../../../../src/services/drive/recording/delayDetector";

/** Returns the result for the last of several speed readings that took `roundTripsMs`. */
const isLastSpeedDelayed = (roundTripsMs) => {
  const isSpeedDelayed = createDelayDetector();
  let monotonicMs = 0;
  return roundTripsMs
    .map((roundTripMs) => {
      monotonicMs += roundTripMs;
      return isSpeedDelayed({ monotonicMs, values: { speedKmh: 50 } });
    })
    .at(-1);
};

test.each([
  ["a header change at 8 commands/s", [125, 125, 125, 250]],
  ["an adapter that is always slow", [700, 700, 700]],
  ["an adapter that has become slow", [125, 125, ...Array(40).fill(700)]],
])("returns false for %s", (_, roundTripsMs) => {
  expect(isLastSpeedDelayed(roundTripsMs)).toBe(false);
});

test.each([
  ["one reply that is 500 ms late", [125, 125, 125, 625]],
  ["a late reply soon after an outage", [125, 125, 60_000, 125, 625]],
])("returns true for %s", (_, roundTripsMs) => {
  expect(isLastSpeedDelayed(roundTripsMs)).toBe(true);
});
