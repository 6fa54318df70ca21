import { canReportSignal } from "../../services/health/carAccess";
import { canReportModules } from "../../services/health/stoppedModuleCheck";
import { getGlideSupport } from "../drive/glideSupport";
import { NOT_REPORTED_TEXT } from "./carText";

export const EMISSION_CODES_ONLY_TEXT =
  "This car shares only emissions codes, so a scan can miss a hybrid fault. If a warning light is on, have a workshop read it.";

const LEVEL_ICONS = {
  full: { icon: "check-circle", tone: "success" },
  estimated: { icon: "check-circle-outline", tone: "success" },
  partial: { icon: "alert-circle-outline", tone: "warning" },
  none: { icon: "minus-circle-outline", tone: "secondary" },
};

/** Returns true when `car` answers none of Toyota's own trouble code requests. */
export const hasEmissionCodesOnly = (car) => car.family === "standard";

/** Returns why `car` has no module voltages. */
export const describeMissingModules = (car) =>
  car.capabilities.adapterLimits.includes("noLongReplies")
    ? "Your adapter drops the long replies that carry them"
    : NOT_REPORTED_TEXT;

const getSignalSupport = (car, signal, explanation) =>
  canReportSignal(car, signal)
    ? { level: "full", explanation }
    : { level: "none", explanation: NOT_REPORTED_TEXT };

/** Returns the FactCard facts that say which features work in `car`, which has been probed. */
export const listCarFeatures = (car) =>
  Object.entries({
    "Fuel economy": getSignalSupport(
      car,
      "fuelRateLph",
      "Measured on every trip.",
    ),
    "Glide cue": getGlideSupport(car),
    "Battery resistance": getSignalSupport(
      car,
      "battVoltageV",
      "Measured on every trip.",
    ),
    "Battery modules": canReportModules(car)
      ? { level: "full", explanation: "Compared on every trip." }
      : { level: "none", explanation: describeMissingModules(car) },
    "Trouble codes": hasEmissionCodesOnly(car)
      ? { level: "partial", explanation: EMISSION_CODES_ONLY_TEXT }
      : {
          level: "full",
          explanation: "Read from the engine and the hybrid system.",
        },
  }).map(([title, { level, explanation }]) => ({
    ...LEVEL_ICONS[level],
    title,
    text: explanation,
  }));
