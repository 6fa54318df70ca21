import { parseAdapterLog } from "../../../dev/simulator/adapterLogRecording";
import { GENERATED_VEHICLES } from "../../../dev/simulator/generatedVehicles";
import { createRecordedVehicle } from "../../../dev/simulator/recordedVehicle";
import { probeSimulatedVehicle } from "../../../dev/simulator/simulatedSession";

const probeLogText = async (text) => {
  const vehicle = createRecordedVehicle(parseAdapterLog(text));
  return (await probeSimulatedVehicle({ vehicle })).result;
};

describe("parseAdapterLog", () => {
  test.each(["gen2", "gen3", "tnga", "plugIn", "gasOnly"])(
    "reproduces the probe result of the %s vehicle",
    async (key) => {
      const { adapterLog, result } = await probeSimulatedVehicle({
        vehicle: GENERATED_VEHICLES[key],
      });

      expect(await probeLogText(adapterLog.exportText())).toEqual(result);
    },
  );

  test.each(["gen2", "gen3"])(
    "recovers the %s family from a log without a probe",
    async (family) => {
      const { adapterLog, pollFor } = await probeSimulatedVehicle({
        vehicle: GENERATED_VEHICLES[family],
      });
      adapterLog.clear();
      await pollFor(3000);

      const { capabilities } = await probeLogText(adapterLog.exportText());

      expect(capabilities).toMatchObject({ family, fuelSource: "airFlow" });
    },
  );

  test("reads a log that was saved with a BOM and CRLF", async () => {
    const text = (await probeSimulatedVehicle()).adapterLog.exportText();

    expect(parseAdapterLog(`\uFEFF${text.replaceAll("\n", "\r\n")}`)).toEqual(
      parseAdapterLog(text),
    );
  });

  test.each([
    ["{}", "must start with"],
    ["Feathermile adapter log\n[recent]\n0.000 > ATZ\n", "holds no reply"],
  ])("refuses %j", (text, message) => {
    expect(() => parseAdapterLog(text)).toThrow(message);
  });
});
