import { getTripGeometry } from "../../src/database/tripGeometryRepository";
import {
  deleteTrip,
  getTrip,
  insertTrip,
  listRecordingTrips,
  listTripsOfWeek,
  listTripWeekStarts,
  sumTrips,
  sumTripsByMonth,
} from "../../src/database/tripRepository";
import {
  buildDatedTrip,
  buildRun,
  createServicesWithTrips,
} from "../helpers/tripRecords";

const carId = "car-1";
const listIds = (trips) => trips.map(({ id }) => id);
let database;

beforeEach(async () => {
  ({ database } = await createServicesWithTrips([
    buildDatedTrip("2027-01-05", { frictionEnergyKj: 30 }),
    buildRun("2027-01-04"),
    buildDatedTrip("2026-12-31"),
    buildDatedTrip("2027-01-06", { state: "recording" }),
    buildDatedTrip("2027-01-05", { id: "other-car", carId: "car-2" }),
  ]));
});

test("insertTrip returns the stored tripKey", async () => {
  const { id, tripKey } = await insertTrip(
    database,
    buildDatedTrip("2027-01-01"),
  );

  expect((await getTrip(database, id)).tripKey).toBe(tripKey);
});

test("deleteTrip deletes the geometry", async () => {
  await deleteTrip(database, "2027-01-04");

  expect(await getTripGeometry(database, "2027-01-04")).toBeNull();
});

test("listRecordingTrips returns only trips in the recording state", async () => {
  expect(listIds(await listRecordingTrips(database))).toEqual(["2027-01-06"]);
});

test("listTripsOfWeek returns the completed trips of one car, oldest first", async () => {
  const trips = await listTripsOfWeek(database, {
    carId,
    weekStart: "2027-01-03",
  });

  expect(listIds(trips)).toEqual(["2027-01-04", "2027-01-05"]);
});

test.each([
  [undefined, ["2026-12-27", "2027-01-03"]],
  ["2026-12-27", ["2027-01-03"]],
])(
  "listTripWeekStarts after %s returns %j",
  async (afterWeekStart, expected) => {
    expect(
      await listTripWeekStarts(database, { carId, afterWeekStart }),
    ).toEqual(expected);
  },
);

test("sumTrips adds the completed trips of one car", async () => {
  expect(await sumTrips(database, { carId })).toEqual({
    tripCount: 3,
    distanceMi: 30,
    meteredDistanceMi: 30,
    fuelGal: expect.closeTo(0.6),
    costMinor: 240,
    baselineGal: 0.75,
    frictionEnergyKj: 30,
  });
});

test.each([
  [{ fromAt: Date.parse("2027-01-05T13:00:00Z") }, 10],
  [{ fromDate: "2027-01-04" }, 20],
  [{ toDate: "2027-01-04" }, 20],
  [{ fromDate: "2027-01-04", toDate: "2027-01-04" }, 10],
  [{ fromDate: "2027-02-01" }, 0],
])("sumTrips with the bounds %j covers %d mi", async (bounds, distanceMi) => {
  expect(await sumTrips(database, { carId, ...bounds })).toMatchObject({
    distanceMi,
  });
});

test("sumTripsByMonth returns one row per month, oldest first", async () => {
  expect(await sumTripsByMonth(database, { carId })).toMatchObject([
    { monthStart: "2026-12-01", tripCount: 1, costMinor: 80 },
    { monthStart: "2027-01-01", tripCount: 2, costMinor: 160 },
  ]);
});
