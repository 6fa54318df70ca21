import { insertCar } from "../../src/database/carRepository";
import { saveTripGeometry } from "../../src/database/tripGeometryRepository";
import { insertTrip } from "../../src/database/tripRepository";
import { savePlace } from "../../src/services/places/placeEditing";
import { buildCar, buildTrip } from "./builders";
import { createTestServices } from "./testDatabase";

// 0.001 degrees of latitude are 111 m.
export const HOME = {
  id: "home",
  name: "Home",
  lat: 42,
  lng: -83,
  radiusM: 150,
};
export const OFFICE = {
  id: "office",
  name: "Office",
  lat: 42.1,
  lng: -83,
  radiusM: 150,
};

/** Returns the trip of `buildTrip` that starts at 13:00 UTC on `date`, which is also its default id. */
export const buildDatedTrip = (date, overrides) =>
  buildTrip({
    id: date,
    startAt: Date.parse(`${date}T13:00:00Z`),
    ...overrides,
  });

/** Returns a dated trip between two positions, by default from HOME to OFFICE. */
export const buildRun = (
  date,
  { from = HOME, to = OFFICE, ...overrides } = {},
) =>
  buildDatedTrip(date, {
    startLat: from.lat,
    startLng: from.lng,
    endLat: to.lat,
    endLng: to.lng,
    ...overrides,
  });

const buildStraightGeometry = (trip) => ({
  routePoints: [
    { lat: trip.startLat, lng: trip.startLng, engineOn: true },
    { lat: trip.endLat, lng: trip.endLng, engineOn: true },
  ],
  events: [],
});

/** Stores the cars "car-1" and "car-2", then `trips`, then `places`. */
export const seedTrips = async (services, { trips = [], places = [] }) => {
  const { database } = services;
  await insertCar(database, buildCar());
  await insertCar(database, buildCar({ id: "car-2", nickname: "Red Prius" }));
  for (const trip of trips) {
    await insertTrip(database, trip);
    if (trip.startLat) {
      await saveTripGeometry(database, trip.id, buildStraightGeometry(trip));
    }
  }
  for (const place of places) await savePlace(services, place);
};

export const createServicesWithTrips = async (trips, places) => {
  const services = await createTestServices();
  await seedTrips(services, { trips, places });
  return services;
};
