import { parseDriveRows } from "../../dev/simulator/driveCsv";
import { replayDrive } from "../../dev/simulator/replayDrive";
import { findWeakModuleIndex } from "../../src/services/health/moduleCheck";
import { readRecordedJson, readRecordedText } from "./recordedData";
import { loadRecordedDrive, RECORDED_DRIVES } from "./recordedDrives";

const THRESHOLD_V = 0.3;
const MIN_REFERENCE_STEP_COUNT = 30;
const MAX_RESISTANCE_ERROR_SHARE = 0.1;

const replayBatteryReading = async (entry) => {
  const { batteryReading } = await replayDrive({
    drive: loadRecordedDrive(entry),
    ...entry.car,
  });
  return batteryReading;
};

test.each(
  RECORDED_DRIVES.filter(
    ({ reference }) =>
      reference.resistanceStepCount >= MIN_REFERENCE_STEP_COUNT,
  ),
)(
  "replaying $file gives a resistance within 10 percent of its reference",
  async (entry) => {
    const { resistanceMOhm } = await replayBatteryReading(entry);

    const errorShare = resistanceMOhm / entry.reference.packResistanceMOhm - 1;
    expect(Math.abs(errorShare)).toBeLessThanOrEqual(
      MAX_RESISTANCE_ERROR_SHARE,
    );
  },
);

test("replaying the drive before the Prius c entered limp mode flags block 3", async () => {
  const entry = RECORDED_DRIVES.find(
    ({ file }) => file === "prius-c-2014-before-fault.csv",
  );

  expect((await replayBatteryReading(entry)).weakModuleIndex).toBe(2);
});

test.each(RECORDED_DRIVES.filter(({ reference }) => "weakBlock" in reference))(
  "the readings of $file flag block $reference.weakBlock",
  ({ file, reference: { weakBlock } }) => {
    const readings = parseDriveRows(readRecordedText("drives", file));

    expect(findWeakModuleIndex(readings, THRESHOLD_V)).toBe(
      weakBlock === null ? null : weakBlock - 1,
    );
  },
);

test.each(["gen2-engine-start.json", "gen2-faulty-blocks-p0afa.json"])(
  "the replies in %s flag no block",
  (file) => {
    const { exchanges } = readRecordedJson("obd-responses", "sequences", file);
    const readings = exchanges.map(({ expected }) => expected);

    expect(findWeakModuleIndex(readings, THRESHOLD_V)).toBeNull();
  },
);
