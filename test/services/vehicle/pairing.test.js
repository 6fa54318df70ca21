import { GENERATED_VEHICLES } from "../../../dev/simulator/generatedVehicles";
import { listCars } from "../../../src/database/carRepository";
import { UserError } from "../../../src/utils/userError";
import {
  CAR_FIELDS,
  createDriveHarness,
  createRecordingHarness,
  PRIUS_2012,
} from "../../helpers/driveHarness";

const { gen2, gen3, gasOnly, noVin, otherMake, plugIn } = GENERATED_VEHICLES;

test("saves a new car from its VIN, and selects it and the adapter", async () => {
  const { pairing, preferences, simulator, identifyVehicle } =
    await createDriveHarness();

  const car = await pairing.saveCar(await identifyVehicle(), CAR_FIELDS);

  expect(car).toMatchObject({
    ...PRIUS_2012,
    ...CAR_FIELDS,
    vin: gen3.vin,
    family: "gen3",
  });
  expect(preferences.get()).toMatchObject({
    selectedCarId: car.id,
    adapter: { id: simulator.deviceId },
  });
});

test.each([
  ["a plug-in VIN", plugIn, "plugIn"],
  ["a gas-only VIN", gasOnly, "notHybrid"],
  ["another make's VIN", otherMake, "otherMake"],
  ["a plug-in without a VIN", { ...plugIn, vin: null }, "plugIn"],
  ["a gas-only car without a VIN", { ...gasOnly, vin: null }, "notHybrid"],
])("refuses %s and saves nothing", async (_, vehicle, reason) => {
  const { database, preferences, identifyVehicle } = await createDriveHarness({
    vehicle,
  });

  expect(await identifyVehicle()).toMatchObject({
    outcome: "unsupported",
    reason,
  });
  expect(await listCars(database)).toEqual([]);
  expect(preferences.get().adapter).toBeNull();
});

test("reports a car that is off as ignitionOff", async () => {
  const { simulator, identifyVehicle } = await createDriveHarness();
  simulator.setIgnition(false);

  expect(await identifyVehicle()).toMatchObject({ outcome: "ignitionOff" });
});

test.each([
  ["no VIN", null, null],
  ["an unlisted Toyota VIN", "JTDZZ9ZZ4C1000302", "toyota"],
])("asks for the model of a hybrid with %s", async (_, vin, make) => {
  const { identifyVehicle } = await createDriveHarness({
    vehicle: { ...gen3, vin },
  });

  expect(await identifyVehicle()).toMatchObject({
    outcome: "unknownModel",
    vin,
    make,
    model: null,
  });
});

test("uses a VIN that the car gives only after the probe has begun", async () => {
  const vehicle = { ...noVin };
  const { clock, identifyVehicle } = await createDriveHarness({ vehicle });
  clock.startTimeout(() => (vehicle.vin = gen3.vin), 10_000);

  expect(await identifyVehicle()).toMatchObject({
    outcome: "newCar",
    vin: gen3.vin,
  });
});

test("selects the saved car of a known VIN", async () => {
  const { car, preferences, identifyVehicle } = await createRecordingHarness();
  await preferences.update({ selectedCarId: null, adapter: null });

  expect(await identifyVehicle()).toMatchObject({
    outcome: "knownCar",
    car: { id: car.id },
  });
  expect(preferences.get().selectedCarId).toBe(car.id);
});

test("adds one car when saveCar is repeated for a VIN", async () => {
  const { database, pairing, identifyVehicle } = await createDriveHarness();
  const identification = await identifyVehicle();

  await pairing.saveCar(identification, CAR_FIELDS);
  await pairing.saveCar(identification, CAR_FIELDS);

  expect(await listCars(database)).toHaveLength(1);
});

describe("selectExistingCar", () => {
  test("adds the VIN to a car that was saved without one", async () => {
    const harness = await createDriveHarness({ vehicle: noVin });
    const { id } = await harness.pairCar(PRIUS_2012);
    harness.moveAdapter(gen3);

    const car = await harness.pairing.selectExistingCar(
      await harness.identifyVehicle(),
      id,
    );

    expect(car).toMatchObject({ id, vin: gen3.vin });
  });

  test("refuses a car with a different VIN", async () => {
    const harness = await createRecordingHarness();
    harness.moveAdapter(gen2);
    const identification = await harness.identifyVehicle();

    await expect(
      harness.pairing.selectExistingCar(identification, harness.car.id),
    ).rejects.toThrow(UserError);
  });
});

test("cancel aborts the identification and resumes the saved adapter", async () => {
  const { clock, pairing, simulator, getState } =
    await createRecordingHarness();
  const result = pairing
    .identifyVehicle(simulator.device)
    .catch((error) => error);
  await clock.advance(3000);

  await pairing.cancel();
  await clock.advance(10_000);

  expect(await result).toMatchObject({ code: "disconnected" });
  expect(getState().connectionStatus).toBe("connected");
});
