import { canReportSignal } from "../../services/health/carAccess";
import { getModelProfile } from "../../services/vehicle/modelTable";

/**
 * Returns how the glide cue works in `car`: its `level`, one of "full",
 * "estimated" and "none", and the `explanation` for the driver.
 */
export const getGlideSupport = (car) => {
  const { canGlide, estimatedFields } = getModelProfile(car);
  if (!canGlide) {
    return {
      level: "none",
      explanation: `The ${car.model} rarely stops its engine at speed, so it gets no “Ease off” cue and no gliding score.`,
    };
  }
  if (
    !["pedalTravelPct", "pedalSensorPct"].some((signal) =>
      canReportSignal(car, signal),
    )
  ) {
    return {
      level: "none",
      explanation:
        "This car doesn’t report its gas pedal, so it gets no “Ease off” cue. Gliding is still scored.",
    };
  }
  return estimatedFields.includes("glidePedalThresholdPct")
    ? {
        level: "estimated",
        explanation:
          "The glide zone is estimated from similar hybrids, so “Ease off” may come a little early or late.",
      }
    : { level: "full", explanation: "Tuned on recorded drives of this model." };
};
