import { GENERATED_VEHICLES } from "../../../../dev/simulator/generatedVehicles";
import { probeSimulatedVehicle } from "../../../../dev/simulator/simulatedSession";
import { readBatteryBlocks } from "../../../../src/services/obd/readers/batteryReader";

const readBlocks = async (key, prepareSimulator) => {
  const { clock, simulator, session, result } = await probeSimulatedVehicle({
    vehicle: GENERATED_VEHICLES[key],
  });
  prepareSimulator(simulator);
  return clock.runUntilSettled(readBatteryBlocks(session, result.capabilities));
};

describe("readBatteryBlocks", () => {
  test.each([
    ["gen2", 14, "moduleVoltages"],
    ["gen3", 14, "moduleVoltages"],
    ["tnga", 56, "cellVoltages"],
  ])(
    "reads the current of a %s pack and its %i %s",
    async (family, count, signal) => {
      const reading = await readBlocks(family, (simulator) =>
        simulator.overrideVehicleState({ battCurrentA: 12, battVoltageV: 210 }),
      );

      expect(reading).toEqual({
        battCurrentA: 12,
        [signal]: Array(count).fill(expect.closeTo(210 / count)),
      });
    },
  );

  test("returns null when the car does not answer", async () => {
    expect(
      await readBlocks("gen3", (simulator) => simulator.setIgnition(false)),
    ).toBeNull();
  });
});
