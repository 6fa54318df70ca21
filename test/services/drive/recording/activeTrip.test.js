import { createActiveTrip } from "../../../../src/services/drive/recording/activeTrip";
import { UNKNOWN_SIGNALS } from "../../../../src/services/drive/recording/sampleAssembler";
import { getModelProfile } from "../../../../src/services/vehicle/modelTable";
import { buildCar } from "../../../helpers/builders";

const ROUND_TRIP_MS = 125;

/** Returns the cues shown while braking from 30 km/h, with one reply held back for `delayMs`. */
const listBrakingCues = ({ kmhPerSecond, delayMs }) => {
  const trip = createActiveTrip({
    profile: getModelProfile(buildCar()),
    startMs: 0,
  });
  const cues = new Set();
  let nowMs = 0;
  for (let index = 0; index < 30; index += 1) {
    const values = {
      speedKmh: Math.max(Math.round(30 - (kmhPerSecond * nowMs) / 1000), 0),
    };
    nowMs += ROUND_TRIP_MS + (index === 8 ? delayMs : 0);
    trip.update(
      {
        nowMs,
        signals: { ...UNKNOWN_SIGNALS, ...values },
        fix: null,
        motion: "moving",
      },
      { status: "ok", monotonicMs: nowMs, values },
    );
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
