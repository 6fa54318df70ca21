import { createSerialQueue } from "../../utils/serialQueue";

// Fixes come once a second. Android may deliver a few of them together.
const FIX_EXPIRY_MS = 5000;
// The first fix can be a cached one from before the drive. The limit leaves
// room for a phone clock that differs from GPS time.
const MAX_DELIVERY_AGE_MS = 15_000;
// A less accurate position comes from cell towers and would distort the route.
const MAX_ACCURACY_M = 50;
// Longer than most tunnels, and than the first fix of a cold receiver.
const NO_FIX_TIMEOUT_MS = 30_000;
const STATUS_CHECK_INTERVAL_MS = 1500;

/**
 * Runs the platform's background location updates while enabled. They also
 * keep the process alive behind another app. `onChange` is called for each
 * delivery and each change of availability.
 */
export const createLocationTracker = ({ platform, deadlines, onChange }) => {
  const { appState, clock, location, permissions } = platform;
  const enqueue = createSerialQueue();
  let isEnabled = false;
  // stopped, running or failed.
  let status = "stopped";
  let latestFix = null;
  let lastFixMs = -Infinity;
  let cancelStatusCheck = null;

  const isUsable = ({ at, accuracyM }) =>
    clock.getTimeMs() - at <= MAX_DELIVERY_AGE_MS &&
    (accuracyM ?? 0) <= MAX_ACCURACY_M;

  const handleFixes = (fixes) => {
    const usableFixes = fixes.filter(isUsable);
    if (usableFixes.length > 0) {
      latestFix = usableFixes.reduce((newest, fix) =>
        fix.at > newest.at ? fix : newest,
      );
      lastFixMs = clock.getMonotonicMs();
    }
    onChange();
  };

  const getFixAgeMs = () => clock.getMonotonicMs() - lastFixMs;

  const tryStartUpdates = async () => {
    if ((await permissions.getStatus("location")) !== "granted")
      return "failed";
    if (status === "running") return status;
    // Neither system lets updates start from the background.
    if (!appState.isActive()) return "failed";
    latestFix = null;
    lastFixMs = clock.getMonotonicMs();
    await location.startUpdates(handleFixes);
    return "running";
  };

  const checkStatus = () =>
    enqueue(async () => {
      const previousStatus = status;
      status = await tryStartUpdates().catch(() => "failed");
      if (status !== previousStatus) onChange();
    });

  // A revoked permission raises no event: the fixes just stop.
  const scheduleStatusCheck = () => {
    cancelStatusCheck = deadlines.schedule(() => {
      const isFixOverdue = getFixAgeMs() >= STATUS_CHECK_INTERVAL_MS;
      if (isFixOverdue || status === "failed") checkStatus();
      scheduleStatusCheck();
    }, STATUS_CHECK_INTERVAL_MS);
  };

  // If this fails, the next launch stops the leftover task.
  const stopUpdates = () =>
    enqueue(async () => {
      status = "stopped";
      latestFix = null;
      await location.stopUpdates().catch(() => {});
      onChange();
    });

  const setEnabled = (shouldEnable) => {
    if (shouldEnable === isEnabled) return;
    isEnabled = shouldEnable;
    if (isEnabled) {
      checkStatus();
      scheduleStatusCheck();
    } else {
      cancelStatusCheck();
      stopUpdates();
    }
  };

  appState.subscribe((isActive) => {
    if (isActive && isEnabled) checkStatus();
  });

  return {
    setEnabled,
    stopLeftoverUpdates: stopUpdates,
    getFix: () => (getFixAgeMs() < FIX_EXPIRY_MS ? latestFix : null),
    /** A parked car may be indoors, so missing fixes count only while `motion` is "moving". */
    isUnavailable: (motion) =>
      status === "failed" ||
      (status === "running" &&
        motion === "moving" &&
        getFixAgeMs() >= NO_FIX_TIMEOUT_MS),
  };
};
