import { GENERATED_VEHICLES } from "../../../../dev/simulator/generatedVehicles";
import { readVin } from "../../../../src/services/obd/readers/vinReader";
import { UserError } from "../../../../src/utils/userError";
import {
  createDriveHarness,
  createRecordingHarness,
  CRUISING,
  PRIUS_2012,
  STOPPED,
} from "../../../helpers/driveHarness";

const { gen2, gen3, noVin, plugIn } = GENERATED_VEHICLES;

describe("car identification", () => {
  test("reconnects within 4 s from the stored capabilities", async () => {
    const harness = await createRecordingHarness();

    harness.simulator.dropConnection();
    await harness.holdState(CRUISING, 4);

    expect(harness.getState().speedKmh).toBe(60);
  });

  test("starts a trip under the other saved car when the adapter moves", async () => {
    const harness = await createRecordingHarness({ vehicle: gen2 });
    harness.moveAdapter(gen3);
    const secondCar = await harness.pairCar();
    await harness.holdState(CRUISING, 5);

    harness.moveAdapter(gen2);
    await harness.holdState(CRUISING, 10);

    expect(await harness.listTrips()).toMatchObject([
      { carId: secondCar.id, state: "ended" },
      { carId: harness.car.id, state: "recording" },
    ]);
    expect(harness.preferences.get().selectedCarId).toBe(harness.car.id);
  });

  test.each([
    ["an unsaved hybrid", gen2, "unknownCar"],
    ["a plug-in", plugIn, "unsupportedVehicle"],
    ["a car of the same family that gives no VIN", noVin, "unknownCar"],
  ])("records nothing from %s", async (_, vehicle, connectionProblem) => {
    const harness = await createRecordingHarness();

    harness.moveAdapter(vehicle);
    await harness.holdState(CRUISING, 30);

    expect(harness.getState()).toMatchObject({
      connectionProblem,
      speedKmh: null,
      tripDistanceMi: 0,
    });
  });

  test("does not take a car whose VIN comes late for the saved car without one", async () => {
    const harness = await createDriveHarness({ vehicle: noVin });
    await harness.pairCar(PRIUS_2012);
    const lateVinVehicle = { ...noVin };

    harness.moveAdapter(lateVinVehicle);
    await harness.holdState(CRUISING, 5);
    lateVinVehicle.vin = gen3.vin;
    await harness.holdState(CRUISING, 20);

    expect(harness.getState()).toMatchObject({
      connectionProblem: "unknownCar",
      tripDistanceMi: 0,
    });
  });

  test("takes the selected one of two cars without a VIN", async () => {
    const harness = await createDriveHarness({ vehicle: noVin });
    const firstCar = await harness.pairCar(PRIUS_2012);
    await harness.pairCar(PRIUS_2012);
    await harness.parkCar();

    await harness.preferences.update({ selectedCarId: firstCar.id });
    harness.simulator.setIgnition(true);
    await harness.waitUntil((state) => state.isRecording);

    expect(harness.getState().carId).toBe(firstCar.id);
  });
});

describe("connection lifetime", () => {
  test("notices ignition-on after an hour with the app open", async () => {
    const harness = await createRecordingHarness();
    await harness.parkCar();
    await harness.clock.advance(3_600_000);

    harness.simulator.setIgnition(true);
    await harness.clock.advance(35_000);

    expect(harness.getState().isRecording).toBe(true);
  });

  test("stays disconnected after disconnect, also on return to the foreground", async () => {
    const harness = await createRecordingHarness();

    await harness.drive.disconnect();
    harness.platform.appState.setActive(false);
    harness.platform.appState.setActive(true);
    await harness.clock.advance(30_000);

    expect(harness.getState()).toMatchObject({
      connectionStatus: "disconnected",
      isRecording: false,
    });
  });

  test("saves the trip and disconnects when the adapter is forgotten", async () => {
    const harness = await createRecordingHarness();
    await harness.holdState(CRUISING, 5);
    await harness.holdState(STOPPED, 2);

    await harness.preferences.update({ adapter: null });
    await harness.clock.advance(0);

    expect(harness.getState().connectionStatus).toBe("noAdapter");
    expect(await harness.listTrips()).toMatchObject([{ state: "ended" }]);
  });
});

describe("bus errors while driving", () => {
  const createDisturbedTrip = async () => {
    const harness = await createRecordingHarness();
    harness.simulator.setBusError(true);
    await harness.holdState(CRUISING, 12);
    harness.simulator.setBusError(false);
    return harness;
  };

  test("stop all requests", async () => {
    const harness = await createDisturbedTrip();
    const commandCount = harness.simulator.getCommandLog().length;

    await harness.holdState(CRUISING, 60);

    expect(harness.getState().connectionProblem).toBe("busError");
    expect(harness.simulator.getCommandLog()).toHaveLength(commandCount);
  });

  test("are retried at the next stop", async () => {
    const harness = await createDisturbedTrip();

    await harness.holdState(STOPPED, 5);

    expect(harness.getState().connectionStatus).toBe("connected");
  });
});

describe("runWithSession", () => {
  test("sends requests between the readings of a trip", async () => {
    const { clock, drive } = await createRecordingHarness();

    const vin = await clock.runUntilSettled(
      drive.runWithSession(({ session }) => readVin(session)),
    );

    expect(vin).toBe(gen3.vin);
  });

  test("rejects with a UserError when no car is connected", async () => {
    const { drive } = await createDriveHarness();

    await expect(drive.runWithSession(jest.fn())).rejects.toThrow(UserError);
  });
});
