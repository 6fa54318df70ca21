import { getDistance } from "geolib";
import { sum } from "simple-statistics";
import { createReplaySession } from "../../dev/simulator/replayDrive";
import { getRoute, listEarlierRuns } from "../../src/database/routeRepository";
import { getTrip } from "../../src/database/tripRepository";
import { listWeeklyReviews } from "../../src/database/weeklyReviewRepository";
import {
  DEFAULT_PLACE_RADIUS_M,
  savePlace,
} from "../../src/services/places/placeEditing";
import { compareRuns } from "../../src/services/trips/runComparison";
import {
  listDrivesInDirectory,
  loadRecordedDrive,
  printFigures,
  REPLAY_TIMEOUT_MS,
} from "./recordedDrives";

const WEEK_MS = 7 * 24 * 3_600_000;
// The car was on US Eastern daylight time.
const UTC_OFFSET_MIN = -240;

const trips = [];
let services;
let reviews;

const sumField = (records, field) =>
  sum(records.map((record) => record[field]));

beforeAll(async () => {
  const entries = listDrivesInDirectory("one-driver");
  const session = await createReplaySession({
    ...entries[0].car,
    commandsPerSecond: 4,
    utcOffsetMin: UTC_OFFSET_MIN,
  });
  for (const entry of entries) {
    const { trip } = await session.recordDrive(loadRecordedDrive(entry), {
      startTimeMs: Date.parse(entry.startAt),
    });
    trips.push(trip);
  }
  services = session.services;
  session.clock.jumpWallTime(WEEK_MS);
  await services.refreshDerivedData();
  reviews = await listWeeklyReviews(services.database, {
    carId: trips[0].carId,
    limit: trips.length,
  });
  printFigures("One driver", {
    reviewCount: reviews.length,
    tripCount: trips.length,
    distanceMi: sumField(reviews, "distanceMi"),
    fuelGal: sumField(reviews, "fuelGal"),
  });
}, REPLAY_TIMEOUT_MS);

test("every trip is in a review", () => {
  expect(sumField(reviews, "tripCount")).toBe(trips.length);
});

test.each(["distanceMi", "fuelGal"])(
  "the %s of each review is the sum of its trips",
  (field) => {
    const expectedSums = reviews.map(({ weekStart }) => {
      const fromAt = Date.parse(`${weekStart}T18:00-04:00`);
      const weekTrips = trips.filter(
        ({ startAt }) => startAt >= fromAt && startAt < fromAt + WEEK_MS,
      );
      return expect.closeTo(sumField(weekTrips, field), 9);
    });

    expect(reviews.map((review) => review[field])).toEqual(expectedSums);
  },
);

describe("with both ends of the most frequent trip saved as places", () => {
  const getStart = (trip) => ({ lat: trip.startLat, lng: trip.startLng });
  const getEnd = (trip) => ({ lat: trip.endLat, lng: trip.endLng });
  const listRunsOf = (trip) =>
    trips.filter((other) =>
      [getStart, getEnd].every(
        (getPoint) =>
          getDistance(getPoint(trip), getPoint(other)) < DEFAULT_PLACE_RADIUS_M,
      ),
    );

  let expectedRuns;
  let latestRun;
  let earlierRuns;

  beforeAll(async () => {
    const [frequentTrip] = [...trips].sort(
      (first, second) => listRunsOf(second).length - listRunsOf(first).length,
    );
    const radiusM = DEFAULT_PLACE_RADIUS_M;
    await savePlace(services, {
      name: "Home",
      radiusM,
      ...getStart(frequentTrip),
    });
    await savePlace(services, {
      name: "Work",
      radiusM,
      ...getEnd(frequentTrip),
    });
    expectedRuns = listRunsOf(frequentTrip).reverse();
    latestRun = await getTrip(services.database, expectedRuns[0].id);
    earlierRuns = await listEarlierRuns(
      services.database,
      latestRun,
      trips.length,
    );
    printFigures("Regular trip", { runCount: earlierRuns.length + 1 });
  });

  test("it is recognized as a regular trip", async () => {
    expect(await getRoute(services.database, latestRun.routeId)).toMatchObject({
      name: "Home to Work",
    });
  });

  test("its runs are exactly the trips between the two places", () => {
    expect([latestRun, ...earlierRuns].map(({ id }) => id)).toEqual(
      expectedRuns.map(({ id }) => id),
    );
  });

  test("its latest run has a comparison", () => {
    expect(compareRuns(latestRun, earlierRuns)).not.toBeNull();
  });
});
