import { sum } from "simple-statistics";
import { replayDrive } from "../../dev/simulator/replayDrive";
import { getModelProfile } from "../../src/services/vehicle/modelTable";
import {
  loadRecordedDrive,
  printFigures,
  RECORDED_DRIVES,
  REPLAY_TIMEOUT_MS,
} from "./recordedDrives";

const ENGINE_STOP_WINDOW_MS = 5000;
const SEARCH_STEP_MS = 100;
// The Gen 2 logs are cold starts without coolant; their engines began to stop after 400 s.
const ASSUMED_WARMUP_MS = 400_000;
// The car reports whole km/h, and a reply describes a moment just before it arrives.
const SPEED_TOLERANCE_KMH = 1;

const PEDAL_DRIVES = RECORDED_DRIVES.filter(
  ({ columns, reference }) =>
    columns.includes("pedalPct") && reference.distanceMi > 0,
);
const TOWN_DRIVES = PEDAL_DRIVES.filter(
  ({ file, columns }) => columns.includes("coolantC") && !file.includes("limp"),
);

const addAssumedCoolant = (drive) => ({
  ...drive,
  getStateAt: (t) => ({
    coolantC: t < ASSUMED_WARMUP_MS ? 40 : 85,
    ...drive.getStateAt(t),
  }),
});

const doesEngineStop = (drive, fromT) => {
  for (let t = fromT; t <= fromT + ENGINE_STOP_WINDOW_MS; t += SEARCH_STEP_MS) {
    if (drive.getStateAt(t).rpm === 0) return true;
  }
  return false;
};

/** Returns the recorded state for each interval between readings during which the cue showed. */
const listCueIntervals = async (entry) => {
  const drive = addAssumedCoolant(loadRecordedDrive(entry));
  const intervals = [];
  let shownT = null;
  const onLiveState = ({ cue }, t) => {
    if (shownT !== null) {
      intervals.push({
        ...drive.getStateAt(shownT),
        durationMs: t - shownT,
        isFollowedByStop: doesEngineStop(drive, shownT),
      });
    }
    shownT = cue === "glide" ? t : null;
  };
  await replayDrive({ drive, onLiveState, ...entry.car });
  return intervals;
};

const summarizeIntervals = (intervals) => {
  const sumSeconds = (list) =>
    sum(list.map(({ durationMs }) => durationMs)) / 1000;
  const cueSec = sumSeconds(intervals);
  const followedSec = sumSeconds(
    intervals.filter(({ isFollowedByStop }) => isFollowedByStop),
  );
  return { cueSec, stopShare: followedSec / cueSec };
};

const intervalsByFile = new Map();

beforeAll(async () => {
  for (const entry of PEDAL_DRIVES) {
    const intervals = await listCueIntervals(entry);
    intervalsByFile.set(entry.file, intervals);
    if (intervals.length > 0)
      printFigures(`Glide cue, ${entry.file}`, summarizeIntervals(intervals));
  }
}, REPLAY_TIMEOUT_MS);

describe.each(PEDAL_DRIVES)("$file", ({ file, car }) => {
  test("never shows the cue while coolantC is below 60", () => {
    expect(
      intervalsByFile.get(file).filter(({ coolantC }) => coolantC < 60),
    ).toEqual([]);
  });

  test("never shows the cue above maxEngineOffSpeedKmh", () => {
    const limitKmh =
      getModelProfile(car).maxEngineOffSpeedKmh + SPEED_TOLERANCE_KMH;

    expect(
      intervalsByFile.get(file).filter(({ speedKmh }) => speedKmh > limitKmh),
    ).toEqual([]);
  });
});

test("in town, the engine stops within 5 s for at least 65% of cue time", () => {
  const summary = summarizeIntervals(
    TOWN_DRIVES.flatMap(({ file }) => intervalsByFile.get(file)),
  );
  printFigures("Glide cue, all town drives", summary);

  expect(summary.cueSec).toBeGreaterThan(30);
  expect(summary.stopShare).toBeGreaterThanOrEqual(0.65);
});
