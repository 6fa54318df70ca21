import { canReportSignal } from "../../services/health/carAccess";
import {
  getScanOutcome,
  listDistinctCodes,
} from "../../services/health/diagnostics";
import { isServiceDue } from "../../services/maintenance/dueStatus";
import { describeDue } from "../../services/maintenance/dueText";
import { formatCount, formatShare } from "../../utils/numberFormat";
import { DUE_STATUS_TONES } from "../maintenance/partAppearance";
import { hasEmissionCodesOnly } from "./carFeatures";
import {
  formatModuleName,
  formatResistance,
  NOT_REPORTED_TEXT,
} from "./carText";
import { CONDITION_KINDS, getSeriesUnit, SERIES_TEXTS } from "./conditionText";

/**
 * A summary is the `value` and `tone` of a section's tile, and its `alerts` of
 * `{ title, detail, tone }`. The tone is "secondary" while nothing is known.
 */
const buildSummary = (value, tone, alerts = []) => ({
  value,
  tone,
  alerts: alerts.map((alert) => ({ tone, ...alert })),
});

export const summarizeBattery = (health, car) => {
  const { weakFinding, packCode, resistance } = health;
  if (weakFinding) {
    const { moduleType, weakModuleIndex } = weakFinding.reading;
    const moduleName = formatModuleName(moduleType, weakModuleIndex);
    return buildSummary(`${moduleName} weak`, "error", [
      {
        title: `Weak battery ${moduleName.toLowerCase()}`,
        detail: "Have the hybrid battery tested",
      },
    ]);
  }
  // The alert for the code comes from summarizeScan.
  if (packCode) return buildSummary(`Code ${packCode}`, "error");
  if (!resistance) {
    const isReported = canReportSignal(car, "battVoltageV");
    return buildSummary(
      isReported ? "No data yet" : NOT_REPORTED_TEXT,
      "secondary",
    );
  }
  const { comparison, latestReading } = resistance;
  if (!comparison)
    return buildSummary(
      formatResistance(latestReading.resistanceMOhm),
      "primary",
    );
  if (!comparison.isRising) return buildSummary("Steady", "success");
  return buildSummary("Aging", "warning", [
    {
      title: "The battery is aging",
      detail: `Resistance is up ${formatShare(comparison.changeShare)}`,
    },
  ]);
};

export const summarizeScan = (snapshot, car) => {
  if (!snapshot) return buildSummary("Not scanned", "secondary");
  const outcome = getScanOutcome(snapshot);
  if (outcome === "clear") {
    return hasEmissionCodesOnly(car)
      ? buildSummary("No emissions codes", "primary")
      : buildSummary("No codes", "success");
  }
  if (outcome === "incomplete") return buildSummary("Incomplete", "secondary");
  if (outcome === "lampOn") {
    return buildSummary("Light is on", "error", [
      { title: "Check-engine light is on", detail: "No code could be read" },
    ]);
  }
  const entries = listDistinctCodes(snapshot);
  const alert = {
    title: formatCount(entries.length, "trouble code"),
    detail: entries.map(({ code }) => code).join(", "),
  };
  const tone = entries[0].isConfirmed ? "error" : "warning";
  return buildSummary(formatCount(entries.length, "code"), tone, [alert]);
};

export const summarizeConditions = (conditions, formatter) => {
  if (conditions.length === 0) return buildSummary("No data yet", "secondary");
  const alerts = conditions
    .filter(({ isPastLimit }) => isPastLimit)
    .map(({ kind, series, value }) => ({
      title: CONDITION_KINDS[kind].warning,
      detail: `${SERIES_TEXTS[series].label}: ${getSeriesUnit(series, formatter).format(value)}`,
    }));
  return alerts.length > 0
    ? buildSummary(`${alerts.length} to check`, "warning", alerts)
    : buildSummary("Normal", "success");
};

export const summarizeMaintenance = ({ schedules }, formatter) => {
  if (schedules.every(({ status }) => status === "unknown"))
    return buildSummary("Set up", "secondary");
  const alerts = schedules.filter(isServiceDue).map((schedule) => ({
    title: schedule.part.name,
    detail: describeDue(schedule, formatter),
    tone: DUE_STATUS_TONES[schedule.status],
  }));
  return alerts.length > 0
    ? buildSummary(`${alerts.length} due`, alerts[0].tone, alerts)
    : buildSummary("Nothing due", "success");
};
