import { createSampleBuffer } from "../../../../src/services/drive/storage/sampleBuffer";

const BASE_SAMPLE = {
  speedKmh: 50,
  isSpeedFresh: true,
  isGap: false,
  hardBrakeEvent: null,
};

const listStoredTimes = async (samples) => {
  const buffer = createSampleBuffer();
  samples.forEach((sample) => buffer.add({ ...BASE_SAMPLE, ...sample }));
  const writeSamples = jest.fn();
  await buffer.drain(writeSamples);
  return writeSamples.mock.lastCall[0].map(({ t }) => t);
};

test("keeps the first sample with a fresh speed in each second", async () => {
  const samples = [
    { t: 0 },
    { t: 900 },
    { t: 1050, isSpeedFresh: false },
    { t: 1200 },
    { t: 1900 },
  ];

  expect(await listStoredTimes(samples)).toEqual([0, 1200]);
});

test("keeps a hard brake within a second", async () => {
  const samples = [{ t: 0 }, { t: 400, hardBrakeEvent: "deceleration" }];

  expect(await listStoredTimes(samples)).toEqual([0, 400]);
});

test("gives a gap that starts in the same millisecond its own t", async () => {
  expect(await listStoredTimes([{ t: 0 }, { t: 0, isGap: true }])).toEqual([
    0, 1,
  ]);
});

test("holds at most one hour of unwritten samples", async () => {
  const tenHours = Array.from({ length: 36_000 }, (_, second) => ({
    t: second * 1000,
  }));

  expect(await listStoredTimes(tenHours)).toHaveLength(3600);
});
