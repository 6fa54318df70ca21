import { listDrivenRoutes } from "../../../src/database/routeRepository";
import { insertTrip } from "../../../src/database/tripRepository";
import {
  removePlace,
  savePlace,
} from "../../../src/services/places/placeEditing";
import { matchTripToRoute } from "../../../src/services/trips/regularTrips";
import { loadTripDetail } from "../../../src/services/trips/tripDetail";
import {
  buildDatedTrip,
  buildRun,
  createServicesWithTrips,
  HOME,
  OFFICE,
} from "../../helpers/tripRecords";

const DATE = "2027-01-05";
const PLACES = [HOME, OFFICE];
// 111 m north of OFFICE, so that the two radii overlap.
const GYM = { id: "gym", name: "Gym", lat: 42.101, lng: -83, radiusM: 500 };

const getRouteName = async ({ database }, tripId = DATE) =>
  (await loadTripDetail(database, tripId)).trip.routeName;

describe("matchTripToRoute", () => {
  test.each([
    ["between two places", buildRun(DATE), "Home to Office"],
    [
      "in the opposite direction",
      buildRun(DATE, { from: OFFICE, to: HOME }),
      "Office to Home",
    ],
    [
      "ending 145 m from a 150 m place",
      buildRun(DATE, { endLat: 42.1013 }),
      "Home to Office",
    ],
    [
      "ending 156 m from a 150 m place",
      buildRun(DATE, { endLat: 42.1014 }),
      null,
    ],
    ["returning to its start", buildRun(DATE, { to: HOME }), null],
    ["without positions", buildDatedTrip(DATE), null],
  ])("matches a trip %s", async (_, trip, expectedName) => {
    const services = await createServicesWithTrips([], PLACES);
    await insertTrip(services.database, trip);

    await matchTripToRoute(services, trip);

    expect(await getRouteName(services)).toBe(expectedName);
  });
});

describe("after a place changes", () => {
  test("recognizes a trip that was saved before its places", async () => {
    const services = await createServicesWithTrips([buildRun(DATE)], [HOME]);

    await savePlace(services, OFFICE);

    expect(await getRouteName(services)).toBe("Home to Office");
  });

  test.each([
    [42.1004, "Home to Office"],
    [42.1006, "Home to Gym"],
  ])(
    "gives latitude %d in two radii to the nearest centre",
    async (endLat, expectedName) => {
      const services = await createServicesWithTrips(
        [buildRun(DATE, { endLat })],
        [...PLACES, GYM],
      );

      expect(await getRouteName(services)).toBe(expectedName);
    },
  );

  test("renames the route with its place", async () => {
    const services = await createServicesWithTrips([buildRun(DATE)], PLACES);

    await savePlace(services, { ...OFFICE, name: 'Joe\'s "shop"' });

    expect(await getRouteName(services)).toBe('Home to Joe\'s "shop"');
  });

  test("clears the route of a trip that a smaller radius excludes", async () => {
    const services = await createServicesWithTrips(
      [buildRun(DATE, { endLat: 42.101 })],
      PLACES,
    );

    await savePlace(services, { ...OFFICE, radiusM: 50 });

    expect(await getRouteName(services)).toBeNull();
  });

  test("keeps a trip whose place is deleted", async () => {
    const services = await createServicesWithTrips([buildRun(DATE)], PLACES);

    await removePlace(services, OFFICE.id);

    expect(await getRouteName(services)).toBeNull();
  });

  test("moves a trip to the overlapping place when its own is deleted", async () => {
    const services = await createServicesWithTrips(
      [buildRun(DATE)],
      [...PLACES, GYM],
    );

    await removePlace(services, OFFICE.id);

    expect(await getRouteName(services)).toBe("Home to Gym");
  });
});

describe("runs of a regular trip", () => {
  const TRIPS = [
    buildRun("2027-01-01"),
    buildRun("2027-01-02", { carId: "car-2" }),
    buildRun("2027-01-03", { from: OFFICE, to: HOME }),
    buildRun("2027-01-04"),
    buildRun(DATE),
  ];

  test("are compared only with the same car and direction", async () => {
    const { database } = await createServicesWithTrips(TRIPS, PLACES);

    const { regularTrip } = await loadTripDetail(database, DATE);

    expect(regularTrip.comparison.runs).toMatchObject([
      { id: "2027-01-04" },
      { id: "2027-01-01" },
    ]);
  });

  test("are not compared with later runs", async () => {
    const { database } = await createServicesWithTrips(TRIPS, PLACES);

    const { regularTrip } = await loadTripDetail(database, "2027-01-04");

    expect(regularTrip).toMatchObject({ earlierRunCount: 1, comparison: null });
  });

  test("are counted per car and route", async () => {
    const { database } = await createServicesWithTrips(TRIPS, PLACES);

    expect(await listDrivenRoutes(database, "car-1")).toMatchObject([
      { name: "Home to Office", runCount: 3, latestTripId: DATE },
      { name: "Office to Home", runCount: 1, latestTripId: "2027-01-03" },
    ]);
  });
});
