import { MS_PER_MINUTE } from "../../../utils/units";
import {
  addSampleToTotals,
  createTripTotals,
  getLiveTotals,
} from "../../trips/tripTotals";
import { createGlideCue } from "../cues/glideCue";
import { createHardBrakeDetector } from "../cues/hardBrakeDetector";
import { UNKNOWN_SIGNALS } from "./sampleAssembler";
import { createSpeedFreshnessCheck } from "./speedFreshness";
import { createStopSummaryTracker } from "./stopSummary";

// The interval above which the totals count a gap.
const GAP_TIMEOUT_MS = 5000;
export const NO_DATA_TIMEOUT_MS = 10 * MS_PER_MINUTE;
const IDLE_TIMEOUT_MS = 10 * MS_PER_MINUTE;

/**
 * Holds the cues, totals and gap state of one trip that started at the
 * monotonic `startMs`. A `snapshot` is `{ nowMs, signals, fix, motion }`.
 */
export const createActiveTrip = ({ profile, startMs }) => {
  const hardBrakeDetector = createHardBrakeDetector(profile);
  const glideCue = createGlideCue(profile);
  const updateStopSummary = createStopSummaryTracker();
  const checkSpeedFreshness = createSpeedFreshnessCheck();
  let totals = createTripTotals();
  let cue = null;
  let stopSummary = null;
  let isLinkLost = false;
  let lastDataT = 0;
  let lastSpeedT = 0;
  let idleStartT = null;
  let endT = null;

  const getT = (nowMs) => Math.round(nowMs - startMs);

  const buildSample = ({ nowMs, signals, fix }, { isGap, isSpeedFresh }) => ({
    ...(isGap ? UNKNOWN_SIGNALS : signals),
    t: getT(nowMs),
    lat: fix?.lat ?? null,
    lng: fix?.lng ?? null,
    isSpeedFresh,
    isGap,
    hardBrakeEvent: null,
  });

  // One detection both shows the warning and counts it, so the two always agree.
  const evaluateCues = (sample) => {
    const { isWarning, hardBrakeEvent } = hardBrakeDetector.update(sample);
    const glide = glideCue.update(sample) ? "glide" : null;
    cue = isWarning ? "hardBrake" : glide;
    return hardBrakeEvent ? { ...sample, hardBrakeEvent } : sample;
  };

  const trackStops = ({ t, speedKmh, isGap }, motion) => {
    if (motion === "moving") idleStartT = null;
    if (speedKmh === 0) idleStartT ??= t;
    stopSummary = updateStopSummary(
      { t, speedKmh, isGap, motion },
      getLiveTotals(totals),
    );
  };

  /** Returns the sample at `snapshot`. `reading` is null when only time or the position changed. */
  const update = (snapshot, reading) => {
    const t = getT(snapshot.nowMs);
    const hasCarData = reading?.status === "ok";
    const isSpeedFresh = reading !== null && checkSpeedFreshness(reading);
    if (hasCarData) {
      isLinkLost = false;
      lastDataT = t;
    }
    if (Number.isFinite(reading?.values.speedKmh)) lastSpeedT = t;
    const isGap = isLinkLost || t - lastDataT > GAP_TIMEOUT_MS;
    const sample = evaluateCues(buildSample(snapshot, { isGap, isSpeedFresh }));
    // Silence on a working link may be ignition-off, which is no gap. The
    // totals count it from the interval if data resumes.
    if (hasCarData || isLinkLost)
      totals = addSampleToTotals(totals, sample, profile);
    trackStops(sample, snapshot.motion);
    return sample;
  };

  /** Returns "noData" or "idle" when the trip is over at `nowMs`, else null. */
  const getTimeoutReason = (nowMs) => {
    if (getT(nowMs) - lastDataT >= NO_DATA_TIMEOUT_MS) return "noData";
    const isIdle =
      idleStartT !== null && lastSpeedT - idleStartT >= IDLE_TIMEOUT_MS;
    return isIdle ? "idle" : null;
  };

  const getLiveState = () => {
    const { mpg, distanceMi, fuelGal } = getLiveTotals(totals);
    return {
      isRecording: true,
      tripMpg: mpg,
      tripDistanceMi: distanceMi,
      tripFuelGal: fuelGal,
      cue,
      stopSummary,
    };
  };

  return {
    update,
    markLinkLost: () => {
      isLinkLost = true;
    },
    getTimeoutReason,
    getLiveState,
    lacksCarData: (nowMs) =>
      isLinkLost || getT(nowMs) - lastSpeedT > GAP_TIMEOUT_MS,
    /** Without this call, the trip ends at its last car data. */
    setEndTime: (endMs) => {
      endT = getT(endMs);
    },
    getProgress: () => ({ totals, endT: endT ?? lastDataT }),
  };
};
