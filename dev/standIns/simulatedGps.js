import { computeDestinationPoint } from "geolib";
import { convertKmhToMps, MS_PER_SECOND } from "../../src/utils/units";
import { DEFAULT_POSITION } from "../fakes/fakeLocation";

const FIX_ACCURACY_M = 5;

// Two sine waves give a road that winds to the north-east.
const calculateBearingDeg = (distanceM) =>
  50 + 45 * Math.sin(distanceM / 180) + 30 * Math.sin(distanceM / 1100);

/** Calls `onFix` every second with a position that moves at `getSpeedKmh()`. */
export const startSimulatedGps = ({ clock, getSpeedKmh, onFix }) => {
  let position = DEFAULT_POSITION;
  let distanceM = 0;

  const emitNextFix = () => {
    clock.startTimeout(emitNextFix, MS_PER_SECOND);
    const speedKmh = getSpeedKmh();
    const stepM = convertKmhToMps(speedKmh);
    const { latitude, longitude } = computeDestinationPoint(
      position,
      stepM,
      calculateBearingDeg(distanceM),
    );
    position = { lat: latitude, lng: longitude };
    distanceM += stepM;
    onFix({
      at: clock.getTimeMs(),
      ...position,
      speedKmh,
      accuracyM: FIX_ACCURACY_M,
    });
  };
  emitNextFix();
};
