import { buildRecordingTrip } from "../../src/services/trips/tripSummary";

export const buildCar = (overrides) => ({
  id: "car-1",
  vin: null,
  make: "toyota",
  model: "Prius",
  year: 2012,
  nickname: "Blue Prius",
  fuelPriceMilli: 4000,
  tankGal: 11.9,
  referenceMpg: null,
  family: "gen3",
  capabilities: null,
  createdAt: Date.parse("2026-01-01T12:00:00Z"),
  ...overrides,
});

/** Returns an ended 20-minute trip of 10 mi on 0.2 gal at a price of 4.00. */
export const buildTrip = ({
  id = "trip-1",
  carId = "car-1",
  startAt = Date.parse("2027-01-05T13:00:00Z"),
  utcOffsetMin = 0,
  ...overrides
} = {}) => ({
  ...buildRecordingTrip({ id, carId, startAt, utcOffsetMin, fuelSource: null }),
  state: "ended",
  endAt: startAt + 20 * 60_000,
  distanceMi: 10,
  meteredDistanceMi: overrides.distanceMi ?? 10,
  fuelGal: 0.2,
  fuelPriceMilli: 4000,
  costMinor: 80,
  mpg: 50,
  baselineGal: 0.25,
  evShare: 0.4,
  avgSpeedMph: 30,
  score: 80,
  accelScore: 80,
  glideScore: 80,
  brakeScore: 80,
  ...overrides,
});
