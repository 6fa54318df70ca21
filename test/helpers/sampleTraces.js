import {
  addSampleToTotals,
  createTripTotals,
} from "../../src/services/trips/tripTotals";

export const POLL_RATES_HZ = [1, 3, 15];
const KMH_PER_SECOND_PER_G = 9.80665 * 3.6;

export const TEST_PROFILE = {
  combinedMpg: 50,
  massKg: 1500,
  maxEngineOffSpeedKmh: 70,
  glidePedalThresholdPct: 20,
  regenLimitKw: 25,
  canGlide: true,
};

/** Returns a sample of a warm car that cruises at 60 km/h on its engine. */
export const buildCruiseSample = (overrides) => ({
  t: 0,
  speedKmh: 60,
  isSpeedFresh: true,
  engineOn: true,
  coolantC: 85,
  fuelRateLph: 3,
  brakeDemandNm: null,
  regenOperationNm: null,
  pedalPct: 30,
  ambientC: 20,
  acOn: false,
  lat: null,
  lng: null,
  isGap: false,
  hardBrakeEvent: null,
  ...overrides,
});

/**
 * Returns the samples of consecutive `phases` at `rateHz`, in whole km/h. A
 * phase is `{ durationSec, ...sampleFields }`; with `toSpeedKmh`, its speed
 * changes linearly. The first and last samples lie on the ends of the trace.
 */
export const buildTrace = (phases, rateHz = 4) => {
  const samples = [];
  let phaseStartSec = 0;
  phases.forEach(({ durationSec, toSpeedKmh, ...fields }, phaseIndex) => {
    const sample = buildCruiseSample(fields);
    const endIndex = (phaseStartSec + durationSec) * rateHz;
    const isLastPhase = phaseIndex === phases.length - 1;
    while (
      isLastPhase ? samples.length <= endIndex : samples.length < endIndex
    ) {
      const timeSec = samples.length / rateHz;
      const fraction = (timeSec - phaseStartSec) / durationSec;
      const speedKmh =
        toSpeedKmh === undefined
          ? sample.speedKmh
          : Math.round(
              sample.speedKmh + fraction * (toSpeedKmh - sample.speedKmh),
            );
      samples.push({ ...sample, t: timeSec * 1000, speedKmh });
    }
    phaseStartSec += durationSec;
  });
  return samples;
};

/** Returns the phases of a speed change at `magnitudeG`, with steady driving before and after. */
export const buildSpeedChangePhases = (fromKmh, toKmh, magnitudeG) => [
  { durationSec: 5, speedKmh: fromKmh },
  {
    durationSec: Math.abs(toKmh - fromKmh) / magnitudeG / KMH_PER_SECOND_PER_G,
    speedKmh: fromKmh,
    toSpeedKmh: toKmh,
  },
  { durationSec: 8, speedKmh: toKmh },
];

export const reduceSamples = (samples, profile = TEST_PROFILE) =>
  samples.reduce(
    (totals, sample) => addSampleToTotals(totals, sample, profile),
    createTripTotals(),
  );
