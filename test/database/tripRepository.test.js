import { getTripGeometry } from "../../src/database/tripGeometryRepository";
import {
  deleteTrip,
  getTrip,
  insertTrip,
  listRecordingTrips,
  listTripsOfWeek,
  listTripWeekStarts,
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
    buildDatedTrip("2027-01-05"),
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
