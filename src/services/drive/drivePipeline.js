import { createConnectionRunner } from "./connection/carConnection";
import { createConnectionLoop } from "./connection/connectionLoop";
import { createTripRecorder } from "./recording/tripRecorder";
import { subscribeSpokenCues } from "./spokenCues";

/**
 * Wires the path from `adapterLink` to `liveStore` that a real drive and the
 * demo share. The parameters after `identifyCar` are optional.
 */
export const createDrivePipeline = ({
  platform,
  preferences,
  deadlines,
  liveStore,
  adapterLink,
  adapterLog,
  identifyCar,
  location,
  tripStorage,
  onReading,
  onTripEnded,
  onAttemptEnded,
}) => {
  const { clock } = platform;
  const recorder = createTripRecorder({
    clock,
    deadlines,
    liveStore,
    location,
    tripStorage,
    onTripEnded,
  });
  const runConnection = createConnectionRunner({
    clock,
    deadlines,
    adapterLog,
    recorder,
    identifyCar,
    onReading,
  });
  const connectionLoop = createConnectionLoop({
    adapterLink,
    clock,
    deadlines,
    liveStore,
    recorder,
    runConnection,
    onAttemptEnded,
  });
  subscribeSpokenCues({ liveStore, platform, preferences });
  return { recorder, connectionLoop };
};
