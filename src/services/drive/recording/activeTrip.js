import { MS_PER_MINUTE } from "../../../utils/units";
import {
  addSampleToTotals,
  createTripTotals,
  getLiveTotals,
  MAX_SAMPLE_INTERVAL_MS,
} from "../../trips/tripTotals";
import { createGlideCue } from "../cues/glideCue";
import { createHardBrakeDetector } from "../cues/hardBrakeDetector";
import { createDelayDetector } from "./delayDetector";
import { UNKNOWN_SIGNALS } from "./sampleAssembler";
import { createStopSummaryTracker } from "./stopSummary";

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
  const isSpeedDelayed = createDelayDetector();
  let totals = createTripTotals();
  let cue = null;
  let stopSummary = null;
  let isLinkLost = false;
  let lastSpeedT = 0;
  let idleStartT = null;
  let endT = null;

  const getT = (nowMs) => Math.round(nowMs - startMs);

  const isInGap = (nowMs) =>
    isLinkLost || getT(nowMs) - lastSpeedT > MAX_SAMPLE_INTERVAL_MS;

  const buildSample = ({ nowMs, signals, fix }, { isGap, isSpeedFresh }) => ({
    t: getT(nowMs),
    lat: fix?.lat ?? null,
    lng: fix?.lng ?? null,
    isSpeedFresh,
    isGap,
    hardBrakeEvent: null,
    ...(isGap ? UNKNOWN_SIGNALS : signals),
  });

  // One detection both shows the warning and counts it, so the two always agree.
  const evaluateCues = (sample, isDelayed) => {
    const { isWarning, hardBrakeEvent } = hardBrakeDetector.update(
      isDelayed ? { ...sample, isSpeedFresh: false } : sample,
    );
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
    const isSpeedFresh = Number.isFinite(reading?.values.speedKmh);
    if (isSpeedFresh) {
      isLinkLost = false;
      lastSpeedT = t;
    }
    const sample = evaluateCues(
      buildSample(snapshot, { isGap: isInGap(snapshot.nowMs), isSpeedFresh }),
      reading !== null && isSpeedDelayed(reading),
    );
    // Silence on a working link may be ignition-off, which is no gap. The
    // totals count it from the interval if data resumes.
    if (isSpeedFresh || isLinkLost) {
      totals = addSampleToTotals(totals, sample, profile);
    }
    trackStops(sample, snapshot.motion);
    return sample;
  };

  /** Returns "noData" or "idle" when the trip is over at `nowMs`, else null. */
  const getTimeoutReason = (nowMs) => {
    if (getT(nowMs) - lastSpeedT >= NO_DATA_TIMEOUT_MS) return "noData";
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
    isInGap,
    /** Without this call, the trip ends at its last speed reading. */
    setEndTime: (endMs) => {
      endT = getT(endMs);
    },
    getProgress: () => ({ totals, endT: endT ?? lastSpeedT }),
  };
};
