import { readdirSync } from "node:fs";
import { selectReadings } from "../../dev/simulator/readings";
import { createRecordedVehicle } from "../../dev/simulator/recordedVehicle";
import { probeSimulatedVehicle } from "../../dev/simulator/simulatedSession";
import { getRecordedPath, readRecordedJson } from "./recordedData";

const REFUSAL_REASONS = { "plug-in": "plugIn", "non-hybrid": "notHybrid" };
const RECORDINGS = readdirSync(
  getRecordedPath("obd-responses", "vehicles"),
).map((name) => readRecordedJson("obd-responses", "vehicles", name));
const isRefused = ({ family }) => family in REFUSAL_REASONS;

describe.each([
  ["a good adapter", {}],
  [
    "an adapter that needs ATCRA and flow control",
    { needsReceiveFilter: true, needsFlowControl: true },
  ],
])("vehicle recordings through %s", (_, adapterLimits) => {
  const probeRecording = (recording) =>
    probeSimulatedVehicle({
      vehicle: createRecordedVehicle(recording),
      adapterLimits,
    });

  test.each(RECORDINGS.filter(isRefused))(
    "refuses the $year $model",
    async (recording) => {
      const { result } = await probeRecording(recording);

      expect(result).toMatchObject({
        status: "unsupported",
        reason: REFUSAL_REASONS[recording.family],
      });
    },
  );

  describe.each(RECORDINGS.filter((recording) => !isRefused(recording)))(
    "$year $model",
    (recording) => {
      test(`is detected as ${recording.family}`, async () => {
        const { result } = await probeRecording(recording);

        expect(result.capabilities).toMatchObject({
          family: recording.family,
          adapterLimits: [],
        });
      });

      test("delivers speed, rpm, fuel rate, coolant, and pack voltage and current", async () => {
        const readings = await (
          await probeRecording(recording)
        ).pollFor(10_000);

        const missingSignals = [
          "speedKmh",
          "rpm",
          "fuelRateLph",
          "coolantC",
          "battVoltageV",
          "battCurrentA",
        ].filter((signal) => selectReadings(readings, signal).length === 0);

        expect(missingSignals).toEqual([]);
      });
    },
  );
});
