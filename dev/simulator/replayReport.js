import {
  MILLI_PER_CURRENCY_UNIT,
  MINOR_PER_CURRENCY_UNIT,
} from "../../src/utils/units";
import { UserError } from "../../src/utils/userError";
import { parseDriveCsv } from "./drives";
import { replayDrive } from "./replayDrive";
import { parseReplayOptions } from "./replayOptions";

const formatTrip = ({
  tripKey,
  costMinor,
  fuelPriceMilli,
  decelerationBrakeCount,
  ...trip
}) => ({
  ...trip,
  startAt: new Date(trip.startAt).toISOString(),
  endAt: new Date(trip.endAt).toISOString(),
  fuelPrice: fuelPriceMilli / MILLI_PER_CURRENCY_UNIT,
  cost: costMinor === null ? null : costMinor / MINOR_PER_CURRENCY_UNIT,
  hardBrakeCountByCause: {
    deceleration: decelerationBrakeCount,
    regenLimit: trip.hardBrakeCount - decelerationBrakeCount,
  },
});

/** Replays `csvText` with the command-line `options`, and resolves to the stored Trip and its measurements. */
export const buildReplayReport = async (csvText, options = {}) => {
  const { trip, batteryReading, coachingRateHz } = await replayDrive({
    ...parseReplayOptions(options),
    drive: parseDriveCsv(csvText),
  });
  if (!trip) {
    throw new UserError(
      "No trip was saved: the app discards a drive in which it reads no movement",
    );
  }
  return {
    ...formatTrip(trip),
    coachingRateHz,
    resistanceMOhm: batteryReading?.resistanceMOhm ?? null,
    weakModuleIndex: batteryReading?.weakModuleIndex ?? null,
  };
};
