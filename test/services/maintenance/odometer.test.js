import {
  enterOdometer,
  getOdometer,
} from "../../../src/services/maintenance/odometer";
import {
  CAR_ID,
  createServicesWithCar,
  insertTripAt,
} from "../../helpers/carRecords";

// The virtual clock starts at 2027-01-06T17:00Z.
let services;

beforeEach(async () => {
  services = await createServicesWithCar();
});

const setOdometer = (odometerMi) =>
  enterOdometer(services, { carId: CAR_ID, odometerMi });

const getOdometerMi = async () =>
  (await getOdometer(services.database, { carId: CAR_ID })).odometerMi;

test("adds only the trips after the driver's entry", async () => {
  await insertTripAt(services, "2027-01-05", { distanceMi: 40 });
  await setOdometer(50_000);
  await insertTripAt(services, "2027-01-07", { distanceMi: 25 });

  expect(await getOdometerMi()).toBe(50_025);
});

test("replaces an entry of the same day", async () => {
  await setOdometer(500_000);
  await setOdometer(50_000);

  expect(
    await services.database.all("SELECT * FROM odometerReadings"),
  ).toMatchObject([{ odometerMi: 50_000 }]);
});

test("adds a trip that had just begun at the entry", async () => {
  await setOdometer(50_000);
  await insertTripAt(services, "2027-01-06T16:59Z", { distanceMi: 25 });

  expect(await getOdometerMi()).toBe(50_025);
});

test("omits a trip that was about to end at the entry", async () => {
  await setOdometer(50_000);
  await insertTripAt(services, "2027-01-06T16:41Z", { distanceMi: 25 });

  expect(await getOdometerMi()).toBe(50_000);
});
