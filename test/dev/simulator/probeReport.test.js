import { GENERATED_VEHICLES } from "../../../dev/simulator/generatedVehicles";
import { buildProbeReport } from "../../../dev/simulator/probeReport";
import {
  identifySimulatedVehicle,
  startSimulatedApp,
} from "../../../dev/simulator/simulatedApp";

const recordPairing = async (vehicle) => {
  const app = await startSimulatedApp({ vehicle });
  const { capabilities } = await identifySimulatedVehicle(app);
  return { capabilities, logText: app.services.adapterLog.exportText() };
};

test.each(["gen2", "gen3", "tnga"])(
  "the adapter log of a %s car reproduces its signals",
  async (family) => {
    const { capabilities, logText } = await recordPairing(
      GENERATED_VEHICLES[family],
    );

    expect(await buildProbeReport(logText)).toMatchObject({
      isSupported: true,
      family,
      signals: capabilities.signals,
    });
  },
);

test("a log with CRLF gives the same report", async () => {
  const { logText } = await recordPairing(GENERATED_VEHICLES.gen3);

  expect(await buildProbeReport(logText.replaceAll("\n", "\r\n"))).toEqual(
    await buildProbeReport(logText),
  );
});

test("the VIN of a plug-in refuses a car that probes as a hybrid", async () => {
  const { logText } = await recordPairing(GENERATED_VEHICLES.gen3);

  expect(
    await buildProbeReport(logText, { vin: "jtdkn3dp0c1000001" }),
  ).toMatchObject({
    isSupported: false,
    reason: "plugIn",
  });
});

test.each([
  ["t,speedKmh", {}, "not a vehicle recording or a usable adapter log"],
  ['{"responses":{"7DF":{"010D":1}}}', {}, 'at "responses.7DF.010D"'],
  ['{"responses":{}}', { vin: "123" }, '--vin is "123"'],
])("refuses %s with options %j", async (text, options, expectedMessage) => {
  await expect(buildProbeReport(text, options)).rejects.toThrow(
    expectedMessage,
  );
});
