import { formatNumber, formatShare } from "../../utils/numberFormat";
import { MS_PER_SECOND } from "../../utils/units";
import { formatElapsedTime } from "./tripText";

const buildContextMetrics = (trip, { formatEconomy, formatQuantity }) => ({
  accel: [
    {
      label: "Average speed",
      value: formatQuantity("speedMph", trip.avgSpeedMph),
    },
  ],
  glide: [
    {
      label: "Engine off over the whole trip",
      value: formatShare(trip.evShare),
    },
    {
      label: "Engine warm-up",
      value: formatElapsedTime(
        trip.warmupSec && trip.warmupSec * MS_PER_SECOND,
      ),
    },
    { label: "Fuel economy", value: formatEconomy(trip) },
  ],
  brake: [{ label: "Hard brakes", value: formatNumber(trip.hardBrakeCount) }],
});

/** Returns the MetricGrid entries for `habit` on `trip`: the scored share, then its context. */
export const buildHabitMetrics = (habit, trip, formatter) => [
  {
    label: habit.shareLabel,
    value: formatShare(trip[habit.shareField]),
  },
  ...buildContextMetrics(trip, formatter)[habit.key],
];
