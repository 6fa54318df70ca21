import { LOSS_CAUSES } from "../../constants/lossCauses";
import { listPlaces } from "../../database/placeRepository";
import { getRoute, listEarlierRuns } from "../../database/routeRepository";
import { getTripGeometry } from "../../database/tripGeometryRepository";
import { getTrip } from "../../database/tripRepository";
import { findTripPlaces } from "../places/placeMatching";
import { compareRuns, MAX_EARLIER_RUN_COUNT } from "./runComparison";

const EMPTY_GEOMETRY = { routePoints: [], events: [] };
// A smaller loss is displayed as 0.00 gal.
const MIN_REPORTED_LOSS_GAL = 0.005;

const loadRegularTrip = async (database, trip) => {
  if (trip.routeId === null) return null;
  const runs = await listEarlierRuns(database, trip, MAX_EARLIER_RUN_COUNT);
  return {
    route: await getRoute(database, trip.routeId),
    earlierRunCount: runs.length,
    comparison: compareRuns(trip, runs),
  };
};

/**
 * Returns `{ trip, geometry, fromPlace, toPlace, regularTrip }` for `tripId`,
 * or null when the trip does not exist. It reads no samples.
 */
export const loadTripDetail = (database, tripId) =>
  database.transact(async (transaction) => {
    const trip = await getTrip(transaction, tripId);
    if (trip === null) return null;
    const regularTrip = await loadRegularTrip(transaction, trip);
    return {
      trip: { ...trip, routeName: regularTrip?.route.name ?? null },
      geometry: (await getTripGeometry(transaction, tripId)) ?? EMPTY_GEOMETRY,
      ...findTripPlaces(await listPlaces(transaction), trip),
      regularTrip,
    };
  });

/** Returns the entry of LOSS_CAUSES that cost `trip` the most fuel, with its `gallons`, or null. */
export const findLargestLoss = (trip) => {
  const [largestLoss] = LOSS_CAUSES.map((cause) => ({
    ...cause,
    gallons: trip[cause.lossField],
  }))
    .filter(({ gallons }) => gallons >= MIN_REPORTED_LOSS_GAL)
    .sort((first, second) => second.gallons - first.gallons);
  return largestLoss ?? null;
};
