import { createActiveTrip } from "../../../../src/services/drive/recording/activeTrip";
import { UNKNOWN_SIGNALS } from "../../../../src/services/drive/recording/sampleAssembler";
import { getModelProfile } from "../../../../src/services/vehicle/modelTable";
import { buildCar } from "../../../helpers/builders";

const ROUND_TRIP_MS = 125;

const createPriusTrip = () =>
  createActiveTrip({ profile: getModelProfile(buildCar()), startMs: 0 });

const addSpeedReading = (trip, speedKmh, nowMs) =>
  trip.update(
    {
      nowMs,
      signals: { ...UNKNOWN_SIGNALS, speedKmh },
      fix: null,
      motion: "moving",
    },
    { status: "ok", monotonicMs: nowMs, values: { speedKmh } },
  );

/** Returns the cues shown while braking from 30 km/h, with one reply held back for `delayMs`. */
const listBrakingCues = ({ kmhPerSecond, delayMs }) => {
  const trip = createPriusTrip();
  const cues = new Set();
  let nowMs = 0;
  for (let index = 0; index < 30; index += 1) {
    const speedKmh = Math.max(
      Math.round(30 - (kmhPerSecond * nowMs) / 1000),
      0,
    );
    nowMs += ROUND_TRIP_MS + (index === 8 ? delayMs : 0);
    addSpeedReading(trip, speedKmh, nowMs);
    cues.add(trip.getLiveState().cue);
  }
  return [...cues];
};

test("a delayed reply does not turn 0.2 g braking into a hard brake", () => {
  expect(listBrakingCues({ kmhPerSecond: 7, delayMs: 1200 })).not.toContain(
    "hardBrake",
  );
});

test("a delayed reply does not hide 0.4 g braking", () => {
  expect(listBrakingCues({ kmhPerSecond: 14, delayMs: 500 })).toContain(
    "hardBrake",
  );
});

test.each([
  [5000, false, 0],
  [5001, true, 1],
])(
  "%i ms between speed readings gives isInGap %s and gapCount %i",
  (intervalMs, isInGap, gapCount) => {
    const trip = createPriusTrip();
    addSpeedReading(trip, 50, 0);

    const wasInGap = trip.isInGap(intervalMs);
    addSpeedReading(trip, 50, intervalMs);

    expect(wasInGap).toBe(isInGap);
    expect(trip.getProgress().totals.sums.gapCount).toBe(gapCount);
  },
);
