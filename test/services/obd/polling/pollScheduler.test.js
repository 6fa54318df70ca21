import { createDrive } from "../../../../dev/simulator/drives";
import { GENERATED_VEHICLES } from "../../../../dev/simulator/generatedVehicles";
import {
  findLongestIntervalMs,
  selectReadings,
} from "../../../../dev/simulator/readings";
import { probeSimulatedVehicle } from "../../../../dev/simulator/simulatedSession";

const FAMILIES = ["gen2", "gen3", "tnga"];

// No two signals have the same value.
const CRUISING_STATE = {
  speedKmh: 72,
  rpm: 1600,
  fuelRateLph: 4,
  coolantC: 88,
  ambientC: 18,
  socPct: 60,
  battCurrentA: 12,
  battVoltageV: 224,
};

const startCruising = async (family, simulatorOptions) => {
  const context = await probeSimulatedVehicle({
    vehicle: GENERATED_VEHICLES[family],
    ...simulatorOptions,
  });
  context.simulator.overrideVehicleState(CRUISING_STATE);
  return context;
};

/** Returns the distinct values of each signal of CRUISING_STATE in `readings`, to one decimal. */
const listDistinctValues = (readings) =>
  Object.fromEntries(
    Object.keys(CRUISING_STATE).map((signal) => [
      signal,
      [
        ...new Set(
          selectReadings(readings, signal).map(({ values }) =>
            Number(values[signal].toFixed(1)),
          ),
        ),
      ],
    ]),
  );

const EXPECTED_DISTINCT_VALUES = Object.fromEntries(
  Object.entries(CRUISING_STATE).map(([signal, value]) => [signal, [value]]),
);

describe.each(FAMILIES)("polling a %s car", (family) => {
  test.each([
    ["a good adapter", {}],
    ["an adapter without batching", { supportsMultiPid: false }],
    [
      "an adapter that needs ATCRA and flow control",
      { needsReceiveFilter: true, needsFlowControl: true },
    ],
  ])("reads the car's values through %s", async (_, adapterLimits) => {
    const { pollFor } = await startCruising(family, { adapterLimits });

    expect(listDistinctValues(await pollFor(30_000))).toEqual(
      EXPECTED_DISTINCT_VALUES,
    );
  });

  test("attributes no value to the wrong signal under reply faults", async () => {
    const { simulator, pollFor } = await startCruising(family);
    simulator.setReplyFaultRates({
      split: 0.2,
      merged: 0.01,
      late: 0.01,
      garbled: 0.1,
    });

    expect(listDistinctValues(await pollFor(120_000))).toEqual(
      EXPECTED_DISTINCT_VALUES,
    );
  });

  test("leaves at most three commands between two speed readings while cruising", async () => {
    const { pollFor } = await startCruising(family);

    const readings = selectReadings(await pollFor(90_000), "speedKmh");

    expect(findLongestIntervalMs(readings)).toBeLessThan(5 * 125);
  });

  test("leaves at most two commands between two speed readings while slowing", async () => {
    const { simulator, pollFor } = await probeSimulatedVehicle({
      vehicle: GENERATED_VEHICLES[family],
    });
    simulator.playDrive(
      createDrive([
        { ...CRUISING_STATE, t: 0, pedalPct: 0 },
        { t: 4000, speedKmh: 56 },
      ]),
    );

    const readings = selectReadings(await pollFor(4000), "speedKmh");

    expect(findLongestIntervalMs(readings)).toBeLessThan(4 * 125);
  });

  test("reads speed with every command in the first 1.2 s of hard braking", async () => {
    const { simulator, pollFor } = await probeSimulatedVehicle({
      vehicle: GENERATED_VEHICLES[family],
    });
    // 0.4 g is 14 km/h per second.
    simulator.playDrive(
      createDrive([
        { t: 0, speedKmh: 100, rpm: 0 },
        { t: 4000, speedKmh: 44, rpm: 0 },
      ]),
    );

    const readings = selectReadings(await pollFor(1200), "speedKmh");

    expect(findLongestIntervalMs(readings)).toBeLessThan(2 * 125);
  });
});

describe("createPollScheduler", () => {
  test("reports noEcu with null values while the car is off", async () => {
    const { simulator, pollFor } = await startCruising("gen3");
    simulator.setIgnition(false);

    const readings = await pollFor(10_000);

    expect(new Set(readings.map(({ status }) => status))).toEqual(
      new Set(["noEcu"]),
    );
    expect(
      new Set(readings.flatMap(({ values }) => Object.values(values))),
    ).toEqual(new Set([null]));
  });

  test("resumes a signal that was missing for 20 s", async () => {
    const { clock, simulator, pollFor } = await startCruising("gen3");
    simulator.overrideVehicleState({ ...CRUISING_STATE, coolantC: null });
    clock.startTimeout(
      () => simulator.overrideVehicleState(CRUISING_STATE),
      20_000,
    );

    expect(selectReadings(await pollFor(24_000), "coolantC")).not.toHaveLength(
      0,
    );
  });

  test("falls back to single requests when batches that passed the probe fail", async () => {
    const { result } = await probeSimulatedVehicle();
    const { pollFor } = await startCruising("gen3", {
      adapterLimits: { supportsMultiPid: false },
    });

    const readings = await pollFor(30_000, result.capabilities);

    expect(listDistinctValues(readings)).toEqual(EXPECTED_DISTINCT_VALUES);
  });

  test("does not null the speed when only the battery batch is refused", async () => {
    const { simulator, pollFor } = await startCruising("gen3");
    // The simulated hybrid ECU refuses 2101 while rpm is unknown.
    simulator.overrideVehicleState({ ...CRUISING_STATE, rpm: null });

    const readings = await pollFor(10_000);

    expect(readings.filter(({ values }) => values.speedKmh === null)).toEqual(
      [],
    );
  });

  test("reads no tire pressures while moving", async () => {
    const { pollFor } = await startCruising("tnga");

    expect(selectReadings(await pollFor(30_000), "tirePressuresKpa")).toEqual(
      [],
    );
  });

  test("reads tire pressures and positions once during a stop", async () => {
    const { pollFor } = await probeSimulatedVehicle({
      vehicle: GENERATED_VEHICLES.tnga,
    });

    expect(
      selectReadings(
        await pollFor(30_000),
        "tirePressuresKpa",
        "tirePositions",
      ),
    ).toHaveLength(1);
  });
});
