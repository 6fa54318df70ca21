import { GENERATED_VEHICLES } from "../../../../dev/simulator/generatedVehicles";
import {
  openSimulatedSession,
  probeSimulatedVehicle,
} from "../../../../dev/simulator/simulatedSession";
import { createEcuNetwork } from "../../../../dev/simulator/vehicles/ecuNetwork";
import {
  GEN3_ECUS,
  GEN3_ENGINE_ECU,
} from "../../../../dev/simulator/vehicles/gen3Ecus";
import { listTngaEcus } from "../../../../dev/simulator/vehicles/tngaEcus";
import { capabilitiesSchema } from "../../../../src/constants/capabilitiesSchema";
import { probeVehicle } from "../../../../src/services/obd/probe/vehicleProbe";

const FAMILIES = ["gen2", "gen3", "tnga"];

const probeGeneratedVehicle = async (key, adapterLimits) =>
  (
    await probeSimulatedVehicle({
      vehicle: GENERATED_VEHICLES[key],
      adapterLimits,
    })
  ).result;

const probeEcus = async (ecus) =>
  (
    await probeSimulatedVehicle({
      vehicle: { answerRequest: createEcuNetwork(ecus) },
    })
  ).result;

describe("probeVehicle", () => {
  test.each([
    ["gen2", "airFlow", "moduleVoltages"],
    ["gen3", "airFlow", "moduleVoltages"],
    ["tnga", "fuelMassRate", "cellVoltages"],
  ])("detects %s with %s and %s", async (family, fuelSource, signal) => {
    const { capabilities } = await probeGeneratedVehicle(family);

    expect(capabilitiesSchema.parse(capabilities)).toMatchObject({
      family,
      fuelSource,
      signals: expect.arrayContaining(["fuelRateLph", "battCurrentA", signal]),
      adapterLimits: [],
    });
  });

  test.each([
    ["plugIn", "plugIn"],
    ["gasOnly", "notHybrid"],
  ])("refuses the %s vehicle as %s", async (key, reason) => {
    expect(await probeGeneratedVehicle(key)).toEqual({
      status: "unsupported",
      reason,
      capabilities: null,
    });
  });

  test.each([
    [70, "supported"],
    [72, "unsupported"],
  ])("reports a pack of %i cells as %s", async (cellCount, status) => {
    expect((await probeEcus(listTngaEcus(cellCount))).status).toBe(status);
  });

  test("accepts a hybrid of no known family with standard signals", async () => {
    const { capabilities } = await probeEcus([
      GEN3_ENGINE_ECU,
      { header: "7E2", pids: ["49"] },
    ]);

    expect(capabilities.family).toBe("standard");
    expect(capabilities.signals).not.toContain("battCurrentA");
  });

  test("takes pack voltage from one source on a gen3 car that lists PID 9A", async () => {
    const { capabilities } = await probeEcus([
      ...GEN3_ECUS,
      { header: "7E6", pids: ["9A"] },
    ]);

    expect(capabilities.family).toBe("gen3");
    expect(Object.keys(capabilities.byteCounts)).not.toContain("7DF 019A");
  });

  test("keeps a listed PID that is silent during the probe", async () => {
    const { result } = await probeSimulatedVehicle({
      vehicle: { ...GENERATED_VEHICLES.gen3, state: { coolantC: null } },
    });

    expect(result.capabilities.signals).toContain("coolantC");
  });

  test("reports a car that is switched off", async () => {
    const { clock, simulator, session } = await openSimulatedSession();
    simulator.setIgnition(false);

    const { status } = await clock.runUntilSettled(probeVehicle(session));

    expect(status).toBe("ignitionOff");
  });

  test("reports a car that is switched off during the probe", async () => {
    const { clock, simulator, session } = await openSimulatedSession();
    clock.startTimeout(() => simulator.setIgnition(false), 2000);

    const { status } = await clock.runUntilSettled(probeVehicle(session));

    expect(status).toBe("ignitionOff");
  });

  test.each([1000, 3000])(
    "finds all capabilities of a car whose hybrid ECU starts %i ms late",
    async (delayMs) => {
      const { clock, simulator, session } = await openSimulatedSession({
        vehicle: GENERATED_VEHICLES.gasOnly,
      });
      clock.startTimeout(
        () => simulator.setVehicle(GENERATED_VEHICLES.gen3),
        delayMs,
      );

      const result = await clock.runUntilSettled(probeVehicle(session));

      expect(result).toEqual(await probeGeneratedVehicle("gen3"));
    },
  );

  test("refuses a car on another protocol without a request", async () => {
    expect((await probeVehicle({ usesOtherProtocol: true })).status).toBe(
      "unsupported",
    );
  });

  test("finds the same capabilities through an adapter that needs ATCRA and flow control", async () => {
    const adapterLimits = { needsReceiveFilter: true, needsFlowControl: true };

    expect(await probeGeneratedVehicle("tnga", adapterLimits)).toEqual(
      await probeGeneratedVehicle("tnga"),
    );
  });

  test.each([
    ["noMultiPid", { supportsMultiPid: false }],
    ["noLongReplies", { maxFrameCount: 4 }],
  ])("reports %s for an adapter with %j", async (limit, adapterLimits) => {
    const { capabilities } = await probeGeneratedVehicle("gen3", adapterLimits);

    expect(capabilities.family).toBe("gen3");
    expect(capabilities.adapterLimits).toContain(limit);
  });

  test.each(FAMILIES)(
    "finds the same %s capabilities despite reply faults",
    async (family) => {
      const { clock, simulator, session } = await openSimulatedSession({
        vehicle: GENERATED_VEHICLES[family],
      });
      simulator.injectReplyFault("late");
      simulator.setReplyFaultRates({ merged: 0.03, garbled: 0.1 });

      const result = await clock.runUntilSettled(probeVehicle(session));

      expect(result).toEqual(await probeGeneratedVehicle(family));
    },
  );
});
