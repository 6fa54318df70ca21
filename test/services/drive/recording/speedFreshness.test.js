import { createSpeedFreshnessCheck } from "../../../../src/services/drive/recording/speedFreshness";

/** Returns the result for the last of several speed readings that took `roundTripsMs`. */
const isLastSpeedFresh = (roundTripsMs) => {
  const isSpeedFresh = createSpeedFreshnessCheck();
  let monotonicMs = 0;
  return roundTripsMs
    .map((roundTripMs) => {
      monotonicMs += roundTripMs;
      return isSpeedFresh({ monotonicMs, values: { speedKmh: 50 } });
    })
    .at(-1);
};

test.each([
  ["a header change at 8 commands/s", [125, 125, 125, 250], true],
  ["an adapter that is always slow", [700, 700, 700], true],
  ["an adapter that has become slow", [125, 125, ...Array(40).fill(700)], true],
  ["one reply that is 500 ms late", [125, 125, 125, 625], false],
  ["a late reply soon after an outage", [125, 125, 60_000, 125, 625], false],
])("classifies %s", (_, roundTripsMs, expected) => {
  expect(isLastSpeedFresh(roundTripsMs)).toBe(expected);
});

test("a reading without a speed is not fresh", () => {
  expect(
    createSpeedFreshnessCheck()({ monotonicMs: 0, values: { rpm: 0 } }),
  ).toBe(false);
});
