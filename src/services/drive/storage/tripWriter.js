import { getCar } from "../../../database/carRepository";
import { insertSamples } from "../../../database/sampleRepository";
import { saveTripCheckpoint } from "../../../database/tripCheckpointRepository";
import { getTrip, insertTrip } from "../../../database/tripRepository";
import { createTripHealthCollector } from "../../health/tripHealth";
import { buildRecordingTrip } from "../../trips/tripSummary";
import { createSampleBuffer } from "./sampleBuffer";
import { closeTrip } from "./tripClosing";

// With up to 1 s between stored samples and the duration of a write, a killed
// process loses less than 5 s.
const FLUSH_INTERVAL_MS = 3000;

const buildTrip = ({ clock, createId }, car) => {
  const startAt = clock.getTimeMs();
  return buildRecordingTrip({
    id: createId(),
    carId: car.id,
    startAt,
    utcOffsetMin: clock.getUtcOffsetMin(startAt),
    fuelSource: car.capabilities.fuelSource,
  });
};

/**
 * Stores one trip of `car`, starting now, without making the recorder wait.
 * Each flush also saves `getProgress()`, the trip's `{ totals, endT }`.
 */
export const createTripWriter = ({
  database,
  platform,
  retrier,
  car,
  getProgress,
  onTripSaved,
  onCarDeleted,
}) => {
  const trip = buildTrip(platform, car);
  const sampleBuffer = createSampleBuffer();
  const healthCollector = createTripHealthCollector();
  let nextFlushT = 0;

  const writeSamples = (samples) =>
    database.transact(async (transaction) => {
      if ((await getCar(transaction, car.id)) === null) {
        onCarDeleted(car.id);
        return;
      }
      if ((await getTrip(transaction, trip.id)) === null) {
        await insertTrip(transaction, trip);
      }
      await insertSamples(transaction, trip.id, samples);
      await saveTripCheckpoint(transaction, {
        tripId: trip.id,
        ...getProgress(),
        healthResult: healthCollector.getResult(),
      });
    });

  const flushSamples = () => sampleBuffer.drain(writeSamples);

  return {
    addReading: healthCollector.addReading,
    addSample: (sample) => {
      sampleBuffer.add(sample);
      if (sample.t < nextFlushT) return;
      nextFlushT = sample.t + FLUSH_INTERVAL_MS;
      retrier.submit(flushSamples);
    },
    finish: () =>
      retrier.submit(async () => {
        await flushSamples();
        const isSaved = await closeTrip({ database, platform }, trip, "ended");
        if (isSaved) await onTripSaved(trip.id);
      }),
  };
};
