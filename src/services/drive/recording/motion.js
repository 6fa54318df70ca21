// A phone at rest reports GPS speeds up to about this.
const MAX_STOPPED_GPS_SPEED_KMH = 3;
// Faster than a driver who walks away from the car with the phone.
const MIN_DRIVING_SPEED_KMH = 15;

/** Returns "stopped", "moving" or "unknown", from the car's `speedKmh` or else the GPS `fix`. */
export const getMotion = (speedKmh, fix) => {
  if (speedKmh !== null) return speedKmh > 0 ? "moving" : "stopped";
  const gpsSpeedKmh = fix?.speedKmh ?? null;
  if (gpsSpeedKmh === null) return "unknown";
  return gpsSpeedKmh > MAX_STOPPED_GPS_SPEED_KMH ? "moving" : "stopped";
};

export const isAtDrivingSpeed = (speedKmh, fix) =>
  (speedKmh ?? fix?.speedKmh ?? 0) >= MIN_DRIVING_SPEED_KMH;
