import { canReportSignal } from "../../services/health/carAccess";
import { describeTroubleCode } from "../../services/health/troubleCodes/troubleCodeLookup";
import { formatCount, formatShare } from "../../utils/numberFormat";
import { formatModuleName, NOT_REPORTED_TEXT } from "./carText";

const describeWeakFinding = ({ reading, flagCount }) => ({
  icon: "battery-alert-variant-outline",
  tone: "error",
  title: `${formatModuleName(reading.moduleType, reading.weakModuleIndex)} is weak`,
  message: `Its voltage sagged below the others in ${formatCount(flagCount, "recent check")}. This often comes before a battery fails.`,
  advice:
    "Have a hybrid workshop test the battery soon, and ask whether it is under warranty. Until then, accelerate gently: the car could lose power.",
});

const describePackCode = (code) => {
  const { description, advice } = describeTroubleCode(code);
  return {
    icon: "battery-alert-variant-outline",
    tone: "error",
    title: `Trouble code ${code}`,
    message: `${description}.`,
    advice,
  };
};

/** Returns the `icon`, `tone`, `title`, `message` and optional `advice` for the battery's `health`. */
export const getBatteryVerdict = (health, car) => {
  const { weakFinding, packCode, resistance, drivingReading } = health;
  if (weakFinding) return describeWeakFinding(weakFinding);
  if (packCode) return describePackCode(packCode);
  if (resistance?.comparison?.isRising) {
    return {
      icon: "trending-up",
      tone: "warning",
      title: "The battery is aging",
      message: `Its resistance is ${formatShare(resistance.comparison.changeShare)} higher than on your first trips at the same temperature.`,
      advice:
        "Keep the battery’s air vent clear, and ask for a battery test at your next service.",
    };
  }
  if (resistance?.comparison) {
    return {
      icon: "battery-check-outline",
      tone: "success",
      title: "No sign of trouble",
      message: drivingReading
        ? `Resistance is steady, and no weak ${drivingReading.moduleType} has shown while driving.`
        : "Resistance is steady between trips at the same temperature.",
    };
  }
  if (!resistance && !canReportSignal(car, "battVoltageV")) {
    return {
      icon: "battery-unknown",
      tone: "secondary",
      title: NOT_REPORTED_TEXT,
      message:
        "This car doesn’t share its battery’s voltage and current. A scan in Diagnostics can still find battery trouble codes.",
    };
  }
  return {
    icon: "battery-clock-outline",
    tone: "primary",
    title: drivingReading
      ? `No weak ${drivingReading.moduleType} so far`
      : "Too early to tell",
    message:
      "Every trip measures the battery. Aging shows after about a month of trips at a similar temperature.",
  };
};
