import { createDrive } from "../../../dev/simulator/drives";
import { GENERATED_VEHICLES } from "../../../dev/simulator/generatedVehicles";
import { createEcuNetwork } from "../../../dev/simulator/vehicles/ecuNetwork";
import { GEN2_ECUS } from "../../../dev/simulator/vehicles/gen2Ecus";
import { createFakePlatform } from "../../../dev/fakes/fakePlatform";
import { createDemoController } from "../../../src/services/drive/demoController";
import { openPreferences } from "../../../src/services/preferences/preferences";
import { convertLitersToGallons } from "../../../src/utils/units";
import { createRecordingHarness, CRUISING } from "../../helpers/driveHarness";

/** Returns an array that receives each new value of the live `field`. */
const observeField = (liveStore, field) => {
  const values = [];
  liveStore.subscribe((state, previousState) => {
    if (state[field] !== previousState[field]) values.push(state[field]);
  });
  return values;
};

// 15 km/h a second is 0.42 g.
const HARD_STOP_SPEEDS_KMH = [
  0, 10, 20, 30, 40, 50, 60, 61, 60, 45, 30, 15, 0, 0, 0, 0,
];

const driveHardStops = async (harness, stopCount) => {
  const rows = Array(stopCount)
    .fill(HARD_STOP_SPEEDS_KMH)
    .flat()
    .map((speedKmh, second) => ({ ...CRUISING, t: second * 1000, speedKmh }));
  await harness.clock.runUntilSettled(
    harness.simulator.playDrive(createDrive(rows)),
  );
};

test("saves as many hard brakes as warnings were shown", async () => {
  const harness = await createRecordingHarness();
  const cues = observeField(harness.drive.liveStore, "cue");

  await driveHardStops(harness, 3);
  await harness.drive.endTrip();

  expect(cues.filter((cue) => cue === "hardBrake")).toHaveLength(3);
  expect(await harness.listTrips()).toMatchObject([{ hardBrakeCount: 3 }]);
});

test("keeps the hard brake count of an interrupted trip", async () => {
  const harness = await createRecordingHarness();
  await driveHardStops(harness, 2);

  harness.kill();
  await harness.launch();

  expect(await harness.listTrips()).toMatchObject([
    { state: "interrupted", hardBrakeCount: 2 },
  ]);
});

test("shows the glide cue for a light pedal at 60 km/h with a warm engine", async () => {
  const harness = await createRecordingHarness();

  await harness.holdState({ ...CRUISING, pedalPct: 5 }, 5);

  expect(harness.getState().cue).toBe("glide");
});

test("shows the glide cue at 10 sensor points on a gen2 car without PID 49", async () => {
  const ecus = GEN2_ECUS.map((ecu) => ({
    ...ecu,
    pids: ecu.pids.filter((pid) => pid !== "49"),
  }));
  const harness = await createRecordingHarness({
    vehicle: {
      ...GENERATED_VEHICLES.gen2,
      answerRequest: createEcuNetwork(ecus),
    },
  });

  await harness.holdState({ ...CRUISING, pedalPct: 10 }, 5);

  expect(harness.getState()).toMatchObject({
    cue: "glide",
    pedalPct: expect.closeTo(10, 0),
  });
});

test("counts all fuel through a clone that reads three single PIDs a second", async () => {
  const harness = await createRecordingHarness({
    commandsPerSecond: 3,
    adapterLimits: { supportsMultiPid: false },
  });
  await harness.holdState(CRUISING, 10);
  const startFuelGal = harness.getState().tripFuelGal;

  await harness.holdState(CRUISING, 120);

  const fuelGal = harness.getState().tripFuelGal - startFuelGal;
  expect(fuelGal / convertLitersToGallons(0.12)).toBeCloseTo(1, 1);
});

test("keeps recording when speaking a cue throws", async () => {
  const harness = await createRecordingHarness();
  jest.spyOn(harness.platform.speech, "speak").mockImplementation(() => {
    throw new Error("No speech engine");
  });

  await harness.holdState({ ...CRUISING, pedalPct: 5 }, 20);

  expect(harness.getState()).toMatchObject({ cue: "glide", impairment: null });
  expect(harness.adapterLog.exportText()).toContain("No speech engine");
});

describe("demo", () => {
  // The platform has no storage, permission, location or adapter to reach.
  const startDemo = async () => {
    const { clock, speech, keepAwake, keyValueStorage } = createFakePlatform();
    const preferences = await openPreferences(keyValueStorage);
    const demo = createDemoController({
      platform: { clock, speech, keepAwake },
      preferences,
    });
    demo.start();
    return { clock, demo };
  };

  test("shows both cues and a stop summary within 100 s", async () => {
    const { clock, demo } = await startDemo();
    const cues = observeField(demo.liveStore, "cue");
    const stopSummaries = observeField(demo.liveStore, "stopSummary");

    await clock.advance(100_000);

    expect(cues).toEqual(expect.arrayContaining(["glide", "hardBrake"]));
    expect(stopSummaries[0].distanceMi).toBeGreaterThan(0);
  });

  test("changes nothing after stop", async () => {
    const { clock, demo } = await startDemo();
    await clock.advance(15_000);

    demo.stop();
    const stoppedState = demo.liveStore.getState();
    await clock.advance(15_000);

    expect(demo.liveStore.getState()).toBe(stoppedState);
  });

  test("leaves the screen on for a real trip when it stops", async () => {
    const { platform, preferences } = await createRecordingHarness();
    const demo = createDemoController({ platform, preferences });

    demo.start();
    demo.stop();

    expect(platform.keepAwake.isActive()).toBe(true);
  });
});
