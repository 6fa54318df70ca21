import { MS_PER_SECOND } from "../../../utils/units";

// One hour at 1 Hz. It bounds the memory in use while the disk fails.
const MAX_BUFFERED_SAMPLE_COUNT = 3600;

const getSecond = (sample) => Math.floor(sample.t / MS_PER_SECOND);

/**
 * Each second keeps its first sample whose speed is new or unknown, so that a
 * stored speed belongs to its `t`. Hard brakes and gap edges are always kept.
 */
const shouldStore = (sample, previousSample) =>
  previousSample === null ||
  sample.hardBrakeEvent !== null ||
  sample.isGap !== previousSample.isGap ||
  (getSecond(sample) > getSecond(previousSample) &&
    (sample.isSpeedFresh || sample.speedKmh === null));

/** Reduces a trip's samples to 1 Hz and holds them until they are written. */
export const createSampleBuffer = () => {
  const samples = [];
  let previousSample = null;

  return {
    add: (sample) => {
      if (samples.length >= MAX_BUFFERED_SAMPLE_COUNT) return;
      if (!shouldStore(sample, previousSample)) return;
      // t is part of the primary key.
      const minT = previousSample === null ? 0 : previousSample.t + 1;
      previousSample = { ...sample, t: Math.max(sample.t, minT) };
      samples.push(previousSample);
    },
    /** Passes the samples to the async `writeSamples`, and keeps them if it rejects. */
    drain: async (writeSamples) => {
      const batch = [...samples];
      await writeSamples(batch);
      samples.splice(0, batch.length);
    },
  };
};
