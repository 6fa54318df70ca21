import { findCarByVin, insertCar } from "../../src/database/carRepository";
import { listPlaces } from "../../src/database/placeRepository";
import { sumTripsByMonth } from "../../src/database/tripListRepository";
import { savePlace } from "../../src/services/places/placeEditing";
import { getModelProfile } from "../../src/services/vehicle/modelTable";
import { decodeVin } from "../../src/services/vehicle/vinDecoder";
import { addCalendarMonths, getTodayDate } from "../../src/utils/calendarDates";
import { MS_PER_HOUR } from "../../src/utils/units";
import { createSeededRandom } from "../simulator/seededRandom";
import { addSampleCarRecords } from "./carRecords";
import { addSampleExpenses } from "./expenseRecords";
import { generateRecording, saveRecording } from "./generatedTrips";
import { SAMPLE_PLACES } from "./roads";
import { SAMPLE_CARS } from "./sampleCars";
import { getFuelPriceMilli, planTrips } from "./tripPlans";

// Only the backup reads the samples of an ended trip, and storing all of them is slow.
const SAMPLED_TRIP_COUNT = 3;
// Halves the load time, and still fills the 2 s window of the speed history.
const UNSTORED_SAMPLE_INTERVAL_SEC = 2;
// To shorten the load, only some older trips get health records.
const RECENT_TRIP_COUNT = 40;
const OLDER_HEALTH_TRIP_STRIDE = 5;

const selectHealthTrips = (trips) =>
  trips.filter(
    (_, index) =>
      index >= trips.length - RECENT_TRIP_COUNT ||
      index % OLDER_HEALTH_TRIP_STRIDE === 0,
  );

const addMissingPlaces = async (services) => {
  const places = await listPlaces(services.database);
  for (const place of SAMPLE_PLACES) {
    if (!places.some(({ name }) => name === place.name)) {
      await savePlace(services, place);
    }
  }
};

const findOrAddCar = async (
  { database, platform },
  { vin, family, nickname },
  fromDate,
) => {
  const pairedCar = await findCarByVin(database, vin);
  if (pairedCar) return pairedCar;
  const { make, model, year } = decodeVin(vin);
  const identity = { vin, make, model, year, family };
  const car = {
    ...identity,
    id: platform.createId(),
    nickname,
    fuelPriceMilli: getFuelPriceMilli(platform.clock.getTimeMs()),
    tankGal: getModelProfile(identity).tankGal,
    referenceMpg: null,
    // The first connection probes a car without capabilities.
    capabilities: null,
    createdAt: Date.parse(fromDate),
  };
  await insertCar(database, car);
  return car;
};

const addTrips = async (services, car, { roundTrips, seed }, period) => {
  const { clock } = services.platform;
  const random = createSeededRandom(seed).getFraction;
  const plans = planTrips(clock, { roundTrips, ...period }, random).filter(
    ({ startAt }) => startAt < clock.getTimeMs() - MS_PER_HOUR,
  );
  const saveTrip = (plan, index) => {
    const shouldStoreSamples = index >= plans.length - SAMPLED_TRIP_COUNT;
    const sampleIntervalSec = shouldStoreSamples
      ? 1
      : UNSTORED_SAMPLE_INTERVAL_SEC;
    const recording = generateRecording(
      { car, plan, sampleIntervalSec },
      random,
    );
    return saveRecording(services, {
      car,
      plan,
      recording,
      shouldStoreSamples,
    });
  };
  // In a browser each statement waits for a worker, and concurrent saves overlap the waits.
  return Promise.all(plans.map(saveTrip));
};

/** Adds the history of `sampleCar`, unless its first month already has trips, and returns the Car. */
const addCarHistory = async (services, sampleCar) => {
  const toDate = getTodayDate(services.platform.clock);
  const fromDate = addCalendarMonths(toDate, -sampleCar.monthCount);
  const car = await findOrAddCar(services, sampleCar, fromDate);
  const existingMonths = await sumTripsByMonth(services.database, {
    carId: car.id,
    fromDate,
    toDate: addCalendarMonths(fromDate, 1),
  });
  if (existingMonths.length > 0) return car;

  const trips = await addTrips(services, car, sampleCar, { fromDate, toDate });
  await addSampleCarRecords(services, { car, trips: selectHealthTrips(trips) });
  await addSampleExpenses(services, { car, trips });
  return car;
};

/**
 * Adds `sampleCars` with their places, trips, health records and expenses up to
 * now, in one transaction, and selects the first car. A second call adds nothing.
 */
export const loadSampleHistory = async (services, sampleCars = SAMPLE_CARS) => {
  const [firstCar] = await services.database.transact(async (database) => {
    const transactionServices = { ...services, database };
    const cars = [];
    for (const sampleCar of sampleCars) {
      cars.push(await addCarHistory(transactionServices, sampleCar));
    }
    // Saving the places last matches all trips in a few statements.
    await addMissingPlaces(transactionServices);
    return cars;
  });
  await services.preferences.update({ selectedCarId: firstCar.id });
};
