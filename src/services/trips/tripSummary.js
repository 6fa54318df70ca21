import { getLocalDate } from "../../utils/calendarDates";
import { MS_PER_HOUR, MS_PER_SECOND } from "../../utils/units";
import { getWeekStart } from "../review/reviewWeek";
import { calculateBaselineGal, getReferenceMpg } from "./baseline";
import { calculateFuelCostMinor } from "./economy";
import { getFrictionEnergyKj, getHabitShares } from "./habitMeasures";
import { estimateLosses } from "./lossCauses";
import { calculateScores } from "./scores";
import { getLiveTotals } from "./tripTotals";

/** Returns the Trip to insert when recording starts. Its date and review week never change afterwards. */
export const buildRecordingTrip = ({
  id,
  carId,
  startAt,
  utcOffsetMin,
  fuelSource,
}) => ({
  id,
  carId,
  state: "recording",
  startAt,
  utcOffsetMin,
  localDate: getLocalDate(startAt, utcOffsetMin),
  weekStart: getWeekStart(startAt, utcOffsetMin),
  fuelSource,
});

const roundToSeconds = (durationMs) => Math.round(durationMs / MS_PER_SECOND);

const summarizeConditions = (sums) => ({
  avgSpeedMph:
    sums.speedKnownMs > 0
      ? (sums.distanceMi * MS_PER_HOUR) / sums.speedKnownMs
      : null,
  avgAmbientC:
    sums.ambientKnownMs > 0
      ? sums.ambientIntegralCMs / sums.ambientKnownMs
      : null,
  warmupSec: sums.coolantKnownMs > 0 ? roundToSeconds(sums.warmupMs) : null,
  acSec: sums.acKnownMs > 0 ? roundToSeconds(sums.acMs) : null,
});

/** Returns the result columns of a Trip, priced at the current fuel price of `car`. */
export const summarizeTrip = ({ totals, car, profile }) => {
  const { sums } = totals;
  const measures = {
    ...getLiveTotals(totals),
    ...summarizeConditions(sums),
    ...getHabitShares(sums),
    meteredDistanceMi: sums.meteredDistanceMi,
  };
  return {
    ...measures,
    ...calculateScores(measures, car.family),
    ...estimateLosses(sums),
    fuelPriceMilli: car.fuelPriceMilli,
    costMinor: calculateFuelCostMinor(measures.fuelGal, car.fuelPriceMilli),
    baselineGal: calculateBaselineGal(measures, getReferenceMpg(car, profile)),
    frictionEnergyKj: getFrictionEnergyKj(sums),
    hardBrakeCount: sums.hardBrakeCount,
    decelerationBrakeCount: sums.decelerationBrakeCount,
    gapCount: sums.gapCount,
  };
};
